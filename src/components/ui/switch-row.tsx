import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Label } from './label'
import { Tappable } from './tappable'

import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface SwitchRowProps {
  label: string
  on: boolean
  onChange: (on: boolean) => void
  disabled?: boolean
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

/** The whole row is the switch, so that its label is part of the target. */
export function SwitchRow({ label, on, onChange, disabled, compact, style }: SwitchRowProps): ReactElement {
  const colors = useColors()
  const knob = compact ? 18 : 24
  return (
    <Tappable
      role="switch"
      label={label}
      checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP.xs, paddingVertical: GAP.xs }, style]}
    >
      <Label look={compact ? 'smallStrong' : 'strong'} numberOfLines={3}>{label}</Label>
      <View style={{ width: knob * 2, padding: 2, borderRadius: CORNER.pill, alignItems: on ? 'flex-end' : 'flex-start', backgroundColor: on ? colors.bar : colors.faint }}>
        <View style={{ width: knob, height: knob, borderRadius: CORNER.pill, backgroundColor: colors.onBand }} />
      </View>
    </Tappable>
  )
}
