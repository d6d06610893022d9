import { arbitraryHistory, shuffled } from '@test/arbitraries'
import { recapOf, sleep } from '@test/builders'
import fc from 'fast-check'

import { emptyLineOf } from '@/report/sections'

const HOUR = 3600
const hoursPerNight = recap => recap.daily.map(day => day.sleepSec && day.sleepSec / HOUR)

it('merges trackers, and ignores in-bed and awake without subtracting them', async () => {
  const recap = await recapOf({ sleep: [
    sleep('2025-03-03T22:30', '2025-03-04T07:00', 'inBed', 'phone'),
    sleep('2025-03-03T23:00', '2025-03-04T06:00', 'asleepUnspecified', 'ring'),
    sleep('2025-03-03T23:30', '2025-03-04T02:00'),
    sleep('2025-03-04T02:00', '2025-03-04T02:20', 'awake'),
    sleep('2025-03-04T02:20', '2025-03-04T06:30', 'asleepREM'),
  ] })
  expect(recap).toMatchObject({ avgSleepSec: 7.5 * HOUR, nightsRecorded: 1, onlyInBed: false })
})

it('cuts at 18:00, and dates a night by its end', async () => {
  const recap = await recapOf({ sleep: [
    sleep('2025-03-02T17:00', '2025-03-02T18:30'),
    sleep('2025-03-02T23:00', '2025-03-03T06:00'),
    sleep('2025-03-03T22:00', '2025-03-03T23:30'),
  ] }, { kind: 'day' })
  expect(recap).toMatchObject({ avgSleepSec: 7.5 * HOUR, nightsRecorded: 1, previous: { avgSleepSec: HOUR, nightsRecorded: 1 } })
})

it('spreads a sample of several days over its nights, though it starts before the window', async () => {
  expect(hoursPerNight(await recapOf({ sleep: [sleep('2025-02-20T12:00', '2025-03-04T20:00')] }))).toEqual([24, 24, 2, null, null, null, null])
})

it('averages over the nights recorded', async () => {
  const recap = await recapOf({ sleep: [sleep('2025-03-04T00:00', '2025-03-04T06:00'), sleep('2025-03-07T00:00', '2025-03-07T08:00')] })
  expect(recap).toMatchObject({ avgSleepSec: 7 * HOUR, nightsRecorded: 2 })
})

it('clips both windows at their cutoffs', async () => {
  const nights = [sleep('2025-02-25T23:00', '2025-02-26T07:00'), sleep('2025-03-04T23:00', '2025-03-05T07:00')]
  expect(await recapOf({ sleep: nights }, { now: '2025-03-05T05:00' })).toMatchObject({ avgSleepSec: 6 * HOUR, previous: { avgSleepSec: 6 * HOUR } })
})

it('leaves this evening\'s sleep to tomorrow', async () => {
  expect((await recapOf({ sleep: [sleep('2025-03-05T21:00', '2025-03-05T22:00')] }, { now: '2025-03-05T23:00' })).nightsRecorded).toBe(0)
})

it.each([
  ['Europe/Berlin', '2025-03-29', '2025-03-30', 7],
  ['Europe/Berlin', '2025-10-25', '2025-10-26', 9],
  ['America/Santiago', '2025-09-06', '2025-09-07', 7],
  ['Australia/Lord_Howe', '2025-10-04', '2025-10-05', 7.5],
])('counts real time across a clock change in %s on %s', async (zone, evening, date, hours) => {
  setTimeZone(zone)
  expect(hoursPerNight(await recapOf({ sleep: [sleep(`${evening}T23:00`, `${date}T07:00`)] }, { kind: 'day', date }))).toEqual([hours])
})

it('says when only time in bed was recorded, for kept sources in this period', async () => {
  const records = { sleep: [sleep('2025-03-03T22:30', '2025-03-04T07:00', 'inBed', 'phone')] }
  const recap = await recapOf(records)
  expect([recap.avgSleepSec, recap.nightsRecorded, emptyLineOf(recap, 'sleep')]).toEqual([0, 0, 'Only time in bed was recorded'])
  expect((await recapOf(records, { excluded: ['phone'] })).onlyInBed).toBe(false)
  expect((await recapOf(records, { date: '2025-03-10' })).onlyInBed).toBe(false)
})

it('changes nothing when every sample is copied, in any order', async () => {
  const pairs = arbitraryHistory('2025-02-23', 15).chain(({ sleep }) =>
    fc.tuple(fc.constant(sleep), shuffled([...sleep, ...sleep.map(sample => ({ ...sample, sourceId: 'copier' })), ...sleep])))
  await fc.assert(fc.asyncProperty(pairs, async ([once, thrice]) => {
    expect(await recapOf({ sleep: thrice })).toEqual(await recapOf({ sleep: once }))
  }))
})
