import { app, at, sleep, workout } from '@test/builders'
import { android, denseAndroid, iphone } from '@test/phone-readers'
import { dailyTrainerHistory, DENSE_APP, denseHistory, METRES_A_MINUTE } from '@test/stand-ins/dense-history'
import range from 'lodash/range'
import remove from 'lodash/remove'
import sumBy from 'lodash/sumBy'

import { dailyInstants, HOUR_MS } from '@/core/calendar'
import { periodOf } from '@/core/periods'

import { loadRecap } from './load-recap'
import { READ_TIMEOUT_MS } from './read-guard'

const YEAR = { kind: 'year', date: '2024-01-01' }

afterEach(() => jest.useRealTimers())

describe.each([['Android', android], ['iPhone', iphone]])('a year and its comparison on %s', (_, phoneWith) => {
  it('take at most 40 calls with 600 workouts a year from three apps, each with one record', async () => {
    const first = at('2023-01-01')
    const apps = ['One', 'Two', 'Three'].map(name => ({ ...app(name), distanceM: 1609.344, energyKcal: 300 }))
    const workouts = range(1200).map(index => workout(`w${index}`, first + index * 14.6 * HOUR_MS, 40, apps[index % 3]))
    const nights = dailyInstants(first, 731).map(midnight => sleep(midnight, midnight + 7 * HOUR_MS))
    const phone = phoneWith({ workouts, sleep: nights }, '2024-12-30T22:00')
    const { workoutCount, totalDistanceM, totalEnergyKcal } = await phone.recap({ ...YEAR, excluded: ['phone'] })
    expect([workoutCount, Math.round(totalDistanceM / 1609.344), totalEnergyKcal]).toEqual([600, 600, 180_000])
    expect(phone.takeCost().calls).toBeLessThanOrEqual(40)
  })
})

describe('a year of daily training on Android, with distance and energy in 15-minute records', () => {
  const isAway = ({ start }) => new Date(start).getMonth() % 6 === 0 && new Date(start).getDate() > 2

  it.each([
    ['with no break', () => {}],
    ['with a month off twice a year', ({ history }) => remove(history.workouts, isAway)],
    ['with a record for each second of its first morning', ({ stream }) => {
      const seconds = range(at('2023-01-01T06:00'), at('2023-01-01T07:00'), 1000)
      stream.push(...seconds.map(start => ({ ...stream[0], start, end: start + 1000 })))
    }],
    ['with a malformed record', ({ stream }) => stream[16].malformed = true],
  ])('takes at most 450 calls %s, and 60 after a return', async (_, change) => {
    const trainer = dailyTrainerHistory()
    change(trainer)
    const phone = denseAndroid(trainer)
    phone.native.records.ActiveCaloriesBurned = trainer.stream
    const { workoutCount, totalDistanceM, totalEnergyKcal } = await phone.recap(YEAR)
    expect(workoutCount).toBeGreaterThan(300)
    expect(totalDistanceM).toBeCloseTo(workoutCount * 60 * METRES_A_MINUTE)
    expect(totalEnergyKcal).toBeCloseTo(totalDistanceM)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(450)
    phone.reader.forget('recent')
    await phone.recap(YEAR)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(60)
  })
})

describe('a dense year on Android', () => {
  let dense, distance

  beforeAll(() => {
    dense = denseHistory()
    const ofTheYear = dense.history.workouts.filter(({ start }) => start >= at(YEAR.date))
    const moving = ofTheYear.filter(({ activityType }) => activityType !== 'strengthTraining')
    distance = sumBy(moving, 'durationSec') / 60 * METRES_A_MINUTE
  })

  it('takes at most 450 calls and 30,000 records', async () => {
    const phone = denseAndroid(dense)
    expect((await phone.recap(YEAR)).totalDistanceM).toBeCloseTo(distance)
    const { calls, records } = phone.takeCost()
    expect(calls).toBeLessThanOrEqual(450)
    expect(records).toBeLessThanOrEqual(30_000)
  })

  it('takes at most 40 calls plus two per workout when energy comes by the minute too', async () => {
    const phone = denseAndroid(dense)
    phone.native.records.ActiveCaloriesBurned = dense.stream
    expect((await phone.recap(YEAR)).totalDistanceM).toBeCloseTo(distance)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(40 + 2 * dense.history.workouts.length)
  })

  it('takes at most 60 calls after a return to the app, and is read afresh on a refresh', async () => {
    const phone = denseAndroid(dense)
    const first = await phone.recap(YEAR)
    const firstCost = phone.takeCost()
    phone.reader.forget('recent')
    expect(await phone.recap(YEAR)).toEqual(first)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(60)
    phone.reader.forget('everything')
    await phone.recap(YEAR)
    expect(phone.takeCost()).toEqual(firstCost)
  })

  it('takes at most 40 calls, and no distance or energy record, with that app excluded', async () => {
    const phone = denseAndroid(dense)
    const recap = await phone.recap({ ...YEAR, excluded: [DENSE_APP.id] })
    expect(recap).toMatchObject({ workoutCount: 0, avgStepsPerDay: 9000 })
    const typesRead = phone.calls('readRecords').map(({ request }) => request.recordType)
    expect(typesRead.filter(type => ['Distance', 'ActiveCaloriesBurned'].includes(type))).toEqual([])
    expect(phone.takeCost().calls).toBeLessThanOrEqual(40)
  })

  it.each([5, 12, 100])('makes no call and keeps no reply after an abort during call %i', async (count) => {
    const phone = denseAndroid(dense)
    const controller = new AbortController()
    let made
    phone.native.beforeReply = () => {
      if (!made && phone.native.calls.length >= count) {
        made = phone.native.calls.length
        phone.native.inBackground = true
        controller.abort()
      }
    }
    const request = { period: periodOf(YEAR, { now: dense.now, weekStart: 'mon' }), excluded: [] }
    await expect(loadRecap(phone.reader, request, controller.signal)).rejects.toThrow('Nobody waits')
    await new Promise(resolve => setTimeout(resolve))
    expect(phone.native.calls).toHaveLength(made)
    phone.native.inBackground = false
    expect((await loadRecap(phone.reader, request)).totalDistanceM).toBeCloseTo(distance)
  })

  describe('from a store that takes a second for each call', () => {
    function slowPhone(answers) {
      jest.useFakeTimers()
      const phone = denseAndroid(dense)
      const delay = () => phone.native.calls.length <= answers ? 1000 : 2 * READ_TIMEOUT_MS
      phone.native.beforeReply = () => new Promise(resolve => setTimeout(resolve, delay()))
      return phone
    }

    it('is read to the end', async () => {
      const loading = slowPhone(Infinity).recap(YEAR)
      const start = Date.now()
      await jest.runAllTimersAsync()
      expect((await loading).totalDistanceM).toBeCloseTo(distance)
      expect(Date.now() - start).toBeGreaterThan(3 * READ_TIMEOUT_MS)
    })

    it('fails once the answers stop, and asks nothing more when they come late', async () => {
      const phone = slowPhone(200)
      const failure = phone.recap(YEAR).catch(error => [error.message, phone.native.calls.length])
      await jest.runAllTimersAsync()
      expect(await failure).toEqual(['The health store did not answer', phone.native.calls.length])
    })
  })
})
