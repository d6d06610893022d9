import { Stack } from 'expo-router'
import { Platform } from 'react-native'

import { useSettings } from '@/stores/settings'
import { schemeStyles } from '@/theme/scheme'

import { CrashScreen } from './fault-screens'

import type { ReactElement } from 'react'

/** A browser would take the screen underneath out of the layout, and a list there would lose its place. */
const PUSHED = Platform.OS === 'web' ? { presentation: 'transparentModal' as const } : {}

const useStyles = schemeStyles(colors => ({ page: { backgroundColor: colors.page } }))

export function AppStack(): ReactElement {
  const { page } = useStyles()
  const onboarded = useSettings(settings => settings.onboarded)
  return (
    <Stack unstable_screenErrorBoundary={CrashScreen} screenOptions={{ headerShown: false, contentStyle: page }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="workouts" options={PUSHED} />
        <Stack.Screen name="workout/[id]" options={PUSHED} />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="privacy" options={PUSHED} />
    </Stack>
  )
}
