import { useEffect } from 'react'
import { AppState } from 'react-native'

import { shiftDays } from '@/core/calendar'
import { platformStore } from '@/health/platform-store'
import { adoptSystemZone } from '@/lib/engine-zone'
import { cancelHealthQueries, invalidateHealthQueries, refetchHealthQueries } from '@/lib/health-cache'
import { renewMoment, useMoment } from '@/stores/moment'
import { saveNotes } from '@/stores/notes'

/** On an iPhone, Control Center and the share sheet make the app inactive, which is no reason to read again. */
function followAppState(): () => void {
  let away = AppState.currentState === 'background'
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active')
      saveNotes()
    else if (away)
      renewMoment()
    // No reply can be trusted there. The return reads again.
    if (state === 'background')
      cancelHealthQueries()
    away = state === 'background' || (away && state !== 'active')
  })
  return () => subscription.remove()
}

function followMoments(): () => void {
  return useMoment.subscribe((moment, before) => {
    platformStore.reader.forget?.(moment.pulled ? 'everything' : 'recent')
    invalidateHealthQueries()
    if (moment.timeZone !== before.timeZone) {
      saveNotes()
      void adoptSystemZone()
    }
  })
}

/** Saves notes and stops reads as the user leaves. Takes a new moment on mounting, on return and at midnight. */
export function useAppLifecycle(): void {
  const moment = useMoment()
  useEffect(followAppState, [])
  useEffect(followMoments, [])
  // Android can mount the app again in an engine that is hours old, as after a change of font size.
  useEffect(() => renewMoment(), [])
  // By now the screens have drawn with the new moment, so a day that has ended is not read again.
  useEffect(refetchHealthQueries, [moment])
  useEffect(() => {
    const untilMidnight = shiftDays(moment.now, 1) - Date.now()
    // In the background, the return takes the new moment.
    const timer = setTimeout(() => AppState.currentState !== 'background' && renewMoment(), untilMidnight)
    return () => clearTimeout(timer)
  }, [moment])
}
