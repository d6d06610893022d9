import { app, at, energy, historyOf, keptOf, recapOf, sleep, steps, workout } from '@test/builders'
import { android, iphone } from '@test/phone-readers'

import { sampleHistory } from './fake/sample-history'
import { loadSources } from './load-recap'

// The same histories go through the fake and through each phone reader on a stand-in for its native module.

/** Miles and split buckets cost a little float precision, and Health Connect has no source names. */
function comparable(recap) {
  return JSON.parse(JSON.stringify(recap, (key, value) => {
    if (key === 'sourceName')
      return undefined
    return typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(9)) : value
  }))
}

const ASKS = [
  { kind: 'week', date: '2025-03-03', now: '2025-03-05T14:05' },
  { kind: 'day', date: '2025-03-05', now: '2025-03-05T00:00' },
  { kind: 'day', date: '2025-03-05', now: '2025-03-05T23:59' },
  // Clocks change on 30 March and 26 October in Berlin, 6 April and 7 September in Santiago, 6 April and 5 October on Lord Howe.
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
    for (const excluded of EXCLUSIONS)
      expect(comparable(await phone.recap({ ...ask, excluded }))).toEqual(comparable(await recapOf(history, { ...ask, excluded })))
  })

  it('lists the sources of the last year, whatever they wrote', async () => {
    const { reader } = phoneWith({
      workouts: [workout('a', '2025-03-04T07:00', 30, app('Trail')), workout('b', '2024-11-01T07:00', 30, app('Gone'))],
      quantities: [steps('2025-03-04T07:00', 30, 100, 'phone'), energy('2025-03-04T07:00', 30, 100, 'band')],
      sleep: [sleep('2025-03-04T00:00', '2025-03-04T06:00', 'inBed', 'clock')],
    })
    expect((await loadSources(reader, at('2025-12-01'))).map(({ id }) => id).sort()).toEqual(['band', 'clock', 'phone', 'trail'])
  })

  it('leaves pauses out of a duration', async () => {
    expect((await phoneWith({ workouts: [workout('a', '2025-03-04T07:00', 60, { durationSec: 2400 })] }).recap()).totalDurationSec).toBe(2400)
  })

  it('leaves out a malformed record and counts the rest', async () => {
    const recap = await phoneWith({
      workouts: [
        workout('good', '2025-03-03T07:00', 30, { distanceM: 1609.344 }),
        workout('backwards', '2025-03-04T07:00', -30),
        workout('unparsable', '2025-03-05T07:00', 30, { end: Number.NaN }),
      ],
      quantities: [steps('2025-03-03T09:00', 60, 700), steps('2025-03-04T09:00', 60, -5), steps('2025-03-05T09:00', 60, Infinity)],
      sleep: [
        sleep('2025-03-03T00:00', '2025-03-03T07:00'),
        sleep('2025-03-04T07:00', '2025-03-04T00:00'),
        { ...sleep('2025-03-06T00:00', '2025-03-06T07:00'), end: Number.NaN },
      ],
    }).recap()
    expect(keptOf(recap)).toEqual({ good: [] })
    expect(recap).toMatchObject({ totalDistanceM: 1609.344, avgStepsPerDay: 100, avgSleepSec: 25_200, nightsRecorded: 1 })
  })
})

describe('where a platform must differ', () => {
  it('an iPhone undercounts two kept sources that walked in the same hour as each other, once a third is excluded', async () => {
    const records = { quantities: [steps('2025-03-03T10:00', 10, 500, 'watch'), steps('2025-03-03T10:30', 10, 300, 'phone'), steps('2025-03-03T10:50', 5, 50, 'ring')] }
    const ask = { kind: 'day', excluded: ['ring'] }
    const recaps = await Promise.all([recapOf(records, ask), android(records).recap(ask), iphone(records).recap(ask)])
    expect(recaps.map(recap => recap.avgStepsPerDay)).toEqual([800, 800, 500])
  })

  it('on Android a workout\'s energy is a record of active energy, so the store counts it in the day', async () => {
    const history = historyOf({ workouts: [workout('a', '2025-03-03T07:00', 30, { energyKcal: 300 })] })
    const recaps = await Promise.all([iphone(history).recap({ kind: 'day' }), android(history).recap({ kind: 'day' })])
    expect(recaps.map(recap => [recap.totalEnergyKcal, recap.avgEnergyPerDay])).toEqual([[300, 0], [300, 300]])
  })

  it('a negative distance drops the workout on an iPhone, and only the distance record on Android', async () => {
    const records = { workouts: [workout('a', '2025-03-03T07:00', 30, { distanceM: -1 })] }
    expect((await iphone(records).recap()).workouts).toEqual([])
    expect((await android(records).recap()).workouts).toMatchObject([{ distanceM: null }])
  })
})
