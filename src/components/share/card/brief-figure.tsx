import { amountText } from '@/core/measures'

import { CardDelta } from './card-delta'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { FINE_TEXT, textWidth } from './text-fit'

import type { CardFigure } from '@/core/card-content'
import type { ReactElement } from 'react'

/** The supporting figure of Daily activity or Sleep on one line, such as "412 kcal/day" or "7 nights". */
export function BriefFigure({ figure: { current, delta }, width }: { figure: CardFigure, width: number }): ReactElement {
  const text = current.unit ? `${amountText(current)}/day` : `${current.value} ${current.value === '1' ? 'night' : 'nights'}`
  return (
    <CardRow wrap gap={14}>
      <CardText tone="ink">{text}</CardText>
      <CardDelta delta={delta} width={width - textWidth(text, FINE_TEXT) - 14} />
    </CardRow>
  )
}
