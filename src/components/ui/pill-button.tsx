import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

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

export function PillButton({ label, onPress, icon, primary, grow, disabled }: PillButtonProps): ReactElement {
  const colors = useColors()
  const tone = primary ? 'onSolid' : 'ink'
  return (
    <Tappable
      once
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={{
        flexGrow: grow ? 1 : 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP.s,
        minHeight: 48,
        paddingHorizontal: GAP.l,
        paddingVertical: GAP.s,
        borderRadius: CORNER.pill,
        backgroundColor: primary ? colors.solid : colors.track,
      }}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Label look="strong" tone={tone} centered maxScale={1.5}>{label}</Label>
    </Tappable>
  )
}
