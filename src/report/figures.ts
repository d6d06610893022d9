import differenceBy from 'lodash/differenceBy'
import mapValues from 'lodash/mapValues'

import { isRecordedSum } from '@/core/figure-status'

import { canCompare, deltaOf } from './deltas'
import { formatAmount, inShownUnits } from './format/amounts'

import type { Delta, FigureValue } from './deltas'
import type { Amount, Dimension } from './format/amounts'
import type { DayMetric } from '@/core/averages'
import type { FigureKey, QuantityKind, RecapResult, RecapSummary, TypeTotals, Units } from '@/core/types'

interface FigureKind {
  label: string
  dimension: Dimension
  /** What a count counts, which is its unit. */
  noun?: string
  /** Follows the unit where the figure stands without its label, as in "7:12 h asleep". */
  suffix?: string
  /** For one workout's distance, which is shown more finely than a total. */
  decimals?: number
  /** For steps and energy, which can be patchy. */
  quantity?: QuantityKind
  /** For an average: the field of each day that it is taken over, and its words when the period is that one day. */
  daily?: { metric: DayMetric, label: string, suffix?: string }
}

const KINDS = {
  workoutCount: { label: 'Workouts', dimension: 'count', noun: 'workout' },
  totalDurationSec: { label: 'Workout time', dimension: 'duration' },
  totalDistanceM: { label: 'Distance', dimension: 'distance' },
  totalEnergyKcal: { label: 'Active energy', dimension: 'energy' },
  avgStepsPerDay: {
    label: 'Steps per day',
    dimension: 'count',
    noun: 'step',
    suffix: '/day',
    quantity: 'steps',
    daily: { metric: 'steps', label: 'Steps' },
  },
  avgEnergyPerDay: {
    label: 'Active energy per day',
    dimension: 'energy',
    suffix: '/day',
    quantity: 'activeEnergy',
    daily: { metric: 'energyKcal', label: 'Active energy', suffix: ' active' },
  },
  avgSleepSec: {
    label: 'Average asleep',
    dimension: 'duration',
    suffix: ' asleep',
    daily: { metric: 'sleepSec', label: 'Time asleep', suffix: ' asleep' },
  },
  nightsRecorded: { label: 'Nights recorded', dimension: 'count', noun: 'night' },
} as const satisfies Record<FigureKey, FigureKind>

type WithDailyValues = Required<Pick<FigureKind, 'daily'>>

/** The figures that have a value for each day, and so a chart. */
export type ChartedKey = { [Key in FigureKey]: typeof KINDS[Key] extends WithDailyValues ? Key : never }[FigureKey]
export const FIGURE_KINDS: Record<FigureKey, FigureKind> & Record<ChartedKey, WithDailyValues> = KINDS

export function isCharted(key: FigureKey): key is ChartedKey {
  return 'daily' in KINDS[key]
}

/** A figure as the screens, the card and the export all show it. */
export interface Figure extends Omit<FigureKind, 'quantity' | 'daily'> {
  key: FigureKey
  current: Amount
  previous: Amount
  delta: Delta
  /** False where the store withholds either period's value, or has it only for a whole day. */
  comparable: boolean
  /** The user has refused access to it. */
  refused: boolean
  /** The raw values, or null where a dash is shown. */
  raw: { current: number | null, previous: number | null }
}

type ValueIn = (summary: RecapSummary) => FigureValue

function compare(recap: RecapResult, valueIn: ValueIn, key: FigureKey, units: Units): Figure {
  const kind: FigureKind = KINDS[key]
  const { dimension, noun } = kind
  const { label, suffix } = recap.period.kind === 'day' ? kind.daily ?? kind : kind
  const current = valueIn(recap)
  const previous = valueIn(recap.previous)
  const estimated = previous.status === 'estimated'
  const raw = {
    // A window that is only partly readable shows what it holds, but its zero proves nothing.
    current: current.status === 'known' || current.value > 0 ? current.value : null,
    previous: previous.status === 'known' || estimated ? previous.value : null,
  }
  const before = formatAmount(raw.previous, dimension, units)
  return {
    key,
    label,
    suffix,
    noun,
    dimension,
    current: formatAmount(raw.current, dimension, units),
    previous: estimated ? { ...before, value: `≈${before.value}` } : before,
    delta: deltaOf(current, previous, dimension, units),
    comparable: canCompare(current, previous),
    refused: current.status === 'refused',
    raw,
  }
}

export function figureOf(recap: RecapResult, key: FigureKey, units: Units): Figure {
  return compare(recap, summary => ({ value: summary[key], status: summary.status[key] }), key, units)
}

export type TypeFigureKey = Exclude<keyof TypeTotals, 'activityType'>

/** Each figure of one type, and the total of all workouts that it is part of. */
export const TOTAL_KEYS: Record<TypeFigureKey, FigureKey> = {
  count: 'workoutCount',
  durationSec: 'totalDurationSec',
  distanceM: 'totalDistanceM',
  energyKcal: 'totalEnergyKcal',
}

/** Each figure of one activity type, compared with that type's own. */
export function typeFiguresOf(recap: RecapResult, type: string, units: Units): Record<TypeFigureKey, Figure> {
  return mapValues(TOTAL_KEYS, (key, field) => compare(recap, ({ byType, status }) => {
    const totals = byType.find(({ activityType }) => activityType === type)
    const value = totals?.[field as TypeFigureKey] ?? 0
    const recorded = isRecordedSum(value, totals?.count ?? 0)
    return { value, status: recorded || status.byType !== 'known' ? status.byType : 'notRecorded' }
  }, key, units))
}

/** The types that the previous period had and this one lacks. */
export function lapsedTypes({ byType, previous }: RecapResult): string[] {
  return differenceBy(previous.byType, byType, type => type.activityType).map(type => type.activityType)
}

/** Whether either period has any of it. Nobody looks for the distance of yoga. */
export function hasAmount({ raw }: Pick<Figure, 'raw'>): boolean {
  return Boolean(raw.current || raw.previous)
}

/** False where the present value reads as a dash or a zero. */
export function isWorthShowing({ raw, dimension, decimals }: Figure, units: Units): boolean {
  return inShownUnits(raw.current ?? 0, dimension, units, decimals) > 0
}
