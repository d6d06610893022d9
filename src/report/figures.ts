import { isRecordedSum } from '@/core/figure-status'
import { addTypeTotals } from '@/core/type-totals'

import { deltaOf } from './deltas'
import { formatAmount } from './measures'

import type { Delta, Reading } from './deltas'
import type { Amount, Measure } from './measures'
import type { FigureKey, RecapResult, RecapSummary, TypeTotals, Units } from '@/core/types'

/** A figure as the screens, the card and the export all show it. */
export interface Figure {
  label: string
  noun?: string
  current: Amount
  previous: Amount
  delta: Delta
  /** The raw values, or null where a dash is shown. */
  raw: { current: number | null, previous: number | null }
}

interface FigureKind {
  label: string
  measure: Measure
  /** What a count counts, which is its unit. */
  noun?: string
}

export const FIGURE_KINDS: Record<FigureKey, FigureKind> = {
  workoutCount: { label: 'Workouts', measure: 'count', noun: 'workout' },
  totalDurationSec: { label: 'Workout time', measure: 'duration' },
  totalDistanceM: { label: 'Distance', measure: 'distance' },
  totalEnergyKcal: { label: 'Active energy', measure: 'energy' },
  avgStepsPerDay: { label: 'Steps per day', measure: 'count', noun: 'step' },
  avgEnergyPerDay: { label: 'Active energy per day', measure: 'energy' },
  avgSleepSec: { label: 'Average asleep', measure: 'duration' },
  nightsRecorded: { label: 'Nights recorded', measure: 'count', noun: 'night' },
}

export type TypeFigureKey = Exclude<keyof TypeTotals, 'activityType'>

const TOTAL_OF_TYPE_FIGURE: Record<TypeFigureKey, FigureKey> = {
  count: 'workoutCount',
  durationSec: 'totalDurationSec',
  distanceM: 'totalDistanceM',
  energyKcal: 'totalEnergyKcal',
}

/** A window that is only partly readable shows what it holds, but its zero proves nothing. */
function shownValue({ value, status }: Reading): number | null {
  return status === 'known' || value > 0 ? value : null
}

function compare(recap: RecapResult, read: (summary: RecapSummary) => Reading, key: FigureKey, units: Units): Figure {
  const { label, measure, noun } = FIGURE_KINDS[key]
  const current = read(recap)
  const previous = read(recap.previous)
  const raw = { current: shownValue(current), previous: previous.status === 'known' ? previous.value : null }
  return {
    label,
    noun,
    current: formatAmount(raw.current, measure, units),
    previous: formatAmount(raw.previous, measure, units),
    delta: deltaOf(current, previous, measure, units),
    raw,
  }
}

export function figureOf(recap: RecapResult, key: FigureKey, units: Units): Figure {
  return compare(recap, summary => ({ value: summary[key], status: summary.status[key] }), key, units)
}

/** A figure of one activity type, or of several taken together. */
export function typeFigureOf(recap: RecapResult, types: readonly string[], key: TypeFigureKey, units: Units): Figure {
  return compare(recap, (summary) => {
    const totals = addTypeTotals(summary.byType.filter(type => types.includes(type.activityType)))
    const recorded = key === 'durationSec' || isRecordedSum(totals[key], totals.count)
    return { value: totals[key], status: recorded || summary.status.byType !== 'known' ? summary.status.byType : 'notRecorded' }
  }, TOTAL_OF_TYPE_FIGURE[key], units)
}
