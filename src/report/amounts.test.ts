import { METRIC } from '@test/builders'

import { briefAmount, cutDistance, formatWithUnit } from './amounts'

const IMPERIAL = { distanceUnit: 'mi', energyUnit: 'kJ' }

it.each([
  [0, 'duration', METRIC, '0:00 h'],
  [29, 'duration', METRIC, '0:00 h'],
  [30, 'duration', METRIC, '0:01 h'],
  [6 * 3600 + 59 * 60 + 40, 'duration', METRIC, '7:00 h'],
  [1234 * 3600 + 300, 'duration', METRIC, '1,234:05 h'],
  [16_093.44, 'distance', IMPERIAL, '10.0 mi'],
  [1_296_850, 'distance', METRIC, '1,296.9 km'],
  [1000, 'energy', IMPERIAL, '4,184 kJ'],
  [8123.5, 'count', IMPERIAL, '8,124'],
  [null, 'energy', METRIC, '—'],
])('writes %s as a %s', (raw, dimension, units, text) => {
  expect(formatWithUnit(raw, dimension, units)).toBe(text)
})

it('rounds a half away from zero at any number of decimals', () => {
  expect(formatWithUnit(1005, 'distance', METRIC, 2)).toBe('1.01 km')
})

it('cuts the decimal off a total from 100 on, and keeps both of one workout', () => {
  const values = [99_940, 99_950, 999_500, 1_296_850].map(metres => briefAmount(metres, 'distance', METRIC).value)
  expect(values).toEqual(['99.9', '100', '999', '1,296'])
  expect([9950, 750].map(metres => briefAmount(metres, 'distance', METRIC, true).value)).toEqual(['9.95', '0.75'])
})

it.each([
  [9950, 1, '9.9'],
  [9950, 0, '9'],
  [42_195, 1, '42.2'],
  [750, 0, '0.7'],
  [60, 0, '0.06'],
])('cuts a workout of %d m to %d decimals as %s', (metres, decimals, value) => {
  expect(cutDistance(metres, METRIC, 2, decimals).value).toBe(value)
})
