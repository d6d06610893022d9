import { at, historyOf, recapOf, steps, workout } from '@test/builders'

import { FakeHealthReader } from './fake-health-reader'

const atTen = (...sample) => steps('2025-03-03T10:00', ...sample)
const atMidnight = (...sample) => steps('2025-03-04T00:00', ...sample)
const SEEN_TWICE = [atTen(10, 1000, 'watch'), atTen(10, 900)]

async function stepsPerDay(quantities, ask) {
  return (await recapOf({ quantities }, ask)).daily.slice(0, 2).map(day => day.steps)
}

it.each([
  ['a walk seen twice counts once, beside another', [...SEEN_TWICE, steps('2025-03-03T16:00', 20, 2000)], [3000, null]],
  ['a lower source counts where the higher one has nothing', [atTen(10, 100, 'watch'), atTen(20, 1000)], [600, null]],
  ['samples of one source add up', [atTen(10, 100), atTen(10, 100)], [200, null]],
  ['a sample is spread across midnight', [steps('2025-03-03T23:45', 60, 400)], [100, 300]],
  ['a sample of zero length lasts a second', [atMidnight(0, 50, 'watch'), atMidnight(1, 60)], [null, 109]],
])('%s', async (_, quantities, expected) => {
  expect(await stepsPerDay(quantities)).toEqual(expected)
})

it('merges again without an excluded source, and never subtracts it', async () => {
  expect(await stepsPerDay(SEEN_TWICE, { excluded: ['phone'] })).toEqual([1000, null])
  expect(await stepsPerDay(SEEN_TWICE, { excluded: ['watch'] })).toEqual([900, null])
})

it('omits records that start at or after its now, and can delay or return nothing', async () => {
  const workouts = [workout('a', '2025-03-03T11:59', 30), workout('b', '2025-03-03T12:00', 30)]
  const reader = new FakeHealthReader(historyOf({ workouts }), () => at('2025-03-03T12:00'))
  reader.faults = () => ({ delayMs: 5 })
  const slow = reader.getWorkouts(0, Infinity)
  reader.faults = () => ({ outcome: 'empty' })
  expect(await Promise.race([slow, reader.getWorkouts(0, Infinity)])).toEqual([])
  expect(await slow).toMatchObject([{ id: 'a', durationSec: 1800 }])
})
