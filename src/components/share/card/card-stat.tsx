import { View } from 'react-native'

import { CardAmount } from './card-amount'
import { px } from './card-context'
import { CardDelta } from './card-delta'
import { CardText } from './card-text'

import type { CardFigure } from '@/report/card-content'
import type { ReactElement } from 'react'

interface CardStatProps {
  figure: CardFigure
  size: number
  width: number
}

/** A label, its number and its delta, one above the other. */
export function CardStat({ figure, size, width }: CardStatProps): ReactElement {
  return (
    <View style={{ width: px(width), alignItems: 'flex-start' }}>
      <CardText>{figure.label}</CardText>
      <CardAmount amount={figure.current} size={size} width={width} />
      <CardDelta delta={figure.delta} width={width} />
    </View>
  )
}
