import { View } from 'react-native'

import { DayBars } from '@/components/ui/day-bars'

import { px, useCardColors } from './card-context'
import { CardText } from './card-text'
import { FINE_TEXT, lineHeightOf } from './text-fit'

import type { DayChart } from '@/report/day-chart'
import type { ReactElement } from 'react'

function axisLabel(text: string): ReactElement {
  return <CardText>{text}</CardText>
}

export function CardChart({ chart, captioned, bare }: { chart: DayChart, captioned?: boolean, bare?: boolean }): ReactElement {
  const colors = useCardColors()
  return (
    <View style={{ flex: 1, gap: px(16) }}>
      {captioned && <CardText tone="ink">{chart.caption}</CardText>}
      <DayBars chart={chart} colors={colors} lineHeight={px(lineHeightOf(FINE_TEXT))} renderLabel={axisLabel} bare={bare} />
    </View>
  )
}
