import { app, at, workout } from '@test/builders'
import { android, newRead } from '@test/phone-readers'
import { amountRecord } from '@test/stand-ins/health-connect-records'
import { totalOfOneApp } from '@test/stand-ins/health-connect-table'
import fc from 'fast-check'
import range from 'lodash/range'

const MINUTE = 60_000
const START = at('2025-03-04T07:10')
const LATE = { written: START + 90 * MINUTE }

/** A record of the workout's app, in minutes from the workout's start. */
function record(from, minutes, value, fields = {}) {
  const [start, end] = [from, from + minutes].map(offset => START + Math.round(offset * MINUTE))
  return { ...amountRecord({ start, end, sourceId: 'watch' }, value), ...fields }
}

function stream(from, to, minutes, value) {
  return range(from, to, minutes).map(start => record(start, minutes, value))
}

const WHOLE_DAY = record(-430, 1439, 14_390)
const OWN = record(0, 30, 5000)

// Records on earlier days, around an earlier workout, decide how the reader goes about it.
const WAYS = {
  'with the other sessions': [],
  'by itself, from a dense app': stream(-12_000, -9000, 1, 10),
  'by itself, past a malformed record': [record(-10_000, 1, 10, { malformed: true })],
}
const [TOGETHER] = Object.keys(WAYS)

function phoneWith(records, way, { minutes = 30, activityType = 'running', ...settings } = {}) {
  const workouts = [workout('earlier', START - 10_600 * MINUTE, 30), workout('a', START, minutes, { activityType })]
  const phone = android({ workouts }, undefined, settings)
  phone.native.records.Distance = phone.native.records.ActiveCaloriesBurned = [...WAYS[way], ...records]
  return phone
}

async function totalsOf(phone) {
  const workouts = await phone.reader.getWorkouts(at('2025-02-01'), at('2025-04-01'), [], newRead())
  const { distanceM, energyKcal } = workouts.find(({ id }) => id === 'a')
  return [distanceM, energyKcal].map(total => total && Number(total.toFixed(6)))
}

describe.each(Object.keys(WAYS))('read %s, a session', (way) => {
  it.each([
    ['its one record that ends 2 s late', [record(0, 30 + 2 / 60, 5000)], 5000],
    ['its one record that starts a minute early', [record(-1, 31, 5000)], 5000],
    ['a share of a record that starts earlier than that', [record(-2, 32, 3200)], 3000],
    ['its share of one long record', [record(-90, 180, 12_000)], 2000],
    ['its share of quarter hours', stream(-10, 35, 15, 2500), 5000],
    ['its share of a record that starts in it and runs on', [record(10, 180, 18_000)], 2000],
    ['its share of a record for every 15 s', stream(-100, 100, 0.25, 10), 1200],
    ['its share of a quarter hour before such records', [record(-10, 15, 900), ...stream(5, 30, 0.25, 10)], 1300],
    ['its share of a record with under three hours outside it', [record(-179, 209, 20_900)], 3000],
    ['nothing from a record with three hours before it', [record(-180, 210, 21_000)], null],
    ['nothing from a record with three hours around it', [record(-90, 210, 21_000)], null],
    ['nothing from a total of 21 hours and a half', [record(-430, 1290, 12_000)], null],
    ['nothing from a whole-day total', [WHOLE_DAY], null],
    ['nothing from a whole-day total in the gaps of a stream', [WHOLE_DAY, ...stream(5, 25, 1, 100)], 2000],
    ['nothing from a whole-day total in the gaps of a finer one', [WHOLE_DAY, ...stream(5, 25, 0.25, 10)], 800],
    ['nothing from a whole-day total, in which it has its own record', [WHOLE_DAY, OWN], 5000],
    ['its own record before the stream around it', [OWN, ...stream(-60, 60, 1, 100)], 5000],
    ['its own record before a finer stream', [record(-1, 31, 5000), ...stream(-60, 60, 0.25, 10)], 5000],
    ['the later written of two records with its bounds', [record(0, 30, 5100, LATE), OWN], 5100],
    ['overlapping time once, from the record written last', [record(-10, 30, 3000, LATE), record(10, 30, 6000)], 4000],
    ['nothing from its neighbours', [record(-30, 30, 9), record(30, 30, 9)], null],
    ['nothing from another app', [record(0, 30, 9, { sourceId: 'other' })], null],
  ])('takes %s', async (_, records, total) => {
    expect(await totalsOf(phoneWith(records, way))).toEqual([total, total])
  })

  it.each([[30, 630], [31, 600]])('of ten minutes, whose record ends %i s late, takes %i', async (late, total) => {
    const phone = phoneWith([record(0, 10 + late / 60, 600 + late)], way, { minutes: 10 })
    expect(await totalsOf(phone)).toEqual([total, total])
  })

  it('of five hours takes only its share of a stream, from an app that is off the priority list', async () => {
    const records = [WHOLE_DAY, ...stream(-60.5, 100, 1, 100), ...stream(110.5, 400, 1, 100)]
    const phone = phoneWith(records, way, { minutes: 300, offPriorityList: ['watch'] })
    expect(await totalsOf(phone)).toEqual([29_000, 29_000])
  })

  it('of 96 hours takes more records than a page can hold', async () => {
    expect(await totalsOf(phoneWith(stream(-10, 6000, 1, 1), way, { minutes: 5760 }))).toEqual([5760, 5760])
  })

  it.each([
    ['other', 50, 1500],
    ['other', 49, null],
    ['other', 15, null],
    ['cycling', 84, 2520],
    ['cycling', 83, null],
    ['rowing', 84, 2520],
    ['rowing', 83, null],
    ['snowSports', 34, 1020],
    ['snowSports', 33, null],
    ['walking', 15, 450],
  ])('of %s takes from a stream of %d m a minute %p', async (activityType, metres, distance) => {
    const allDay = stream(-300, 300, 1, metres)
    expect(await totalsOf(phoneWith(allDay, way, { activityType }))).toEqual([distance, metres * 30])
    expect(await totalsOf(phoneWith([...allDay, record(0, 30, 200)], way, { activityType }))).toEqual([200, 200])
  })

  it.each([[12.5, 25], [12.4, null]])('takes from a stream of %d kcal a quarter hour %p', async (kcal, energy) => {
    const allDay = stream(-300, 300, 15, kcal)
    expect(await totalsOf(phoneWith(allDay, way))).toEqual([kcal * 2, energy])
    expect(await totalsOf(phoneWith([...allDay, record(0, 30, 9)], way))).toEqual([9, 9])
  })

  it.each(['strengthTraining', 'yoga', 'badminton'])('of %s takes only its own distance', async (activityType) => {
    const allDay = stream(-300, 300, 1, 18)
    expect(await totalsOf(phoneWith(allDay, way, { activityType }))).toEqual([null, 540])
    expect(await totalsOf(phoneWith([...allDay, record(0, 30, 200)], way, { activityType }))).toEqual([200, 200])
  })

  it('takes what the store\'s aggregate gives, however the records overlap', async () => {
    const between = (min, max) => fc.integer({ min, max })
    const anyRecord = fc.tuple(between(-40, 40), between(1, 25), between(1, 900), between(100, 102))
      .map(([from, minutes, value, written]) => record(from, minutes, value, { written: START + written * MINUTE }))
    await fc.assert(fc.asyncProperty(fc.array(anyRecord, { maxLength: 12 }), async (records) => {
      const total = Number(totalOfOneApp(records, OWN).toFixed(6)) || null
      expect(await totalsOf(phoneWith(records, way))).toEqual([total, total >= 25 ? total : null])
    }), { numRuns: 40 })
  })
})

describe('steps during a ride', () => {
  const RIDE = { activityType: 'cycling' }

  it('are not its distance, so seven hours are no timer left running', async () => {
    const phone = android({ workouts: [workout('a', START, 420, RIDE)] })
    phone.native.records.Distance = [100, 200, 300].map(from => record(from, 10, 400))
    expect((await phone.recap()).workouts).toMatchObject([{ durationSec: 25_200, distanceM: null }])
  })

  it('give way to another app\'s copy', async () => {
    const copy = workout('b', START, 60, { ...app('Trail'), ...RIDE, distanceM: 25_000, energyKcal: 620 })
    const phone = android({ workouts: [workout('a', START, 60, RIDE), copy] })
    phone.native.records.Distance.push(...stream(0, 60, 1, 50))
    phone.native.records.ActiveCaloriesBurned.push(...stream(-60, 120, 15, 4.5))
    expect((await phone.recap()).workouts).toMatchObject([{ id: 'a', distanceM: 25_000, energyKcal: 620 }])
  })
})

describe('with a malformed record', () => {
  const bad = (from, minutes) => record(from, minutes, 6000, { malformed: true })
  const QUARTERS = stream(-430, 200, 15, 2500)

  it.each([
    ['that is the run\'s own, beside a whole-day total', [WHOLE_DAY, bad(0, 30)], 'running'],
    ['that is the run\'s own', [bad(0, 30)], 'running'],
    ['in the run\'s stream', [WHOLE_DAY, ...stream(0, 30, 1, 200), bad(10, 1)], 'running'],
    ['in a finer stream', [...stream(0, 30, 0.25, 50), bad(2, 1)], 'running'],
    ['that reaches into the run from hours before', [bad(-150, 170)], 'running'],
    ['that is a strength workout\'s own', [bad(0, 30)], 'strengthTraining'],
  ])('%s, the figure is missing and the recap says so each time', async (_, records, activityType) => {
    for (const [spared, figure] of [['ActiveCaloriesBurned', 'distanceM'], ['Distance', 'energyKcal']]) {
      const phone = phoneWith(records, TOGETHER, { activityType })
      phone.native.records[spared] = [OWN]
      const workouts = [{ distanceM: 5000, energyKcal: 5000, [figure]: null }]
      expect(await phone.recap()).toMatchObject({ workouts, someUnreadable: true })
      phone.reader.forget('recent')
      expect(await phone.recap()).toMatchObject({ workouts, someUnreadable: true })
    }
  })

  it.each([
    ['inside a run that has its own', [record(0, 30.5, 5000), bad(10, 1)]],
    ['just before a run that has its own', [OWN, bad(-5, 1)]],
    ['hours before the run, in a stream', [...QUARTERS, bad(-200, 1)]],
    ['after the run, in a stream', [...QUARTERS, bad(40, 1)]],
  ])('%s, nothing is lost', async (_, records) => {
    const recap = await phoneWith([WHOLE_DAY, ...records], TOGETHER).recap()
    expect([Math.round(recap.totalDistanceM), recap.someUnreadable]).toEqual([5000, false])
  })

  it('in a stream from which a strength workout takes no distance, nothing is lost', async () => {
    const phone = phoneWith([...QUARTERS, bad(-5, 1)], TOGETHER, { activityType: 'strengthTraining' })
    phone.native.records.ActiveCaloriesBurned = []
    expect(await phone.recap()).toMatchObject({ workouts: [{ distanceM: null }], someUnreadable: false })
  })

  it('nothing is said of a workout in neither period, or of an excluded app', async () => {
    const phone = phoneWith([bad(0, 30)], TOGETHER)
    expect((await phone.recap({ kind: 'day', date: '2025-03-08' })).someUnreadable).toBe(false)
    expect((await phone.recap({ excluded: ['watch'] })).someUnreadable).toBe(false)
  })
})

it('reads 600 workouts beside one malformed distance record in at most 60 calls', async () => {
  const workouts = range(600).map(index => workout(`w${index}`, START + index * 720 * MINUTE, 30, { distanceM: 10 }))
  const phone = android({ workouts }, '2026-01-01')
  phone.native.records.Distance.push(record(100_000, 1, 5, { malformed: true }))
  expect((await phone.recap({ kind: 'year' })).totalDistanceM).toBe(6000)
  expect(phone.takeCost().calls).toBeLessThanOrEqual(60)
})

it('fails on a page that the store refuses', async () => {
  const phone = android({ workouts: [workout('a', START, 30, { ...app('Trail'), distanceM: 5000 })] })
  phone.native.beforeReply = ({ request }) => request?.recordType === 'Distance' && Promise.reject(new Error('Refused'))
  await expect(phone.recap()).rejects.toThrow('Refused')
})
