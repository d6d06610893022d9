import { app, at, sleep, workout } from '@test/builders'
import { android, iphone } from '@test/phone-readers'
import { DENSE_APP, denseHistory, METRES_A_MINUTE } from '@test/stand-ins/dense-history'
import range from 'lodash/range'
import sumBy from 'lodash/sumBy'

import { periodOf } from '@/core/periods'

import { loadRecap, READ_TIMEOUT_MS } from './load-recap'

const YEAR = { kind: 'year', date: '2024-01-01' }
const HOUR = 3_600_000

afterEach(() => jest.useRealTimers())

describe.each([['Android', android], ['iPhone', iphone]])('a year and its comparison on %s', (_, phoneWith) => {
  it('take at most 40 calls with 600 workouts a year from three apps, each with one record', async () => {
    const apps = ['One', 'Two', 'Three'].map(app)
    const workouts = range(1200).map(index => workout(`w${index}`, at('2023-01-01') + index * 14.6 * HOUR, 40, { ...apps[index % 3], distanceM: 1609.344, energyKcal: 300 }))
    const nights = range(731).map(night => sleep(at('2023-01-01') + night * 24 * HOUR, at('2023-01-01') + (night * 24 + 7) * HOUR))
    const phone = phoneWith({ workouts, sleep: nights }, '2024-12-30T22:00', { reportsHistoryGrant: false })
    const { workoutCount, totalDistanceM, totalEnergyKcal } = await phone.recap({ ...YEAR, excluded: ['phone'] })
    expect([workoutCount, Math.round(totalDistanceM / 1609.344), totalEnergyKcal]).toEqual([600, 600, 180_000])
    expect(phone.takeCost().calls).toBeLessThanOrEqual(40)
  })
})

describe('a dense year on Android', () => {
  let dense, mostCalls, distance

  beforeAll(() => {
    dense = denseHistory()
    mostCalls = 40 + 2 * dense.history.workouts.length
    distance = sumBy(dense.history.workouts.filter(({ start, activityType }) => start >= at('2024-01-01') && activityType !== 'strengthTraining'), 'durationSec') / 60 * METRES_A_MINUTE
  })

  function densePhone() {
    const phone = android(dense.history, dense.now, { reportsHistoryGrant: false })
    phone.native.records.Distance = dense.stream
    return phone
  }

  const measuresAsked = phone => phone.native.calls.filter(call => ['Distance', 'ActiveCaloriesBurned'].includes(call.request?.recordType) && Date.parse(call.request.timeRangeFilter.startTime) > 0)

  it('takes at most 30,000 records, and 40 calls plus two per workout', async () => {
    const phone = densePhone()
    expect((await phone.recap(YEAR)).totalDistanceM).toBeCloseTo(distance)
    const { calls, records } = phone.takeCost()
    expect(calls).toBeLessThanOrEqual(mostCalls)
    expect(records).toBeLessThanOrEqual(30_000)
  })

  it('keeps to those calls when energy comes by the minute too', async () => {
    const phone = densePhone()
    phone.native.records.ActiveCaloriesBurned = dense.stream
    expect((await phone.recap(YEAR)).totalDistanceM).toBeCloseTo(distance)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(mostCalls)
  })

  it('takes at most 60 calls after a return to the app, and is read afresh on a refresh', async () => {
    const phone = densePhone()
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
    const phone = densePhone()
    expect(await phone.recap({ ...YEAR, excluded: [DENSE_APP.id] })).toMatchObject({ workoutCount: 0, avgStepsPerDay: 9000 })
    expect(measuresAsked(phone).filter(call => call.name === 'readRecords')).toEqual([])
    expect(phone.takeCost().calls).toBeLessThanOrEqual(40)
  })

  it.each([5, 12, 100])('makes no call after an abort during call %i', async (count) => {
    const phone = densePhone()
    const controller = new AbortController()
    let made
    phone.native.beforeReply = () => {
      if (!made && phone.native.calls.length >= count) {
        made = phone.native.calls.length
        controller.abort()
      }
    }
    const request = { period: periodOf(YEAR, { now: dense.now, weekStart: 'mon' }), excluded: [] }
    await expect(loadRecap(phone.reader, request, controller.signal)).rejects.toThrow('Nobody waits')
    await new Promise(resolve => setTimeout(resolve))
    expect(phone.native.calls).toHaveLength(made)
    expect(await loadRecap(phone.reader, request)).toEqual(await densePhone().recap(YEAR))
  })

  it('stops at the quota, and Retry reads only the rest', async () => {
    const whole = densePhone()
    const recap = await whole.recap(YEAR)
    const phone = densePhone()
    phone.native.beforeReply = () => phone.native.calls.length > 400 && Promise.reject(Object.assign(new Error('API call quota exceeded'), { code: 'SERVICE_UNAVAILABLE' }))
    await expect(phone.recap(YEAR)).rejects.toThrow('quota')
    await new Promise(resolve => setTimeout(resolve))
    expect(phone.takeCost().calls).toBeLessThanOrEqual(405)
    phone.native.beforeReply = () => {}
    expect(await phone.recap(YEAR)).toEqual(recap)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(whole.takeCost().calls - 400 + 40)
  })

  describe('from a store that takes a second for each call', () => {
    function slowPhone(answers) {
      jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
      const phone = densePhone()
      phone.native.beforeReply = () => new Promise(resolve => setTimeout(resolve, phone.native.calls.length <= answers ? 1000 : 2 * READ_TIMEOUT_MS))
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
