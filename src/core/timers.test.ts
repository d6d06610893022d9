import { keptOf, recapOf, workout } from '@test/builders'
import { CLUB, on, TRAIL } from '@test/copies'

import { longestOf } from './measure'
import { isTimerLeftRunning } from './timers'

it.each([
  ['running', 15, 5000, true],
  ['walking', 6.01, 6000, true],
  ['cycling', 10, 9999, true],
  ['cycling', 10, 10_000, false],
  ['running', 6, 1000, false],
  ['running', 15, null, false],
  ['running', 28, 160_000, false],
  ['hiking', 8, 7000, false],
  ['hiking', 25, 24_000, true],
  ['strengthTraining', 24, null, false],
  ['strengthTraining', 24.01, null, true],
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

  it.each([
    ['that starts first', [on('b', '18:55', 40, TRAIL)], { timer: ['b'] }, 2400],
    ['that starts 30 minutes later', [on('b', '19:30', 40, TRAIL)], { timer: ['b'] }, 2400],
    ['once from two', [on('b', '19:01', 40, TRAIL), on('c', '19:02', 38, CLUB)], { timer: ['b', 'c'] }, 2400],
    ['but not one that starts later still', [on('b', '19:30:01', 40, TRAIL)], { timer: [], b: [] }, null],
    ['but not another timer', [on('b', '19:01', 840, { ...TRAIL, distanceM: 5000 })], { timer: ['b'] }, null],
  ])('takes the time of a copy %s', async (_, copies, kept, durationSec) => {
    const recap = await recapOf({ workouts: [timer, ...copies] })
    expect([keptOf(recap), recap.workouts.at(-1).durationSec, recap.timerCount]).toEqual([kept, durationSec, 1])
  })

  it('is no longer one when it is dropped into the watch\'s record', async () => {
    const recap = await recapOf({ workouts: [{ ...timer, ...TRAIL }, on('watch', '19:00', 30)] })
    expect([keptOf(recap), recap.totalDurationSec, recap.timerCount]).toEqual([{ watch: ['timer'] }, 1800, 0])
  })
})

it('an ultra run of 28 hours keeps its time, and merges with its copy', async () => {
  const far = { distanceM: 160_000 }
  const recap = await recapOf({ workouts: [on('a', '06:00', 1680, far), on('b', '06:01', 1679, { ...TRAIL, ...far })] })
  expect(recap).toMatchObject({ workoutCount: 1, totalDurationSec: 100_800, timerCount: 0 })
})
