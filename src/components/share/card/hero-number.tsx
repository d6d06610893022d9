import clamp from 'lodash/clamp'
import { View } from 'react-native'

import { SECTION_TITLES } from '@/core/sections'

import { CardAmount } from './card-amount'
import { px, useCardColors } from './card-context'
import { INNER_WIDTH } from './card-layout'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { fitDelta, textWidth } from './text-fit'

import type { CardSection } from '@/core/card-content'
import type { ReactElement } from 'react'

const PILL_PADDING = 22

/** The first section's number, as large as `height` allows, or its empty line. */
export function HeroNumber({ section: { id, lead, emptyLine }, height }: { section: CardSection, height: number }): ReactElement {
  const colors = useCardColors()
  const labelSize = height > 330 ? 44 : 36

  if (!lead) {
    return (
      <View style={{ gap: px(8) }}>
        <CardText size={labelSize} tone="onBandMuted">{SECTION_TITLES[id]}</CardText>
        <CardText bold lines={3} size={height > 480 ? 108 : 60} tone="onBand">{emptyLine}</CardText>
      </View>
    )
  }

  // With height to spare the delta goes under the number, and otherwise beside its label.
  const stacked = height > 380 && lead.delta.kind !== 'none'
  const label = emptyLine ?? lead.label
  const deltaSize = stacked ? 40 : 34
  const delta = fitDelta(lead.delta, INNER_WIDTH - 2 * PILL_PADDING - (stacked ? 0 : textWidth(label, labelSize) + 20), deltaSize)
  const pill = delta && (
    <View style={{ paddingHorizontal: px(PILL_PADDING), paddingVertical: px(stacked ? 10 : 4), borderRadius: px(40), backgroundColor: colors.onBand }}>
      <CardText bold size={deltaSize} tone="bandTo">{delta}</CardText>
    </View>
  )
  return (
    <View style={{ alignItems: 'flex-start' }}>
      <CardRow gap={20} style={{ alignItems: 'center' }}>
        <CardText size={labelSize} tone="onBandMuted">{label}</CardText>
        {!stacked && pill}
      </CardRow>
      <CardAmount onBand amount={lead.current} size={clamp((height - (stacked ? 190 : 80)) / 1.08, 120, 340)} width={INNER_WIDTH} />
      {stacked && pill}
    </View>
  )
}
