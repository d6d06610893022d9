import { useEffect } from 'react'
import { AppState } from 'react-native'

import { adoptSystemZone } from '@/lib/engine-zone'
import { renewMoment, useMoment } from '@/stores/moment'
import { saveNotes } from '@/stores/notes'

/** Saves notes on leaving the foreground, reads everything again on return, and follows a change of time zone. */
export function useAppLifecycle(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state === 'active' ? renewMoment() : saveNotes())
    return () => subscription.remove()
  }, [])

  useEffect(() => useMoment.subscribe((moment, before) => {
    if (moment.timeZone !== before.timeZone) {
      saveNotes()
      void adoptSystemZone()
    }
  }), [])
}
