import { View } from 'react-native'

import { CardAmount } from './card-amount'
import { px, useCardColors } from './card-context'
import { INNER_WIDTH } from './card-layout'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { fitDelta, LINE_HEIGHT, textWidth } from './text-fit'

import type { CardFigure } from '@/report/card-content'
import type { ReactElement } from 'react'

const PILL_PADDING = 22
const LARGEST = 330

/** With height to spare the delta goes under the number, and otherwise beside its label. */
const STACKED = { labelSize: 44, deltaSize: 40, pillPadding: 10, otherRows: 190 }
const BESIDE = { labelSize: 36, deltaSize: 34, pillPadding: 4, otherRows: 76 }

/** The first section's number, as large as `height` allows. */
export function HeroNumber({ figure, height }: { figure: CardFigure, height: number }): ReactElement {
  const colors = useCardColors()
  const stacked = height > 420
  const { labelSize, deltaSize, pillPadding, otherRows } = stacked ? STACKED : BESIDE
  const delta = fitDelta(figure.delta, INNER_WIDTH - 2 * PILL_PADDING - (stacked ? 0 : textWidth(figure.label, labelSize) + 20), deltaSize)
  const pill = delta && (
    <View style={{ paddingHorizontal: px(PILL_PADDING), paddingVertical: px(pillPadding), borderRadius: px(40), backgroundColor: colors.onBand }}>
      <CardText bold size={deltaSize} tone="bandTo">{delta}</CardText>
    </View>
  )
  return (
    <View style={{ alignItems: 'flex-start' }}>
      <CardRow gap={20} style={{ alignItems: 'center' }}>
        <CardText size={labelSize} tone="onBandMuted">{figure.label}</CardText>
        {!stacked && pill}
      </CardRow>
      <CardAmount onBand amount={figure.current} size={Math.min((height - otherRows) / LINE_HEIGHT, LARGEST)} width={INNER_WIDTH} />
      {stacked && pill}
    </View>
  )
}
