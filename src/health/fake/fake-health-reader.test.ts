import { at, historyOf, recapOf, steps, workout } from '@test/builders'

import { FakeHealthReader } from './fake-health-reader'

const stepsPerDay = async (quantities, ask) => (await recapOf({ quantities }, ask)).daily.slice(0, 2).map(day => day.steps)

it.each([
  ['one walk seen twice counts once, and a later one counts too', [steps('2025-03-03T10:00', 10, 1000, 'watch'), steps('2025-03-03T10:00', 10, 900), steps('2025-03-03T16:00', 20, 2000)], [3000, null]],
  ['a lower source counts where the higher one has nothing', [steps('2025-03-03T10:00', 10, 100, 'watch'), steps('2025-03-03T10:00', 20, 1000)], [600, null]],
  ['samples of one source add up', [steps('2025-03-03T10:00', 10, 100), steps('2025-03-03T10:00', 10, 100)], [200, null]],
  ['a sample is spread across midnight', [steps('2025-03-03T23:45', 60, 400)], [100, 300]],
  ['a sample of zero length lasts a second', [steps('2025-03-04T00:00', 0, 50, 'watch'), steps('2025-03-04T00:00', 1, 60)], [null, 109]],
])('%s', async (_, quantities, expected) => {
  expect(await stepsPerDay(quantities)).toEqual(expected)
})

it('merges again without an excluded source, and never subtracts it', async () => {
  const quantities = [steps('2025-03-03T10:00', 10, 1000, 'watch'), steps('2025-03-03T10:00', 10, 900)]
  expect(await stepsPerDay(quantities, { excluded: ['phone'] })).toEqual([1000, null])
  expect(await stepsPerDay(quantities, { excluded: ['watch'] })).toEqual([900, null])
})

it('omits records that start at or after its now, and can delay or return nothing', async () => {
  const reader = new FakeHealthReader(historyOf({ workouts: [workout('a', '2025-03-03T11:59', 30), workout('b', '2025-03-03T12:00', 30)] }), () => at('2025-03-03T12:00'))
  reader.faults = () => ({ delayMs: 5 })
  const slow = reader.getWorkouts(0, Infinity)
  reader.faults = () => ({ outcome: 'empty' })
  expect(await Promise.race([slow, reader.getWorkouts(0, Infinity)])).toEqual([])
  expect(await slow).toMatchObject([{ id: 'a', durationSec: 1800 }])
})
