import { METRIC } from '@test/builders'

import { briefDeltaText, deltaInWords, deltaOf, deltaText } from './deltas'

const known = value => ({ value, status: 'known' })
const text = (current, previous, measure = 'count', units = METRIC) => deltaText(deltaOf(current, previous, measure, units))

it.each([
  [0, 0, 'count', '—'],
  [1, 0, 'count', 'new'],
  [0, 3, 'count', '▼ 3 (100%)'],
  [4, 4, 'count', 'no change'],
  [7, 8, 'count', '▼ 1 (13%)'],
  [9, 8, 'count', '▲ 1 (13%)'],
  [25, 1, 'count', '▲ 24 (2,400%)'],
  [3629, 3600, 'duration', 'no change'],
  [150, 100, 'duration', '▲ 0:01 (50%)'],
  [5040, 5000, 'distance', 'no change'],
  [100.5, 100, 'energy', '▲ 1 (1%)'],
])('%s against %s as a %s is "%s"', (current, previous, measure, expected) => {
  expect(text(known(current), known(previous), measure)).toBe(expected)
})

it('changes the amount with the unit, and never the percentage', () => {
  expect(text(known(1100), known(1000), 'energy', { ...METRIC, energyUnit: 'kJ' })).toBe('▲ 418 (10%)')
  expect(text(known(5060), known(5000), 'distance', { ...METRIC, distanceUnit: 'mi' })).toBe('no change')
})

it.each(['refused', 'beyondHistory', 'wholeDayOnly'])('never says "new" against a window that is %s', (status) => {
  expect(text(known(5), { value: 0, status })).toBe('—')
})

it.each([
  [129, 'known', ['▲ 29 (29%)', '▲ 29%', 'up 29, 29%']],
  [129, 'estimated', ['≈ ▲ 29 (29%)', '≈ ▲ 29%', 'up 29, 29%, estimated']],
  [100, 'estimated', ['≈ no change', '≈ no change', 'no change, estimated']],
])('writes %s against a %s 100 for a chip, a card and the export', (value, status, forms) => {
  const delta = deltaOf(known(value), { value: 100, status }, 'count', METRIC)
  expect([deltaText, briefDeltaText, deltaInWords].map(write => write(delta))).toEqual(forms)
})

it('gives the card the amount where the percentage rounds to 0', () => {
  expect(briefDeltaText(deltaOf(known(9960), known(10_000), 'count', METRIC))).toBe('▼ 40')
})
