import { useEffect } from 'react'
import { AppState } from 'react-native'

import { shiftDays } from '@/core/calendar'
import { platformStore } from '@/health/platform-store'
import { adoptSystemZone } from '@/lib/engine-zone'
import { healthCache } from '@/lib/health-cache'
import { renewMoment, useMoment } from '@/stores/moment'
import { saveNotes } from '@/stores/notes'

/** Control Centre and the share sheet make the app inactive, which is no reason to read a year again. */
function followAppState(): () => void {
  let away = AppState.currentState === 'background'
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active')
      saveNotes()
    else if (away)
      renewMoment()
    away = state === 'background' || (away && state !== 'active')
  })
  return () => subscription.remove()
}

function followMoments(): () => void {
  return useMoment.subscribe((moment, before) => {
    platformStore.reader.forget?.(moment.pulled ? 'everything' : 'recent')
    healthCache.clear()
    if (moment.timeZone !== before.timeZone) {
      saveNotes()
      void adoptSystemZone()
    }
  })
}

/** Saves notes on leaving the foreground, and reads again on return from the background and at midnight. */
export function useAppLifecycle(): void {
  const moment = useMoment()
  useEffect(followAppState, [])
  useEffect(followMoments, [])
  useEffect(() => {
    // In the background the return does it, and Health Connect would refuse the read.
    const timer = setTimeout(() => AppState.currentState !== 'background' && renewMoment(), shiftDays(moment.now, 1) - Date.now())
    return () => clearTimeout(timer)
  }, [moment])
}
