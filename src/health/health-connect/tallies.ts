import minBy from 'lodash/minBy'

import { MINUTE_MS } from '@/core/calendar'
import { byStart, lengthOf, overlapMs, startingIn } from '@/core/spans'

import { isValidAmount, isValidSpan } from '../record-checks'
import { isWholeDay, WHOLE_DAY_MS } from '../whole-day'
import { spanOf, writtenAt } from './native-api'

import type { NativeRecord, TotalType } from './native-api'
import type { Span } from '@/core/types'

/** A record of steps, metres or kcal. */
export interface Tally extends Span {
  value: number
  written: number
}

type AnyRecord = Partial<NativeRecord<'Steps'> & NativeRecord<'Distance'> & NativeRecord<'ActiveCaloriesBurned'>>

/** How far a bound of a session's own record may lie from the session's: this long, and this share of its length. */
export const OWN_BOUNDS_MS = MINUTE_MS
const OWN_BOUNDS_SHARE = 0.05

function toTally(record: NativeRecord<TotalType>): Tally {
  const { count, distance, energy } = record as AnyRecord
  const { start, end } = spanOf(record)
  const value = count ?? distance?.inMeters ?? energy?.inKilocalories ?? Number.NaN
  return { start, end, value, written: writtenAt(record) }
}

/** Sorted by start, without those that make no sense. */
export function toTallies(records: NativeRecord<TotalType>[]): Tally[] {
  return records.map(toTally).filter(tally => isValidSpan(tally) && isValidAmount(tally.value)).sort(byStart)
}

/** Where records of one app overlap, the store counts the one that this puts first. */
function byPrecedence(a: Tally, b: Tally): number {
  return b.written - a.written || b.start - a.start || b.end - a.end || b.value - a.value
}

/** The value of the record that has the session's bounds, if there is one. */
export function ownTotal(session: Span, sorted: Tally[]): number | undefined {
  const tolerance = Math.min(OWN_BOUNDS_MS, lengthOf(session) * OWN_BOUNDS_SHARE)
  const near = startingIn(sorted, { start: session.start - tolerance, end: session.start + tolerance + 1 })
  const own = near.filter(({ end }) => Math.abs(end - session.end) <= tolerance).sort(byPrecedence)
  return minBy(own, ({ start, end }) => Math.abs(start - session.start) + Math.abs(end - session.end))?.value
}

/** Adds up as the store does, less whole-day totals: overlaps count once, and a record across an edge is prorated. */
export function streamTotal(session: Span, sorted: Tally[]): number {
  const touching = startingIn(sorted, { start: session.start - WHOLE_DAY_MS, end: session.end })
    .filter(tally => overlapMs(tally, session) > 0 && !isWholeDay(tally))
  let total = 0
  let open: Tally[] = []
  for (let from = session.start, next = 0; from < session.end;) {
    while (touching[next]?.start <= from)
      open.push(touching[next++])
    open = open.filter(tally => tally.end > from).sort(byPrecedence)
    const counted: Tally | undefined = open[0]
    const to = Math.min(session.end, touching[next]?.start ?? Infinity, counted?.end ?? Infinity)
    if (counted)
      total += counted.value * ((to - from) / lengthOf(counted))
    from = to
  }
  return total
}
