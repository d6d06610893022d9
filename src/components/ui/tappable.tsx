import { Pressable, StyleSheet } from 'react-native'

import { tapHaptic } from '@/lib/haptics'
import { raiseTapShield, useTapShield } from '@/stores/tap-shield'
import { TOUCH_SIZE } from '@/theme/metrics'

import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface TappableProps {
  label: string
  role?: 'button' | 'radio' | 'checkbox'
  checked?: boolean
  expanded?: boolean
  disabled?: boolean
  /** For a control that changes what is under the finger: a double tap counts as one. */
  once?: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})

/** Every button is one of these, so each has a role, a label, a thumb-sized target and a pressed look. */
export function Tappable({ label, role = 'button', checked, expanded, disabled, once, onPress, style, children }: TappableProps): ReactElement {
  function press(): void {
    // The shield itself may not be drawn yet when the second tap comes.
    if (once && useTapShield.getState().up)
      return
    if (once)
      raiseTapShield()
    tapHaptic()
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
    >
      {children}
    </Pressable>
  )
}
