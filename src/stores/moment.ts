import { getCalendars } from 'expo-localization'
import { create } from 'zustand'

import { MINUTE_MS } from '@/core/calendar'

/** The one present that every screen calculates from. */
export interface Moment {
  /** A whole minute, which is how a cutoff is shown and how finely HealthKit can cut a day. */
  now: number
  timeZone: string
  hour12: boolean
  /** The user asked for it by pulling to refresh. */
  pulled: boolean
}

function takeMoment(pulled: boolean): Moment {
  return {
    now: Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    hour12: getCalendars()[0].uses24hourClock === false,
    pulled,
  }
}

export const useMoment = create<Moment>(() => takeMoment(false))

/** Called at launch, on return from the background, at midnight and on pull to refresh. Every recap is read again. */
export function renewMoment({ pulled = false } = {}): void {
  useMoment.setState(takeMoment(pulled))
}
