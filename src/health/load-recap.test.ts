import { at, historyOf, LATER, recapFrom, workout } from '@test/builders'

import { periodOf } from '@/core/periods'

import { FakeHealthReader } from './fake/fake-health-reader'
import { loadRecap } from './load-recap'
import { READ_TIMEOUT_MS } from './read-guard'
import { loadSources } from './sources'

function readerWith(faults) {
  const history = historyOf({ workouts: [workout('a', '2025-03-04T07:00', 30)] })
  return Object.assign(new FakeHealthReader(history, () => at(LATER)), { faults })
}

const failing = name => call => call === name ? { outcome: 'throw' } : undefined

afterEach(() => jest.useRealTimers())

it.each([
  'getAccess',
  'getWorkouts',
  'getDailyQuantity',
  'getSleepSamples',
  'cutsWholeDayRecord',
])('fails when only %s does', async (name) => {
  await expect(recapFrom(readerWith(failing(name)), { now: '2025-03-05T14:00' })).rejects.toThrow(name)
})

it('starts every read before any has answered, and fails when they hang', async () => {
  jest.useFakeTimers()
  const faults = jest.fn(() => ({ outcome: 'hang' }))
  const loading = recapFrom(readerWith(faults))
  expect(faults).toHaveBeenCalledTimes(7)
  jest.advanceTimersByTime(READ_TIMEOUT_MS)
  await expect(loading).rejects.toThrow('did not answer')
})

it('counts the timeout from the last answer', async () => {
  jest.useFakeTimers()
  const delays = { getWorkouts: READ_TIMEOUT_MS - 1, getSleepSamples: 2 * READ_TIMEOUT_MS - 2 }
  const loading = recapFrom(readerWith(call => ({ delayMs: delays[call] })))
  await jest.advanceTimersByTimeAsync(delays.getSleepSamples)
  expect((await loading).workoutCount).toBe(1)
  expect(jest.getTimerCount()).toBe(0)
})

it('makes no call for a signal that is aborted already, and rejects as soon as one is', async () => {
  const faults = jest.fn(() => ({ outcome: 'hang' }))
  const controller = new AbortController()
  const listing = loadSources(readerWith(faults), 0, controller.signal)
  controller.abort()
  await expect(listing).rejects.toThrow('Nobody waits')
  const period = periodOf({ kind: 'week', date: null }, { now: at(LATER), weekStart: 'mon' })
  const loading = loadRecap(readerWith(faults), { period, excluded: [] }, controller.signal)
  await expect(loading).rejects.toThrow('Nobody waits')
  expect(faults.mock.calls).toEqual([['listSources']])
})
