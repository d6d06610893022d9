import type { GestureResponderEvent } from 'react-native'

// A tap can bring another control under the finger, as when it opens a screen. The second half of a double tap must
// not press that, nor start a task twice. Only the same spot is guarded, so other taps and scrolling go on.

type Touch = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY' | 'timestamp'>

/** Between the starts of the two touches. */
const DOUBLE_TAP_MS = 400
const SAME_SPOT_POINTS = 28

let latest: Touch | null = null
let guarded: Touch | null = null

/** For `onStartShouldSetResponderCapture`. It never claims the touch. */
export function noteTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  latest = { pageX, pageY, timestamp }
  return false
}

function repeats(touch: Touch, first: Touch): boolean {
  const distance = Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY)
  return distance < SAME_SPOT_POINTS && touch.timestamp - first.timestamp < DOUBLE_TAP_MS
}

/** Whether a control should act on the tap that it just got. A key or a screen reader makes no touch, so it passes. */
export function acceptTap({ preventDoubleTap = false } = {}): boolean {
  const touch = latest
  latest = null
  if (touch && guarded && repeats(touch, guarded))
    return false
  guarded = preventDoubleTap ? touch : null
  return true
}
