import { app, at, sleep, steps, workout } from '@test/builders'
import { android } from '@test/phone-readers'
import range from 'lodash/range'

import { shiftDays } from '@/core/calendar'
import { periodOf } from '@/core/periods'

import { readReplies } from '../load-recap'
import { loadSources } from '../sources'
import { MAX_SEARCH_CALLS } from './sessions'

const YEAR = { kind: 'year', date: '2024-01-01' }
const HOUR = 3_600_000
const DAYS = range(366).map(day => shiftDays(at('2024-01-01'), day))
const night = (day, sourceId) => sleep(day + HOUR, day + 8 * HOUR, 'asleepCore', sourceId)

/** A workout and a night on each day of 2024. */
function phoneWith({ workouts = [], nights = [] } = {}) {
  return android({
    workouts: [...DAYS.map(day => workout(`w${day}`, day + 12 * HOUR, 30, { distanceM: 5000 })), ...workouts],
    sleep: [...DAYS.map(day => night(day, 'watch')), ...nights],
  })
}

function spoil(phone, type, isBad) {
  phone.native.records[type].filter(isBad).forEach(record => record.malformed = true)
  return phone
}

const onDays = (...days) => (_, index) => days.includes(index)

it.each([
  ['ExerciseSession', 365, 366],
  ['SleepSession', 366, 365],
])('counts all but one malformed %s, and says so', async (type, workoutCount, nightsRecorded) => {
  const phone = spoil(phoneWith(), type, onDays(100))
  const totalDistanceM = workoutCount * 5000
  expect(await phone.recap(YEAR)).toMatchObject({ workoutCount, totalDistanceM, nightsRecorded, someUnreadable: true })
  expect(phone.takeCost().calls).toBeLessThanOrEqual(60)
  const sources = await loadSources(phone.reader, at('2023-06-01'))
  expect(sources).toMatchObject([{ id: 'watch', supplies: ['workouts', 'distance', 'sleep'] }])
})

it('finds several, at the ends and side by side', async () => {
  const phone = spoil(phoneWith(), 'ExerciseSession', onDays(0, 100, 101, 250, 365))
  expect(await phone.recap(YEAR)).toMatchObject({ workoutCount: 361, someUnreadable: true })
})

it('keeps the same app\'s workout of two minutes later, and another app\'s of the same instant', async () => {
  const start = DAYS[100] + 12 * HOUR
  const next = workout('next', start + 120_000, 9, { activityType: 'yoga' })
  const copy = workout('copy', start, 30, app('Trail'))
  const phone = spoil(phoneWith({ workouts: [next, copy] }), 'ExerciseSession', onDays(100))
  const { workouts } = await phone.recap({ kind: 'day', date: '2024-04-10' })
  expect(workouts.map(({ id }) => id)).toEqual(['next', 'copy'])
})

it('keeps every night of a watch beside an app whose every night is malformed, in bounded calls', async () => {
  const nights = DAYS.map(day => night(day, 'ring'))
  const phone = spoil(phoneWith({ nights }), 'SleepSession', record => record.sourceId === 'ring')
  expect(await phone.recap(YEAR)).toMatchObject({ nightsRecorded: 366, someUnreadable: true })
  expect(phone.takeCost().calls).toBeLessThanOrEqual(MAX_SEARCH_CALLS + 40)
  const withoutRing = await phone.recap({ ...YEAR, excluded: ['ring'] })
  expect(withoutRing).toMatchObject({ nightsRecorded: 366, someUnreadable: false })
})

it('says nothing where the record belongs to neither period', async () => {
  const phone = spoil(phoneWith(), 'ExerciseSession', onDays(100))
  const dates = ['2024-04-09', '2024-04-10', '2024-04-11', '2024-04-13']
  const recaps = await Promise.all(dates.map(date => phone.recap({ kind: 'day', date })))
  expect(recaps.map(recap => recap.someUnreadable)).toEqual([false, true, true, false])
})

it('still says so after a Retry', async () => {
  const phone = spoil(phoneWith(), 'ExerciseSession', onDays(100))
  const failLate = () => new Promise((_, reject) => setTimeout(reject, 0, new Error('Binder died')))
  phone.native.beforeReply = ({ request }) => request?.recordType === 'Steps' && failLate()
  await expect(phone.recap(YEAR)).rejects.toThrow('Binder died')
  phone.native.beforeReply = () => {}
  expect(await phone.recap(YEAR)).toMatchObject({ workoutCount: 365, someUnreadable: true })
})

it.each([
  'ARGUMENT_VALIDATION_ERROR',
  'SERVICE_UNAVAILABLE',
  'IO_EXCEPTION',
])('fails at once on a store that answers every read of sleep with %s', async (code) => {
  const phone = phoneWith()
  const isForSleep = ({ request }) => request?.recordType === 'SleepSession'
  const failure = Object.assign(new Error('Out of order'), { code })
  phone.native.beforeReply = call => isForSleep(call) && Promise.reject(failure)
  await expect(phone.recap(YEAR)).rejects.toThrow('Out of order')
  expect(phone.calls('readRecords').filter(isForSleep).length).toBeLessThanOrEqual(2)
  await expect(loadSources(phone.reader, at('2024-01-01'))).rejects.toThrow('Out of order')
})

it('finds a whole-day record of steps beside a malformed one', async () => {
  const now = '2025-03-03T09:00'
  const quantities = [steps('2025-03-02', 1440, 10_000, 'ring'), steps('2025-03-02T08:00', 1, 5)]
  const phone = spoil(android({ quantities }, now), 'Steps', record => record.sourceId === 'phone')
  const period = periodOf({ kind: 'day', date: null }, { now: at(now), weekStart: 'mon' })
  const replies = await readReplies(phone.reader, { period, excluded: [] })
  expect(replies).toMatchObject({ prorated: ['steps'], someUnreadable: false })
})
