import { app, at, steps, workout } from '@test/builders'
import { launchApp, leaveAndReturn, setAppState, settle, tap } from '@test/phone-app'
import { reloadAppAsync } from 'expo'
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics'
import { getCalendars } from 'expo-localization'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { Platform, RefreshControl } from 'react-native'

import { READ_TIMEOUT_MS } from '@/health/read-guard'
import { healthCache, UNSEEN_RECAP_MS } from '@/lib/health-cache'
import { setExcluded } from '@/stores/exclusions'
import { SCHEME_COLORS } from '@/theme/palette'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const count = () => within(screen.getByTestId('workoutCount'))
const title = () => screen.getByTestId('period-title')

it('leads from onboarding to Recap, even when the request fails', async () => {
  const reader = await launchApp(RUN, { onboarded: false })
  const faults = (reader.faults = jest.fn(call => (call === 'requestRead' ? { outcome: 'throw' } : undefined)))
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen()
  await tap('Allow Health access')
  await settle()
  expect(faults.mock.calls[0]).toEqual(['requestRead'])
  expect(count().getByText('1')).toBeOnTheScreen()
})

it('opens the privacy text before onboarding, and goes back to onboarding', async () => {
  await launchApp({}, { onboarded: false, url: '/privacy' })
  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen()
  expect(screen.getByText(/never changes that data/)).toBeOnTheScreen()
  await tap('Back')
  expect(screen.getByText('Allow Health access')).toBeOnTheScreen()
})

it('highlights a rise and not a drop', async () => {
  await launchApp({
    workouts: [...RUN.workouts, workout('b', '2025-03-03T07:00', 10), workout('old', '2025-02-25T07:00', 80)],
  })
  expect(count().getByText('▲ 1 (100%)')).toHaveStyle({ backgroundColor: SCHEME_COLORS.light.accentWash })
  expect(within(screen.getByTestId('totalDurationSec')).getByText('▼ 0:40 (50%)')).toHaveStyle({
    backgroundColor: SCHEME_COLORS.light.inset,
  })
})

it('takes a new now on pull to refresh, and only then forgets settled totals', async () => {
  const reader = await launchApp({ workouts: [workout('a', '2025-03-05T15:00', 30)] })
  reader.forget = jest.fn()
  await leaveAndReturn()
  jest.setSystemTime(at('2025-03-05T16:00'))
  reader.faults = () => ({ delayMs: 100 })
  const control = () => screen.UNSAFE_getByType(RefreshControl).props
  act(() => control().onRefresh())
  expect(control().refreshing).toBe(true)
  await settle(200)
  expect(control().refreshing).toBe(false)
  expect(count().getByText('1')).toBeOnTheScreen()
  expect(screen.getByText('vs 24–26 Feb, up to 16:00')).toBeOnTheScreen()
  expect(reader.forget.mock.calls).toEqual([['recent'], ['everything']])
})

it('reads again after the background, and not after Control Center', async () => {
  const reader = await launchApp(RUN)
  const faults = (reader.faults = jest.fn())
  for (const state of ['inactive', 'active']) await setAppState(state)
  expect(faults).not.toHaveBeenCalled()
  for (const state of ['inactive', 'background', 'inactive', 'active']) await setAppState(state)
  expect(faults).toHaveBeenCalledWith('getWorkouts')
})

it('writes clock times as the phone does', async () => {
  await launchApp(RUN)
  getCalendars.mockReturnValueOnce([{ uses24hourClock: false }])
  await leaveAndReturn()
  expect(screen.getByText('vs 24–26 Feb, up to 2:00 PM')).toBeOnTheScreen()
  await tap(/^Running, Tue/)
  expect(screen.getByText('Tue 4 Mar 2025, 7:30 AM')).toBeOnTheScreen()
})

it('moves on at midnight in the foreground, every night', async () => {
  await launchApp(RUN)
  await tap('Day', 'radio')
  for (const day of ['Thu 6 Mar', 'Fri 7 Mar']) {
    await settle(day === 'Thu 6 Mar' ? 10 * 3_600_000 : 24 * 3_600_000)
    await settle()
    expect(title()).toHaveTextContent(day)
  }
})

it('keeps a workout open when its period ends', async () => {
  await launchApp(RUN)
  await tap(/^Running, Tue/)
  jest.setSystemTime(at('2025-03-11T08:00'))
  await leaveAndReturn()
  expect(screen.getByText('Tue 4 Mar 2025, 07:00')).toBeOnTheScreen()
})

it('never brings back earlier figures once a read has failed', async () => {
  const reader = await launchApp(RUN)
  reader.faults = () => ({ outcome: 'hang' })
  await leaveAndReturn()
  for (const again of [() => tap('Retry'), leaveAndReturn]) {
    await settle(READ_TIMEOUT_MS)
    await again()
    expect(screen.queryByTestId('workoutCount')).toBeNull()
    expect(screen.getByText('Reading Health data…')).toBeOnTheScreen()
  }
})

it('offers Retry when an empty store\'s sources cannot be read, and then the access hint', async () => {
  const reader = await launchApp()
  reader.faults = call => (call === 'listSources' ? { outcome: 'throw' } : undefined)
  await leaveAndReturn()
  await settle()
  reader.faults = () => undefined
  await tap('Retry')
  expect(screen.getByText('Check Health access')).toBeOnTheScreen()
})

it('says when some records could not be read', async () => {
  const reader = await launchApp(RUN)
  reader.getSleepSamples = async (start, end, _, reading) => reading.noteUnreadable({ start, end }) ?? []
  await leaveAndReturn()
  expect(screen.getByText('Some workouts or sleep could not be read')).toBeOnTheScreen()
})

it.each([
  ['TalkBack', ['accessibilityAction', { nativeEvent: { actionName: 'activate' } }]],
  ['VoiceOver', ['accessibilityTap']],
])('lets %s go through a chart and open a day', async (_, activation) => {
  await launchApp({ quantities: [steps('2025-03-03T09:00', 60, 4000), steps('2025-03-04T09:00', 60, 6000)] })
  const chart = () => screen.getByRole('adjustable', { name: 'Steps by day' })
  expect(chart().props.accessibilityActions.map(action => action.label)).toEqual(['Next', 'Previous', 'Open'])
  const heard = []
  for (const actionName of ['increment', 'increment', 'increment', 'increment', 'decrement']) {
    fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } })
    heard.push(chart().props['aria-valuetext'])
  }
  expect(heard).toEqual([
    'Mon 3 Mar: 4,000 steps',
    'Tue 4 Mar: 6,000 steps',
    'Wed 5 Mar: No data',
    'Wed 5 Mar: No data',
    'Tue 4 Mar: 6,000 steps',
  ])
  fireEvent(chart(), ...activation)
  await settle()
  expect(title()).toHaveTextContent('Tue 4 Mar')
})

it('closes a dialog on the screen reader\'s escape gesture', async () => {
  await launchApp()
  await tap('Week of 3 Mar. Choose a date')
  fireEvent(screen.getByText('Cancel'), 'accessibilityEscape')
  expect(screen.queryByText('Cancel')).toBeNull()
})

it('gives a screen reader a year in twelve stops', async () => {
  await launchApp({ workouts: [workout('a', '2024-04-04T07:00', 30, { distanceM: 5000 })] })
  await tap('Year', 'radio')
  await tap('Previous year')
  const heard = new Set()
  for (let swipe = 0; swipe < 20; swipe++) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
    heard.add(screen.getByRole('adjustable').props['aria-valuetext'])
  }
  expect([heard.size, [...heard][3]]).toEqual([12, 'April: 1 workout, 0:30 h, 5.0 km'])
})

it('says in Workout Detail where a figure came from', async () => {
  const copy = workout('b', '2025-03-04T07:00', 30, { ...app('Trainer'), distanceM: 24_000 })
  await launchApp({ workouts: [...RUN.workouts, copy] })
  await tap('Longest run: 24.00 km, Running · Tue 4 Mar')
  expect(screen.getByText('The distance is from the copy by Trainer')).toBeOnTheScreen()
})

it('ticks with the system\'s own haptic on Android', async () => {
  await launchApp(RUN)
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  selectionAsync.mockClear()
  await tap('Previous week')
  platform.restore()
  expect([performAndroidHapticsAsync.mock.calls, selectionAsync.mock.calls]).toEqual([[['clock-tick']], []])
})

describe('while another period waits for its numbers', () => {
  const extra = { id: 'extra', name: 'Extra' }
  const moves = {
    shift: () => tap('Previous week'),
    exclude: async () => act(() => setExcluded(extra, true)),
  }

  beforeEach(async () => {
    const reader = await launchApp({ workouts: [workout('x', '2025-03-04T07:00', 30, app(extra.name))] })
    reader.faults = () => ({ delayMs: 500 })
  })

  it('stays on the period before for a moment, then shows the spinner', async () => {
    await moves.shift()
    expect(title()).toHaveTextContent('Week of 3 Mar')
    expect(count().getByText('1')).toBeOnTheScreen()
    await settle(100)
    expect(title()).toHaveTextContent('Week of 24 Feb')
    expect(screen.queryByTestId('workoutCount')).toBeNull()
  })

  it.each([
    ['shift', 'exclude'],
    ['exclude', 'shift'],
  ])('shows nothing of an excluded source after %s, then %s', async (first, second) => {
    await moves[first]()
    await moves[second]()
    expect(screen.queryByTestId('workoutCount')).toBeNull()
    expect(title()).toHaveTextContent('Week of 24 Feb')
  })
})

it('stops the read of a period that the user has left', async () => {
  const reader = await launchApp(RUN)
  const call = jest.fn(async () => {})
  reader.getWorkouts = (...[, , , reading]) =>
    new Promise(resolve => setTimeout(resolve, 500)).then(() => reading.call(call)).then(() => [])
  await tap('Previous week')
  await tap('Previous week')
  await settle(1000)
  expect(call).toHaveBeenCalledTimes(1)
})

it('restarts the engine after a change of time zone, and only then', async () => {
  await launchApp()
  await leaveAndReturn()
  expect(reloadAppAsync).not.toHaveBeenCalled()
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(() => ({ resolvedOptions: () => ({ timeZone: 'Pacific/Chatham' }) }))
  await leaveAndReturn()
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

it('keeps a recap for a while after it leaves the screen', async () => {
  const reader = await launchApp(RUN)
  await tap('Previous week')
  const faults = (reader.faults = jest.fn())
  await tap('Next week')
  expect(faults).not.toHaveBeenCalled()
  await settle(UNSEEN_RECAP_MS)
  expect(healthCache.getQueryCache().findAll({ queryKey: ['recap'] })).toHaveLength(1)
})
