import { daysOf, HOUR_MS } from '@/core/calendar'
import { currentWindow, periodOf, previousWindow } from '@/core/periods'
import { EMPTY_HISTORY } from '@/health/fake/health-history'
import { sampleHistory } from '@/health/fake/sample-history'

import type { PreviewSetup } from './preview-page'
import type { HealthWorkout, PeriodKind, QuantitySample, SleepSample, Span } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'

export const SCENES = [
  'sample',
  'runner',
  'main-sport',
  'swimmer',
  'lifter',
  'phone-only',
  'first-year',
  'one-workout',
  'none',
  'stopped',
  'extreme',
  'corrupt',
  'six-weeks',
  'fullest',
] as const
export type Scene = (typeof SCENES)[number]

export const SAMPLE_NOW = '2026-10-16T14:05:00+02:00'
/** The week before it spans two years, which makes the longest footer. */
const NEW_YEAR_NOW = '2025-01-08T14:05:00+01:00'

/** The last day of a month that touches six weeks. */
const SIX_WEEKS_NOW = '2026-03-31T21:05:00+02:00'

const SOURCE = { id: 'watch', name: 'Watch' }
const TWELVE_TYPES = [
  'australianFootball',
  'americanFootball',
  'strengthTraining',
  'running',
  'cycling',
  'swimming',
  'yoga',
  'rowing',
  'hiking',
  'tennis',
  'golf',
  'dance',
]

const CORRUPT = 999_999_999
const CORRUPT_FIGURES = { durationSec: CORRUPT, distanceM: CORRUPT, energyKcal: CORRUPT }

/** 244:00 hours and six-digit kJ in twelve types when `scale` is 1. */
function extremeRecords(window: Span, scale: number): Omit<HealthHistory, 'sources'> {
  const sourceId = SOURCE.id
  const start = window.start + 6 * HOUR_MS
  const days = daysOf(window)
  return {
    workouts: TWELVE_TYPES.map((activityType, index): HealthWorkout => ({
      id: `${activityType}-${start}`,
      activityType,
      start,
      // A record with no span keeps any duration.
      end: start,
      durationSec: scale * (index === 0 ? 24 : 20) * 3600,
      distanceM: scale * 1_890_000,
      energyKcal: scale * 17_700,
      sourceId,
      sourceName: SOURCE.name,
      isFromWatch: true,
    })),
    quantities: days.flatMap((day): QuantitySample[] => [
      { kind: 'steps', start: day.start, end: day.start + HOUR_MS, value: scale * 188_888, sourceId },
      { kind: 'activeEnergy', start: day.start, end: day.start + HOUR_MS, value: scale * 49_900, sourceId },
    ]),
    sleep: days.map((day): SleepSample => ({
      stage: 'asleepCore',
      start: day.start,
      end: day.start + scale * 12.5 * HOUR_MS,
      sourceId,
    })),
  }
}

function training(
  history: HealthHistory,
  change: (workout: HealthWorkout) => Partial<HealthWorkout> | false,
): HealthHistory {
  return {
    ...history,
    workouts: history.workouts.flatMap(workout => (change(workout) ? [{ ...workout, ...change(workout) }] : [])),
  }
}

/** Other people, each made from the sample. */
const PEOPLE: Partial<Record<Scene, (sample: HealthHistory) => HealthHistory>> = {
  'sample': sample => sample,
  'runner': sample => training(sample, ({ activityType }) => activityType === 'running' && {}),
  'main-sport': sample =>
    training(sample, ({ activityType }) => ['running', 'walking', 'swimming'].includes(activityType) && {}),
  'swimmer': sample =>
    training(
      sample,
      ({ activityType, durationSec }) =>
        ['running', 'swimming'].includes(activityType) && { activityType: 'swimming', distanceM: durationSec * 0.7 },
    ),
  'lifter': sample =>
    training(
      sample,
      ({ activityType }) =>
        ['strengthTraining', 'cycling', 'swimming'].includes(activityType) && {
          activityType: 'strengthTraining',
          distanceM: null,
        },
    ),
  'phone-only': ({ sources, quantities, sleep }) => {
    const onPhone = ({ sourceId }: { sourceId: string }): boolean => sourceId === 'sample.phone'
    return { sources, workouts: [], quantities: quantities.filter(onPhone), sleep: sleep.filter(onPhone) }
  },
  'first-year': ({ sources, workouts, quantities, sleep }) => {
    const thisYear = ({ start }: Span): boolean => start >= new Date(2026, 2, 9).getTime()
    return {
      sources,
      workouts: workouts.filter(thisYear),
      quantities: quantities.filter(thisYear),
      sleep: sleep.filter(thisYear),
    }
  },
}

/** Long rides on most days, with a little of the sample's other sports beside them. */
function cyclist(sample: HealthHistory): HealthHistory {
  return training(sample, ({ activityType, durationSec }) => ['running', 'cycling'].includes(activityType)
    ? { activityType: 'cycling', distanceM: durationSec * 14 }
    : { durationSec: durationSec / 2 })
}

/** A preview whose current period of `kind` shows the scene. */
export function cardScene(scene: Scene, kind: PeriodKind): PreviewSetup & { now: string } {
  // The dates are Berlin's, as the preview's are, whichever zone this process was started in.
  process.env.TZ = 'Europe/Berlin'
  const person = PEOPLE[scene]
  if (person)
    return { now: SAMPLE_NOW, history: person(sampleHistory(Date.parse(SAMPLE_NOW))) }
  if (scene === 'six-weeks')
    return { now: SIX_WEEKS_NOW }
  if (scene === 'fullest')
    return { now: SIX_WEEKS_NOW, history: cyclist(sampleHistory(Date.parse(SIX_WEEKS_NOW))) }
  if (scene === 'none')
    return { now: NEW_YEAR_NOW, history: EMPTY_HISTORY }

  const period = periodOf({ kind, date: null }, { now: Date.parse(NEW_YEAR_NOW), weekStart: 'mon' })
  const current = extremeRecords(currentWindow(period), 1)
  if (scene === 'one-workout') {
    const run = { ...current.workouts[0], activityType: 'running', durationSec: 1800, distanceM: 5200, energyKcal: 340 }
    return { now: NEW_YEAR_NOW, history: { ...EMPTY_HISTORY, sources: [SOURCE], workouts: [run] } }
  }
  if (scene === 'stopped')
    return { now: NEW_YEAR_NOW, history: { sources: [SOURCE], ...extremeRecords(previousWindow(period), 1) } }
  if (scene === 'corrupt') {
    const workouts = current.workouts.slice(0, 3).map(workout => ({ ...workout, ...CORRUPT_FIGURES }))
    const quantities = current.quantities.map(sample => ({ ...sample, value: CORRUPT }))
    return { now: NEW_YEAR_NOW, history: { ...current, sources: [SOURCE], workouts, quantities } }
  }
  // A tenth of each figure, and a sixth of the workouts, give each delta three digits.
  const before = extremeRecords(previousWindow(period), 1 / 10)
  return {
    now: NEW_YEAR_NOW,
    stored: { settings: '{"onboarded":true,"energyUnit":"kJ"}' },
    history: {
      sources: [SOURCE],
      workouts: [...before.workouts.slice(0, 2), ...current.workouts],
      quantities: [...before.quantities, ...current.quantities],
      sleep: [...before.sleep, ...current.sleep],
    },
  }
}
