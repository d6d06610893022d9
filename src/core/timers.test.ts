import { keptOf, recapOf, workout } from '@test/builders'
import { CLUB, on, TRAIL } from '@test/copies'

import { longestOf } from './measure'
import { isTimerLeftRunning } from './timers'

it.each([
  ['running', 10, 10_200, true],
  ['running', 3.7, 60, true],
  ['running', 2.01, 4000, true],
  ['running', 2, 60, false],
  ['running', 10, 20_000, false],
  ['running', 28, 160_000, false],
  ['cycling', 12, 30_000, true],
  ['cycling', 10, 39_999, true],
  ['cycling', 10, 40_000, false],
  ['cycling', 6, 1000, false],
  ['walking', 6.01, 6000, true],
  ['walking', 7, 7000, false],
  ['walking', 6, 1000, false],
  ['hiking', 12, 10_000, false],
  ['hiking', 24, 1000, false],
  ['hiking', 25, 24_000, true],
  ['hiking', 25, 25_000, false],
  ['constructor', 25, 1000, true],
  ['running', 2.5, null, false],
  ['running', 10, null, false],
  ['running', 10.01, null, true],
  ['strengthTraining', 10, null, false],
  ['strengthTraining', 12, null, true],
  ['strengthTraining', 22, 1000, true],
  ['yoga', 12, 200, true],
  ['yoga', 10, 200, false],
  ['golf', 11, 10_999, true],
  ['golf', 11, 11_000, false],
  ['other', 12, 200, false],
])('%s for %d hours over %p m is a timer left running: %p', (activityType, hours, distanceM, expected) => {
  expect(isTimerLeftRunning(on('a', '07:00', hours * 60, { activityType, distanceM }))).toBe(expected)
})

describe('a timer left running overnight', () => {
  const timer = on('timer', '19:00', 15 * 60, { distanceM: 5000, energyKcal: 300 })

  it('has its count, distance and energy, and a time that is not recorded', async () => {
    expect(await recapOf({ workouts: [timer] })).toMatchObject({
      workoutCount: 1,
      totalDurationSec: 0,
      totalDistanceM: 5000,
      totalEnergyKcal: 300,
      timerCount: 1,
      status: { totalDurationSec: 'notRecorded' },
      workouts: [{ durationSec: null, timerSec: 54_000 }],
    })
  })

  it.each([{}, TRAIL])('hides no run of the next morning, and is not the longest (%#)', async (source) => {
    const recap = await recapOf({ workouts: [timer, workout('next', '2025-03-05T07:00', 35, source)] })
    expect([recap.workoutCount, recap.totalDurationSec, longestOf(recap.workouts).id]).toEqual([2, 2100, 'next'])
  })

  it('can be the longest by distance, and without one is none', async () => {
    const next = workout('next', '2025-03-06T07:00', 15, { distanceM: 2000 })
    expect(longestOf((await recapOf({ workouts: [timer, next] })).workouts).id).toBe('timer')
    expect(longestOf((await recapOf({ workouts: [{ ...timer, distanceM: null }] })).workouts)).toBeUndefined()
  })

  it.each([
    ['starts first', on('b', '18:55', 13, TRAIL)],
    ['lies half in its first hour', on('b', '19:53:30', 13, TRAIL)],
    ['is from the same watch', on('b', '18:57', 13)],
  ])('gives way to a sound copy that %s', async (_, copy) => {
    expect(await recapOf({ workouts: [timer, { ...copy, distanceM: 2050 }] })).toMatchObject({
      timerCount: 0,
      workouts: [{ id: 'b', durationSec: 780, distanceM: 2050, energyKcal: null, mergedFrom: ['timer'] }],
    })
  })

  it.each([
    ['two sound copies', [on('b', '19:01', 40, TRAIL), on('c', '19:02', 38, CLUB)], { b: ['c', 'timer'] }, 2400],
    ['a run that lies mostly after its first hour', [on('b', '19:40:01', 40, TRAIL)], { timer: [], b: [] }, 2400],
    ['another timer', [on('b', '19:01', 840, { ...TRAIL, distanceM: 5000 })], { timer: ['b'] }, 0],
    [
      'its copy and the next morning\'s run',
      [on('b', '19:01', 62, TRAIL), workout('c', '2025-03-05T06:00', 40, TRAIL)],
      { b: ['timer'], c: [] },
      6120,
    ],
  ])('adds no time beside %s', async (_, others, kept, seconds) => {
    const recap = await recapOf({ workouts: [timer, ...others] })
    expect([keptOf(recap), recap.totalDurationSec]).toEqual([kept, seconds])
  })
})

it.each([
  ['running', 600, 10_200],
  ['cycling', 720, 30_000],
  ['strengthTraining', 720, null],
])('an evening\'s %s that is stopped the next morning adds no time', async (activityType, minutes, distanceM) => {
  const recap = await recapOf({ workouts: [on('a', '20:30', minutes, { activityType, distanceM })] })
  expect(recap).toMatchObject({ workoutCount: 1, totalDurationSec: 0, totalDistanceM: distanceM ?? 0 })
})

it('an ultra run of 28 hours keeps its time, and merges with its copy', async () => {
  const far = { distanceM: 160_000 }
  const recap = await recapOf({ workouts: [on('a', '06:00', 1680, far), on('b', '06:01', 1679, { ...TRAIL, ...far })] })
  expect(recap).toMatchObject({ workoutCount: 1, totalDurationSec: 100_800, timerCount: 0 })
})
