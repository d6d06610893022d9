import { recapOf, steps } from '@test/builders'

import { coverageOf } from './averages'

it.each([
  ['xxxxxxxxx-', false, false],
  ['xxxxxxxx-', false, true],
  ['xx-', true, false],
  ['x-x', true, true],
  ['---', false, false],
])('steps on the days %s, with the last one cut (%p), are patchy: %p', (pattern, lastDayIsCut, patchy) => {
  const days = Array.from(pattern, mark => ({ steps: mark === 'x' ? 100 : null }))
  expect(coverageOf(days, 'steps', lastDayIsCut).patchy).toBe(patchy)
})

it('finds no gap on a Wednesday morning, before the first steps of either week\'s Wednesday', async () => {
  const quantities = ['02-24', '02-25', '02-26', '03-03', '03-04'].map(day => steps(`2025-${day}T09:00`, 60, 5000))
  const { coverage, previous } = await recapOf({ quantities }, { now: '2025-03-05T07:00' })
  const whole = { days: 3, daysWithData: 2, total: 10_000, patchy: false }
  expect([coverage.steps, previous.coverage.steps]).toEqual([whole, whole])
})
