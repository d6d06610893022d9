import { DAY_MS, HOUR_MS } from '@/core/calendar'

import type { ForgetScope } from '../health-reader'

/** Workouts' distances and energies, which can each cost a call to read. In memory only. */
export interface TotalsMemory {
  get: (key: string) => number | undefined
  /** Takes when the workout ended and when the store received it. */
  set: (key: string, total: number, workout: { end: number, written: number }) => void
  forget: (scope: ForgetScope) => void
}

/** Two for each workout: about eight years of the busiest histories. */
export const TOTALS_KEPT = 10_000
/** A watch can send a workout's records days late, and an app writes them some time after the session. */
const SETTLED_AFTER_END_MS = 3 * DAY_MS
const SETTLED_AFTER_WRITE_MS = HOUR_MS

export function createTotalsMemory(now: () => number): TotalsMemory {
  const totals = new Map<string, { total: number, settled: boolean }>()
  return {
    get: key => totals.get(key)?.total,
    set(key, total, { end, written }) {
      totals.set(key, { total, settled: now() >= Math.max(end + SETTLED_AFTER_END_MS, written + SETTLED_AFTER_WRITE_MS) })
      if (totals.size > TOTALS_KEPT) {
        const [oldest] = totals.keys()
        totals.delete(oldest)
      }
    },
    forget: scope => totals.forEach(({ settled }, key) => (scope === 'everything' || !settled) && totals.delete(key)),
  }
}
