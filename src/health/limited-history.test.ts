import { at, sleep } from '@test/builders'
import { android, iphone } from '@test/phone-readers'
import range from 'lodash/range'

import { DAY_MS } from '@/core/calendar'

describe.each([
  ['iPhone', iphone, limit => ({ limits: { SleepAnalysis: limit } })],
  ['Android', android, (limit) => {
    const grantedAt = limit + 30 * DAY_MS
    return { historyGranted: false, grantedAt, storedFirstGrant: grantedAt }
  }],
])('eight hours every night on %s, with history limited at 23:30', (_, phoneWith, limitedAt) => {
  function recapOn(kind, date) {
    const phone = phoneWith({ sleep: range(10, 17).flatMap(day => [
      sleep(`2025-06-${day}T22:00`, `2025-06-${day + 1}T00:00`),
      ...['asleepDeep', 'inBed'].map(stage => sleep(`2025-06-${day + 1}T00:00`, `2025-06-${day + 1}T06:00`, stage)),
    ]) })
    Object.assign(phone.native, limitedAt(at('2025-06-11T23:30')))
    return phone.recap({ kind, date })
  }

  it('count nothing of the night that the limit cuts', async () => {
    const nothing = { nightsRecorded: 0, sleeps: [], sleepSources: [], onlyInBed: false, daily: [{ sleepSec: null }] }
    expect(await recapOn('day', '2025-06-12')).toMatchObject(nothing)
    expect(await recapOn('week', '2025-06-12')).toMatchObject({ nightsRecorded: 3, avgSleepSec: 8 * 3600 })
  })

  it('compare no day with that night', async () => {
    expect((await recapOn('day', '2025-06-13')).previous.status.avgSleepSec).toBe('beyondHistory')
    const { previous } = await recapOn('day', '2025-06-14')
    expect([previous.status.avgSleepSec, previous.avgSleepSec]).toEqual(['known', 8 * 3600])
  })
})
