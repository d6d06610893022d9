import { DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import mapValues from 'lodash/mapValues'
import { use } from 'react'
import { Platform } from 'react-native'

import { useSettings } from '@/stores/settings'
import { SCHEME_COLORS } from '@/theme/palette'
import { SchemeContext } from '@/theme/scheme'

import { CrashScreen } from './fault-screens'

import type { ReactElement } from 'react'

/** A browser would take the screen underneath out of the layout, and a list there would lose its place. */
const PUSHED = Platform.OS === 'web' ? { presentation: 'transparentModal' as const } : {}

/** The navigators' own ground shows during a push or a swipe back. */
const THEMES = mapValues(SCHEME_COLORS, ({ page, panel, line, accent }, scheme) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, background: page, card: panel, border: line, primary: accent },
}))

export function AppStack(): ReactElement {
  const onboarded = useSettings(settings => settings.onboarded)
  return (
    <ThemeProvider value={THEMES[use(SchemeContext)]}>
      <Stack unstable_screenErrorBoundary={CrashScreen} screenOptions={{ headerShown: false }}>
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
    </ThemeProvider>
  )
}
