import { CORNER, GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Icon } from './icon'
import { Label } from './label'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

interface PillButtonProps {
  label: string
  onPress: () => void
  icon?: IconName
  /** The main action of its screen. */
  primary?: boolean
  /** Shares a row's width with its neighbours. */
  grow?: boolean
  disabled?: boolean
}

const useStyles = schemeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.s,
    minHeight: 48,
    paddingHorizontal: GAP.l,
    paddingVertical: GAP.s,
    borderRadius: CORNER.pill,
    backgroundColor: colors.track,
  },
  primary: { backgroundColor: colors.solid },
  grow: { flexGrow: 1 },
}))

export function PillButton({ icon, primary, grow, ...props }: PillButtonProps): ReactElement {
  const styles = useStyles()
  const tone = primary ? 'onSolid' : 'ink'
  return (
    <Tappable preventDoubleTap {...props} style={[styles.button, primary && styles.primary, grow && styles.grow]}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Label variant="strong" tone={tone} centered maxScale={1.5}>{props.label}</Label>
    </Tappable>
  )
}
