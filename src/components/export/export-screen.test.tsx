import { workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { setStringAsync } from 'expo-clipboard'
import { notificationAsync } from 'expo-haptics'
import { act, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, Share } from 'react-native'

import { setExcluded } from '@/stores/exclusions'
import { editNote } from '@/stores/notes'

const chunks = () => screen.getAllByTestId(/^export-text-/).map(chunk => chunk.props.children)

it('gives the previewed string to Copy and to the share sheet, and takes a cancelled sheet for no error', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction })
  await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { url: '/export' })
  const previewed = chunks().join('\n')
  await tap('Share')
  expect(screen.queryByText(/isn’t available/)).toBeNull()
  await tap('Copy')
  expect(previewed).toContain('Workout time: 0:30 h')
  expect([share.mock.calls, recorder.copied]).toEqual([[[{ message: previewed }]], [previewed]])
})

it('shows a year in short chunks that cannot be selected, and copies it whole', async () => {
  await launchApp({ workouts: [workout('a', '2024-03-04T07:00', 30)] }, { url: '/export' })
  await tap('Year', 'radio')
  await tap('Previous year')
  await tap('Copy')
  const copied = recorder.copied.pop()
  expect([copied.startsWith(chunks().join('\n')), copied.match(/^2024-/gm).length]).toEqual([true, 366])
  expect(screen.getByTestId('export-text-0').props.selectable).toBe(false)
  expect(Math.max(...chunks().map(chunk => chunk.split(/\n+/).length))).toBe(40)
})

it('ends no chunk with a blank line, wherever a note pushes one', async () => {
  await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { url: '/export' })
  const texts = []
  for (let lines = 1; lines <= 40; lines++) {
    act(() => editNote('week:2025-03-03', 'Line\n'.repeat(lines).trim()))
    await settle()
    texts.push(...chunks())
  }
  act(() => editNote('week:2025-03-03', ''))
  expect(texts.filter(text => text.endsWith('\n'))).toEqual([])
  expect(texts).toContainEqual(expect.stringMatching(/^\nRetrospective results/))
})

it('can share again after a sheet that never settles', async () => {
  const share = jest.spyOn(Share, 'share').mockClear().mockReturnValue(new Promise(() => {}))
  await launchApp({}, { url: '/export' })
  await tap('Share')
  await tap('Share')
  expect(share).toHaveBeenCalledTimes(2)
})

it('says that access may be off, and opens the way to mend it', async () => {
  await launchApp({}, { url: '/export' })
  await settle()
  await tap('Check Health access')
  expect(screen.getByRole('button', { name: 'Open Health settings' })).toBeOnTheScreen()
})

it('has a blank period\'s text before the sources are read, and says how many are off', async () => {
  const reader = await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { url: '/export' })
  reader.faults = call => call === 'listSources' ? { outcome: 'hang' } : undefined
  act(() => setExcluded({ id: 'watch', name: 'Watch' }, true))
  await settle()
  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled()
  expect(chunks()[0]).toMatch(/Nothing was found in this period[\s\S]*1 source off$/)
})

it('does not say "Copied" when the clipboard refuses the text', async () => {
  await launchApp({}, { url: '/export' })
  setStringAsync.mockResolvedValueOnce(false)
  await tap('Copy')
  expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen()
  expect(notificationAsync).toHaveBeenCalledWith('error')
})

it('turns Copy off during a refresh, and says why', async () => {
  const reader = await launchApp({}, { url: '/export' })
  reader.faults = () => ({ delayMs: 1000 })
  await leaveAndReturn()
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled()
  expect(screen.getByText(/^Refreshing/)).toBeOnTheScreen()
  await settle(1100)
  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled()
  expect(screen.queryByText(/^Refreshing/)).toBeNull()
})

it('speaks a failed read once, though Recap fails behind it too', async () => {
  const reader = await launchApp()
  await tap('Export')
  AccessibilityInfo.announceForAccessibility.mockClear()
  reader.faults = () => ({ outcome: 'throw' })
  await leaveAndReturn()
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat()
  expect(spoken.filter(message => !message.startsWith('Refreshing'))).toEqual(['Couldn\'t read Health data'])
})
