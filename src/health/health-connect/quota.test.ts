import { at, sleep, workout } from '@test/builders'
import { android, denseAndroid } from '@test/phone-readers'
import { denseHistory } from '@test/stand-ins/dense-history'
import { amountRecord } from '@test/stand-ins/health-connect-records'
import range from 'lodash/range'

import { dailyInstants, HOUR_MS, MINUTE_MS } from '@/core/calendar'

import { QuotaError } from '../health-reader'
import { loadSources } from '../sources'

const YEAR = { kind: 'year', date: '2024-01-01' }
const lateCallsEnd = () => new Promise(resolve => setTimeout(resolve))
const overQuota = () => lateCallsEnd().then(() => Promise.reject(new Error('API call quota exceeded')))

it.each([
  { code: 'SERVICE_UNAVAILABLE', message: 'android.health.connect.HealthConnectException: API call quota exceeded' },
  { code: 'UNDERLYING_ERROR', message: 'Request rejected. Rate limited request quota has been exceeded.' },
])('knows the quota by its message, under the code $code', async (quotaError) => {
  await expect(android({}, undefined, { quota: 0, quotaError }).recap()).rejects.toBeInstanceOf(QuotaError)
})

describe('a dense Year that reaches the quota', () => {
  let dense, recap, wholeCost

  beforeAll(async () => {
    dense = denseHistory()
    const phone = denseAndroid(dense)
    recap = await phone.recap(YEAR)
    wholeCost = phone.takeCost()
  })

  async function stoppedPhone() {
    const phone = denseAndroid(dense)
    phone.native.quota = 300
    await expect(phone.recap(YEAR)).rejects.toThrow('quota')
    await lateCallsEnd()
    expect(phone.takeCost().calls).toBeLessThanOrEqual(310)
    phone.native.quota = Infinity
    return phone
  }

  it.each([
    ['Retry', []],
    ['a return to the app', ['recent']],
    ['a pull to refresh', ['everything']],
    ['a return and two pulls', ['recent', 'everything', 'everything']],
  ])('reads only the rest after %s', async (_, forgotten) => {
    const phone = await stoppedPhone()
    forgotten.forEach(phone.reader.forget)
    expect(await phone.recap(YEAR)).toEqual(recap)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(wholeCost.calls - 300 + 40)
  })

  it('still reads only the rest after other periods were read and pulled', async () => {
    const phone = await stoppedPhone()
    for (const kind of ['week', 'day']) {
      await phone.recap({ kind, date: '2024-12-23' })
      phone.reader.forget('everything')
    }
    phone.takeCost()
    expect(await phone.recap(YEAR)).toEqual(recap)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(wholeCost.calls - 300 + 40)
    phone.reader.forget('recent')
    await phone.recap(YEAR)
    expect(phone.takeCost().calls).toBeLessThan(60)
  })

  it('keeps its progress when the quota stops its steps, after its workouts were read', async () => {
    const phone = denseAndroid(dense)
    phone.native.beforeReply = ({ request }) => request?.recordType === 'Steps' && overQuota()
    await expect(phone.recap(YEAR)).rejects.toThrow('quota')
    phone.native.beforeReply = () => {}
    phone.reader.forget('everything')
    phone.takeCost()
    expect(await phone.recap(YEAR)).toEqual(recap)
    expect(phone.takeCost().calls).toBeLessThan(60)
  })

  it('does not hold back a pull to refresh on one of its days', async () => {
    const phone = await stoppedPhone()
    phone.native.records.Distance = [amountRecord(dense.history.workouts[0], 1234)]
    phone.reader.forget('everything')
    expect((await phone.recap({ kind: 'day', date: '2023-01-02' })).totalDistanceM).toBe(1234)
  })

  it('is read afresh by a pull to refresh after it has been finished', async () => {
    const phone = await stoppedPhone()
    await phone.recap(YEAR)
    phone.takeCost()
    phone.reader.forget('everything')
    await phone.recap(YEAR)
    expect(phone.takeCost()).toEqual(wholeCost)
  })
})

it.each(['recent', 'everything'])('a period that the quota stopped forgets unsettled totals too: %s', async (scope) => {
  const workouts = ['03', '08'].map(day => workout(day, `2025-03-${day}T07:00`, 30, { distanceM: 1000 }))
  const phone = android({ workouts }, '2025-03-09T12:00')
  phone.native.beforeReply = ({ request }) => request?.recordType === 'Steps' && overQuota()
  await expect(phone.recap()).rejects.toThrow('quota')
  phone.native.beforeReply = () => {}
  // From this pull on, no other period shares its cache.
  phone.reader.forget('everything')
  await phone.recap()
  phone.native.quota = 0
  await expect(phone.recap()).rejects.toThrow('quota')
  phone.native.quota = Infinity

  phone.native.records.Distance = workouts.map(session => amountRecord(session, 2000))
  phone.reader.forget(scope)
  expect((await phone.recap()).workouts).toMatchObject([{ id: '08', distanceM: 2000 }, { id: '03', distanceM: 1000 }])
})

describe('twelve malformed sleep records in a Year', () => {
  function phoneWithTwelve() {
    const nights = dailyInstants(at('2024-01-01'), 366, 1).map(start => sleep(start, start + 7 * HOUR_MS))
    const phone = android({ sleep: nights })
    range(12).forEach(month => phone.native.records.SleepSession[15 + 30 * month].malformed = true)
    return phone
  }

  it('are searched for one time, until a pull to refresh', async () => {
    const phone = phoneWithTwelve()
    const first = await phone.recap(YEAR)
    const firstCost = phone.takeCost()
    expect(first).toMatchObject({ nightsRecorded: 354, someUnreadable: true })
    phone.reader.forget('recent')
    expect(await phone.recap(YEAR)).toEqual(first)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(30)
    phone.reader.forget('everything')
    await phone.recap(YEAR)
    expect(phone.takeCost()).toEqual(firstCost)
  })

  it('are searched for one time by the list of sources too', async () => {
    const phone = phoneWithTwelve()
    const sources = await loadSources(phone.reader, at('2024-01-01'))
    phone.takeCost()
    phone.native.now += MINUTE_MS
    phone.reader.forget('recent')
    expect(await loadSources(phone.reader, at('2024-01-01'))).toEqual(sources)
    expect(phone.takeCost().calls).toBeLessThanOrEqual(30)
  })

  it('hide no night that arrives later, and a thirteenth is found', async () => {
    const phone = phoneWithTwelve()
    const nights = phone.native.records.SleepSession
    const late = nights.splice(200, 2)
    await phone.recap(YEAR)
    nights.push(...late)
    nights[3].malformed = true
    phone.reader.forget('recent')
    expect((await phone.recap(YEAR)).nightsRecorded).toBe(353)
  })

  it('are all found by a search that the quota keeps stopping', async () => {
    const phone = phoneWithTwelve()
    const outcomes = []
    for (const quota of [150, 150, 150]) {
      phone.native.quota = quota
      outcomes.push(await phone.recap(YEAR).then(recap => recap.nightsRecorded, () => 'stopped'))
      await lateCallsEnd()
      phone.reader.forget('everything')
    }
    expect(outcomes).toEqual(['stopped', 'stopped', 354])
  })
})
