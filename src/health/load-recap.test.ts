import { at, historyOf, LATER, recapFrom, workout } from '@test/builders'
import range from 'lodash/range'

import { periodOf } from '@/core/periods'

import { UNFINISHED_READS_KEPT } from './attempts'
import { FakeHealthReader } from './fake/fake-health-reader'
import { forgetReads, loadRecap, loadSources, READ_TIMEOUT_MS } from './load-recap'

function readerWith(faults) {
  return Object.assign(new FakeHealthReader(historyOf({ workouts: [workout('a', '2025-03-04T07:00', 30)] }), () => at(LATER)), { faults })
}

const failing = name => call => call === name ? { outcome: 'throw' } : undefined

async function callsOf(reader, ask) {
  const faults = reader.faults = jest.fn()
  await recapFrom(reader, ask)
  return faults.mock.calls.flat()
}

afterEach(() => jest.useRealTimers())

it.each(['getAccess', 'getWorkouts', 'getDailyQuantity', 'getSleepSamples', 'cutsWholeDayRecord'])('fails when only %s does', async (name) => {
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
  await expect(loadRecap(readerWith(faults), { period, excluded: [] }, controller.signal)).rejects.toThrow('Nobody waits')
  expect(faults.mock.calls).toEqual([['listSources']])
})

describe('after a failure', () => {
  async function failedReader() {
    const reader = readerWith(failing('getSleepSamples'))
    await expect(recapFrom(reader)).rejects.toThrow()
    return reader
  }

  it('reads only what is missing, and keeps nothing once it has it all', async () => {
    const reader = await failedReader()
    expect(await callsOf(reader)).toEqual(['getSleepSamples'])
    expect(await callsOf(reader)).toHaveLength(7)
  })

  it.each([{ date: '2025-02-24' }, { excluded: ['watch'] }, { now: '2025-03-05T00:00' }])('lends nothing to %j', async (ask) => {
    expect(await callsOf(await failedReader(), ask)).toHaveLength(7)
  })

  it.each(['recent', 'everything'])('starts afresh after forgetting %s', async (what) => {
    const reader = await failedReader()
    forgetReads(reader, what)
    expect(await callsOf(reader)).toHaveLength(7)
  })

  it('keeps nothing from a read that was under way while forgetting', async () => {
    const reader = readerWith(call => call === 'getSleepSamples' ? { delayMs: 5, outcome: 'throw' } : undefined)
    const loading = recapFrom(reader)
    forgetReads(reader, 'recent')
    await expect(loading).rejects.toThrow()
    expect(await callsOf(reader)).toHaveLength(7)
  })

  it('keeps only the last few unfinished reads', async () => {
    const reader = await failedReader()
    const days = range(UNFINISHED_READS_KEPT).map(index => ({ kind: 'day', date: `2025-01-1${index}` }))
    for (const day of days)
      await expect(recapFrom(reader, day)).rejects.toThrow()
    expect([await callsOf(reader), await callsOf(reader, days[0])].map(calls => calls.length)).toEqual([7, 1])
  })
})
