import { workout } from '@test/builders'
import { launchApp, settle, tap } from '@test/phone-app'
import { screen, within } from 'expo-router/testing-library'

import { DATA_KINDS } from '@/core/types'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const WAITING = 'Waiting for Health access…'

it('shows that it is waiting for a store that hangs, and goes on to Recap without it', async () => {
  const reader = await launchApp(RUN, { onboarded: false })
  reader.faults = call => call === 'requestRead' ? { outcome: 'hang' } : undefined
  expect(screen.queryByText(WAITING)).toBeNull()
  await tap('Allow Health access')
  await settle(60_000)
  expect(screen.getByText(WAITING)).toBeOnTheScreen()
  await tap('Continue to Recap')
  await settle()
  expect(within(screen.getByTestId('workoutCount')).getByText('1')).toBeOnTheScreen()
})

it('reads again when the prompt is answered after going on', async () => {
  const reader = await launchApp(RUN, { onboarded: false, access: { refused: [...DATA_KINDS] } })
  reader.faults = call => call === 'requestRead' ? { delayMs: 30_000 } : undefined
  await tap('Allow Health access')
  await settle(2000)
  await tap('Continue to Recap')
  await settle()
  expect(screen.getByText('Health access is off')).toBeOnTheScreen()
  reader.access = { ...reader.access, refused: [] }
  await settle(30_000)
  await settle()
  expect(screen.queryByText('Health access is off')).toBeNull()
  expect(within(screen.getByTestId('workoutCount')).getByText('1')).toBeOnTheScreen()
})
