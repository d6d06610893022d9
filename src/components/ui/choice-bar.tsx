import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Label } from './label'
import { Tappable } from './tappable'

import type { ReactElement } from 'react'

interface ChoiceBarProps<Value extends string> {
  label: string
  /** Each value's name, in order. */
  names: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
}

export function ChoiceBar<Value extends string>({ label, names, value, onChange, disabled }: ChoiceBarProps<Value>): ReactElement {
  const colors = useColors()
  return (
    <View role="radiogroup" aria-label={label} style={{ flexDirection: 'row', borderRadius: CORNER.pill, backgroundColor: colors.track }}>
      {(Object.keys(names) as Value[]).map(option => (
        <Tappable
          key={option}
          role="radio"
          label={names[option]}
          checked={option === value}
          disabled={disabled}
          onPress={() => option !== value && onChange(option)}
          style={{ flexGrow: 1, padding: GAP.xs }}
        >
          <View style={{ flexGrow: 1, justifyContent: 'center', paddingHorizontal: GAP.s, borderRadius: CORNER.pill, backgroundColor: option === value ? colors.raised : undefined }}>
            <Label look="smallStrong" tone={option === value ? 'ink' : 'muted'} centered maxScale={1.25}>{names[option]}</Label>
          </View>
        </Tappable>
      ))}
    </View>
  )
}
