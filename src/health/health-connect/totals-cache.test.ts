import { at, workout } from '@test/builders'
import { android } from '@test/phone-readers'
import { amountRecord } from '@test/stand-ins/health-connect-records'
import range from 'lodash/range'

import { createTotalsCache, MAX_CACHED_TOTALS } from './totals-cache'

const NOW = '2025-03-09T12:00'

it('reads recent and just written workouts again at a new moment, and settled ones on a refresh', async () => {
  const workouts = ['03', '04', '08'].map(day => workout(day, `2025-03-${day}T07:00`, 30, { distanceM: 1000 }))
  const phone = android({ workouts }, NOW)
  phone.native.records.ExerciseSession[1].written = at('2025-03-09T11:59')
  const distances = async () => (await phone.recap()).workouts.reverse().map(({ distanceM }) => distanceM)
  await distances()

  phone.native.records.Distance = workouts.map(session => amountRecord(session, 2000))
  expect(await distances()).toEqual([1000, 1000, 1000])
  phone.reader.forget('recent')
  expect(await distances()).toEqual([1000, 2000, 2000])
  phone.reader.forget('everything')
  expect(await distances()).toEqual([2000, 2000, 2000])
})

it('reads a settled workout again once its app has edited it, and shows no distance once that is refused', async () => {
  const phone = android({ workouts: [workout('a', '2025-03-03T07:00', 30, { distanceM: 1000 })] }, NOW)
  await phone.recap()
  const [session] = phone.native.records.ExerciseSession
  session.written = at('2025-03-09T09:00')
  phone.native.records.Distance = [amountRecord(session, 2000)]
  expect((await phone.recap()).totalDistanceM).toBe(2000)
  phone.native.granted = ['ExerciseSession']
  expect((await phone.recap()).workouts).toMatchObject([{ distanceM: null }])
})

it('drops the oldest totals beyond its limit', () => {
  const cache = createTotalsCache(() => at(NOW))
  range(MAX_CACHED_TOTALS + 1).forEach(id => cache.set('Distance', { id }, { value: id }))
  const values = [0, 1, MAX_CACHED_TOTALS].map(id => cache.get('Distance', { id })?.value)
  expect(values).toEqual([undefined, 1, MAX_CACHED_TOTALS])
})
