import { at, workout } from '@test/builders'
import { launchApp, tap } from '@test/phone-app'
import { iphone } from '@test/phone-readers'
import { behaveAs, readFrom } from '@test/phone-store'
import { screen } from 'expo-router/testing-library'

import { platformStore } from '@/health/platform-store'

it('says on an iPhone\'s Onboarding what 30 days mean for a Year, and not what to choose', async () => {
  behaveAs('ios')
  await launchApp({}, { onboarded: false })
  expect(screen.getByText(/only the past 30 days, a Year leaves out earlier days/)).toBeOnTheScreen()
  expect(screen.getByText(/allow/i)).toHaveTextContent('Allow Health access')
})

it('says so on an iPhone\'s history notice, and leads to the Health app since HealthKit never asks twice', async () => {
  behaveAs('ios')
  await launchApp()
  const phone = iphone({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, '2025-03-05T14:00')
  phone.native.limits = { Workout: at('2025-02-28T14:00') }
  await readFrom(phone)
  expect(screen.getByText(/before 1 Mar 2025/)).toBeOnTheScreen()
  expect(screen.getByText(/^Without access to older data.*In the Health app, tap your picture/)).toBeOnTheScreen()
  await tap('Open Health settings')
  expect(platformStore.openAccessSettings).toHaveBeenCalledTimes(1)
})

it('does not speak of the Health app on Android', async () => {
  behaveAs('android')
  await launchApp({}, { onboarded: false })
  expect(screen.getByText('Allow Health access')).toBeOnTheScreen()
  expect(screen.queryByText(/30 days|Health app/)).toBeNull()
})
