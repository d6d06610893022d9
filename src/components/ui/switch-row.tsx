import { Pressable, Switch, View } from 'react-native'

import { acceptTap } from '@/lib/double-tap'
import { tapHaptic } from '@/lib/haptics'
import { GAP, TOUCH_SIZE } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import { Label } from './label'

import type { ReactElement } from 'react'
import type { StyleProp, ViewProps, ViewStyle } from 'react-native'

interface SwitchRowProps {
  label: string
  /** A quiet second line. */
  detail?: string
  on: boolean
  onChange: (on: boolean) => void
  disabled?: boolean
  compact?: boolean
  onSwitchLayout?: ViewProps['onLayout']
  style?: StyleProp<ViewStyle>
}

const useStyles = schemeStyles(() => ({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.xs, paddingVertical: 2 },
  area: { position: 'absolute', inset: 0 },
  // On iOS a switch would otherwise stand at the top of its row.
  switch: { alignSelf: 'center' },
  text: { flex: 1, pointerEvents: 'none' },
}))

/** A tap anywhere on the row flips the switch. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { label, detail, on, onChange, disabled, compact, onSwitchLayout, style } = props
  const colors = useColors()
  const styles = useStyles()
  // react-native-web has a prop of its own for the knob of a switch that is on.
  const knob = { thumbColor: colors.knob, activeThumbColor: colors.knob }

  function flip(): void {
    if (acceptTap()) {
      tapHaptic()
      onChange(!on)
    }
  }

  return (
    <View testID="switch-row" style={[styles.row, style]}>
      <Pressable aria-hidden accessible={false} tabIndex={-1} disabled={disabled} onPress={flip} style={styles.area} />
      <View style={styles.text}>
        <Label variant={compact ? 'smallStrong' : 'strong'} numberOfLines={3}>{label}</Label>
        {detail && <Label variant="fine" tone="muted">{detail}</Label>}
      </View>
      <Switch
        // A phone's Switch does not pass on `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={detail}
        value={on}
        disabled={disabled}
        onValueChange={flip}
        onLayout={onSwitchLayout}
        trackColor={{ true: colors.bar, false: colors.faint }}
        style={styles.switch}
        {...knob}
      />
    </View>
  )
}
