import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { AppState } from 'react-native'

import { FakeHealthReader } from '@/health/fake/fake-health-reader'
import { platformStore } from '@/health/platform-store'
import { healthCache } from '@/lib/health-cache'
import { useCardOptions } from '@/stores/card-options'
import { useExclusions } from '@/stores/exclusions'
import { renewMoment } from '@/stores/moment'
import { changePeriod, THIS_WEEK } from '@/stores/selection'
import { useSettings } from '@/stores/settings'
import { useToast } from '@/stores/toast'
import { clearTypeFilter } from '@/stores/type-filter'

import { at, historyOf } from './builders'

// Reanimated's own mock lacks this hook.
require('react-native-reanimated').useReducedMotion = jest.fn()

/** Starts the whole app as a phone would, on Wednesday 5 March 2025, over a fake store. */
export async function launchApp(records = {}, { url = '/', onboarded = true, access = {} } = {}) {
  jest.useFakeTimers({ now: at('2025-03-05T14:00') })
  const reader = new FakeHealthReader(historyOf(records), () => Date.now())
  reader.access = { ...reader.access, ...access }
  platformStore.reader = reader
  AppState.addEventListener.mockClear()
  useSettings.setState({ onboarded })
  useCardOptions.setState(useCardOptions.getInitialState())
  useExclusions.setState({ sources: [] })
  useToast.setState({ message: null })
  changePeriod(() => THIS_WEEK)
  clearTypeFilter()
  renewMoment()
  healthCache.clear()
  renderRouter('src/app', { initialUrl: url })
  await settle()
  return reader
}

/** React renders as each round ends, and a render can start a read that the next round answers. */
export async function settle(ms = 10) {
  for (const round of [1, ms, 1]) await act(() => jest.advanceTimersByTimeAsync(round))
}

export async function tap(name, role = 'button') {
  const [control] = screen.getAllByRole(role, { name })
  fireEvent(control, role === 'switch' ? 'valueChange' : 'press')
  await settle()
}

export async function setAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener(state)),
  )
  await settle()
}

export async function leaveAndReturn() {
  await setAppState('background')
  await setAppState('active')
}
