import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import noop from 'lodash/noop'

export function tapHaptic(): void {
  selectionAsync().catch(noop)
}

export function errorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop)
}
