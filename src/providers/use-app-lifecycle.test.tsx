import { at, workout } from '@test/builders'
import { launchApp, settle, tap } from '@test/phone-app'
import { android, denseAndroid } from '@test/phone-readers'
import { moveTo, readFrom } from '@test/phone-store'
import { denseHistory } from '@test/stand-ins/dense-history'
import { act, renderRouter, screen, within } from 'expo-router/testing-library'
import { AppState } from 'react-native'

import { READ_TIMEOUT_MS } from '@/health/read-guard'
import { renewMoment } from '@/stores/moment'
import { changePeriod } from '@/stores/selection'

const NOW = '2025-03-05T14:00'
const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const FAILED = 'Couldn\'t read Health data'
const figure = (key, text) => within(screen.getByTestId(key)).getByText(text)
const afterMs = ms => () => new Promise(resolve => setTimeout(resolve, ms))

beforeEach(() => AppState.currentState = 'active')

describe.each(['empty', 'error'])('on an Android whose reply in the background is %s', (backgroundReply) => {
  it('stops a dense Year there, and ends with the right distance on return', async () => {
    await launchApp()
    const phone = denseAndroid(denseHistory())
    Object.assign(phone.native, { backgroundReply, beforeReply: afterMs(100) })
    act(() => changePeriod(() => ({ kind: 'year', date: '2024-01-01' })))
    await readFrom(phone)
    await settle(2000)
    await moveTo('background', phone)
    const callsOnLeaving = phone.native.calls.length
    await settle(3 * READ_TIMEOUT_MS)
    const callsInBackground = phone.native.calls.length - callsOnLeaving
    const failureInBackground = screen.queryByText(FAILED)

    await moveTo('active', phone)
    await settle(3 * READ_TIMEOUT_MS)
    expect(figure('totalDistanceM', /^1,487\.3/)).toBeOnTheScreen()
    expect(callsInBackground).toBe(0)
    expect(failureInBackground).toBeNull()
  })

  it('keeps the first grant, and the figures on screen, when it leaves during the check of access', async () => {
    await launchApp()
    const storedFirstGrant = at('2025-01-10')
    const phone = android(RUN, NOW, { backgroundReply, historyGranted: false, storedFirstGrant })
    await readFrom(phone)
    phone.native.beforeReply = afterMs(100)
    await readFrom(phone)
    await moveTo('background', phone)
    await settle(1000)
    expect(phone.native.storedFirstGrant).toBe(storedFirstGrant)
    expect(figure('workoutCount', '1')).toBeOnTheScreen()
  })

  it('starts no read there, as when the permission dialog answers before the app is back', async () => {
    await launchApp()
    const phone = android(RUN, NOW, { backgroundReply })
    await moveTo('background', phone)
    await readFrom(phone)
    expect(phone.native.calls).toEqual([])
    await moveTo('active', phone)
    expect(figure('workoutCount', '1')).toBeOnTheScreen()
  })
})

it('does not bring a failure back when it leaves during Retry', async () => {
  await launchApp()
  const phone = android(RUN, NOW, { quota: 0 })
  await readFrom(phone)
  Object.assign(phone.native, { quota: Infinity, beforeReply: afterMs(1000) })
  await tap('Retry')
  await moveTo('background', phone)
  expect(screen.queryByText(FAILED)).toBeNull()
  expect(screen.getByText('Reading Health data…')).toBeOnTheScreen()
})

it('takes a new moment when Android mounts the app again, as after a change of font size', async () => {
  await launchApp()
  const phone = android({ workouts: [workout('evening', '2025-03-05T18:00', 30)] }, NOW)
  await readFrom(phone)
  screen.unmount()
  phone.native.now = at('2025-03-05T19:00')
  jest.setSystemTime(phone.native.now)
  renderRouter('src/app')
  await settle()
  expect(screen.getByText(/up to 19:00/)).toBeOnTheScreen()
  expect(figure('workoutCount', '1')).toBeOnTheScreen()
})

it('says that Health Connect limits reads, and a pull to refresh goes on from where it stopped', async () => {
  await launchApp()
  const phone = denseAndroid(denseHistory())
  phone.native.quota = 300
  act(() => changePeriod(() => ({ kind: 'year', date: '2024-01-01' })))
  await readFrom(phone)
  expect(screen.getByText(/Health Connect limits .* in a few minutes/)).toBeOnTheScreen()
  phone.native.quota = 300
  act(() => renewMoment({ pulled: true }))
  await settle()
  expect(figure('totalDistanceM', /^1,487\.3/)).toBeOnTheScreen()
})
