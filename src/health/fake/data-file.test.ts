import { readDataFile } from './data-file'

const TIMES = { start: '2025-03-03T10:00:00+01:00', end: '2025-03-03T10:10:00+01:00' }
const ROW = { kind: 'steps', ...TIMES, value: 5, sourceId: 'phone' }
const RIDE = { ...ROW, id: 'a', activityType: 'cycling', durationSec: 600, sourceName: 'Phone', isFromWatch: false }
const EMPTY = { sources: [], workouts: [], quantities: [], sleep: [], checks: 'ignored' }
const fileWith = fields => ({ ...EMPTY, quantities: [ROW, { ...ROW, ...fields }] })

it.each([
  '2025-03-03T09:00:00Z',
  '2025-03-03T10:00+01:00',
  '2025-03-03T10:00:00.000+0100',
  '2025-03-03 10:00:00+01',
])('reads the time %s', (start) => {
  expect(readDataFile(fileWith({ start })).quantities[1].start).toBe(Date.UTC(2025, 2, 3, 9))
})

it('ranks a source that is not listed last', () => {
  const { sources } = readDataFile({ ...fileWith({}), sources: [{ id: 'watch', name: 'Watch' }] })
  expect(sources.map(({ id }) => id)).toEqual(['watch', 'phone'])
})

it.each([
  [fileWith({ start: '03/04/2025' }), 'quantities[1].start must be an ISO 8601 time'],
  [fileWith({ start: '2025-02-30T10:00:00Z' }), 'quantities[1].start must be an ISO 8601 time'],
  [fileWith({ end: '2025-03-01T10:00:00Z' }), 'quantities[1] ends before it starts'],
  [fileWith({ value: -1 }), 'quantities[1].value must be a number, 0 or more'],
  [fileWith({ value: '5' }), 'quantities[1].value must be a number, 0 or more'],
  [fileWith({ kind: 'floors' }), 'quantities[1].kind must be one of steps, activeEnergy'],
  [{ ...EMPTY, workouts: [{ ...RIDE, durationSec: -60 }] }, 'workouts[0].durationSec must be a number, 0 or more'],
  [{ ...EMPTY, workouts: [{ ...RIDE, energyKcal: -1 }] }, 'workouts[0].energyKcal must be a number, 0 or more'],
  [{ name: 'another file' }, 'sources must be a list'],
  [null, 'the data must be an object'],
])('names the first bad value (%#)', (file, message) => {
  expect(() => readDataFile(file)).toThrow(message)
})
