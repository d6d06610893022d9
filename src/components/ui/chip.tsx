import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Label } from './label'

import type { ReactElement } from 'react'

interface ChipProps {
  text: string
  /** What a screen reader says in its place. */
  label: string
  highlighted?: boolean
}

export function Chip({ text, label, highlighted }: ChipProps): ReactElement {
  const colors = useColors()
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ flexShrink: 1, paddingHorizontal: GAP.s, paddingVertical: 3, borderRadius: CORNER.inner, backgroundColor: highlighted ? colors.accentWash : colors.inset }}
    >
      <Label look="fine" tone={highlighted ? 'accent' : 'muted'} tabular>{text}</Label>
    </View>
  )
}
