import { workout } from '@test/builders'
import { launchApp, leaveAndReturn, tap } from '@test/phone-app'
import { android, iphone } from '@test/phone-readers'
import { fireEvent, screen } from 'expo-router/testing-library'
import { isAvailableAsync } from 'expo-sharing'
import uniq from 'lodash/uniq'
import { captureRef } from 'react-native-view-shot'

import { logFailure } from './failure-log'

const failure = (code, message) => Object.assign(new Error(message), { code })

function failingIphone(call) {
  const phone = iphone({})
  phone.native[call] = (_, reply) => reply({ code: 'ECOM.APPLE.HEALTHKIT6', message: 'Locked' })
  return phone
}

async function failCapture() {
  await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { url: '/share' })
  fireEvent(screen.getByTestId('card-room'), 'layout', { nativeEvent: { layout: { width: 358, height: 440 } } })
  isAvailableAsync.mockResolvedValue(true)
  captureRef.mockRejectedValue(failure('E_SNAPSHOT', 'No view'))
  return () => tap('Share')
}

async function failQuery() {
  (await launchApp()).faults = call => call === 'getWorkouts' ? { outcome: 'throw' } : undefined
  return leaveAndReturn
}

function rejectingAndroid(hook) {
  const reject = () => Promise.reject(failure('IO_ERROR', 'count is 8412 at 2025-03-04'))
  return android({}, undefined, { [hook]: reject })
}

afterEach(() => jest.restoreAllMocks())

describe.each(['development', 'production'])('in %s', (mode) => {
  it.each([
    ['getAnchoredWorkouts failed (ECOM.APPLE.HEALTHKIT6): Locked', () => failingIphone('getAnchoredWorkouts').recap],
    ['initHealthKit failed (ECOM.APPLE.HEALTHKIT6): Locked', () => failingIphone('initHealthKit').reader.requestRead],
    ['getLimitDates failed (no code): Protected health data is inaccessible', () => {
      const phone = iphone({})
      phone.native.locked = ['getLimitDates']
      return phone.recap
    }],
    ['getGrantedPermissions failed (IO_ERROR): count is # at #-#-#', () => rejectingAndroid('beforeReply').recap],
    ['requestPermission failed (IO_ERROR): count is # at #-#-#', () => rejectingAndroid('dialog').reader.requestRead],
    ['Reading the recap failed (no code): FakeHealthReader failed getWorkouts', failQuery],
    ['shareCardImage failed (E_SNAPSHOT): No view', failCapture],
  ])(`${mode === 'production' ? 'never logs' : 'logs'} "%s"`, async (line, arrange) => {
    const fail = await arrange()
    const warn = jest.spyOn(console, 'warn').mockImplementation()
    jest.replaceProperty(process.env, 'NODE_ENV', mode)
    await fail().catch(() => {})
    expect(uniq(warn.mock.calls.flat())).toEqual(mode === 'production' ? [] : [`[Workout Recap] ${line}`])
  })
})

it.each([[null, 'null'], [undefined, 'undefined'], ['No 12', 'No #']])('logs a rejection with %p', (reason, text) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation()
  jest.replaceProperty(process.env, 'NODE_ENV', 'development')
  logFailure('copyText')(reason)
  expect(warn.mock.calls).toEqual([[`[Workout Recap] copyText failed (no code): ${text}`]])
})
