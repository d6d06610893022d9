import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Icon } from './icon'
import { Label } from './label'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

interface TextButtonProps {
  label: string
  icon: IconName
  onPress: () => void
}

const useStyles = schemeStyles(() => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP.xs, paddingLeft: GAP.s },
}))

/** A quiet way to another period. */
export function TextButton({ label, icon, onPress }: TextButtonProps): ReactElement {
  return (
    <Tappable preventDoubleTap label={label} onPress={onPress} style={useStyles().button}>
      <Label variant="smallStrong" tone="accent" maxScale={1.25}>{label}</Label>
      <Icon name={icon} size={18} tone="accent" />
    </Tappable>
  )
}
