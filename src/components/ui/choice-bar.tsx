import { View } from 'react-native'

import { CORNER, GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Label } from './label'
import { Tappable } from './tappable'

import type { ReactElement } from 'react'

export interface ChoiceBarProps<Value extends string> {
  label: string
  /** Each value's name, in order. */
  names: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
}

const useStyles = schemeStyles(colors => ({
  bar: { flexDirection: 'row', paddingHorizontal: 2, borderRadius: CORNER.pill, backgroundColor: colors.track },
  option: { flexGrow: 1, paddingHorizontal: 2, paddingVertical: GAP.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: CORNER.pill },
  chosen: { backgroundColor: colors.raised },
}))

export function ChoiceBar<Value extends string>(props: ChoiceBarProps<Value>): ReactElement {
  const { label, names, value, onChange, disabled } = props
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {(Object.keys(names) as Value[]).map(option => (
        <Tappable
          key={option}
          role="radio"
          label={names[option]}
          checked={option === value}
          disabled={disabled}
          onPress={() => option !== value && onChange(option)}
          style={styles.option}
        >
          <View style={[styles.pill, option === value && styles.chosen]}>
            <Label variant="smallStrong" tone={option === value ? 'ink' : 'muted'} centered maxScale={1.25}>
              {names[option]}
            </Label>
          </View>
        </Tappable>
      ))}
    </View>
  )
}
