import { METRIC } from '@test/builders'

import { deltaInWords, deltaOf, deltaText } from './deltas'

const known = value => ({ value, status: 'known' })
function text(current, previous, dimension = 'count', units = METRIC) {
  return deltaText(deltaOf(current, previous, dimension, units))
}

it.each([
  [0, 0, 'count', '—'],
  [1, 0, 'count', 'new'],
  [0, 3, 'count', '▼ 3 (100%)'],
  [4, 4, 'count', 'no change'],
  [7, 8, 'count', '▼ 1 (13%)'],
  [9, 8, 'count', '▲ 1 (13%)'],
  [1099, 100, 'count', '▲ 999 (999%)'],
  [11, 1, 'count', '▲ 10 (>999%)'],
  [5_000_000, 12, 'distance', 'new'],
  [3600, 29, 'duration', 'new'],
  [12, 12, 'distance', 'no change'],
  [3629, 3600, 'duration', 'no change'],
  [150, 100, 'duration', '▲ 0:01 (50%)'],
  [5040, 5000, 'distance', 'no change'],
  [100.5, 100, 'energy', '▲ 1 (1%)'],
])('%s against %s as a %s is "%s"', (current, previous, dimension, expected) => {
  expect(text(known(current), known(previous), dimension)).toBe(expected)
})

it('changes the amount with the unit, and never the percentage', () => {
  expect(text(known(1100), known(1000), 'energy', { ...METRIC, energyUnit: 'kJ' })).toBe('▲ 418 (10%)')
  expect(text(known(5060), known(5000), 'distance', { ...METRIC, distanceUnit: 'mi' })).toBe('no change')
})

it.each(['refused', 'beyondHistory', 'wholeDayOnly'])('never says "new" against a window that is %s', (status) => {
  expect(text(known(5), { value: 0, status })).toBe('—')
})

it.each([
  [129, 'known', ['▲ 29 (29%)', 'up 29, 29%']],
  [129, 'estimated', ['≈ ▲ 29 (29%)', 'up 29, 29%, estimated']],
  [100, 'estimated', ['≈ no change', 'no change, estimated']],
])('writes %s against a %s 100 for a chip and in words', (value, status, forms) => {
  const delta = deltaOf(known(value), { value: 100, status }, 'count', METRIC)
  expect([deltaText, deltaInWords].map(write => write(delta))).toEqual(forms)
})

it('keeps a huge percentage for the export alone', () => {
  const delta = deltaOf(known(25), known(1), 'count', METRIC)
  expect([deltaInWords(delta), deltaInWords(delta, { inFull: true })]).toEqual(['up 24, >999%', 'up 24, 2,400%'])
})
