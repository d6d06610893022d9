import { briefAmount, withNoun } from './amounts'
import { isRise, signOf } from './deltas'
import { isWorthShowing } from './figures'

import type { Amount } from './amounts'
import type { Figure } from './figures'
import type { CardOptions } from './sections'
import type { DisplaySettings, RecapResult } from '@/core/types'

export interface CardInput {
  recap: RecapResult
  options: CardOptions
  display: DisplaySettings
}

/** One of Recap's figures, with what the card must know to write it. */
export interface FigureDraft extends Figure {
  ofOneWorkout?: boolean
  longSuffix?: string
}

/** A delta as the card writes it. */
export interface Change {
  text: string
  rise: boolean
}

/** A number with a unit that needs no label, such as "412 kcal/day" or "7 nights". */
export interface CardFigure extends Amount {
  /** The unit in words, for a line of its own. There, "h" would leave "0:48" to read as a time of day. */
  longUnit?: string
  change?: Change
  /** A quiet line under it. */
  note?: string
}

/** From here on a percentage says less than the previous value does. */
const WAS_FROM_PERCENT = 300

function changeText(figure: FigureDraft, { recap, display }: CardInput): string | null {
  const { delta, raw, dimension, ofOneWorkout } = figure
  const about = delta.estimated ? '≈ ' : ''
  if (delta.kind === 'same')
    return `${about}±0%`
  if (!('percent' in delta))
    return delta.kind === 'new' && recap.period.kind !== 'day' ? '▲ new' : null
  return delta.percent >= WAS_FROM_PERCENT
    ? `was ${about}${briefAmount(raw.previous ?? 0, dimension, display, ofOneWorkout).value}`
    : `${signOf(delta)} ${delta.percent || '<1'}%`
}

function changeOf(figure: FigureDraft, input: CardInput): Change | undefined {
  const text = input.options.showComparison ? changeText(figure, input) : null
  return text === null ? undefined : { text, rise: isRise(figure.delta) }
}

/** The figure, or another value of its kind, with nothing to compare it with. */
export function uncompared(figure: FigureDraft, current = figure.raw.current): FigureDraft {
  return { ...figure, raw: { current, previous: null }, delta: { kind: 'none' } }
}

/** Leaves off what would read as a zero or a dash. Where all are new, only the first says so. */
export function cardFigures(drafts: FigureDraft[], input: CardInput): CardFigure[] {
  const shown = drafts.filter(draft => isWorthShowing(draft, input.display))
  const allNew = shown.every(({ delta }) => delta.kind === 'new')
  return shown.map((draft, place) => {
    const { raw, dimension, noun, ofOneWorkout, suffix = '', longSuffix = suffix } = draft
    const { value, unit } = withNoun(briefAmount(raw.current ?? 0, dimension, input.display, ofOneWorkout), noun)
    return {
      value,
      unit: unit + suffix,
      longUnit: (dimension === 'duration' ? 'hours' : unit) + longSuffix,
      change: allNew && place > 0 ? undefined : changeOf(draft, input),
    }
  })
}
