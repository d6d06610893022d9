import { Modal, Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { acceptTap, noteTouch } from '@/lib/double-tap'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement, ReactNode } from 'react'

interface DialogProps {
  label: string
  onClose: () => void
  children: ReactNode
}

const useStyles = schemeStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.m },
  backdrop: { position: 'absolute', inset: 0 },
}))

/** Open while it is mounted. */
export function Dialog({ label, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const clear = { paddingTop: top + GAP.s, paddingBottom: bottom + GAP.s }
  const dismiss = (): unknown => acceptTap({ preventDoubleTap: true }) && onClose()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        // The escape gesture goes up through the native views, which a flattened one is not among.
        collapsable={false}
        onAccessibilityEscape={onClose}
        onStartShouldSetResponderCapture={noteTouch}
        style={styles.scrim}
      >
        <ScrollView contentContainerStyle={[styles.content, clear]}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={dismiss} style={styles.backdrop} />
          {children}
        </ScrollView>
      </View>
    </Modal>
  )
}
