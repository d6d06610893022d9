import { CORNER } from '@/theme/metrics'
import { outlined, schemeStyles } from '@/theme/scheme'

import { Icon } from './icon'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

interface IconButtonProps {
  label: string
  icon: IconName
  onPress: () => void
  disabled?: boolean
  preventDoubleTap?: boolean
}

const useStyles = schemeStyles(colors => ({
  button: { ...outlined(colors, CORNER.pill), alignItems: 'center', justifyContent: 'center' },
}))

export function IconButton({ icon, ...props }: IconButtonProps): ReactElement {
  return <Tappable {...props} style={useStyles().button}><Icon name={icon} size={26} /></Tappable>
}
