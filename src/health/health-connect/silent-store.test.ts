import { at, workout } from '@test/builders'
import { android, newRead } from '@test/phone-readers'
import { amountRecord } from '@test/stand-ins/health-connect-records'
import range from 'lodash/range'

import { dailyInstants, HOUR_MS, MINUTE_MS } from '@/core/calendar'

import { guardRead } from '../read-guard'

// The store can answer with nothing for a moment before the app hears that it is in the background.

const MONTH = { kind: 'month' }
const NOONS = dailyInstants(at('2025-03-03'), 6, 12)

function stream(from, to, ms) {
  return range(from, to, ms).map(start => amountRecord({ start, end: start + ms, sourceId: 'watch' }, 10))
}

it.each([
  ['one record for each run', NOONS, noon => stream(noon, noon + 30 * MINUTE_MS, 30 * MINUTE_MS)],
  ['a record for each minute', NOONS, noon => stream(noon - 5 * HOUR_MS, noon + 5 * HOUR_MS, MINUTE_MS)],
  ['a malformed record inside a run', [NOONS[0]], noon => [
    ...stream(noon, noon + 30 * MINUTE_MS, 30 * MINUTE_MS),
    { ...stream(noon + 5 * MINUTE_MS, noon + 6 * MINUTE_MS, MINUTE_MS)[0], malformed: true },
  ]],
  ['two pages of records in a run', [NOONS[0]], noon => stream(noon, noon + 30 * MINUTE_MS, 1000)],
])('is right on return, whichever call the store fell silent at, with %s', async (_, noons, recordsOf) => {
  const workouts = noons.map(noon => workout(`w${noon}`, noon, 30))
  const records = noons.flatMap(recordsOf)
  function newPhone() {
    const phone = android({ workouts })
    phone.native.records.Distance = phone.native.records.ActiveCaloriesBurned = records
    return phone
  }
  const undisturbed = newPhone()
  const expected = await undisturbed.recap(MONTH)
  expect(expected.totalDistanceM).toBeGreaterThan(0)

  for (const answered of range(undisturbed.takeCost().calls)) {
    const { native, reader, recap } = newPhone()
    native.beforeReply = () => void (native.inBackground = native.calls.length > answered)
    await recap(MONTH)
    Object.assign(native, { inBackground: false, beforeReply: () => {} })
    reader.forget('recent')
    expect(await recap(MONTH)).toEqual(expected)
  }
})

it.each([
  ['all day', noon => stream(noon - 4 * HOUR_MS, noon + 6 * HOUR_MS, MINUTE_MS)],
  ['only after each workout', noon => stream(noon + HOUR_MS, noon + 1.5 * HOUR_MS, 6000)],
])('takes under 60 calls on return for someone who only lifts, with distance records %s', async (_, recordsOf) => {
  const noons = dailyInstants(at('2024-01-01'), 200, 12)
  const workouts = noons.map(noon => workout(`w${noon}`, noon, 50, { activityType: 'strengthTraining' }))
  const phone = android({ workouts })
  phone.native.records.Distance = noons.flatMap(recordsOf)
  const year = { kind: 'year', date: '2024-01-01' }
  await phone.recap(year)
  expect(phone.takeCost().calls).toBeGreaterThan(150)
  phone.reader.forget('recent')
  expect(await phone.recap(year)).toMatchObject({ workoutCount: 200, totalDistanceM: 0 })
  expect(phone.takeCost().calls).toBeLessThan(60)
})

describe('a reply with no permissions', () => {
  const storedFirstGrant = at('2024-01-01')

  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  it('leaves the first grant alone when the app hears of the background 45 ms later', async () => {
    const phone = android({}, undefined, { inBackground: true, storedFirstGrant })
    const controller = new AbortController()
    setTimeout(() => controller.abort(), 45)
    guardRead(phone.reader.getAccess, controller.signal).catch(() => {})
    await jest.runAllTimersAsync()
    expect(phone.native.storedFirstGrant).toBe(storedFirstGrant)
  })

  it('starts the 30-day limit again when every permission was really taken away', async () => {
    const phone = android({}, undefined, { granted: [], storedFirstGrant })
    await Promise.all([phone.reader.getAccess(newRead()), jest.runAllTimersAsync()])
    expect(phone.native.storedFirstGrant).toBeNull()
  })
})
