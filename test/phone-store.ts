import { act } from 'expo-router/testing-library'
import { AppState } from 'react-native'

import { platformStore } from '@/health/platform-store'
import { renewMoment } from '@/stores/moment'

import { setAppState, settle } from './phone-app'

// For tests of the whole app over a real reader, after `launchApp`.

jest.mock('react-native-health-connect', () => ({}))
globalThis.expo.modules.HealthAuthorization = {}

/** Gives the app a platform's own words and rules. Its reader and its way into the settings stay the test's. */
export function behaveAs(platform: 'ios' | 'android') {
  const actual = jest.requireActual(`@/health/platform-store.${platform}`)
  const { reader, openAccessSettings, ...rest } = actual.platformStore
  Object.assign(platformStore, { historyHint: undefined, syncHint: undefined }, rest)
}

/** Takes a phone from `phone-readers.ts`. */
export async function readFrom(phone) {
  platformStore.reader = phone.reader
  act(() => renewMoment())
  await settle()
}

/** The store and the app learn of the change together. */
export async function moveTo(state: 'active' | 'background', phone) {
  phone.native.inBackground = state === 'background'
  AppState.currentState = state
  await setAppState(state)
}
