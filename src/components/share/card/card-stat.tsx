import { View } from 'react-native'

import { CardAmount } from './card-amount'
import { px } from './card-context'
import { CardDelta } from './card-delta'
import { CardText } from './card-text'
import { lineHeightOf } from './text-fit'

import type { CardFigure } from '@/core/card-content'
import type { ReactElement } from 'react'

interface CardStatProps {
  figure: CardFigure
  size: number
  width: number
  onBand?: boolean
}

/** A label, its number and its delta, one above the other. */
export function CardStat({ figure, size, width, onBand }: CardStatProps): ReactElement {
  return (
    <View style={{ width: px(width), alignItems: 'flex-start' }}>
      <CardText tone={onBand ? 'onBandMuted' : 'muted'}>{figure.label}</CardText>
      <View style={{ height: px(lineHeightOf(size)), justifyContent: 'center' }}>
        <CardAmount amount={figure.current} size={size} width={width} onBand={onBand} />
      </View>
      <CardDelta delta={figure.delta} width={width} onBand={onBand} />
    </View>
  )
}
