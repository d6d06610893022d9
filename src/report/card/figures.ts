import { percentText } from '../deltas'
import { isWorthShowing } from '../figures'
import { formatAmount, withNoun } from '../format/amounts'

import type { Figure } from '../figures'
import type { Amount } from '../format/amounts'
import type { CardOptions } from '../sections'
import type { DisplaySettings, KeptWorkout, RecapResult } from '@/core/types'

export interface CardInput {
  recap: RecapResult
  options: CardOptions
  display: DisplaySettings
  /** The sport that the card is about, or null for a card of all workouts. */
  type: string | null
  /** That sport's, or all. */
  workouts: KeptWorkout[]
}

/** One of Recap's figures, with what the card must know to write it. */
export interface FigureDraft extends Figure {
  longSuffix?: string
}

/** A number with a unit that needs no label, such as "412 kcal/day" or "7 nights". */
export interface CardFigure extends Amount {
  /** The unit in words, for a line of its own. There, "h" would leave "0:48" to read as a time of day. */
  longUnit?: string
  /** As "▲ 12%". */
  delta?: string
  /** A quiet line under it. */
  note?: string
}

/** The figure, or another value of its kind, with nothing to compare it with. */
export function uncompared(figure: FigureDraft, current = figure.raw.current): FigureDraft {
  return { ...figure, raw: { current, previous: null }, delta: { kind: 'none' } }
}

/** Leaves off what would read as a zero or a dash. Only the first figure has its delta. */
export function cardFigures(drafts: FigureDraft[], { options, display }: CardInput): CardFigure[] {
  return drafts.filter(draft => isWorthShowing(draft, display)).map((draft, place) => {
    const { raw, delta, dimension, noun, decimals, suffix = '', longSuffix = suffix } = draft
    const { value, unit } = withNoun(formatAmount(raw.current, dimension, display, decimals), noun)
    return {
      value,
      unit: unit + suffix,
      longUnit: (dimension === 'duration' ? 'hours' : unit) + longSuffix,
      delta: options.showComparison && place === 0 ? percentText(delta) : undefined,
    }
  })
}
