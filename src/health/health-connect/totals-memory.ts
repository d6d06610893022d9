import { DAY_MS, HOUR_MS } from '@/core/calendar'

import type { ForgetScope } from '../health-reader'
import type { Span } from '@/core/types'

/** What an exercise session's total depends on. */
export interface Session extends Span {
  id: string
  /** When the store last received it. */
  written: number
  /** It takes nothing from records that only overlap it. */
  ownRecordOnly: boolean
}

/** Sessions' distances and energies, which can each cost a call to read. In memory only. */
export interface TotalsMemory {
  get: (recordType: string, session: Session) => number | undefined
  set: (recordType: string, session: Session, total: number) => void
  forget: (scope: ForgetScope) => void
}

/** Two for each workout: about eight years of the busiest histories. */
export const TOTALS_KEPT = 10_000
/** A watch can send a workout's records days late, and an app writes them some time after the session. */
const SETTLED_AFTER_END_MS = 3 * DAY_MS
const SETTLED_AFTER_WRITE_MS = HOUR_MS

function keyOf(recordType: string, session: Session): string {
  return recordType + JSON.stringify(session)
}

export function createTotalsMemory(now: () => number): TotalsMemory {
  const totals = new Map<string, { total: number, settled: boolean }>()
  return {
    get: (recordType, session) => totals.get(keyOf(recordType, session))?.total,
    set(recordType, session, total) {
      const settlesAt = Math.max(session.end + SETTLED_AFTER_END_MS, session.written + SETTLED_AFTER_WRITE_MS)
      totals.set(keyOf(recordType, session), { total, settled: now() >= settlesAt })
      if (totals.size > TOTALS_KEPT) {
        const [oldest] = totals.keys()
        totals.delete(oldest)
      }
    },
    forget: scope => totals.forEach(({ settled }, key) => (scope === 'everything' || !settled) && totals.delete(key)),
  }
}
