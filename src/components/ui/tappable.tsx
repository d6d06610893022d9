import { Pressable } from 'react-native'

import { acceptTap } from '@/lib/double-tap'
import { tapHaptic } from '@/lib/haptics'
import { TOUCH_SIZE } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

interface TappableProps {
  label: string
  role?: 'button' | 'radio' | 'checkbox'
  checked?: boolean
  expanded?: boolean
  disabled?: boolean
  /** For a control that starts a task, or changes what is under the finger: a double tap counts as one. */
  preventDoubleTap?: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const useStyles = schemeStyles(() => ({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}))

/** Every button is one of these, so each has a role, a label, a thumb-sized target and a pressed look. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, role = 'button', checked, expanded, disabled, preventDoubleTap, onPress, style, children } = props
  const styles = useStyles()

  function press(): void {
    if (acceptTap({ preventDoubleTap })) {
      tapHaptic()
      onPress()
    }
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
