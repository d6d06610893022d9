import { selectionAsync } from 'expo-haptics'
import noop from 'lodash/noop'
import { Pressable } from 'react-native'

import { TOUCH_SIZE } from '@/theme/metrics'

import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface TappableProps {
  label: string
  role?: 'button' | 'radio' | 'switch' | 'checkbox'
  checked?: boolean
  disabled?: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Every control is one of these, so each has a role, a label, a thumb-sized target and a pressed look. */
export function Tappable({ label, role = 'button', checked, disabled, onPress, style, children }: TappableProps): ReactElement {
  function press(): void {
    selectionAsync().catch(noop)
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [{ minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, opacity: disabled ? 0.4 : pressed ? 0.6 : 1 }, style]}
    >
      {children}
    </Pressable>
  )
}
