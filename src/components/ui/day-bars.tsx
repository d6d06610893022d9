import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import type { DayChart } from '@/core/day-chart'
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

const LOWEST_BAR = 0.015

function percent(share: number): `${number}%` {
  return `${Number((share * 100).toFixed(3))}%`
}

/** Fills the height that its parent gives it. */
export function DayBars({ chart, colors, lineHeight, renderLabel, bare }: DayBarsProps): ReactElement {
  const slots = chart.bars.map((bar, index) => ({ ...bar, middle: (index + 0.5) / chart.bars.length }))
  const barWidth = Math.min(0.68 / slots.length, 0.26)
  const hairline = lineHeight / 18
  const tickWidth = (tick: string): number => lineHeight * (0.45 + tick.length * 0.5)

  function column(middle: number, height: number, fill: string): ReactElement {
    const corner = lineHeight * (slots.length > 12 ? 0.1 : 0.2)
    return <Rect key={middle} x={percent(middle - barWidth / 2)} y={percent(1 - height)} width={percent(barWidth)} height={percent(height)} rx={corner} fill={fill} />
  }

  return (
    <View accessible role="img" aria-label={chart.summary} style={{ flex: 1, flexDirection: 'row', columnGap: lineHeight * 0.4 }}>
      {!bare && (
        <View style={{ justifyContent: 'space-between', alignItems: 'flex-end', marginBottom: lineHeight * 0.7 }}>
          {chart.axis.map(text => <View key={text}>{renderLabel(text)}</View>)}
        </View>
      )}
      <View style={{ flex: 1, paddingTop: bare ? 0 : lineHeight / 2 }}>
        <View style={{ flex: 1, justifyContent: 'space-between' }}>
          {!bare && chart.axis.map(text => <View key={text} style={{ height: hairline, backgroundColor: colors.grid }} />)}
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {bare && slots.map(({ middle }) => column(middle, 1, colors.inset))}
            {slots.map(({ height, middle }) => height !== null && column(middle, Math.max(height, LOWEST_BAR), colors.bar))}
          </Svg>
        </View>
        <View style={{ height: lineHeight, marginTop: lineHeight * 0.2 }}>
          {slots.map(({ tick, middle }) => tick !== null && (
            <View key={middle} style={{ position: 'absolute', left: percent(middle), width: tickWidth(tick), marginLeft: -tickWidth(tick) / 2, alignItems: 'center' }}>
              {renderLabel(tick)}
            </View>
          ))}
        </View>
      </View>
    </View>
  )
}
