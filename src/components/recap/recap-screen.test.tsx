import { app, at, workout } from '@test/builders'
import { launchApp, setAppState, settle, tap } from '@test/phone-app'
import { reloadAppAsync } from 'expo'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { Keyboard, RefreshControl, ScrollView } from 'react-native'

import { DATA_KINDS } from '@/core/types'
import { platformStore } from '@/health/platform-store'
import { CACHED_RECAPS, healthCache } from '@/lib/health-cache'
import { setExcluded } from '@/stores/exclusions'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const count = () => within(screen.getByTestId('workoutCount'))

it('leads from onboarding to Recap, even when the request fails', async () => {
  const reader = await launchApp(RUN, { onboarded: false })
  const faults = reader.faults = jest.fn(call => call === 'requestRead' ? { outcome: 'throw' } : undefined)
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen()
  await tap('Allow Health access')
  await settle()
  expect(faults.mock.calls[0]).toEqual(['requestRead'])
  expect(count().getByText('1')).toBeOnTheScreen()
})

it('opens the privacy text before onboarding', async () => {
  await launchApp({}, { onboarded: false, url: '/privacy' })
  expect(screen.getByText(/never changes that data/)).toBeOnTheScreen()
})

it.each([
  [{ refused: [...DATA_KINDS] }, 'Health access is off', 'Open Health settings'],
  [{ refused: ['sleep'] }, 'Some access is off', 'Open Health settings'],
  [{ readableFrom: at('2025-03-01') }, 'Data before 1 Mar 2025 is unavailable', 'Open Health settings'],
  [{ store: 'missing', refused: [...DATA_KINDS] }, 'Health Connect is missing', 'Get Health Connect'],
])('explains %j, opens the settings and recovers on return', async (access, title, action) => {
  const reader = await launchApp(RUN, { access })
  expect(screen.getByText(title)).toBeOnTheScreen()
  await tap(action)
  expect(platformStore.openAccessSettings).toHaveBeenLastCalledWith(reader.access)
  reader.access = { store: 'available', refused: [], readableFrom: null }
  await setAppState('active')
  expect(screen.queryByText(title)).toBeNull()
  expect(count().getByText('new')).toBeOnTheScreen()
})

it('takes a new now on pull to refresh', async () => {
  const reader = await launchApp({ workouts: [workout('a', '2025-03-05T15:00', 30)] })
  jest.setSystemTime(at('2025-03-05T16:00'))
  reader.faults = () => ({ delayMs: 100 })
  const control = () => screen.UNSAFE_getByType(RefreshControl).props
  act(() => control().onRefresh())
  expect(control().refreshing).toBe(true)
  await settle(200)
  expect(control().refreshing).toBe(false)
  expect(count().getByText('1')).toBeOnTheScreen()
  expect(screen.getByText('vs 24–26 Feb, up to 16:00')).toBeOnTheScreen()
})

describe('while a step waits for its numbers', () => {
  const extra = { id: 'extra', name: 'Extra' }
  const moves = {
    step: () => tap('Previous week'),
    exclude: async () => act(() => setExcluded(extra, true)),
  }

  beforeEach(async () => {
    const reader = await launchApp({ workouts: [workout('x', '2025-03-04T07:00', 30, app(extra.name))] })
    reader.faults = () => ({ delayMs: 500 })
  })

  it('stays on the period before for a moment, then shows the spinner', async () => {
    await moves.step()
    expect(screen.getByTestId('period-title')).toHaveTextContent('Week of 3 Mar')
    expect(count().getByText('1')).toBeOnTheScreen()
    await settle(100)
    expect(screen.getByTestId('period-title')).toHaveTextContent('Week of 24 Feb')
    expect(screen.queryByTestId('workoutCount')).toBeNull()
  })

  it.each([['step', 'exclude'], ['exclude', 'step']])('shows nothing of an excluded source after %s, then %s', async (first, second) => {
    await moves[first]()
    await moves[second]()
    expect(screen.queryByTestId('workoutCount')).toBeNull()
    expect(screen.getByTestId('period-title')).toHaveTextContent('Week of 24 Feb')
  })
})

it('restarts the engine after a change of time zone, and only then', async () => {
  await launchApp()
  await setAppState('active')
  expect(reloadAppAsync).not.toHaveBeenCalled()
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => ({ resolvedOptions: () => ({ timeZone: 'Pacific/Chatham' }) }))
  await setAppState('active')
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

it('keeps a bounded number of recaps, the ones seen last', async () => {
  const reader = await launchApp()
  for (let step = 0; step < CACHED_RECAPS + 5; step++)
    await tap('Previous week')
  expect(healthCache.getQueryCache().findAll({ queryKey: ['recap'] })).toHaveLength(CACHED_RECAPS + 1)
  const faults = reader.faults = jest.fn()
  await tap('Next week')
  expect(faults).not.toHaveBeenCalled()
})

it('saves a note on going to the background, and scrolls it clear of the keyboard', async () => {
  const listen = jest.spyOn(Keyboard, 'addListener')
  await launchApp()
  const scrollToEnd = jest.spyOn(screen.UNSAFE_getByType(ScrollView).instance, 'scrollToEnd')
  act(() => listen.mock.calls.filter(([event]) => event === 'keyboardDidShow').forEach(([, listener]) => listener({})))
  expect(scrollToEnd).toHaveBeenCalled()

  fireEvent.changeText(screen.getByLabelText('Note for this period'), 'Typed')
  await setAppState('background')
  expect(JSON.parse(stored.get('note:week:2025-03-03')).text).toBe('Typed')
})

it('keeps a keystroke that arrives after a step under the period it was typed for', async () => {
  await launchApp()
  const field = () => screen.getByLabelText('Note for this period')
  await tap('Previous week')
  const focused = field()
  fireEvent(focused, 'focus')
  const { onChangeText } = focused.props
  await tap('Previous week')
  expect(focused).not.toBeOnTheScreen()
  act(() => onChangeText('Late'))
  expect(field()).toHaveDisplayValue('')
  await tap('Next week')
  expect(field()).toHaveDisplayValue('Late')
})
