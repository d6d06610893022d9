import { StyleSheet, View } from 'react-native'

import { useTapShield } from '@/stores/tap-shield'

import type { ReactElement } from 'react'

export function TapShield(): ReactElement | null {
  return useTapShield(shield => shield.up) ? <View testID="tap-shield" onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} /> : null
}
