import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { DrawingView } from '@/components/charts/drawing-view'
import { Label } from '@/components/ui/label'
import { TextButton } from '@/components/ui/text-button'
import { schemeStyles, useColors } from '@/hooks/use-colors'
import { tapHaptic } from '@/lib/haptics'
import { CORNER, GAP, TOUCH_SIZE, WIDEST_PHONE } from '@/theme/metrics'

import { useSlotControls } from './use-slot-controls'

import type { Box, ChartDrawing } from '@/components/charts/drawing'
import type { PeriodKind } from '@/core/types'
import type { Slot, SlotReading } from '@/report/slots'
import type { ReactElement } from 'react'

export type OpenPeriod = (kind: PeriodKind, date: number) => void

interface ChartInspectorProps {
  /** Names the period. The chosen slot lapses when it changes. */
  periodKey: string
  caption: string
  slots: readonly Slot[]
  height: (width: number) => number
  draw: (box: Box) => ChartDrawing
  read: (index: number) => SlotReading
  onOpen: OpenPeriod
}

/** The page's and the panel's padding, and the panel's border. */
const SIDE_ROOM = 4 * GAP.l + 2

const useStyles = schemeStyles(colors => ({
  readout: { minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 2, marginBottom: GAP.s },
  // Level with the date, which leaves the value a whole line: the chart must not move under the finger.
  opener: { position: 'absolute', top: -GAP.m, right: 0 },
  date: { marginRight: '40%' },
  chosen: { position: 'absolute', pointerEvents: 'none', borderRadius: CORNER.inner, margin: -4, padding: 3, boxSizing: 'content-box', borderWidth: 1, borderColor: colors.muted },
}))

/** A chart that answers a tap, a drag, the arrow keys or a screen reader with the date and its value. */
export function ChartInspector({ periodKey, caption, slots, height: heightAt, draw, read, onOpen }: ChartInspectorProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const expected = Math.min(useWindowDimensions().width, WIDEST_PHONE) - SIDE_ROOM
  const [width, setWidth] = useState(expected)
  const [chosen, setChosen] = useState<{ periodKey: string, index: number }>()
  const height = heightAt(width)
  const { shapes, cells } = draw({ x: 0, y: 0, width, height })
  const index = chosen?.periodKey === periodKey ? chosen.index : null
  const reading = index === null ? null : read(index)
  const opens = reading?.opens

  function choose(next: number): void {
    if (next !== index) {
      tapHaptic()
      setChosen({ periodKey, index: next })
    }
  }

  function open(): void {
    if (opens)
      onOpen(opens.kind, opens.date)
  }

  const controls = useSlotControls({ slots, cells, index, choose, open })
  return (
    <View>
      <View testID="chart-readout" style={styles.readout}>
        <Label look="fine" tone="muted" maxScale={1.5} style={opens && styles.date}>{reading?.name ?? caption}</Label>
        {reading && <Label look="smallStrong" maxScale={1.5}>{reading.value}</Label>}
      </View>
      {opens && <View style={styles.opener}><TextButton label={opens.label} icon="chevron-right" onPress={open} /></View>}
      <View
        {...controls}
        aria-label={caption}
        aria-valuetext={reading ? `${reading.name}: ${reading.value}` : 'No date chosen'}
        // A hidden screen is laid out at no width.
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(Math.round(nativeEvent.layout.width))}
      >
        <DrawingView shapes={shapes} width={width} height={height} colors={colors} scale={1} />
        {index !== null && <View style={[styles.chosen, { left: cells[index].x, top: cells[index].y, width: cells[index].width, height: cells[index].height }]} />}
      </View>
    </View>
  )
}
