import { router } from 'expo-router'

import { useSettings } from '@/stores/settings'

/** Before onboarding, Recap is closed and Onboarding stands for it. */
export function goToRecap(): void {
  const home = useSettings.getState().onboarded ? '/' : '/onboarding'
  if (router.canDismiss())
    router.dismissTo(home)
  else
    router.replace(home)
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack())
    router.back()
  else
    goToRecap()
}
