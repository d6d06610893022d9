import minBy from 'lodash/minBy'

import { HOUR_MS, MINUTE_MS } from '@/core/calendar'
import { byStart, lengthOf, overlapMs, startingIn } from '@/core/spans'

import { isValidAmount, isValidSpan } from '../record-checks'
import { spanOf, writtenAt } from './native-api'

import type { NativeRecord, TotalType } from './native-api'
import type { Span } from '@/core/types'

/** A record of steps, metres or kcal. */
export interface QuantityRecord extends Span {
  value: number
  written: number
}

type AnyRecord = Partial<NativeRecord<'Steps'> & NativeRecord<'Distance'> & NativeRecord<'ActiveCaloriesBurned'>>

/** How far a bound of a workout's own record may lie from the workout's: this long, and this share of its length. */
export const OWN_BOUNDS_MS = MINUTE_MS
const OWN_BOUNDS_SHARE = 0.05
/** A record with this much time outside a workout is a day's total, and no workout's. */
export const DAY_TOTAL_OUTSIDE_MS = 3 * HOUR_MS

function toQuantityRecord(record: NativeRecord<TotalType>): QuantityRecord {
  const { count, distance, energy } = record as AnyRecord
  const { start, end } = spanOf(record)
  const value = count ?? distance?.inMeters ?? energy?.inKilocalories ?? Number.NaN
  return { start, end, value, written: writtenAt(record) }
}

/** Sorted by start, without those that make no sense. */
export function toQuantityRecords(records: NativeRecord<TotalType>[]): QuantityRecord[] {
  const valid = records.map(toQuantityRecord).filter(record => isValidSpan(record) && isValidAmount(record.value))
  return valid.sort(byStart)
}

/** Where records of one app overlap, the store counts the one that this puts first. */
function byPrecedence(a: QuantityRecord, b: QuantityRecord): number {
  return b.written - a.written || b.start - a.start || b.end - a.end || b.value - a.value
}

/** The value of the record that has the workout's bounds, if there is one. */
export function ownTotal(workout: Span, sorted: QuantityRecord[]): number | undefined {
  const tolerance = Math.min(OWN_BOUNDS_MS, lengthOf(workout) * OWN_BOUNDS_SHARE)
  const near = startingIn(sorted, { start: workout.start - tolerance, end: workout.start + tolerance + 1 })
  const own = near.filter(({ end }) => Math.abs(end - workout.end) <= tolerance).sort(byPrecedence)
  return minBy(own, ({ start, end }) => Math.abs(start - workout.start) + Math.abs(end - workout.end))?.value
}

/** Adds up as the store does, less days' totals: overlaps count once, and a record across an edge is prorated. */
export function streamTotal(workout: Span, sorted: QuantityRecord[]): number {
  const touching = startingIn(sorted, { start: workout.start - DAY_TOTAL_OUTSIDE_MS, end: workout.end })
    .filter(record => overlapMs(record, workout) > Math.max(0, lengthOf(record) - DAY_TOTAL_OUTSIDE_MS))
  let total = 0
  let open: QuantityRecord[] = []
  for (let from = workout.start, next = 0; from < workout.end;) {
    while (touching[next]?.start <= from)
      open.push(touching[next++])
    open = open.filter(record => record.end > from).sort(byPrecedence)
    const counted: QuantityRecord | undefined = open[0]
    const to = Math.min(workout.end, touching[next]?.start ?? Infinity, counted?.end ?? Infinity)
    if (counted)
      total += counted.value * ((to - from) / lengthOf(counted))
    from = to
  }
  return total
}
