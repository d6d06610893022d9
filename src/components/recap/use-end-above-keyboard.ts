import { useEffect, useEffectEvent } from 'react'
import { Keyboard, Platform } from 'react-native'

import type { RefObject } from 'react'
import type { ScrollView, ScrollViewProps, TextInput } from 'react-native'

/** Props for a scroll view whose one text field comes last, to keep that field in view while it is typed in. */
export function useEndAboveKeyboard(
  scrollRef: RefObject<ScrollView | null>,
  fieldRef: RefObject<TextInput | null>,
): ScrollViewProps {
  function reveal(): void {
    // The keyboard counts as visible until it has gone, and Android can close it with the field still focused.
    if (fieldRef.current?.isFocused() && Keyboard.isVisible())
      scrollRef.current?.scrollToEnd()
  }

  // The view shrinks before this event on iOS and after it on Android, so both it and the layout scroll.
  const onShow = useEffectEvent(reveal)
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onShow())
    return () => subscription.remove()
  }, [])

  // A browser would take its own scroll to the focused field for a drag.
  const keyboardDismissMode = Platform.OS === 'web' ? 'none' : 'on-drag'
  return { keyboardDismissMode, onLayout: reveal, onContentSizeChange: reveal }
}
