import { launchApp, setAppState, settle, tap } from '@test/phone-app'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput } from 'react-native'

const field = () => screen.getByLabelText('Note for this period')
const storedText = key => JSON.parse(stored.get(`note:${key}`) ?? '{}').text

describe('the keyboard', () => {
  const page = () => screen.UNSAFE_getAllByType(ScrollView)[0]
  const emit = event => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }))
  const resize = () => act(() => page().props.onContentSizeChange(390, 2000))

  async function openKeyboard({ onNote }) {
    await launchApp()
    screen.UNSAFE_getByType(TextInput).instance.isFocused = () => onNote
    const scrollToEnd = page().instance.scrollToEnd = jest.fn()
    emit('keyboardDidShow')
    return scrollToEnd
  }

  afterEach(() => emit('keyboardDidHide'))

  it('leaves the note in view as it opens and as the page grows, and goes on a drag', async () => {
    const scrollToEnd = await openKeyboard({ onNote: true })
    resize()
    expect(scrollToEnd).toHaveBeenCalledTimes(2)
    expect(page().props.keyboardDismissMode).toBe('on-drag')
  })

  it.each([
    ['on its way out after a change of period', () => tap('Previous week')],
    ['closed with the note still focused', () => emit('keyboardDidHide')],
  ])('scrolls no further once it is %s', async (_, leave) => {
    const scrollToEnd = await openKeyboard({ onNote: true })
    await leave()
    resize()
    expect(scrollToEnd).toHaveBeenCalledTimes(1)
  })

  it('scrolls nothing when it opens for anything else', async () => {
    const scrollToEnd = await openKeyboard({ onNote: false })
    resize()
    expect(scrollToEnd).not.toHaveBeenCalled()
  })
})

it('saves a note on going to the background', async () => {
  await launchApp()
  fireEvent.changeText(field(), 'Typed')
  await setAppState('background')
  expect(storedText('week:2025-03-03')).toBe('Typed')
})

it('saves within a second while the field keeps its focus', async () => {
  await launchApp()
  fireEvent.changeText(field(), 'Then the battery died')
  await settle(1000)
  expect(storedText('week:2025-03-03')).toBe('Then the battery died')
})

it('keeps a keystroke that arrives after a change of period under the period it was typed for', async () => {
  await launchApp()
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

it('names its period, and stays in it when it is being written at midnight', async () => {
  await launchApp()
  await tap('Day', 'radio')
  const focused = field()
  fireEvent(focused, 'focus')
  fireEvent.changeText(focused, 'Long day')
  await settle(10 * 3_600_000)
  await settle()
  fireEvent.changeText(focused, 'Long day, good run')
  await settle(1000)
  expect(screen.getByText('For Wed 5 Mar 2025')).toBeOnTheScreen()
  expect(screen.queryByText('in progress')).toBeNull()
  expect([storedText('day:2025-03-05'), storedText('day:2025-03-06')]).toEqual(['Long day, good run', undefined])
})

it('speaks a refused edit, and puts the caret back', async () => {
  await launchApp()
  fireEvent.changeText(field(), 'a'.repeat(2000))
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } })
  const setSelection = screen.UNSAFE_getByType(TextInput).instance.setSelection = jest.fn()
  fireEvent.changeText(field(), `aax${'a'.repeat(1998)}`)
  expect(setSelection.mock.calls).toEqual([[2, 2]])
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Not added/))
})
