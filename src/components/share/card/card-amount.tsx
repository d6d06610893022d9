import { px } from './card-context'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { FINE_TEXT, lineHeightOf, textWidth } from './text-fit'

import type { Amount } from '@/report/measures'
import type { ReactElement } from 'react'

interface CardAmountProps {
  amount: Amount
  /** The size to use if it fits in `width`. */
  size: number
  width: number
  onBand?: boolean
}

function unitSize(size: number): number {
  return Math.max(FINE_TEXT, Math.round(size * 0.36))
}

export function CardAmount({ amount: { value, unit }, size, width, onBand }: CardAmountProps): ReactElement {
  const unitWidth = unit ? textWidth(` ${unit}`, unitSize(size)) : 0
  const fitted = Math.max(FINE_TEXT, Math.floor(Math.min(size, (width - unitWidth) / textWidth(value, 1))))
  return (
    // A number that had to shrink keeps the line of its neighbours.
    <CardRow gap={unitSize(fitted) * 0.25} style={{ paddingVertical: px(size > 100 ? 0 : (lineHeightOf(size) - lineHeightOf(fitted)) / 2) }}>
      <CardText bold size={fitted} tone={onBand ? 'onBand' : 'ink'}>{value}</CardText>
      {unit !== '' && <CardText size={unitSize(fitted)} tone={onBand ? 'onBandMuted' : 'muted'}>{unit}</CardText>}
    </CardRow>
  )
}
