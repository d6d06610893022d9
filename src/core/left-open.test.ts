import { keptOf, recapOf, workout } from '@test/builders'
import { CLUB, on, OTHER, TRAIL } from '@test/copies'

const LIFT = { activityType: 'strengthTraining' }
const nextMorning = (minutes, fields) => workout('next', '2025-03-05T07:00', minutes, { ...CLUB, ...fields })

describe.each([
  ['left running', on('open', '19:00', 14 * 60, { distanceM: 10_000, energyKcal: 900 })],
  ['left paused', on('open', '19:00', 14 * 60, { durationSec: 3300, distanceM: 10_000, energyKcal: 900 })],
  ['ended days later', on('open', '19:00', 70 * 60, { durationSec: 3300, distanceM: 10_000, energyKcal: 900 })],
])('a watch\'s run that was %s', (_, open) => {
  it('and a copy with no distance are one run, with a time and a distance', async () => {
    const recap = await recapOf({ workouts: [open, on('copy', '19:01', 55, TRAIL)] })
    expect(recap).toMatchObject({ workoutCount: 1, totalDurationSec: 3300, totalDistanceM: 10_000 })
  })

  it('and a copy typed Other are one workout', async () => {
    const copy = on('copy', '19:01', 55, { ...TRAIL, ...OTHER, distanceM: 10_100 })
    const recap = await recapOf({ workouts: [open, copy] })
    expect(recap).toMatchObject({ workoutCount: 1, totalDurationSec: 3300 })
    expect(recap.totalDistanceM).toBe(open.durationSec === 3300 ? 10_000 : 10_100)
  })

  it('hides no run of the next morning', async () => {
    const recap = await recapOf({ workouts: [open, nextMorning(40, { distanceM: 7000 })] })
    expect(recap).toMatchObject({ workoutCount: 2, totalDistanceM: 17_000 })
  })

  it('overlaps another sport only in its first hour', async () => {
    const overlapsOf = async other => (await recapOf({ workouts: [open, other] })).workouts.map(one => one.overlapsType)
    expect(await overlapsOf(on('lift', '19:50', 40, LIFT))).toEqual(['running', 'strengthTraining'])
    expect(await overlapsOf(on('lift', '20:00', 40, LIFT))).toEqual([null, null])
  })

  it('is shown as recorded', async () => {
    expect((await recapOf({ workouts: [open] })).workouts).toMatchObject([{ start: open.start, end: open.end }])
  })
})

it.each([
  [6 * 3600, { ride: ['late'] }],
  [6 * 3600 + 1, { ride: [], late: [] }],
])('a ride with %d s of pauses, and a copy of its last two hours, leave %j', async (pausedSec, kept) => {
  const ride = { activityType: 'cycling', distanceM: 100_000, durationSec: 10 * 3600 - pausedSec }
  const workouts = [on('ride', '07:00', 600, ride), on('late', '15:00', 120, { ...TRAIL, activityType: 'cycling' })]
  expect(keptOf(await recapOf({ workouts }))).toEqual(kept)
})

it('a gym timer with a few steps adds no time, and hides no later workout', async () => {
  const workouts = [on('open', '18:00', 22 * 60, { ...LIFT, distanceM: 1000 }), nextMorning(60, LIFT)]
  expect(await recapOf({ workouts })).toMatchObject({ workoutCount: 2, totalDurationSec: 3600, timerCount: 1 })
})

it('a timer gives a copy only the distance that another kept part has not counted', async () => {
  const parts = [on('a', '19:00', 35, TRAIL), on('b', '19:35', 25, { ...TRAIL, distanceM: 4000 })]
  const recap = await recapOf({ workouts: [on('open', '19:00', 720, { distanceM: 10_000 }), ...parts] })
  expect(recap.workouts).toMatchObject([{ id: 'b', distanceM: 4000 }, { id: 'a', distanceM: 6000 }])
})
