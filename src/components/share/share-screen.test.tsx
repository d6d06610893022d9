import { sleep, workout } from '@test/builders'
import { launchApp, setAppState, settle, tap } from '@test/phone-app'
import { fireEvent, screen, within } from 'expo-router/testing-library'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { PixelRatio, Platform, StyleSheet } from 'react-native'
import { captureRef } from 'react-native-view-shot'

const FILE = 'file:///cache/workout-recap.png'
const card = () => within(screen.getByTestId('card'))
const shareButton = () => screen.getAllByRole('button', { name: 'Share' })[0]

async function openShare() {
  const reader = await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)], sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00')] }, { url: '/share' })
  fireEvent(screen.getByTestId('card-room'), 'layout', { nativeEvent: { layout: { width: 358, height: 440 } } })
  return reader
}

beforeEach(() => {
  jest.restoreAllMocks()
  recorder.files.clear()
  recorder.shared = []
  isAvailableAsync.mockResolvedValue(true)
  shareAsync.mockImplementation(async uri => void recorder.shared.push([uri, recorder.files.get(uri)]))
  // The stand-in's picture tells whether sleep was on the card when it was taken.
  captureRef.mockReset().mockImplementation(async () => btoa(card().queryByText('Average asleep') ? 'with sleep' : 'without sleep'))
})

it('writes nothing until Share, then shares the previewed view as one file that the next capture overwrites', async () => {
  await openShare()
  expect(recorder.files.size).toBe(0)
  await tap('Share')
  await settle(600)
  await tap('Sleep', 'switch')
  await tap('Share')
  expect(captureRef.mock.calls[0][0].props.testID).toBe('card')
  expect(recorder.shared).toEqual([[FILE, 'with sleep'], [FILE, 'without sleep']])
  expect([...recorder.files.keys()]).toEqual([FILE])
})

it.each([['ios', PixelRatio.get()], ['android', 1]])('lays out and captures 1080 × 1350 pixels on %s', async (platform, pixelsPerUnit) => {
  await openShare()
  jest.replaceProperty(Platform, 'OS', platform)
  await tap('Share')
  expect(captureRef.mock.calls[0][1]).toEqual({ format: 'png', result: 'base64', width: 1080 / pixelsPerUnit, height: 1350 / pixelsPerUnit })
  expect(StyleSheet.flatten(screen.getByTestId('card').props.style).width * PixelRatio.get()).toBe(1080)
})

it('removes the last card at launch', async () => {
  recorder.files.set(FILE, 'yesterday')
  await launchApp()
  expect(recorder.files.size).toBe(0)
})

it('shares once on a double tap, and holds the switches and the card during the capture', async () => {
  const reader = await openShare()
  captureRef.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000, btoa('slow'))))
  fireEvent.press(shareButton())
  await tap('Share')
  await tap('Sleep', 'switch')
  reader.faults = () => ({ outcome: 'empty' })
  await setAppState('active')
  expect(card().getByText('7:00')).toBeOnTheScreen()
  await settle(2000)
  expect(recorder.shared).toEqual([[FILE, 'slow']])
  expect(screen.getByRole('switch', { name: 'Sleep' })).toBeChecked()
})

it.each([
  ['the capture fails', () => captureRef.mockRejectedValue(new Error('No view')), /Couldn’t share/],
  ['sharing is unavailable', () => isAvailableAsync.mockResolvedValue(false), /isn’t available/],
])('shows a message and keeps the card when %s', async (_, arrange, message) => {
  await openShare()
  arrange()
  await tap('Share')
  await settle(600)
  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(card().getByText('7:00')).toBeOnTheScreen()
  expect(shareButton()).toBeEnabled()
  expect(recorder.files.size).toBe(0)
})

it('cannot share while the data is being read or has failed', async () => {
  const reader = await openShare()
  reader.faults = () => ({ delayMs: 1000, outcome: 'throw' })
  await setAppState('active')
  expect(shareButton()).toBeDisabled()
  await settle(1100)
  expect(screen.queryByTestId('card')).toBeNull()
  expect(shareButton()).toBeDisabled()
})
