import { at, sleep, steps, workout } from '@test/builders'
import { iphone } from '@test/phone-readers'

import { isoDate } from '@/core/calendar'

const DAY = { kind: 'day' }
const periodsAsked = phone => phone.calls('getDailyStepCountSamples').map(call => call.options.period)

it('asks to read, never to write, once, and before any query', async () => {
  const phone = iphone({})
  await phone.recap()
  await phone.recap(DAY)
  expect(phone.calls('initHealthKit').map(call => call.options.permissions)).toEqual([
    { read: ['Workout', 'StepCount', 'ActiveEnergyBurned', 'DistanceWalkingRunning', 'DistanceCycling', 'DistanceSwimming', 'SleepAnalysis'], write: [] },
  ])
})

it.each(['initHealthKit', 'getDailyStepCountSamples', 'getActiveEnergyBurned', 'getAnchoredWorkouts', 'getSleepSamples'])('rejects, and is not zero, while %s fails on a locked store', async (call) => {
  const phone = iphone({ quantities: [steps('2025-03-03T10:00', 10, 1000)] })
  phone.native.locked = [call]
  await expect(phone.recap(DAY)).rejects.toThrow('inaccessible')
  phone.native.locked = []
  expect((await phone.recap(DAY)).avgStepsPerDay).toBe(1000)
})

it('counts the watch in the morning and the phone alone later', async () => {
  const recap = await iphone({ quantities: [steps('2025-03-03T08:00', 60, 4000, 'watch'), steps('2025-03-03T15:00', 120, 10_000)] }).recap(DAY)
  expect(recap.avgStepsPerDay).toBe(14_000)
})

it('keeps each date once across New York\'s change of 7 November 2021', async () => {
  setTimeZone('America/New_York')
  const { reader } = iphone({ quantities: [steps('2021-11-07T23:30', 10, 7), steps('2021-11-08T12:00', 10, 50), steps('2021-11-08T23:30', 10, 1), steps('2021-11-10T00:00', 10, 999)] })
  const days = await reader.getDailyQuantity('steps', at('2021-11-06'), at('2021-11-10'), [])
  expect(days.map(day => [isoDate(day.date), day.value])).toEqual([['2021-11-07', 7], ['2021-11-08', 51]])
})

it('knows a watch by its product type, not by its name', async () => {
  const { workouts } = await iphone({ workouts: [
    workout('a', '2025-03-04T07:00', 30, { sourceName: 'Tom', native: { device: 'Watch6,1' } }),
    workout('b', '2025-03-03T07:00', 30, { sourceName: 'Watch Tools', native: { device: 'iPhone14,2' } }),
  ] }).recap()
  expect(workouts.map(({ sourceName, isFromWatch }) => [sourceName, isFromWatch])).toEqual([['Tom', true], ['Watch Tools', false]])
})

it.each([
  [37, 'running'],
  [52, 'walking'],
  [13, 'cycling'],
  [46, 'swimming'],
  [24, 'hiking'],
  [20, 'strengthTraining'],
  [50, 'strengthTraining'],
  [63, 'highIntensityIntervalTraining'],
  [57, 'yoga'],
  [82, 'multisport'],
  [3000, 'other'],
  [999, 'other'],
])('reads activity %i as %s, miles as metres and 0 kcal as missing', async (activityId, activityType) => {
  const { workouts } = await iphone({ workouts: [workout('a', '2025-03-04T07:00', 30, { native: { activityId, activityName: 'Other', distance: 2, calories: 0 } })] }).recap()
  expect(workouts).toMatchObject([{ activityType, distanceM: 3218.688, energyKcal: null }])
})

it('ignores a sleep value that it does not know', async () => {
  expect((await iphone({ sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00', 'dreaming')] }).recap()).nightsRecorded).toBe(0)
})

describe('excluding a source of steps', () => {
  const shared = () => [steps('2025-03-03T10:00', 10, 1000, 'watch'), steps('2025-03-03T10:00', 10, 900)]

  it('leaves the one kept source\'s total, from day rows alone', async () => {
    const phone = iphone({ quantities: shared() })
    expect((await phone.recap({ ...DAY, excluded: ['phone'] })).avgStepsPerDay).toBe(1000)
    expect(periodsAsked(phone)).toEqual([1440, 1440])
  })

  it('reads hours only for the days with several kept sources', async () => {
    const phone = iphone({ quantities: [...shared(), steps('2025-03-03T15:00', 10, 2000), steps('2025-03-03T15:00', 10, 5000, 'ring')] })
    expect((await phone.recap({ excluded: ['ring'] })).daily[0].steps).toBe(3000)
    expect(periodsAsked(phone)).toEqual([1440, 1440, 60])
  })
})
