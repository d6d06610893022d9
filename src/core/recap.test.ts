import { arbitraryHistory, shuffled } from '@test/arbitraries'
import { at, energy, recapOf, steps, workout } from '@test/builders'
import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { isoDate } from './calendar'
import { calculateRecap } from './recap'

it('compares Wednesday with last Wednesday at the same time, over three days', async () => {
  const recap = await recapOf(
    {
      workouts: [workout('in', '2025-02-26T13:30', 60), workout('out', '2025-02-26T18:00', 60)],
      quantities: [
        steps('2025-02-26T09:00', 60, 3000),
        steps('2025-02-26T17:00', 60, 9000),
        steps('2025-03-03T09:00', 60, 6000),
      ],
    },
    { now: '2025-03-05T14:00' },
  )
  expect(recap).toMatchObject({
    workoutCount: 0,
    avgStepsPerDay: 2000,
    previous: { workoutCount: 1, totalDurationSec: 3600, avgStepsPerDay: 1000 },
  })
  expect(recap.daily.map(day => day.steps)).toEqual([6000, null, null])
})

it('keeps the cutoff at Wednesday 23:30 across a clock change', async () => {
  setTimeZone('Europe/Berlin')
  const recap = await recapOf(
    {
      workouts: [workout('in', '2025-04-02T23:00', 25), workout('out', '2025-04-03T00:10', 15)],
      quantities: [steps('2025-03-31T09:00', 60, 4000)],
    },
    { date: '2025-04-09', now: '2025-04-09T23:30', weekStart: 'sun' },
  )
  expect(recap.previous).toMatchObject({ workoutCount: 1, avgStepsPerDay: 1000 })
})

it('compares 31 March with all of February and no more', async () => {
  const recap = await recapOf(
    {
      workouts: [workout('feb', '2025-02-28T20:00', 60), workout('mar', '2025-03-01T08:00', 60)],
      quantities: [steps('2025-02-10T09:00', 60, 2800), steps('2025-03-10T09:00', 60, 3100)],
    },
    { kind: 'month', now: '2025-03-31T12:00' },
  )
  expect(recap).toMatchObject({
    workoutCount: 1,
    avgStepsPerDay: 100,
    previous: { workoutCount: 1, avgStepsPerDay: 100 },
  })
})

it('counts a whole-day record whole today, and cuts yesterday\'s at noon', async () => {
  const recap = await recapOf(
    { quantities: [steps('2025-03-02', 1440, 8000), steps('2025-03-03', 1440, 9000)] },
    { kind: 'day', now: '2025-03-03T12:00' },
  )
  expect([recap.avgStepsPerDay, recap.previous.avgStepsPerDay]).toEqual([9000, 4000])
})

it('totals by type, lists newest first and never adds workout energy to the days', async () => {
  const recap = await recapOf({
    workouts: [
      workout('a', '2025-03-03T07:00', 30, { distanceM: 5000, energyKcal: 300 }),
      workout('c', '2025-03-09T23:30', 90, { activityType: 'yoga' }),
      workout('b', '2025-03-05T07:00', 20, { distanceM: 3000 }),
    ],
    quantities: [energy('2025-03-03T12:00', 60, 70)],
  })
  expect(recap).toMatchObject({
    workoutCount: 3,
    totalDurationSec: 8400,
    totalDistanceM: 8000,
    totalEnergyKcal: 300,
    avgEnergyPerDay: 10,
  })
  expect(recap.workouts.map(({ id }) => id)).toEqual(['c', 'b', 'a'])
  expect(recap.byType).toEqual([
    { activityType: 'yoga', count: 1, durationSec: 5400, distanceM: 0, energyKcal: 0 },
    { activityType: 'running', count: 2, durationSec: 3000, distanceM: 8000, energyKcal: 300 },
  ])
})

it('averages over readable days only when older history is withheld', async () => {
  const recap = await recapOf(
    { quantities: [steps('2025-03-08T09:00', 60, 6000)] },
    { access: { readableFrom: at('2025-03-08') } },
  )
  expect([recap.avgStepsPerDay, recap.status.avgStepsPerDay]).toEqual([3000, 'beyondHistory'])
})

it('does not depend on the order of the replies', async () => {
  const { period, access } = await recapOf({})
  const none = { steps: [], activeEnergy: [] }
  const calculate = ({ workouts, sleep }) =>
    calculateRecap(
      { period, excluded: [] },
      { access, workouts, sleep, currentDays: none, previousDays: none, prorated: [] },
    )
  const pairs = arbitraryHistory('2025-02-23', 16).chain(history =>
    fc.tuple(fc.constant(history), fc.record({ workouts: shuffled(history.workouts), sleep: shuffled(history.sleep) })),
  )
  fc.assert(
    fc.property(pairs, ([history, reordered]) => {
      expect(calculate(reordered)).toEqual(calculate(history))
    }),
  )
})

// Between them, these months hold a clock change in each zone that has one.
it.each(['2025-03', '2025-04', '2025-09', '2025-10'])('gives %s the sum of its days', async (month) => {
  await fc.assert(
    fc.asyncProperty(arbitraryHistory(at(`${month}-01`) - 86_400_000, 33), async (history) => {
      const whole = await recapOf(history, { kind: 'month', date: `${month}-01` })
      const days = await Promise.all(whole.daily.map(day => recapOf(history, { kind: 'day', date: isoDate(day.date) })))
      for (const key of ['workoutCount', 'totalDurationSec', 'totalDistanceM', 'totalEnergyKcal', 'nightsRecorded'])
        expect(sumBy(days, key)).toBeCloseTo(whole[key], 5)
      for (const key of ['avgStepsPerDay', 'avgEnergyPerDay'])
        expect(sumBy(days, key) / days.length).toBeCloseTo(whole[key], 5)
      expect(sumBy(days, 'avgSleepSec')).toBeCloseTo(whole.avgSleepSec * whole.nightsRecorded, 5)
    }),
    { numRuns: 6 },
  )
})
