import { create } from 'zustand'

import { MINUTE_MS } from '@/core/calendar'

/** The one present that every screen calculates from. */
export interface Moment {
  /** A whole minute, which is how a cutoff is shown and how finely HealthKit can cut a day. */
  now: number
  timeZone: string
  /** Tells apart two moments of the same minute. */
  serial: number
}

function takeMoment(serial: number): Moment {
  return { now: Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone, serial }
}

export const useMoment = create<Moment>(() => takeMoment(0))

/** Called on return to the foreground and on pull to refresh. Everything is read again. */
export function renewMoment(): void {
  useMoment.setState(({ serial }) => takeMoment(serial + 1))
}
