import { METRIC } from '@test/builders'

import { deltaForms, deltaOf } from './deltas'

const known = value => ({ value, status: 'known' })
const text = (current, previous, measure = 'count', units = METRIC) => deltaForms(deltaOf(current, previous, measure, units))[0]

it.each([
  [0, 0, 'count', '—'],
  [1, 0, 'count', 'new'],
  [0, 3, 'count', '▼ 3 · 100%'],
  [4, 4, 'count', 'no change'],
  [7, 8, 'count', '▼ 1 · 13%'],
  [9, 8, 'count', '▲ 1 · 13%'],
  [25, 1, 'count', '▲ 24 · 2,400%'],
  [3629, 3600, 'duration', 'no change'],
  [150, 100, 'duration', '▲ 0:01 h · 50%'],
  [5040, 5000, 'distance', 'no change'],
  [100.5, 100, 'energy', '▲ 1 kcal · 1%'],
])('%s against %s as a %s is "%s"', (current, previous, measure, expected) => {
  expect(text(known(current), known(previous), measure)).toBe(expected)
})

it('changes the amount with the unit, and never the percentage', () => {
  expect(text(known(1100), known(1000), 'energy', { ...METRIC, energyUnit: 'kJ' })).toBe('▲ 418 kJ · 10%')
  expect(text(known(5060), known(5000), 'distance', { ...METRIC, distanceUnit: 'mi' })).toBe('no change')
})

it.each(['refused', 'beyondHistory'])('never says "new" against a window that is %s', (status) => {
  expect(text(known(5), { value: 0, status })).toBe('—')
})
