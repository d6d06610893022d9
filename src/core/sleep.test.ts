import { arbitraryHistory, shuffled } from '@test/arbitraries'
import { recapOf, sleep } from '@test/builders'
import fc from 'fast-check'

import { emptyLineOf } from '@/report/sections'

const HOUR = 3600
const hoursPerNight = recap => recap.daily.map(day => day.sleepSec && day.sleepSec / HOUR)

it('merges trackers, and ignores in-bed and awake without subtracting them', async () => {
  const recap = await recapOf({
    sleep: [
      sleep('2025-03-03T22:30', '2025-03-04T07:00', 'inBed', 'phone'),
      sleep('2025-03-03T23:00', '2025-03-04T06:00', 'asleepUnspecified', 'ring'),
      sleep('2025-03-03T23:30', '2025-03-04T02:00'),
      sleep('2025-03-04T02:00', '2025-03-04T02:20', 'awake'),
      sleep('2025-03-04T02:20', '2025-03-04T06:30', 'asleepREM'),
    ],
  })
  expect(recap).toMatchObject({ avgSleepSec: 7.5 * HOUR, nightsRecorded: 1, onlyInBed: false })
})

it('does not count an awake gap that no other sample covers', async () => {
  const records = [
    sleep('2025-03-03T23:00', '2025-03-04T02:00'),
    sleep('2025-03-04T02:00', '2025-03-04T02:30', 'awake'),
    sleep('2025-03-04T02:30', '2025-03-04T06:00'),
  ]
  expect((await recapOf({ sleep: records })).avgSleepSec).toBe(6.5 * HOUR)
})

// Each pair is a day of March and a clock time. The hours are those of Monday 3 to Wednesday 5.
it.each([
  ['a day sleeper\'s sleep stays whole', ['03T11:00 03T18:30', '05T11:00 05T18:30'], [7.5, null, 7.5]],
  [
    'a waking gap under an hour across 18:00 does not split it',
    ['03T11:00 03T17:30', '03T18:29 03T19:29'],
    [7.5, null, null],
  ],
  ['a gap of an hour makes a new sleep', ['03T11:00 03T17:30', '03T18:30 03T19:30'], [6.5, 1, null]],
  ['a sleep that starts at 18:00 is the next night\'s', ['03T18:00 03T20:00'], [null, 2, null]],
  ['a sleep that is under way at 18:00 goes by its end', ['03T17:00 04T02:00'], [null, 9, null]],
  ['midnight ends the date before', ['03T17:00 04T00:00'], [7, null, null]],
  [
    'Monday owns the night that began on Sunday, and not Sunday\'s nap',
    ['02T17:00 02T18:30', '02T23:00 03T06:00'],
    [7, null, null],
  ],
  ['a sleep of 24 hours stays whole', ['03T12:00 04T12:00'], [null, 24, null]],
  ['a longer one is cut at 18:00', ['02T12:00 03T06:00', '03T06:00 04T00:00', '04T00:00 04T20:00'], [24, 24, 2]],
  ['a sample of over 24 hours is left out', ['03T12:00 04T12:01', '04T00:00 04T06:00'], [null, 6, null]],
  [
    'a sample of no length joins nothing',
    ['03T11:00 03T17:30', '03T18:00 03T18:00', '03T18:40 03T19:40'],
    [6.5, 1, null],
  ],
])('%s', async (_, spans, hours) => {
  const records = spans.map(span => sleep(...span.split(' ').map(time => `2025-03-${time}`)))
  expect(hoursPerNight(await recapOf({ sleep: records })).slice(0, 3)).toEqual(hours)
})

it('dates a sleep before it clips it, past the period\'s end too', async () => {
  const records = {
    sleep: [sleep('2025-03-04T17:00', '2025-03-04T23:50'), sleep('2025-03-05T00:10', '2025-03-05T02:00')],
  }
  expect((await recapOf(records, { kind: 'day', date: '2025-03-04' })).nightsRecorded).toBe(0)
  expect((await recapOf(records, { kind: 'day', date: null, now: '2025-03-05T19:00' })).previous.nightsRecorded).toBe(0)
})

it('averages over the nights recorded', async () => {
  const recap = await recapOf({
    sleep: [sleep('2025-03-04T00:00', '2025-03-04T06:00'), sleep('2025-03-07T00:00', '2025-03-07T08:00')],
  })
  expect(recap).toMatchObject({ avgSleepSec: 7 * HOUR, nightsRecorded: 2 })
})

it('clips both windows at their cutoffs', async () => {
  const nights = [sleep('2025-02-25T23:00', '2025-02-26T07:00'), sleep('2025-03-04T23:00', '2025-03-05T07:00')]
  expect(await recapOf({ sleep: nights }, { now: '2025-03-05T05:00' })).toMatchObject({
    avgSleepSec: 6 * HOUR,
    previous: { avgSleepSec: 6 * HOUR },
  })
})

it('leaves this evening\'s sleep to tomorrow', async () => {
  expect(
    (await recapOf({ sleep: [sleep('2025-03-05T21:00', '2025-03-05T22:00')] }, { now: '2025-03-05T23:00' }))
      .nightsRecorded,
  ).toBe(0)
})

it.each([
  ['Europe/Berlin', '2025-03-29', '2025-03-30', 7],
  ['Europe/Berlin', '2025-10-25', '2025-10-26', 9],
  ['America/Santiago', '2025-09-06', '2025-09-07', 7],
  ['Australia/Lord_Howe', '2025-10-04', '2025-10-05', 7.5],
])('counts real time across a clock change in %s on %s', async (zone, evening, date, hours) => {
  setTimeZone(zone)
  expect(
    hoursPerNight(await recapOf({ sleep: [sleep(`${evening}T23:00`, `${date}T07:00`)] }, { kind: 'day', date })),
  ).toEqual([hours])
})

it('says when only time in bed was recorded, for kept sources in this period', async () => {
  const records = { sleep: [sleep('2025-03-03T22:30', '2025-03-04T07:00', 'inBed', 'phone')] }
  const recap = await recapOf(records)
  expect([recap.avgSleepSec, recap.nightsRecorded, emptyLineOf(recap, 'sleep')]).toEqual([
    0,
    0,
    'Only time in bed was recorded',
  ])
  expect((await recapOf(records, { excluded: ['phone'] })).onlyInBed).toBe(false)
  expect((await recapOf(records, { date: '2025-03-10' })).onlyInBed).toBe(false)
})

it('changes nothing when every sample is copied, in any order', async () => {
  const pairs = arbitraryHistory('2025-02-23', 15).chain(({ sleep }) =>
    fc.tuple(
      fc.constant(sleep),
      shuffled([...sleep, ...sleep.map(sample => ({ ...sample, sourceId: 'copier' })), ...sleep]),
    ),
  )
  await fc.assert(
    fc.asyncProperty(pairs, async ([once, thrice]) => {
      expect({ ...(await recapOf({ sleep: thrice })), sleepSources: [] }).toEqual({
        ...(await recapOf({ sleep: once })),
        sleepSources: [],
      })
    }),
  )
})

it('gives each source the figures that it has when the others are off', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryHistory('2025-02-28', 10), async ({ sleep }) => {
      for (const { id, avgSleepSec, nightsRecorded } of (await recapOf({ sleep })).sleepSources) {
        const excluded = ['watch', 'phone', 'ring'].filter(other => other !== id)
        expect(await recapOf({ sleep }, { excluded })).toMatchObject({ avgSleepSec, nightsRecorded })
      }
    }),
  )
})

it('lists a day\'s night and its nap, with the time asleep in each', async () => {
  const night = [sleep('2025-03-03T23:00', '2025-03-04T03:00'), sleep('2025-03-04T03:30', '2025-03-04T07:00')]
  const nap = sleep('2025-03-04T14:00', '2025-03-04T14:40')
  const recap = await recapOf({ sleep: [...night, nap] }, { kind: 'day', date: '2025-03-04' })
  expect(recap.sleeps).toEqual([
    { start: night[0].start, end: night[1].end, asleepSec: 7.5 * 3600 },
    { start: nap.start, end: nap.end, asleepSec: 2400 },
  ])
})
