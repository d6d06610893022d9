import { at, historyOf, LATER, recapFrom } from '@test/builders'

import { FakeHealthReader } from './fake/fake-health-reader'
import { READ_TIMEOUT_MS } from './load-recap'

function readerWith(faults) {
  return Object.assign(new FakeHealthReader(historyOf(), () => at(LATER)), { faults })
}

afterEach(() => jest.useRealTimers())

it.each(['getAccess', 'getWorkouts', 'getDailyQuantity', 'getSleepSamples'])('fails when only %s does', async (failing) => {
  await expect(recapFrom(readerWith(call => call === failing ? { outcome: 'throw' } : undefined))).rejects.toThrow(failing)
})

it('starts every read before any has answered, and fails when they hang', async () => {
  jest.useFakeTimers()
  const faults = jest.fn(() => ({ outcome: 'hang' }))
  const loading = recapFrom(readerWith(faults))
  expect(faults).toHaveBeenCalledTimes(7)
  jest.advanceTimersByTime(READ_TIMEOUT_MS)
  await expect(loading).rejects.toThrow('did not answer')
})
