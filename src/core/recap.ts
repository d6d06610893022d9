import sumBy from 'lodash/sumBy'

import { averageOf, coverageOf, daysRecorded, readableDays } from './averages'
import { dailyInstants, shiftDays } from './calendar'
import { statusOfFigures } from './figure-status'
import { mergeDuplicates } from './merge-duplicates'
import { currentWindow, endOfLastDay, isCut, previousWindow } from './periods'
import { hasTimeInBed, nightsIn, sleepsOf, withNights } from './sleep'
import { sleepSourcesIn } from './sleep-sources'
import { startingIn } from './spans'
import { addTypeTotals, totalsByType } from './type-totals'

import type { Gaps } from './figure-status'
import type {
  CountedSleep,
  CountedWindow,
  DailyQuantity,
  DayFigures,
  HealthAccess,
  HealthWorkout,
  KeptWorkout,
  Period,
  QuantityKind,
  RecapResult,
  RecapSummary,
  SleepSample,
  Span,
} from './types'

/** Stores match on a record's start, and a duplicate or a sleep can start in a neighbouring period. */
const MARGIN_DAYS = 7

export interface RecapRequest {
  period: Period
  excluded: readonly string[]
}

export type DailyReplies = Record<QuantityKind, readonly DailyQuantity[]>

/** What the reader answered for `spansToRead`. It has left excluded sources out of all but `workouts`. */
export interface StoreReplies {
  access: HealthAccess
  workouts: readonly HealthWorkout[]
  sleep: readonly SleepSample[]
  currentDays: DailyReplies
  previousDays: DailyReplies
  /** The kinds whose last day in `previousDays` was cut out of a whole-day record, which a store can only prorate. */
  prorated: readonly QuantityKind[]
  /** The store refused to hand over some workouts or sleep. The rest is here. */
  someUnreadable: boolean
}

export function spansToRead(period: Period): Record<'workouts' | 'sleep' | 'currentDays' | 'previousDays', Span> {
  const previous = previousWindow(period)
  const withMargin = { start: shiftDays(previous.start, -MARGIN_DAYS), end: shiftDays(period.end, MARGIN_DAYS) }
  return {
    workouts: withMargin,
    sleep: withMargin,
    // Today is read to midnight: some apps write one record for the whole day, which a cutoff would prorate.
    currentDays: { start: period.start, end: endOfLastDay(currentWindow(period)) },
    previousDays: previous,
  }
}

/** `totals` are oldest first, as `dates` are. */
function valuesOn(dates: number[], totals: readonly DailyQuantity[]): (number | null)[] {
  let next = 0
  return dates.map((date) => {
    while (next < totals.length && totals[next].date < date)
      next++
    return next < totals.length && totals[next].date === date ? totals[next].value : null
  })
}

function figuresPerDay(window: CountedWindow, quantities: DailyReplies, nights: CountedSleep[][]): DayFigures[] {
  const dates = dailyInstants(window.start, window.days)
  const steps = valuesOn(dates, quantities.steps)
  const energy = valuesOn(dates, quantities.activeEnergy)
  const sleep = nights.map(night => sumBy(night, ({ asleepSec }) => asleepSec) || null)
  return dates.map((date, day) => ({ date, steps: steps[day], energyKcal: energy[day], sleepSec: sleep[day] }))
}

function summarise(window: CountedWindow, workouts: KeptWorkout[], daily: DayFigures[], gaps: Gaps): RecapSummary {
  const byType = totalsByType(workouts)
  const all = addTypeTotals(byType)
  const days = readableDays(daily, gaps.access.readableFrom)
  const totals = {
    workoutCount: all.count,
    totalDurationSec: all.durationSec,
    totalDistanceM: all.distanceM,
    totalEnergyKcal: all.energyKcal,
    avgStepsPerDay: averageOf(days, 'steps'),
    avgEnergyPerDay: averageOf(days, 'energyKcal'),
    avgSleepSec: averageOf(days, 'sleepSec'),
    nightsRecorded: daysRecorded(days, 'sleepSec'),
    byType,
    timerCount: workouts.filter(workout => workout.timerSec !== null).length,
    window,
    coverage: {
      steps: coverageOf(days, 'steps', isCut(window)),
      activeEnergy: coverageOf(days, 'energyKcal', isCut(window)),
    },
  }
  return { ...totals, status: statusOfFigures(totals, gaps) }
}

export function calculateRecap({ period, excluded }: RecapRequest, replies: StoreReplies): RecapResult {
  const { access, prorated } = replies
  const kept = mergeDuplicates(replies.workouts.filter(workout => !excluded.includes(workout.sourceId)))
  const sleeps = sleepsOf(replies.sleep)

  const window = currentWindow(period)
  const workouts = startingIn(kept, window)
  const nightWindow = withNights(window, access.readableFrom)
  const nights = nightsIn(nightWindow, sleeps)
  const daily = figuresPerDay(window, replies.currentDays, nights)
  const summary = summarise(window, workouts, daily, { access, prorated: [] })
  const before = previousWindow(period)
  const nightsBefore = nightsIn(withNights(before, access.readableFrom), sleeps)
  const dailyBefore = figuresPerDay(before, replies.previousDays, nightsBefore)

  return {
    period,
    ...summary,
    workouts: workouts.reverse(),
    daily,
    onlyInBed: summary.nightsRecorded === 0 && hasTimeInBed(replies.sleep, nightWindow),
    sleeps: nights.flat(),
    sleepSources: sleepSourcesIn(nightWindow, replies.sleep),
    excludedCount: excluded.length,
    someUnreadable: replies.someUnreadable,
    access,
    previous: summarise(before, startingIn(kept, before), dailyBefore, { access, prorated }),
  }
}
