import { View } from 'react-native'

import { amountText } from '@/report/measures'
import { SECTION_TITLES } from '@/report/sections'

import { BriefFigure } from './brief-figure'
import { CardChart } from './card-chart'
import { px } from './card-context'
import { CardDelta } from './card-delta'
import { HALF_INNER_WIDTH, INNER_WIDTH } from './card-layout'
import { CardRow } from './card-row'
import { CardStat } from './card-stat'
import { CardText } from './card-text'

import type { CardSection } from '@/report/card-content'
import type { ReactElement } from 'react'

interface TrendProps {
  section: CardSection
  height: number
  half?: boolean
}

/** Below this, a full-width section has its chart beside its figures and not under them. */
const STACKED_HEIGHT = 400

/** A section that is not the first: its figures with its chart, or its empty line. */
export function Trend({ section: { id, lead, supporting, chart, emptyLine }, height, half }: TrendProps): ReactElement {
  if (!lead || !chart) {
    return (
      <View style={{ flex: 1, justifyContent: 'center', gap: px(6) }}>
        <CardRow>
          <CardText>{lead ? amountText(lead.current) : SECTION_TITLES[id]}</CardText>
          {lead && <CardDelta delta={lead.delta} width={HALF_INNER_WIDTH - 160} />}
        </CardRow>
        <CardText bold lines={2} size={40} tone="ink">{emptyLine}</CardText>
      </View>
    )
  }

  if (!half && height >= STACKED_HEIGHT) {
    return (
      <View style={{ flex: 1, gap: px(20) }}>
        <CardRow gap={0} style={{ alignItems: 'flex-start' }}>
          {[lead, ...supporting].map(figure => <CardStat key={figure.label} figure={figure} size={80} width={INNER_WIDTH / 2} />)}
        </CardRow>
        <CardChart chart={chart} />
      </View>
    )
  }

  const briefs = supporting.map(figure => <BriefFigure key={figure.label} figure={figure} width={HALF_INNER_WIDTH} />)
  if (half) {
    return (
      <View style={{ flex: 1, gap: px(10) }}>
        <CardStat figure={lead} size={64} width={HALF_INNER_WIDTH} />
        <CardChart bare chart={chart} />
        {briefs}
      </View>
    )
  }

  return (
    <View style={{ flex: 1, flexDirection: 'row', gap: px(12) }}>
      <View style={{ width: px(HALF_INNER_WIDTH), justifyContent: 'center', gap: px((height - 240) / 4) }}>
        <CardStat figure={lead} size={Math.min(Math.round(height * 0.31), 100)} width={HALF_INNER_WIDTH} />
        {briefs}
      </View>
      <CardChart chart={chart} />
    </View>
  )
}
