import { at, sleep, workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { PixelRatio, Platform, StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import { captureRef } from 'react-native-view-shot'

import { DATA_KINDS } from '@/core/types'
import { setExcluded } from '@/stores/exclusions'

const card = () => within(screen.getByTestId('card'))
const shareButton = () => screen.getAllByRole('button', { name: 'Share' })[0]

async function openShare(setup) {
  const reader = await launchApp(
    { workouts: [workout('a', '2025-03-04T07:00', 30)], sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00')] },
    { url: '/share', ...setup },
  )
  fireEvent(screen.getByTestId('card-room'), 'layout', { nativeEvent: { layout: { width: 358, height: 440 } } })
  return reader
}

beforeEach(() => {
  jest.restoreAllMocks()
  recorder.files.clear()
  recorder.shared = []
  isAvailableAsync.mockResolvedValue(true)
  shareAsync.mockImplementation(
    async uri => void recorder.shared.push([uri, recorder.files.get(uri.replace('file:///cache/', ''))]),
  )
  // The stand-in's picture tells whether sleep was on the card when it was taken.
  captureRef
    .mockReset()
    .mockImplementation(async () => btoa(card().queryByText(/asleep/) ? 'with sleep' : 'without sleep'))
})

it('writes nothing until Share, gives each capture of the preview a new name, and keeps only the last', async () => {
  await openShare()
  expect(recorder.files.size).toBe(0)
  await tap('Share')
  await settle(600)
  await tap('Sleep', 'switch')
  await tap('Share')
  expect(captureRef.mock.calls[0][0].props.testID).toBe('card')
  const [[first, firstPicture], [second, secondPicture]] = recorder.shared
  expect([firstPicture, secondPicture, first === second]).toEqual(['with sleep', 'without sleep', false])
  expect([...recorder.files.values()]).toEqual(['without sleep'])
})

it.each([
  ['ios', PixelRatio.get()],
  ['android', 1],
])('lays out and captures 1080 × 1350 pixels on %s', async (platform, pixelsPerUnit) => {
  await openShare()
  jest.replaceProperty(Platform, 'OS', platform)
  await tap('Share')
  expect(captureRef.mock.calls[0][1]).toEqual({
    format: 'png',
    result: 'base64',
    width: 1080 / pixelsPerUnit,
    height: 1350 / pixelsPerUnit,
  })
  expect(StyleSheet.flatten(screen.getByTestId('card').props.style).width * PixelRatio.get()).toBe(1080)
})

it('removes the last card at launch', async () => {
  recorder.files = new Map(['workout-recap.png', 'workout-recap-17-1.png', 'font.ttf'].map(name => [name, 'yesterday']))
  await launchApp()
  expect([...recorder.files.keys()]).toEqual(['font.ttf'])
})

it('shares once on a double tap, and holds the switches and the card during the capture', async () => {
  const reader = await openShare()
  captureRef.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000, btoa('slow'))))
  fireEvent.press(shareButton())
  await tap('Share')
  expect(screen.getAllByRole('switch').map(control => control.props.disabled)).toEqual([true, true, true, true, true])
  reader.faults = () => ({ outcome: 'empty' })
  await leaveAndReturn()
  expect(card().getByText(/7:00 h asleep/)).toBeOnTheScreen()
  await settle(2000)
  expect(recorder.shared).toEqual([[expect.stringMatching(/\.png$/), 'slow']])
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
  expect(card().getByText(/7:00 h asleep/)).toBeOnTheScreen()
  expect(shareButton()).toBeEnabled()
  expect(recorder.files.size).toBe(0)
})

it('cannot share while the data is being read or has failed', async () => {
  const reader = await openShare()
  reader.faults = () => ({ delayMs: 1000, outcome: 'throw' })
  await leaveAndReturn()
  expect(shareButton()).toBeDisabled()
  expect(screen.getByText(/^Refreshing/)).toBeOnTheScreen()
  await settle(1100)
  expect(screen.queryByTestId('card')).toBeNull()
  expect(shareButton()).toBeDisabled()
})

it('says which sections have no data, and why where the user can help it', async () => {
  await openShare({ access: { refused: ['steps'] } })
  expect(screen.getAllByRole('switch').map(control => control.props.accessibilityHint)).toEqual([
    undefined,
    undefined,
    'No data',
    undefined,
    undefined,
  ])
  expect(screen.getByText('Some access is off')).toBeOnTheScreen()
})

it('names each switch for VoiceOver, and centers it in its row', async () => {
  await openShare()
  expect(screen.getAllByRole('switch').map(control => control.props.accessibilityLabel)).toEqual([
    'Workouts',
    'Type breakdown',
    'Daily activity',
    'Sleep',
    'Comparison',
  ])
  expect(screen.getAllByRole('switch')[0]).toHaveStyle({ alignSelf: 'center' })
})

it('has no card while only Comparison and empty sections are on', async () => {
  await openShare()
  for (const name of ['Workouts', 'Type breakdown', 'Sleep']) await tap(name, 'switch')
  expect(shareButton()).toBeDisabled()
  expect(screen.getByText(/^Turn on at least one section/)).toBeOnTheScreen()
  expect(screen.queryByTestId('card')).toBeNull()
})

it.each([
  ['Nothing was found for this week', () => tap('Previous week')],
  ['Nothing was found for this week', () => act(() => setExcluded({ id: 'watch', name: 'Watch' }, true))],
  ['Health data cannot be read', (reader) => {
    reader.getAccess = async () => ({ ...reader.access, refused: [...DATA_KINDS] })
    reader.faults = () => ({ outcome: 'empty' })
  }],
])('gives the real cause of having no card: %s', async (cause, arrange) => {
  await arrange(await openShare())
  await leaveAndReturn()
  await settle()
  expect(screen.getByText(/no card/)).toHaveTextContent(`${cause}, so there is no card to share.`)
  expect(screen.queryAllByText('No data')).toEqual([])
})

it('leads from an empty Monday to last week\'s card', async () => {
  await openShare()
  jest.setSystemTime(at('2025-03-10T06:00'))
  await leaveAndReturn()
  await tap('See last week')
  expect(card().getByText('Week of 3 Mar 2025')).toBeOnTheScreen()
  expect(screen.queryByText('See last week')).toBeNull()
})

it('does not enlarge the card again after a failed refresh and Retry', async () => {
  const reader = await openShare()
  await tap('Enlarge the card')
  expect(screen.getAllByTestId('card')).toHaveLength(2)
  reader.faults = () => ({ outcome: 'throw' })
  await leaveAndReturn()
  reader.faults = () => undefined
  await tap('Retry')
  await settle()
  expect(screen.getAllByTestId('card')).toHaveLength(1)
})

it('sizes its SVG in percent, which no density truncates', async () => {
  await openShare()
  expect(card().UNSAFE_getByType(Svg).props).toMatchObject({ width: '100%', height: '100%', viewBox: '0 0 1080 1350' })
})
