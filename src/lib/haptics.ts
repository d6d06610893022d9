import * as Haptics from 'expo-haptics'
import noop from 'lodash/noop'
import { Platform } from 'react-native'

/** On Android, `selectionAsync` runs the vibrator for 50 ms, which is a buzz and not a tick. */
export function tapHaptic(): void {
  const tick = Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync()
  tick.catch(noop)
}

export function errorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(noop)
}
