import { app, at, energy, historyOf, keptOf, LATER, recapFrom, recapOf, sleep, steps, workout } from '@test/builders'
import { legs, MULTISPORT, on, OTHER, TRAIL } from '@test/copies'
import { android, iphone, newRead } from '@test/phone-readers'
import range from 'lodash/range'
import sortBy from 'lodash/sortBy'

import { periodOf } from '@/core/periods'

import { FakeHealthReader } from './fake/fake-health-reader'
import { sampleHistory } from './fake/sample-history'
import { readReplies } from './load-recap'
import { loadSources } from './sources'

// The same histories go through the fake and through each phone reader on a stand-in for its native module.

/** Miles and split buckets cost a little float precision, and Health Connect has no source names. */
function comparable(recap) {
  return JSON.parse(JSON.stringify(recap, (key, value) => {
    if (key === 'sourceName' || key === 'sleepSources')
      return undefined
    return typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(9)) : value
  }))
}

const ASKS = [
  { kind: 'week', date: '2025-03-03', now: '2025-03-05T14:05' },
  { kind: 'day', date: '2025-03-05', now: '2025-03-05T00:00' },
  { kind: 'day', date: '2025-03-05', now: '2025-03-05T23:59' },
  // Clocks change on 30 March and 26 October in Berlin, on 6 April and 7 September in Santiago,
  // and on 6 April and 5 October on Lord Howe.
  { kind: 'month', date: '2025-04-01', now: '2025-05-02T09:00' },
  { kind: 'week', date: '2025-04-06', now: '2025-04-06T19:30' },
  { kind: 'week', date: '2025-09-07', now: '2025-09-10T10:20', weekStart: 'sun' },
  { kind: 'week', date: '2025-09-14', now: '2025-09-14T10:20', weekStart: 'sun' },
  { kind: 'month', date: '2025-10-01', now: '2025-10-31T21:45' },
  { kind: 'year', date: '2025-01-01', now: '2025-11-03T08:10' },
]
const EXCLUSIONS = [[], ['sample.watch'], ['sample.phone', 'sample.nightowl'], ['sample.watch', 'sample.phone']]

describe.each([['iPhone', iphone], ['Android', android]])('the reader on %s', (_, phoneWith) => {
  const history = sampleHistory(at('2025-11-04'))

  it.each(ASKS)('gives the fake\'s recap of the $kind of $date at $now, with and without exclusions', async (ask) => {
    const phone = phoneWith(history, ask.now)
    for (const excluded of EXCLUSIONS) {
      const expected = await recapOf(history, { ...ask, excluded })
      expect(comparable(await phone.recap({ ...ask, excluded }))).toEqual(comparable(expected))
    }
  })

  it('leaves pauses out of a duration', async () => {
    const phone = phoneWith({ workouts: [workout('a', '2025-03-04T07:00', 60, { durationSec: 2400 })] })
    expect((await phone.recap()).totalDurationSec).toBe(2400)
  })

  it('leaves out a malformed record and counts the rest', async () => {
    const recap = await phoneWith({
      workouts: [
        workout('good', '2025-03-03T07:00', 30, { distanceM: 1609.344 }),
        workout('backwards', '2025-03-04T07:00', -30),
        workout('unparsable', '2025-03-05T07:00', 30, { end: Number.NaN }),
      ],
      quantities: [700, -5, Infinity].map((value, day) => steps(`2025-03-0${3 + day}T09:00`, 60, value)),
      sleep: [
        sleep('2025-03-03T00:00', '2025-03-03T07:00'),
        sleep('2025-03-04T07:00', '2025-03-04T00:00'),
        { ...sleep('2025-03-06T00:00', '2025-03-06T07:00'), end: Number.NaN },
      ],
    }).recap()
    expect(keptOf(recap)).toEqual({ good: [] })
    expect(recap).toMatchObject({ totalDistanceM: 1609.344, avgStepsPerDay: 100 })
    expect(recap).toMatchObject({ avgSleepSec: 25_200, nightsRecorded: 1 })
  })
})

function fake(records, now = LATER) {
  const reader = new FakeHealthReader(historyOf(records), () => at(now))
  return { reader, recap: ask => recapFrom(reader, { now, ...ask }) }
}

describe.each([['the fake', fake], ['iPhone', iphone], ['Android', android]])('on %s', (_, storeWith) => {
  it('lists the sources since a date, with what each supplies', async () => {
    const { reader } = storeWith({
      workouts: [
        workout('a', '2022-03-04T07:00', 30, { ...app('Trail'), distanceM: 5000 }),
        workout('b', '2025-03-04T07:00', 30, app('Gym')),
        workout('c', '2021-11-01T07:00', 30, app('Gone')),
      ],
      quantities: [
        steps('2025-03-04T07:00', 30, 100, 'phone'),
        energy('2025-03-04T07:00', 30, 100, 'band'),
        steps('2025-03-04T07:00', 30, 100, 'band'),
      ],
      sleep: [['inBed', 'phone'], ['inBed', 'band'], ['asleepCore', 'band']]
        .map(([stage, sourceId]) => sleep('2025-03-04T00:00', '2025-03-04T06:00', stage, sourceId)),
    })
    const sources = sortBy(await loadSources(reader, at('2021-12-01')), 'id')
    expect(sources.map(({ id, supplies }) => [id, supplies])).toEqual([
      ['band', ['steps', 'activeEnergy', 'sleep']],
      ['gym', ['workouts']],
      ['phone', ['steps', 'timeInBed']],
      ['trail', ['workouts', 'distance']],
    ])
  })

  it('names the source of each sleep sample', async () => {
    const night = sleep('2025-03-04T00:00', '2025-03-04T06:00', 'asleepCore', 'com.ouraring.oura')
    const { reader } = storeWith({ sleep: [{ ...night, sourceName: 'Oura' }] })
    const samples = await reader.getSleepSamples(at('2025-03-03'), at('2025-03-05'), [], newRead())
    expect(samples).toMatchObject([{ sourceName: 'Oura' }])
  })

  it.each([
    ['steps', steps, 'avgStepsPerDay'],
    ['energy', energy, 'avgEnergyPerDay'],
  ])('merges the %s of two included sources in one hour while a third is excluded', async (_, sample, figure) => {
    const quantities = [
      sample('2025-03-03T10:00', 10, 2000, 'watch'),
      sample('2025-03-03T10:30', 10, 1500, 'phone'),
      sample('2025-03-03T10:00', 60, 4000, 'ring'),
    ]
    const store = storeWith({ quantities })
    const totalWithout = async (...excluded) => (await store.recap({ kind: 'day', excluded }))[figure]
    expect(await totalWithout('ring')).toBe(3500)
    expect(await totalWithout('ring', 'watch')).toBe(1500)
    expect(await totalWithout('ring', 'watch', 'phone')).toBe(0)
  })

  it.each([
    [{ durationSec: -60 }, { durationSec: 1800 }],
    [{ durationSec: Number.NaN }, { durationSec: 1800 }],
    [{ durationSec: Infinity }, { durationSec: 1800 }],
    [{ durationSec: 0 }, { durationSec: 1800 }],
    [{ durationSec: 1861 }, { durationSec: 1800 }],
    [{ durationSec: 1_800_000 }, { durationSec: 1800 }],
    [{ energyKcal: -1 }, { energyKcal: null }],
    [{ energyKcal: Infinity }, { energyKcal: null }],
    [{ distanceM: -1 }, { distanceM: null }],
    [{ distanceM: Number.NaN }, { distanceM: null }],
  ])('keeps a ride with %p, and its sound fields', async (bad, mended) => {
    const sound = { activityType: 'cycling', durationSec: 1800, distanceM: 1609.344, energyKcal: 200 }
    const store = storeWith({ workouts: [workout('a', '2025-03-04T07:00', 30, { ...sound, ...bad })] })
    expect((await store.recap()).workouts).toMatchObject([{ ...sound, ...mended }])
  })

  describe('a long or partial record', () => {
    const APP = app('Trail')
    const run = (id, from, minutes, distanceM, fields) =>
      workout(id, `2025-03-${from}`, minutes, { distanceM, ...fields })
    const ride = (...args) => ({ ...run(...args), activityType: 'cycling' })

    it.each([
      ['a timer left overnight', [run('a', '04T19:00', 900, 5000), run('b', '05T07:00', 35, 6000, APP)], 2, 35, 11],
      ['a timer of 23 hours', [run('a', '04T19:00', 1380, 5000)], 1, 0, 5],
      ['a timer of four days', [run('a', '04T19:00', 5760, 5000), run('b', '06T07:00', 35, 6000)], 2, 35, 11],
      ['a timer with a copy', [run('a', '04T19:00', 1800, 7000), run('b', '04T19:02', 40, 7100, APP)], 1, 40, 7.1],
      ['a run with no duration, and its cool-down', [
        run('a', '04T07:00', 45, 8000, { durationSec: 0 }),
        run('b', '04T07:44', 10, 1200),
      ], 2, 55, 9.2],
      ['a copy with a GPS fault', [run('a', '04T07:00', 45, 8000), run('b', '04T07:00', 45, 612_000, APP)], 1, 45, 8],
      ['an ultra run', [run('a', '04T06:00', 1680, 160_000)], 1, 1680, 160],
      ['a copy that was paused and ended two days later', [
        run('a', '04T07:00', 33, 6000),
        run('b', '04T07:00', 2880, 6100, { ...APP, durationSec: 2000 }),
      ], 1, 33, 6],
      ['a ride that a watch split, with a distance for one part', [
        ride('a', '04T07:00', 35, null),
        ride('b', '04T07:35', 25, 10_000),
        ride('c', '04T07:00', 60, 24_000, APP),
      ], 2, 60, 24],
      ['a ride of steps', [ride('a', '04T07:00', 60, 300), ride('b', '04T07:00', 60, 30_000, APP)], 1, 60, 30],
      ['a workout of no named sport', [
        run('a', '04T07:00', 30, null, { activityType: 'other' }),
        run('b', '04T07:00', 30, 5000, APP),
      ], 1, 30, 5],
    ])('is right for %s', async (_, workouts, count, minutes, km) => {
      const { workoutCount, totalDurationSec, totalDistanceM } = await storeWith({ workouts }).recap()
      expect([workoutCount, totalDurationSec / 60, Math.round(totalDistanceM) / 1000]).toEqual([count, minutes, km])
    })
  })

  it('keeps a run that has an untyped copy, and the walk home', async () => {
    const workouts = [
      on('run', '07:00', 45, { ...TRAIL, distanceM: 8000 }),
      on('copy', '07:00', 47, { ...app('Relay'), ...OTHER }),
      on('walk', '07:46', 10, { ...TRAIL, activityType: 'walking' }),
    ]
    expect(keptOf(await storeWith({ workouts }).recap())).toEqual({ run: ['copy'], walk: [] })
  })

  it('has no night from time in bed that was written in pieces', async () => {
    const pieces = [['00:00', '03:00'], ['03:05', '07:00']]
    const inBed = pieces.map(([from, to]) => sleep(`2025-03-04T${from}`, `2025-03-04T${to}`, 'inBed', 'phone'))
    expect(await storeWith({ sleep: inBed }).recap()).toMatchObject({ nightsRecorded: 0, onlyInBed: true })
  })

  describe('the day that is cut for the comparison', () => {
    const byTheMinute = range(1440).map(minute => steps(at('2025-03-02') + minute * 60_000, 1, 5, 'watch'))

    async function prorated(quantities, { kind = 'day', now = '2025-03-03T09:00', excluded = [] } = {}) {
      const period = periodOf({ kind, date: null }, { now: at(now), weekStart: 'mon' })
      return (await readReplies(storeWith({ quantities }, now).reader, { period, excluded })).prorated
    }

    it.each([
      ['a record for 00:00–24:00', [steps('2025-03-02', 1440, 10_000)], ['steps']],
      ['both kinds for 00:00–23:59', [steps, energy].map(of => of('2025-03-02', 1439, 500)), ['steps', 'activeEnergy']],
      ['a record of 22 hours', [energy('2025-03-02T01:00', 1320, 500)], ['activeEnergy']],
      ['another zone\'s day', [steps('2025-03-01T19:00', 1440, 10_000)], ['steps']],
      ['a whole-day record beside a stream', [steps('2025-03-02', 1440, 10_000), ...byTheMinute], ['steps']],
      ['a record of under 22 hours', [steps('2025-03-02T01:00', 1319, 10_000)], []],
      ['a stream', byTheMinute, []],
      ['whole-day records on the days around it', ['2025-03-01', '2025-03-03'].map(day => steps(day, 1440, 1000)), []],
      ['a whole-day record of nothing', [steps('2025-03-02', 1440, 0)], []],
    ])('with %s', async (_, quantities, kinds) => {
      expect(await prorated(quantities)).toEqual(kinds)
    })

    it('is not prorated from an excluded source', async () => {
      const quantities = [steps('2025-03-02', 1440, 10_000, 'ring'), steps('2025-03-02T08:00', 10, 1000)]
      expect(await prorated(quantities, { excluded: ['ring'] })).toEqual([])
      expect(await prorated(quantities, { excluded: ['phone'] })).toEqual(['steps'])
    })

    it('is the same day of the week before', async () => {
      const quantities = [steps('2025-02-26', 1440, 10_000)]
      expect(await prorated(quantities, { kind: 'week', now: '2025-03-05T09:00' })).toEqual(['steps'])
    })

    it.each([
      ['at midnight', 'day', '2025-03-01T00:00'],
      ['when the month before is shorter', 'month', '2025-03-31T09:00'],
    ])('is not looked for %s', async (_, kind, now) => {
      const quantities = [steps('2025-02-27T12:00', 1440, 10_000), steps('2025-02-28T12:00', 1440, 10_000)]
      const { reader } = storeWith({ quantities }, now)
      const look = jest.spyOn(reader, 'cutsWholeDayRecord')
      const period = periodOf({ kind, date: null }, { now: at(now), weekStart: 'mon' })
      const replies = await readReplies(reader, { period, excluded: [] })
      expect([replies.prorated, look.mock.calls]).toEqual([[], []])
    })
  })
})

describe('where a platform must differ', () => {
  it.each([[0, 1800], [30, 1860]])('an iPhone\'s record of %d minutes keeps its %d s', async (minutes, durationSec) => {
    const records = { workouts: [workout('a', '2025-03-04T07:00', minutes, { durationSec })] }
    for (const store of [fake(records), iphone(records)])
      expect((await store.recap()).totalDurationSec).toBe(durationSec)
  })

  it('on Android a triathlon has no type of its own, so another app\'s legs count beside it', async () => {
    const history = { workouts: [on('whole', '08:00', 150, MULTISPORT), ...legs(TRAIL)] }
    const recaps = await Promise.all([iphone(history).recap(), android(history).recap()])
    expect(recaps.map(recap => recap.workoutCount)).toEqual([1, 4])
  })

  it('on Android a workout\'s energy is a record of active energy, so the store counts it in the day', async () => {
    const history = historyOf({ workouts: [workout('a', '2025-03-03T07:00', 30, { energyKcal: 300 })] })
    const recaps = await Promise.all([iphone(history).recap({ kind: 'day' }), android(history).recap({ kind: 'day' })])
    expect(recaps.map(recap => [recap.totalEnergyKcal, recap.avgEnergyPerDay])).toEqual([[300, 0], [300, 300]])
  })
})
