import { at, sleep, steps, workout } from '@test/builders'
import { android, newRead } from '@test/phone-readers'
import { nativeTimes } from '@test/stand-ins/health-connect-records'
import range from 'lodash/range'

import { figureOf } from '@/report/figures'

import { createHealthConnectReader } from './health-connect-reader'

const DAY = { kind: 'day' }
const NOW = '2025-03-20T12:00'

describe('access', () => {
  it('asks to read five types and the history, one request at a time', async () => {
    const phone = android({})
    const { api } = phone.native.host
    const requestPermission = jest.fn(api.requestPermission)
    const reader = createHealthConnectReader({ ...phone.native.host, api: { ...api, requestPermission } })
    await Promise.all([reader.requestRead(), reader.requestRead()])
    const types = ['ExerciseSession', 'Distance', 'Steps', 'ActiveCaloriesBurned', 'SleepSession']
    const reads = [...types, 'ReadHealthDataHistory'].map(recordType => ({ accessType: 'read', recordType }))
    expect(requestPermission.mock.calls).toEqual([[reads]])
  })

  it.each([[1, 'missing'], [2, 'outdated']])('stops at status %i, which means %s', async (sdkStatus, store) => {
    const phone = android({}, NOW, { sdkStatus })
    await phone.reader.requestRead()
    expect((await phone.recap()).access.store).toBe(store)
    expect(new Set(phone.native.calls.map(call => call.name))).toEqual(new Set(['getSdkStatus']))
  })

  it('gives the rest when sleep and distance are refused, and all once they are granted', async () => {
    const phone = android({
      workouts: [workout('a', '2025-03-04T07:00', 30, { distanceM: 5000 })],
      sleep: [sleep('2025-03-04T00:00', '2025-03-04T06:00')],
    })
    const all = phone.native.granted
    phone.native.granted = ['ExerciseSession', 'Steps', 'ActiveCaloriesBurned']
    const status = { workoutCount: 'known', totalDistanceM: 'refused', nightsRecorded: 'refused' }
    expect(await phone.recap()).toMatchObject({ workoutCount: 1, status })
    phone.native.granted = all
    expect(await phone.recap()).toMatchObject({ totalDistanceM: 5000, nightsRecorded: 1 })
  })
})

describe('the 30-day limit', () => {
  const records = () => ({ workouts: [workout('old', '2025-02-03T07:00', 30), workout('new', '2025-03-04T07:00', 30)] })

  it('withholds the delta, and keeps counting from the first grant', async () => {
    const phone = android(records(), NOW, { historyGranted: false })
    const recap = await phone.recap({ kind: 'month' })
    expect(recap).toMatchObject({ access: { readableFrom: at('2025-02-19') }, workoutCount: 1 })
    expect(figureOf(recap, 'workoutCount', {}).delta.kind).toBe('none')
    phone.native.now = at('2025-06-01')
    expect((await phone.reader.getAccess(newRead())).readableFrom).toBe(at('2025-02-19'))
  })

  it('counts from a second grant without past data, though the first had it', async () => {
    const phone = android({ workouts: [workout('a', '2025-10-14T07:00', 30)] }, '2025-01-10T12:00')
    await phone.reader.getAccess(newRead())
    expect(phone.native.storedFirstGrant).toBeNull()
    const now = at('2025-12-10T12:00')
    Object.assign(phone.native, { now, grantedAt: now, historyGranted: false })
    const november = await phone.recap({ kind: 'month', date: '2025-11-01', now })
    expect(november.access.readableFrom).toBe(at('2025-11-11'))
    expect(november.previous.status.workoutCount).toBe('beyondHistory')
  })

  it('drops its date once past data is granted', async () => {
    const phone = android({}, NOW, { storedFirstGrant: at('2025-01-10') })
    await phone.reader.getAccess(newRead())
    expect(phone.native.storedFirstGrant).toBeNull()
  })

  it('does not apply once past data is granted, though the store holds nothing older', async () => {
    const phone = android({ workouts: [workout('new', '2025-03-04T07:00', 30)] }, NOW)
    const recap = await phone.recap({ kind: 'month' })
    expect([recap.access.readableFrom, figureOf(recap, 'workoutCount', {}).delta.kind]).toEqual([null, 'new'])
  })
})

describe('workouts', () => {
  it.each([null, ''])('reads every page and stops at the token %j', async (lastPageToken) => {
    const workouts = range(1001).map(index => workout(`w${index}`, at('2025-03-03') + index * 300_000, 4))
    const phone = android({ workouts }, NOW, { lastPageToken })
    expect((await phone.recap()).workoutCount).toBe(1001)
    expect(phone.calls('readRecords').filter(call => call.request.recordType === 'ExerciseSession')).toHaveLength(2)
  })

  it('dates a walk at 00:51 in UTC+1 on that local date only', async () => {
    setTimeZone('Europe/Berlin')
    const walk = workout('a', '2025-03-02T23:51Z', 20, { activityType: 'walking' })
    const recap = await android({ workouts: [walk] }).recap(DAY)
    expect([recap.workoutCount, recap.previous.workoutCount]).toEqual([1, 0])
  })

  it.each([
    [[56, 57], 'running'],
    [[8, 9], 'cycling'],
    [[70, 81], 'strengthTraining'],
    [[73, 74], 'swimming'],
    [[53, 54], 'rowing'],
    [[68, 69], 'stairClimbing'],
    [[0, 999], 'other'],
  ])('reads the types %j as %s', async (codes, activityType) => {
    const workouts = codes.map(code => workout(`w${code}`, '2025-03-04T07:00', 30, { native: { exerciseType: code } }))
    const recap = await android({ workouts }).recap()
    expect(recap.byType).toMatchObject([{ activityType, count: 1 }])
  })

  it.each([
    [{ type: 1 }, true],
    [{ type: 6 }, true],
    [{ type: 2 }, false],
    [null, false],
  ])('takes the device %j for a watch: %s', async (device, isFromWatch) => {
    const run = workout('a', '2025-03-04T07:00', 30, { native: { metadata: { id: 'a', device } } })
    expect((await android({ workouts: [run] }).recap()).workouts).toMatchObject([{ isFromWatch }])
  })
})

describe('steps', () => {
  const quantities = () => [
    steps('2025-03-03T10:00', 10, 900, 'android'),
    steps('2025-03-03T11:00', 10, 100, 'com.android.healthconnect.phone.j7a1'),
    steps('2025-03-03T12:00', 10, 50, 'com.strava'),
  ]

  it('counts one record for 00:00–23:59 whole at noon', async () => {
    const phone = android({ quantities: [steps('2025-03-03', 1439, 9000)] }, '2025-03-03T12:00')
    expect((await phone.recap(DAY)).avgStepsPerDay).toBe(9000)
  })

  it('shows the phone\'s two packages as one source, and excludes both', async () => {
    const phone = android({ quantities: [...quantities(), steps('2025-04-03T12:00', 10, 50, 'org.example.steps')] })
    expect(await phone.reader.listSources(at('2025-01-01'), newRead())).toMatchObject([
      { id: 'android', name: 'This phone' },
      { id: 'com.strava', name: 'Strava' },
      { id: 'org.example.steps', name: 'org.example.steps' },
    ])
    expect((await phone.recap({ ...DAY, excluded: ['android'] })).avgStepsPerDay).toBe(50)
  })

  it('makes no grouped call when every origin is excluded, since an empty filter means all', async () => {
    const phone = android({ quantities: quantities() })
    const day = [at('2025-03-03'), at('2025-03-04')]
    expect(await phone.reader.getDailyQuantity('steps', ...day, ['android', 'com.strava'], newRead())).toEqual([])
    expect(phone.calls('aggregateGroupByPeriod')).toEqual([])
  })
})

describe('sleep', () => {
  function session(from, to, sourceId, stages = []) {
    const timesOf = (start, end) => nativeTimes(sleep(`2025-03-03T${start}`, `2025-03-03T${end}`))
    const fields = { stages: stages.map(([start, end, stage]) => ({ ...timesOf(start, end), stage })) }
    return { ...sleep(from, to), sourceId, fields }
  }

  async function minutesAsleep(sessions, excluded = []) {
    const phone = android({})
    phone.native.records.SleepSession = sessions
    const { avgSleepSec, nightsRecorded } = await phone.recap({ ...DAY, excluded })
    return [avgSleepSec / 60, nightsRecorded]
  }

  it('gives the morning\'s date 8:10 for 23:10–07:20', async () => {
    expect(await minutesAsleep([session('2025-03-02T23:10', '2025-03-03T07:20', 'ring')])).toEqual([490, 1])
  })

  it('adds two sessions of 5:07 and 4:31 into one night of 9:38', async () => {
    const first = session('2025-03-02T21:00', '2025-03-03T02:07', 'ring')
    expect(await minutesAsleep([first, session('2025-03-03T03:00', '2025-03-03T07:31', 'ring')])).toEqual([578, 1])
  })

  it('takes waking stages, but not unknown ones, out of a session with no asleep stage', async () => {
    const stages = [['01:00', '01:10', 1], ['02:00', '02:10', 3], ['03:00', '03:10', 7], ['04:00', '04:10', 0]]
    expect(await minutesAsleep([session('2025-03-03T00:00', '2025-03-03T08:00', 'ring', stages)])).toEqual([450, 1])
  })

  it.each([
    ['20 staged minutes', '02:20', [['02:00', '02:20', 4]], 480],
    ['20 staged minutes, 5 of them awake', '02:20', [['02:00', '02:15', 4], ['02:15', '02:20', 1]], 475],
    ['just under half of it staged', '05:59', [['02:00', '05:59', 4]], 480],
    ['half of it staged', '06:00', [['02:00', '06:00', 4]], 240],
  ])('reads an unstaged night of 8 hours with %s', async (_, end, stages, minutes) => {
    const staged = session('2025-03-03T02:00', `2025-03-03T${end}`, 'watch', stages)
    expect(await minutesAsleep([session('2025-03-03T00:00', '2025-03-03T08:00', 'ring'), staged])).toEqual([minutes, 1])
  })

  it('takes nothing from an unstaged session of over a day, even where a staged one splits it', async () => {
    const staged = session('2025-03-03T02:00', '2025-03-03T03:00', 'watch', [['02:00', '03:00', 4]])
    expect(await minutesAsleep([session('2025-03-02T12:00', '2025-03-03T16:00', 'ring'), staged])).toEqual([60, 1])
  })

  it('lets only an included staged session replace an unstaged one', async () => {
    const stages = [['01:00', '04:00', 4], ['04:00', '05:00', 1], ['05:00', '07:00', 6]]
    const staged = session('2025-03-03T01:00', '2025-03-03T07:00', 'watch', stages)
    const sessions = [session('2025-03-03T00:00', '2025-03-03T08:00', 'ring'), staged]
    expect(await minutesAsleep(sessions)).toEqual([300, 1])
    expect(await minutesAsleep(sessions, ['watch'])).toEqual([480, 1])
  })

  it('lists the source of an unstaged night as supplying sleep, though a staged one replaces it', async () => {
    const phone = android({})
    const staged = session('2025-03-03T00:00', '2025-03-03T08:00', 'watch', [['00:00', '08:00', 4]])
    phone.native.records.SleepSession = [session('2025-03-03T00:00', '2025-03-03T08:00', 'ring'), staged]
    const sources = await phone.reader.listSources(at('2025-01-01'), newRead())
    expect(sources).toMatchObject([{ id: 'ring', supplies: ['sleep'] }, { id: 'watch', supplies: ['sleep'] }])
  })
})

describe.each([-1, 1])('where the engine\'s midnight is off by %d h', (hours) => {
  const quantities = range(2, 6).map(day => steps(`2025-03-0${day}T12:00`, 60, day * 1000))
  const phone = () => android({ quantities }, NOW, { clockErrorMs: hours * 3_600_000 })

  it('a day has its own steps, and the day before has its own', async () => {
    expect(await phone().recap(DAY)).toMatchObject({ avgStepsPerDay: 3000, previous: { avgStepsPerDay: 2000 } })
  })

  it('a week has each day\'s steps on that day', async () => {
    expect((await phone().recap()).daily.map(day => day.steps)).toEqual([3000, 4000, 5000, null, null, null, null])
  })
})
