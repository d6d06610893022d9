import { Stack } from 'expo-router'

import { useColors } from '@/hooks/use-colors'
import { useSettings } from '@/stores/settings'

import { CrashScreen } from './crash-screen'

import type { ReactElement } from 'react'

export function AppStack(): ReactElement {
  const colors = useColors()
  const onboarded = useSettings(settings => settings.onboarded)
  return (
    <Stack unstable_screenErrorBoundary={CrashScreen} screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="workouts" />
        <Stack.Screen name="workout/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="privacy" />
    </Stack>
  )
}
