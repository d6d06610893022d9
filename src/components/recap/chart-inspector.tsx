import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { DrawingView } from '@/components/ui/drawing-view'
import { Label } from '@/components/ui/label'
import { TextButton } from '@/components/ui/text-button'
import { periodKey } from '@/core/periods'
import { useTextScale } from '@/hooks/use-text-scale'
import { tapHaptic } from '@/lib/haptics'
import { TEXT_VARIANTS } from '@/theme/fonts'
import { CORNER, GAP, WIDEST_PHONE } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import { slotControls } from './slot-controls'

import type { OpenPeriod } from './section-props'
import type { Period } from '@/core/types'
import type { ChartDrawing, ChartFrame } from '@/drawing/shapes'
import type { Readout, Slot } from '@/report/charts/slots'
import type { ReactElement } from 'react'

interface ChartInspectorProps {
  /** The chosen slot lapses when it changes. */
  period: Period
  /** What it says while no slot is chosen. */
  summary: Readout
  slots: readonly Slot[]
  height: (width: number) => number
  draw: (frame: ChartFrame) => ChartDrawing
  readoutAt: (index: number) => Readout
  onOpen: OpenPeriod
}

/** The page's and the panel's padding, and the panel's border. */
const SIDE_ROOM = 4 * GAP.l + 2
const READOUT_HEIGHT = TEXT_VARIANTS.fine.lineHeight + 2 * TEXT_VARIANTS.smallStrong.lineHeight + 2
const READOUT_MAX_SCALE = 1.5

const useStyles = schemeStyles(colors => ({
  inspector: { paddingTop: GAP.m, borderTopWidth: 1, borderColor: colors.line },
  opener: { position: 'absolute', top: -GAP.xs, right: 0 },
  besideOpener: { marginRight: 96 },
  chosen: {
    position: 'absolute',
    pointerEvents: 'none',
    boxSizing: 'content-box',
    marginHorizontal: -4,
    marginVertical: -1,
    paddingHorizontal: 3,
    borderRadius: CORNER.inner,
    borderWidth: 1,
    borderColor: colors.muted,
  },
}))

/** Its height is fixed, so that the chart under it cannot move while it is read. The caption never goes. */
function ReadoutLines({ summary, chosen }: { summary: Readout, chosen: Readout | null }): ReactElement {
  const styles = useStyles()
  const height = READOUT_HEIGHT * Math.min(useTextScale(), READOUT_MAX_SCALE)
  const lines = { numberOfLines: 2, maxScale: READOUT_MAX_SCALE }
  const text = chosen ? `${chosen.name} · ${chosen.value}` : summary.value
  return (
    <View testID="chart-readout" style={{ height }}>
      <Label variant="fine" tone="muted" numberOfLines={1} maxScale={1} style={chosen?.opens && styles.besideOpener}>
        {summary.name}
      </Label>
      {text === ''
        ? <Label variant="small" tone="muted" {...lines}>Touch a bar for its value</Label>
        : <Label variant="smallStrong" {...lines}>{text}</Label>}
    </View>
  )
}

/** A chart that answers a tap, a drag, the arrow keys or a screen reader with the date and its value. */
export function ChartInspector(props: ChartInspectorProps): ReactElement {
  const { period, summary, slots, draw, readoutAt, onOpen } = props
  const styles = useStyles()
  const colors = useColors()
  const expected = Math.min(useWindowDimensions().width, WIDEST_PHONE) - SIDE_ROOM
  const [width, setWidth] = useState(expected)
  const [chosen, setChosen] = useState<{ key: string, index: number | null }>()
  const size = { width, height: props.height(width) }
  const { shapes, cells } = draw({ box: { x: 0, y: 0, ...size }, textSize: TEXT_VARIANTS.fine.fontSize })
  const key = periodKey(period)
  const index = chosen?.key === key ? chosen.index : null
  const readout = index === null ? null : readoutAt(index)
  const opens = readout?.opens

  function choose(next: number | null): void {
    if (next !== index) {
      tapHaptic()
      setChosen({ key, index: next })
    }
  }

  function open(): void {
    if (opens)
      onOpen(opens.kind, opens.date)
  }

  const { gesture, sliderProps } = slotControls({ size, slots, cells, index, choose, open })
  const cell = index === null ? null : cells[index]
  const outline = cell && { left: cell.x, top: cell.y, width: cell.width, height: cell.height }
  return (
    <View style={styles.inspector}>
      <ReadoutLines summary={summary} chosen={readout} />
      {opens && (
        <View style={styles.opener}><TextButton label={opens.label} icon="chevron-right" onPress={open} /></View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...sliderProps}
          collapsable={false}
          aria-label={summary.name}
          aria-valuetext={readout ? `${readout.name}: ${readout.value}` : summary.value}
          // A hidden screen is laid out at no width.
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(Math.round(nativeEvent.layout.width))}
        >
          <DrawingView shapes={shapes} {...size} colors={colors} scale={1} />
          {outline && <View style={[styles.chosen, outline]} />}
        </View>
      </GestureDetector>
    </View>
  )
}
