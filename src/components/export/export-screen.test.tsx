import { workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { setStringAsync } from 'expo-clipboard'
import { notificationAsync } from 'expo-haptics'
import { screen } from 'expo-router/testing-library'
import { Share } from 'react-native'

it('gives the previewed string to Copy and to the share sheet, and takes a cancelled sheet for no error', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction })
  await launchApp({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { url: '/export' })
  const previewed = screen.getByTestId('export-text').props.children
  await tap('Share')
  expect(screen.queryByText(/isn’t available/)).toBeNull()
  await tap('Copy')
  expect(previewed).toContain('Workout time: 0:30 h')
  expect([share.mock.calls, recorder.copied]).toEqual([[[{ message: previewed }]], [previewed]])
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
