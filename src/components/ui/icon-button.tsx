import { useColors } from '@/hooks/use-colors'
import { CORNER } from '@/theme/metrics'

import { Icon } from './icon'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

interface IconButtonProps {
  label: string
  icon: IconName
  onPress: () => void
  disabled?: boolean
  once?: boolean
}

export function IconButton({ icon, ...props }: IconButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable {...props} style={{ alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }}>
      <Icon name={icon} size={26} />
    </Tappable>
  )
}
