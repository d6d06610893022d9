import { useEffect } from 'react'
import { AppState } from 'react-native'

import { renewMoment } from '@/stores/moment'
import { saveNotes } from '@/stores/notes'

/** Saves notes on leaving the foreground, and reads everything again on return. */
export function useAppLifecycle(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state === 'active' ? renewMoment() : saveNotes())
    return () => subscription.remove()
  }, [])
}
