import clamp from 'lodash/clamp'
import minBy from 'lodash/minBy'
import { useRef } from 'react'

import type { Box } from '@/components/charts/drawing'
import type { Slot } from '@/report/slots'
import type { GestureResponderEvent, ViewProps } from 'react-native'

interface Choosing {
  slots: readonly Slot[]
  cells: readonly Box[]
  index: number | null
  choose: (index: number) => void
  open: () => void
}

/** A finger that has moved this far sideways is reading the chart, and not scrolling the page. */
const DRAG_POINTS = 6
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]
const ACTION_OF_KEY: Partial<Record<string, string>> = { ArrowRight: 'increment', ArrowLeft: 'decrement', Enter: 'activate' }

function distanceTo({ x, y, width, height }: Box, pointX: number, pointY: number): number {
  return Math.hypot(pointX - clamp(pointX, x, x + width), pointY - clamp(pointY, y, y + height))
}

/** Props that make a chart choose its nearest counted slot under a finger, and go through them like a slider. */
export function useSlotControls({ slots, cells, index, choose, open }: Choosing): ViewProps & { onKeyDown: (event: { key: string }) => void } {
  const touchRef = useRef({ x: 0, y: 0, dragging: false })
  const counted = slots.flatMap((slot, place) => slot.counted ? [place] : [])

  function chooseAt({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    choose(minBy(counted, place => distanceTo(cells[place], locationX, locationY)) ?? 0)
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

  return {
    'accessible': true,
    'tabIndex': 0,
    'accessibilityRole': 'adjustable',
    'accessibilityActions': ACTIONS,
    'aria-valuemin': 0,
    'aria-valuemax': slots.length,
    'aria-valuenow': (index ?? -1) + 1,
    'onAccessibilityAction': event => act(event.nativeEvent.actionName),
    'onKeyDown': event => act(ACTION_OF_KEY[event.key]),
    'onStartShouldSetResponder': () => true,
    'onResponderGrant': ({ nativeEvent: { pageX, pageY } }) => {
      touchRef.current = { x: pageX, y: pageY, dragging: false }
    },
    'onResponderMove': (event) => {
      const { x, y, dragging } = touchRef.current
      if (dragging || Math.abs(event.nativeEvent.pageX - x) > Math.max(DRAG_POINTS, Math.abs(event.nativeEvent.pageY - y))) {
        touchRef.current.dragging = true
        chooseAt(event)
      }
    },
    'onResponderTerminationRequest': () => !touchRef.current.dragging,
    'onResponderRelease': chooseAt,
  }
}
