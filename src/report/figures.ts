import union from 'lodash/union'

import { isRecordedSum } from '@/core/figure-status'

import { deltaOf } from './deltas'
import { formatAmount } from './measures'

import type { Delta, Reading } from './deltas'
import type { Amount, Measure } from './measures'
import type { DayMetric } from '@/core/averages'
import type { FigureKey, RecapResult, RecapSummary, TypeTotals, Units } from '@/core/types'

export interface FigureKind {
  label: string
  measure: Measure
  /** What a count counts, which is its unit. */
  noun?: string
  /** Follows the unit where the figure stands without its label, as in "7:12 h asleep". */
  suffix?: string
  /** For an average: the field of each day that it is taken over, and its words when the period is that one day. */
  daily?: { metric: DayMetric, label: string, suffix?: string }
}

const KINDS = {
  workoutCount: { label: 'Workouts', measure: 'count', noun: 'workout' },
  totalDurationSec: { label: 'Workout time', measure: 'duration' },
  totalDistanceM: { label: 'Distance', measure: 'distance' },
  totalEnergyKcal: { label: 'Active energy', measure: 'energy' },
  avgStepsPerDay: { label: 'Steps per day', measure: 'count', noun: 'step', suffix: '/day', daily: { metric: 'steps', label: 'Steps' } },
  avgEnergyPerDay: { label: 'Active energy per day', measure: 'energy', suffix: '/day', daily: { metric: 'energyKcal', label: 'Active energy' } },
  avgSleepSec: { label: 'Average asleep', measure: 'duration', suffix: ' asleep', daily: { metric: 'sleepSec', label: 'Time asleep', suffix: ' asleep' } },
  nightsRecorded: { label: 'Nights recorded', measure: 'count', noun: 'night' },
} as const satisfies Record<FigureKey, FigureKind>

/** The figures that have a value for each day, and so a chart. */
export type ChartedKey = { [Key in FigureKey]: typeof KINDS[Key] extends { daily: object } ? Key : never }[FigureKey]
export const FIGURE_KINDS: Record<FigureKey, FigureKind> & Record<ChartedKey, Required<Pick<FigureKind, 'daily'>>> = KINDS

export function isCharted(key: FigureKey): key is ChartedKey {
  return 'daily' in KINDS[key]
}

/** A figure as the screens, the card and the export all show it. */
export interface Figure extends Pick<FigureKind, 'label' | 'noun' | 'suffix'> {
  key: FigureKey
  current: Amount
  previous: Amount
  delta: Delta
  /** The raw values, or null where a dash is shown. */
  raw: { current: number | null, previous: number | null }
}

/** A window that is only partly readable shows what it holds, but its zero proves nothing. */
function shownValue({ value, status }: Reading): number | null {
  return status === 'known' || value > 0 ? value : null
}

function compare(recap: RecapResult, read: (summary: RecapSummary) => Reading, key: FigureKey, units: Units): Figure {
  const kind: FigureKind = KINDS[key]
  const { label, suffix } = recap.period.kind === 'day' ? kind.daily ?? kind : kind
  const current = read(recap)
  const previous = read(recap.previous)
  const estimated = previous.status === 'estimated'
  const raw = { current: shownValue(current), previous: previous.status === 'known' || estimated ? previous.value : null }
  const before = formatAmount(raw.previous, kind.measure, units)
  return {
    key,
    label,
    suffix,
    noun: kind.noun,
    current: formatAmount(raw.current, kind.measure, units),
    previous: estimated ? { ...before, value: `≈${before.value}` } : before,
    delta: deltaOf(current, previous, kind.measure, units),
    raw,
  }
}

export function figureOf(recap: RecapResult, key: FigureKey, units: Units): Figure {
  return compare(recap, summary => ({ value: summary[key], status: summary.status[key] }), key, units)
}

type TypeFigureKey = Exclude<keyof TypeTotals, 'activityType'>

/** Each figure of one activity type. */
export function typeFiguresOf(recap: RecapResult, type: string, units: Units): Record<TypeFigureKey, Figure> {
  function figure(field: TypeFigureKey, key: FigureKey): Figure {
    return compare(recap, ({ byType, status }) => {
      const totals = byType.find(({ activityType }) => activityType === type)
      const value = totals?.[field] ?? 0
      const recorded = field === 'durationSec' || isRecordedSum(value, totals?.count ?? 0)
      return { value, status: recorded || status.byType !== 'known' ? status.byType : 'notRecorded' }
    }, key, units)
  }
  return {
    count: figure('count', 'workoutCount'),
    durationSec: figure('durationSec', 'totalDurationSec'),
    distanceM: figure('distanceM', 'totalDistanceM'),
    energyKcal: figure('energyKcal', 'totalEnergyKcal'),
  }
}

/** Most time first, then the types that fell to zero. */
export function listedTypes(recap: RecapResult): string[] {
  return union(...[recap, recap.previous].map(summary => summary.byType.map(type => type.activityType)))
}

/** Whether either period has any of it. Nobody looks for the distance of yoga. */
export function hasAmount({ raw }: Pick<Figure, 'raw'>): boolean {
  return Boolean(raw.current || raw.previous)
}
