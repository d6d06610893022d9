import { selectionAsync } from 'expo-haptics'
import noop from 'lodash/noop'
import { Pressable, StyleSheet } from 'react-native'

import { TOUCH_SIZE } from '@/theme/metrics'

import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface TappableProps {
  label: string
  role?: 'button' | 'radio' | 'switch' | 'checkbox'
  checked?: boolean
  expanded?: boolean
  disabled?: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})

/** Every control is one of these, so each has a role, a label, a thumb-sized target and a pressed look. */
export function Tappable({ label, role = 'button', checked, expanded, disabled, onPress, style, children }: TappableProps): ReactElement {
  function press(): void {
    selectionAsync().catch(noop)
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
