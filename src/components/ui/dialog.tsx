import { useLayoutEffect } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '@/hooks/use-colors'
import { raiseTapShield } from '@/stores/tap-shield'
import { GAP } from '@/theme/metrics'

import { TapShield } from './tap-shield'

import type { ReactElement, ReactNode } from 'react'

const DEAF_MS = 500

/** Open while it is mounted. It takes no tap in its first half second, and none gets through to the screen as it closes. */
export function Dialog({ label, onClose, children }: { label: string, onClose: () => void, children: ReactNode }): ReactElement {
  const colors = useColors()
  const { top, bottom } = useSafeAreaInsets()
  useLayoutEffect(() => {
    raiseTapShield(DEAF_MS)
    return () => raiseTapShield()
  }, [])

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType={useReducedMotion() ? 'none' : 'fade'} aria-label={label} onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: colors.scrim }}>
        <ScrollView contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: top + GAP.s, paddingBottom: bottom + GAP.s }}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </ScrollView>
        <TapShield />
      </View>
    </Modal>
  )
}
