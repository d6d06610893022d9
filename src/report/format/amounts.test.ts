import { METRIC } from '@test/builders'

import { formatWithUnit } from './amounts'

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
