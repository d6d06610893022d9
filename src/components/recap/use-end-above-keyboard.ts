import { useEffect } from 'react'
import { Keyboard } from 'react-native'

import type { RefObject } from 'react'
import type { ScrollView } from 'react-native'

interface EndAboveKeyboard {
  onLayout: () => void
  onContentSizeChange: () => void
}

/** Props for a scroll view whose one text field comes last, to keep that field in view while the keyboard is up. */
export function useEndAboveKeyboard(scrollRef: RefObject<ScrollView | null>): EndAboveKeyboard {
  function reveal(): void {
    if (Keyboard.isVisible())
      scrollRef.current?.scrollToEnd()
  }

  // The view shrinks before this event on iOS and after it on Android, so both it and the layout scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd())
    return () => subscription.remove()
  }, [scrollRef])

  return { onLayout: reveal, onContentSizeChange: reveal }
}
