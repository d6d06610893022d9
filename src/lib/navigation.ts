import { router } from 'expo-router'

export function goToRecap(): void {
  if (router.canDismiss())
    router.dismissTo('/')
  else
    router.replace('/')
}

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack())
    router.back()
  else
    goToRecap()
}
