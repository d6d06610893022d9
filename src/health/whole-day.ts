import { HOUR_MS } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import type { Span } from '@/core/types'

/** A record this long is a day's total, which does not tell when in the day anything happened. */
const WHOLE_DAY_MS = 22 * HOUR_MS

/** Whether a total up to `cutoff` holds a share of this day's total. */
export function isProratedAt(cutoff: number, record: Span & { value: number }): boolean {
  return lengthOf(record) >= WHOLE_DAY_MS && record.value > 0 && record.start < cutoff && cutoff < record.end
}

/** Where a record that is prorated at `cutoff` can start. The longest day has 25 hours. */
export function dayBefore(cutoff: number): Span {
  return { start: cutoff - 25 * HOUR_MS, end: cutoff }
}
