import clamp from 'lodash/clamp'
import { Gesture } from 'react-native-gesture-handler'

import { acceptTap } from '@/lib/double-tap'

import type { Box, Size } from '@/drawing/shapes'
import type { Slot } from '@/report/charts/slots'
import type { ViewProps } from 'react-native'
import type { ComposedGesture } from 'react-native-gesture-handler'

interface Choosing {
  size: Size
  slots: readonly Slot[]
  cells: readonly Box[]
  index: number | null
  choose: (index: number | null) => void
  open: () => void
}

interface SlotControls {
  gesture: ComposedGesture
  /** For a keyboard and a screen reader, which go through the slots as through a slider. */
  sliderProps: ViewProps & { onKeyDown: (event: { key: string }) => void }
}

/** A finger that first moves this far sideways is reading the chart. One that moves so far up or down is scrolling. */
const DRAG_POINTS = 8
const ACTIONS = [
  { name: 'increment', label: 'Next' },
  { name: 'decrement', label: 'Previous' },
  { name: 'activate', label: 'Open' },
]
const ACTION_OF_KEY: Partial<Record<string, string>> = {
  ArrowRight: 'increment',
  ArrowLeft: 'decrement',
  Enter: 'activate',
}

export function slotControls({ size, slots, cells, index, choose, open }: Choosing): SlotControls {
  const counted = slots.flatMap((slot, place) => slot.counted ? [place] : [])

  /** A finger that has left the chart goes on reading along its edge. */
  function slotAt(point: { x: number, y: number }): number | null {
    const x = clamp(point.x, 0, size.width - 1)
    const y = clamp(point.y, 0, size.height - 1)
    const holds = (cell: Box): boolean => (
      x >= cell.x && x <= cell.x + cell.width && y >= cell.y && y <= cell.y + cell.height
    )
    return counted.find(place => holds(cells[place])) ?? null
  }

  function act(action?: string): void {
    const place = counted.indexOf(index ?? -1)
    if (action === 'activate')
      open()
    else if (action === 'increment')
      choose(counted[Math.min(place + 1, counted.length - 1)])
    else if (action === 'decrement')
      choose(counted[place < 0 ? counted.length - 1 : Math.max(place - 1, 0)])
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_POINTS, DRAG_POINTS])
    .failOffsetY([-DRAG_POINTS, DRAG_POINTS])
    .onUpdate(point => choose(slotAt(point) ?? index))
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_POINTS)
    .maxDuration(60_000)
    .onStart(point => acceptTap() && choose(slotAt(point)))

  return {
    gesture: Gesture.Race(drag, tap),
    sliderProps: {
      'accessible': true,
      'tabIndex': 0,
      'accessibilityRole': 'adjustable',
      'accessibilityActions': ACTIONS,
      'aria-valuemin': 0,
      'aria-valuemax': slots.length,
      'aria-valuenow': (index ?? -1) + 1,
      'onAccessibilityAction': event => act(event.nativeEvent.actionName),
      // VoiceOver's double tap comes here, and TalkBack's as the action.
      'onAccessibilityTap': open,
      'onKeyDown': event => act(ACTION_OF_KEY[event.key]),
    },
  }
}
