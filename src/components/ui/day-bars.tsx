import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import type { DayChart } from '@/report/day-chart'
import type { Colors } from '@/theme/palette'
import type { ReactElement } from 'react'

interface DayBarsProps {
  chart: DayChart
  colors: Colors
  /** The line height of an axis label. Every other size follows from it, so the card and the screen share this chart. */
  lineHeight: number
  renderLabel: (text: string) => ReactElement
  /** For a small chart: a column behind each bar in place of the value axis. */
  bare?: boolean
}

type PartProps = Pick<DayBarsProps, 'lineHeight' | 'renderLabel'>

const LOWEST_BAR = 0.015
const GRID_LINES = ['top', 'middle', 'bottom']

function percent(share: number): `${number}%` {
  return `${Number((share * 100).toFixed(3))}%`
}

function ValueAxis({ top, middle, lineHeight, renderLabel }: PartProps & { top: string, middle: string }): ReactElement {
  return (
    <View style={{ justifyContent: 'space-between', alignItems: 'flex-end', marginBottom: lineHeight * 0.7 }}>
      {renderLabel(top)}
      {renderLabel(middle)}
      {renderLabel('0')}
    </View>
  )
}

function Tick({ text, middle, lineHeight, renderLabel }: PartProps & { text: string, middle: number }): ReactElement {
  const width = lineHeight * (0.45 + text.length * 0.5)
  return <View style={{ position: 'absolute', left: percent(middle), width, marginLeft: -width / 2, alignItems: 'center' }}>{renderLabel(text)}</View>
}

/** Fills the height that its parent gives it. */
export function DayBars({ chart, colors, lineHeight, renderLabel, bare }: DayBarsProps): ReactElement {
  const shared = { lineHeight, renderLabel }
  const slots = chart.bars.map(({ height, tick }, index) => ({ height, tick, middle: (index + 0.5) / chart.bars.length }))
  const barWidth = Math.min(0.68 / slots.length, 0.26)

  function column(middle: number, height: number, fill: string): ReactElement {
    const corner = lineHeight * (slots.length > 12 ? 0.1 : 0.2)
    return <Rect key={middle} x={percent(middle - barWidth / 2)} y={percent(1 - height)} width={percent(barWidth)} height={percent(height)} rx={corner} fill={fill} />
  }

  return (
    <View accessible role="img" aria-label={chart.summary} style={{ flex: 1, flexDirection: 'row', columnGap: lineHeight * 0.4 }}>
      {!bare && <ValueAxis {...shared} top={chart.axis[0]} middle={chart.axis[1]} />}
      <View style={{ flex: 1, paddingTop: bare ? 0 : lineHeight / 2 }}>
        <View style={{ flex: 1, justifyContent: 'space-between' }}>
          {!bare && GRID_LINES.map(line => <View key={line} style={{ height: lineHeight / 18, backgroundColor: colors.grid }} />)}
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {bare && slots.map(({ middle }) => column(middle, 1, colors.inset))}
            {slots.map(({ height, middle }) => height !== null && column(middle, Math.max(height, LOWEST_BAR), colors.bar))}
          </Svg>
        </View>
        <View style={{ height: lineHeight, marginTop: lineHeight * 0.2 }}>
          {slots.map(({ tick, middle }) => tick !== null && <Tick key={middle} {...shared} text={tick} middle={middle} />)}
        </View>
      </View>
    </View>
  )
}
