import fc from 'fast-check'
import range from 'lodash/range'

import { DAY_MS, HOUR_MS } from '@/core/calendar'
import { periodOf, previousWindow } from '@/core/periods'
import { PERIOD_KINDS } from '@/core/types'

import { at, energy, METRIC, recapOf, sleep, steps, workout } from './builders'

const CORRUPT = 999_999_999
const TYPES = ['running', 'strengthTraining', 'australianFootball', 'other', 'cycling', 'walking', 'w'.repeat(80)]
const amounts = (...usual) => fc.constantFrom(...usual, ...usual, 0.2, 12, CORRUPT)

const anyWorkout = fc.record({
  place: fc.nat(99),
  durationSec: amounts(0, 100, 1800, 2400, 5000, 345_600),
  distanceM: fc.option(amounts(750, 9950, 42_195, 180_600), { freq: 3 }),
  energyKcal: fc.option(amounts(90, 700), { freq: 3 }),
})

/** One period's records: none, a few or many, from tiny figures to timers and corrupt ones. */
const recordsOfPeriod = fc.record({
  sports: fc.shuffledSubarray(TYPES, { minLength: 1 }),
  firstSportShare: fc.constantFrom(0, 0.8, 1),
  workouts: fc.oneof(fc.array(anyWorkout, { maxLength: 2 }), fc.array(anyWorkout, { maxLength: 20, size: 'max' })),
  everyDays: fc.constantFrom(1, 1, 3, 40),
  stepsADay: fc.option(amounts(900, 12_000), { freq: 3 }),
  energyADay: fc.option(amounts(450), { freq: 3 }),
  hoursAsleep: fc.option(fc.constantFrom(0.001, 7.2, 12), { freq: 3 }),
})

function recordsIn({ start, end }, habits) {
  const { sports, firstSportShare, workouts, everyDays, stepsADay, energyADay, hoursAsleep } = habits
  const days = range(start + 2 * HOUR_MS, end, everyDays * DAY_MS)
  return {
    // A record with no span keeps any duration.
    workouts: workouts.map(({ place, ...figures }, index) =>
      workout(`${start} ${index}`, start + ((end - start) * place) / 100, 0, {
        ...figures,
        activityType: sports[index < workouts.length * firstSportShare ? 0 : index % sports.length],
      }),
    ),
    quantities: [
      [steps, stepsADay],
      [energy, energyADay],
    ].flatMap(([build, value]) => (value ? days.map(day => build(day, 60, value)) : [])),
    sleep: hoursAsleep ? days.map(day => sleep(day, day + hoursAsleep * HOUR_MS)) : [],
  }
}

/** A month of six rows, and a week after one that spans two years, each ended or in progress. */
const ask = fc
  .record({
    kind: fc.constantFrom(...PERIOD_KINDS),
    date: fc.constantFrom('2025-03-31', '2025-01-08'),
    ended: fc.boolean(),
  })
  .map(({ kind, date, ended }) => ({ kind, date, now: ended ? '2026-06-01T12:00' : `${date}T21:05` }))

const units = fc.constantFrom(METRIC, { distanceUnit: 'mi', energyUnit: 'kJ', hour12: true, weekStart: 'mon' })

/** Checks recaps of sparse and lopsided histories, each with display settings and Comparison on or off. */
export function forAnyRecap(numRuns, check) {
  const periods = fc.tuple(recordsOfPeriod, recordsOfPeriod)
  const comparison = fc.constantFrom(true, true, true, false)
  return fc.assert(
    fc.asyncProperty(ask, periods, units, comparison, async (asked, [first, second], ...rest) => {
      const period = periodOf(asked, { now: at(asked.now), weekStart: 'mon' })
      const before = recordsIn(previousWindow(period), first)
      const now = recordsIn({ start: period.start, end: period.elapsedEnd }, second)
      const records = Object.fromEntries(Object.keys(now).map(list => [list, [...before[list], ...now[list]]]))
      check(await recapOf(records, asked), ...rest)
    }),
    { numRuns, seed: 17 },
  )
}
