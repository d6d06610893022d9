import { briefAmount, countOf, formatCount, withNoun } from './amounts'
import { isRise, signOf } from './deltas'
import { isWorthShowing } from './figures'

import type { Amount } from './amounts'
import type { Figure } from './figures'
import type { CardOptions } from './sections'
import type { DisplaySettings, FigureKey, QuantityKind, RecapResult, RecapSummary } from '@/core/types'

export interface CardInput {
  recap: RecapResult
  options: CardOptions
  display: DisplaySettings
}

/** A delta as the card writes it. */
export interface Change {
  text: string
  rise: boolean
}

/** A number with a unit that needs no label, such as "412 kcal/day" or "7 nights". */
export interface CardFigure extends Amount {
  change?: Change
  /** A quiet line under it. */
  note?: string
}

/** From here on a percentage says less than the previous value does. */
const WAS_FROM_PERCENT = 300
const QUANTITY_OF: Partial<Record<FigureKey, QuantityKind>> = {
  avgStepsPerDay: 'steps',
  avgEnergyPerDay: 'activeEnergy',
}

/** "56 of 365 days", for steps or energy that many days lack. */
function daysWithData({ coverage }: RecapSummary, key: FigureKey): string | undefined {
  const kind = QUANTITY_OF[key]
  return kind && coverage[kind].patchy
    ? `${formatCount(coverage[kind].daysWithData)} of ${countOf(coverage[kind].days, 'day')}`
    : undefined
}

function changeText({ delta, raw, dimension }: Figure, { recap, display }: CardInput): string | null {
  const about = delta.estimated ? '≈ ' : ''
  if (delta.kind === 'same')
    return `${about}±0%`
  if (!('percent' in delta))
    return delta.kind === 'new' && recap.period.kind !== 'day' ? 'new' : null
  return delta.percent >= WAS_FROM_PERCENT
    ? `was ${about}${briefAmount(raw.previous ?? 0, dimension, display).value}`
    : `${signOf(delta)} ${delta.percent || '<1'}%`
}

export function changeOf(figure: Figure, input: CardInput): Change | undefined {
  // Against an average with gaps, a change would mostly measure the gaps.
  const compares = input.options.showComparison && !daysWithData(input.recap.previous, figure.key)
  const text = compares ? changeText(figure, input) : null
  return text === null ? undefined : { text, rise: isRise(figure.delta) }
}

/** The first always stays, as it leads. Where all are new, it alone says so. */
export function cardFigures([first, ...others]: Figure[], input: CardInput): CardFigure[] {
  const shown = [first, ...others.filter(figure => isWorthShowing(figure, input.display))]
  const allNew = shown.every(({ delta }) => delta.kind === 'new')
  return shown.map((figure, place) => {
    const { value, unit } = withNoun(briefAmount(figure.raw.current ?? 0, figure.dimension, input.display), figure.noun)
    const change = allNew && place > 0 ? undefined : changeOf(figure, input)
    const plain = { value, unit: unit + (figure.suffix ?? ''), change }
    const days = daysWithData(input.recap, figure.key)
    if (!days)
      return plain
    // Only the leading figure has room for a line of its own. On the others, the days take the delta's place.
    return place === 0 ? { ...plain, note: `data on ${days}` } : { value, unit: `${plain.unit}, ${days}` }
  })
}
