import { DAY_MS, HOUR_MS } from '@/core/calendar'

import type { Span } from '@/core/types'

/** What a workout's total depends on. */
export interface WorkoutSpan extends Span {
  id: string
  /** When the store last received it. */
  written: number
  /** It takes nothing from records that only overlap it. */
  ownRecordOnly: boolean
  /** Where such records add up to less, they are not its total. */
  minShare: number
}

export interface Total {
  /** Metres or kcal. It is 0 where the app recorded none, and null where a malformed record hides it. */
  value: number | null
  /** It rests on an empty reply, so it never settles. */
  unproven?: boolean
}

/** Workouts' distances and energies, which can each cost a call to read. In memory only. */
export interface TotalsCache {
  get: (recordType: string, workout: WorkoutSpan) => Total | undefined
  set: (recordType: string, workout: WorkoutSpan, total: Total) => void
  /** Drops the totals that may still change. */
  dropUnsettled: () => void
}

/** Two for each workout: about eight years of the busiest histories. */
export const MAX_CACHED_TOTALS = 10_000
/** A watch can send a workout's records days late, and an app writes them some time after the workout. */
const SETTLED_AFTER_END_MS = 3 * DAY_MS
const SETTLED_AFTER_WRITE_MS = HOUR_MS

function keyOf(recordType: string, workout: WorkoutSpan): string {
  return recordType + JSON.stringify(workout)
}

export function createTotalsCache(now: () => number): TotalsCache {
  const totals = new Map<string, { total: Total, settled: boolean }>()
  return {
    get: (recordType, workout) => totals.get(keyOf(recordType, workout))?.total,
    set(recordType, workout, total) {
      const settlesAt = Math.max(workout.end + SETTLED_AFTER_END_MS, workout.written + SETTLED_AFTER_WRITE_MS)
      totals.set(keyOf(recordType, workout), { total, settled: !total.unproven && now() >= settlesAt })
      if (totals.size > MAX_CACHED_TOTALS) {
        const [oldest] = totals.keys()
        totals.delete(oldest)
      }
    },
    dropUnsettled() {
      for (const [key, { settled }] of totals) {
        if (!settled)
          totals.delete(key)
      }
    },
  }
}
