import { amountText } from '@/report/measures'

import { CardDelta } from './card-delta'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { FINE_TEXT, textWidth } from './text-fit'

import type { SupportingFigure } from '@/report/card-content'
import type { ReactElement } from 'react'

const GAP = 14

/** A supporting figure and its delta on one line. */
export function BriefFigure({ figure, width }: { figure: SupportingFigure, width: number }): ReactElement {
  const text = amountText(figure.brief)
  return (
    <CardRow wrap gap={GAP}>
      <CardText tone="ink">{text}</CardText>
      <CardDelta delta={figure.delta} width={width - textWidth(text, FINE_TEXT) - GAP} />
    </CardRow>
  )
}
