import { app, at, workout } from '@test/builders'
import { android, newRead } from '@test/phone-readers'
import { amountRecord } from '@test/stand-ins/health-connect-records'
import fc from 'fast-check'
import range from 'lodash/range'

const MINUTE = 60_000
const START = at('2025-03-04T07:10')

/** A record of the workout's app, in minutes from the workout's start. */
function record(from, minutes, value, fields = {}) {
  return { ...amountRecord({ start: START + Math.round(from * MINUTE), end: START + Math.round((from + minutes) * MINUTE), sourceId: 'watch' }, value), ...fields }
}

function stream(from, to, minutes, value) {
  return range(from, to, minutes).map(start => record(start, minutes, value))
}

const wholeDay = (daysBack, value) => record(-430 - daysBack * 1440, 1439, value)

// Each way puts records on earlier days, before an earlier workout, that make the reader take that way.
const WAYS = {
  'pages': [],
  'a page of its own, or an aggregate': stream(-12_000, -9000, 1, 10),
  'a page of its own, or in full from an app that writes whole days': [...stream(-12_000, -9000, 1, 10), wholeDay(8, 9000), wholeDay(7, 9000)],
  'halved pages, past a malformed record': [record(-10_000, 1, 10, { malformed: true })],
}

function phoneWith(records, way, { minutes = 30, activityType = 'running', ...settings } = {}) {
  const phone = android({ workouts: [workout('earlier', START - 10_600 * MINUTE, 30), workout('a', START, minutes, { activityType })] }, undefined, settings)
  phone.native.records.Distance = phone.native.records.ActiveCaloriesBurned = [...WAYS[way], ...records]
  return phone
}

async function totalsOf(phone) {
  const { distanceM, energyKcal } = (await phone.reader.getWorkouts(at('2025-02-01'), at('2025-04-01'), [], newRead())).find(({ id }) => id === 'a')
  return [distanceM, energyKcal].map(total => total && Number(total.toFixed(6)))
}

describe.each(Object.keys(WAYS))('read by %s, a session', (way) => {
  it.each([
    ['its one record that ends 2 s late', [record(0, 30 + 2 / 60, 5000)], 5000],
    ['its one record that starts a minute early', [record(-1, 31, 5000)], 5000],
    ['a share of a record that starts earlier than that', [record(-2, 32, 3200)], 3000],
    ['its share of one long record', [record(-90, 180, 12_000)], 2000],
    ['its share of quarter hours', stream(-10, 35, 15, 2500), 5000],
    ['its share of a record that starts in it and runs on', [record(10, 180, 18_000)], 2000],
    ['nothing from a whole-day total', [wholeDay(0, 14_390)], null],
    ['nothing from a whole-day total in the gaps of a stream', [wholeDay(0, 14_390), ...stream(5, 25, 1, 100)], 2000],
    ['its own record before the stream around it', [record(0, 30, 5000), ...stream(-60, 60, 1, 100)], 5000],
    ['the later written of two records with its bounds', [record(0, 30, 5100, { written: START + 90 * MINUTE }), record(0, 30, 5000)], 5100],
    ['overlapping time once, from the record written last', [record(-10, 30, 3000, { written: START + 90 * MINUTE }), record(10, 30, 6000)], 4000],
    ['nothing from a whole-day total, in which it has its own record', [wholeDay(0, 14_390), record(0, 30, 5000)], 5000],
    ['nothing from its neighbours, or from another app', [record(-30, 30, 9), record(30, 30, 9), record(0, 30, 9, { sourceId: 'other' })], null],
  ])('takes %s', async (_, records, total) => {
    expect(await totalsOf(phoneWith(records, way))).toEqual([total, total])
  })

  it('of ten minutes takes a record for its own only within 30 s', async () => {
    const endingLate = seconds => totalsOf(phoneWith([record(0, 10 + seconds / 60, 600 + seconds)], way, { minutes: 10 }))
    expect([await endingLate(30), await endingLate(31)]).toEqual([[630, 630], [600, 600]])
  })

  it.each([[[]], [['watch']]])('of five hours takes its share of a stream, with %j off the priority list', async (offPriorityList) => {
    expect(await totalsOf(phoneWith(stream(-60.5, 400, 1, 100), way, { minutes: 300, offPriorityList }))).toEqual([30_000, 30_000])
  })

  it.each(['strengthTraining', 'yoga'])('of %s takes energy from a stream, and distance only from its own record', async (activityType) => {
    const allDay = stream(-300, 300, 1, 18)
    expect(await totalsOf(phoneWith(allDay, way, { activityType }))).toEqual([null, 540])
    expect(await totalsOf(phoneWith([...allDay, record(0, 30, 200)], way, { activityType }))).toEqual([200, 200])
  })
})

it.each(['pages', 'a page of its own, or in full from an app that writes whole days'])('gives a long session nothing from a whole-day total, read by %s', async (way) => {
  expect(await totalsOf(phoneWith([wholeDay(0, 14_390), ...stream(-10, 310, 1, 100)], way, { minutes: 300 }))).toEqual([30_000, 30_000])
})

it('gives from pages what the store\'s aggregate gives, however the records overlap', async () => {
  const records = fc.array(fc.tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: 1, max: 25 }), fc.integer({ min: 1, max: 900 }), fc.nat(2)), { maxLength: 12 })
    .map(rows => rows.map(([from, minutes, value, late]) => record(from, minutes, value, { written: START + (100 + late) * MINUTE })))
  await fc.assert(fc.asyncProperty(records, async (records) => {
    const byAggregate = phoneWith(records, 'pages', { unreadable: ['Distance', 'ActiveCaloriesBurned'] })
    expect(await totalsOf(phoneWith(records, 'pages'))).toEqual(await totalsOf(byAggregate))
    expect(byAggregate.calls('aggregateRecord')).toHaveLength(4)
  }))
})

it('keeps a session\'s own record when a malformed one lies inside it', async () => {
  expect(await totalsOf(phoneWith([record(0, 30.5, 5000), record(10, 1, 5, { malformed: true })], 'pages'))).toEqual([5000, 5000])
})

it('fails on a page that the store refuses, and tries no aggregate for it', async () => {
  const phone = android({ workouts: [workout('a', START, 30, { ...app('Trail'), distanceM: 5000 })] })
  phone.native.beforeReply = ({ request }) => request?.recordType === 'Distance' && Promise.reject(Object.assign(new Error('API call quota exceeded'), { code: 'SERVICE_UNAVAILABLE' }))
  await expect(phone.recap()).rejects.toThrow('quota')
  expect(phone.calls('aggregateRecord')).toEqual([])
})
