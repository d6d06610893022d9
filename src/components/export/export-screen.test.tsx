import { workout } from '@test/builders'
import { launchApp, tap } from '@test/phone-app'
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
