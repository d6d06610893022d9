import { arbitraryHistory } from '@test/arbitraries'
import { recapOf } from '@test/builders'
import { CLUB, legs, MULTISPORT, on, OTHER, TRAIL } from '@test/copies'
import fc from 'fast-check'
import keyBy from 'lodash/keyBy'
import pick from 'lodash/pick'

import { mergeDuplicates } from './merge-duplicates'
import { isTimerLeftRunning } from './timers'
import { WORKOUT_FIGURES } from './types'

const RIDE = { activityType: 'cycling' }
const both = (distanceM, energyKcal) => ({ distanceM, energyKcal })

it.each([
  [
    'takes it from a copy, and keeps what it has',
    [
      on('a', '18:00', 60, { ...RIDE, energyKcal: 520 }),
      on('b', '18:02', 56, { ...TRAIL, ...RIDE, ...both(24_000, 600) }),
    ],
    both(24_000, 520),
    { distanceM: ['Trail'] },
  ],
  [
    'takes it once from two copies',
    [
      on('a', '07:00', 45),
      on('b', '07:01', 43, { ...TRAIL, ...both(8000, null) }),
      on('c', '07:02', 41, { ...CLUB, ...both(7900, 495) }),
    ],
    both(8000, 495),
    { distanceM: ['Trail'], energyKcal: ['Club'] },
  ],
  [
    'adds up the legs',
    [on('t', '08:00', 150, MULTISPORT), ...legs({ ...TRAIL, ...both(1000, 200) })],
    both(3000, 600),
    { distanceM: ['Trail'], energyKcal: ['Trail'] },
  ],
  [
    'takes no distance where it covers no ground',
    [
      on('a', '18:00', 60, { activityType: 'strengthTraining' }),
      on('b', '18:00', 58, { ...TRAIL, ...OTHER, ...both(400, 330) }),
    ],
    both(null, 330),
    { energyKcal: ['Trail'] },
  ],
  [
    'takes from a copy that lies half inside it',
    [on('a', '07:00', 30), on('b', '07:00', 60, { ...TRAIL, ...both(9000, null) })],
    both(9000, null),
    { distanceM: ['Trail'] },
  ],
  [
    'takes nothing from a copy that lies mostly outside it',
    [on('a', '07:00', 30), on('b', '07:00', 61, { ...TRAIL, ...both(9000, 500) })],
    both(null, null),
    {},
  ],
])('a kept record that lacks a figure %s', async (_, workouts, figures, takenFrom) => {
  const recap = await recapOf({ workouts })
  expect(recap.workouts).toEqual([expect.objectContaining({ ...figures, takenFrom })])
  expect(recap.workouts[0].duplicates).toEqual(expect.arrayContaining(workouts.slice(1)))
  expect([recap.totalDistanceM, recap.totalEnergyKcal]).toEqual([figures.distanceM ?? 0, figures.energyKcal ?? 0])
})

it.each([
  [300, 30_000, 30_000],
  [999, 30_000, 30_000],
  [1000, 30_000, 1000],
  [299, 3000, 3000],
  [300, 3000, 300],
  [8000, 612_000, 8000],
])('a ride of %d m, whose copy has %d m, is %d m', async (own, copied, expected) => {
  const copy = on('b', '07:01', 60, { ...TRAIL, ...RIDE, distanceM: copied })
  const recap = await recapOf({ workouts: [on('a', '07:00', 60, { ...RIDE, distanceM: own }), copy] })
  expect(recap.totalDistanceM).toBe(expected)
})

it.each([190, 5])('a watch\'s %d kcal stand beside a copy\'s 2,100', async (energyKcal) => {
  const workouts = [on('a', '07:00', 30, { energyKcal }), on('b', '07:00', 30, { ...TRAIL, energyKcal: 2100 })]
  expect((await recapOf({ workouts })).totalEnergyKcal).toBe(energyKcal)
})

it('a kept record with a sound time, an energy and 1 km or more keeps its figures, whatever its copies hold', () => {
  const wild = fc.option(fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 1e9 })))
  const figures = fc.infiniteStream(fc.record({ distanceM: wild, energyKcal: wild }))
  let withCopies = 0
  fc.assert(fc.property(arbitraryHistory('2025-03-03', 3), figures, ({ workouts }, stream) => {
    const records = keyBy(workouts.map(record => ({ ...record, ...stream.next().value })), 'id')
    for (const kept of mergeDuplicates(Object.values(records))) {
      const own = records[kept.id]
      if (isTimerLeftRunning(own) || own.energyKcal === null || own.distanceM < 1000)
        continue
      withCopies += Math.sign(kept.duplicates.length)
      expect([pick(kept, WORKOUT_FIGURES), kept.takenFrom]).toEqual([pick(own, WORKOUT_FIGURES), {}])
    }
  }))
  expect(withCopies).toBeGreaterThan(100)
})

it.each([
  ['what the other part has not counted', both(10_000, 250), both(14_000, 350)],
  ['all, where the other part has none', both(null, null), both(24_000, 600)],
  ['nothing, where the other part has more', both(25_000, 600), both(null, null)],
])('a whole ride gives the first of a watch\'s two parts %s', async (_, second, first) => {
  const whole = on('c', '07:00', 60, { ...TRAIL, ...RIDE, ...both(24_000, 600) })
  const parts = [on('a', '07:00', 35, RIDE), on('b', '07:35', 25, { ...RIDE, ...second })]
  expect((await recapOf({ workouts: [...parts, whole] })).workouts).toMatchObject([second, first])
})

it.each([
  ['other', 5000],
  ['rowing', 5000],
  ['badminton', null],
  ['padel', null],
])('%s takes a distance of %p from its copy', async (activityType, distanceM) => {
  const copy = on('b', '07:00', 30, { ...TRAIL, activityType, distanceM: 5000 })
  const recap = await recapOf({ workouts: [on('a', '07:00', 30, { activityType }), copy] })
  expect(recap.workouts).toMatchObject([{ distanceM }])
})

it('takes nothing from an excluded source', async () => {
  const workouts = [on('a', '07:00', 30), on('b', '07:00', 30, { ...TRAIL, distanceM: 5000 })]
  expect((await recapOf({ workouts }, { excluded: ['trail'] })).totalDistanceM).toBe(0)
})
