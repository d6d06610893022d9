import { isRise } from '@/report/deltas'

import { CardText } from './card-text'
import { fitDelta } from './text-fit'

import type { Delta } from '@/report/deltas'
import type { ReactElement } from 'react'

export function CardDelta({ delta, width, onBand }: { delta: Delta, width: number, onBand?: boolean }): ReactElement | null {
  const text = fitDelta(delta, width)
  const tone = isRise(delta) ? 'accent' : 'muted'
  return text ? <CardText tone={onBand ? 'onBandMuted' : tone}>{text}</CardText> : null
}
