import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak a message of the screen in view. iOS has no live regions to do that. */
export function useAnnouncement(message: string | null): void {
  const focused = useIsFocused()
  useEffect(() => {
    if (message && focused)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message, focused])
}
