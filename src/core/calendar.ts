import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'

import type { Span } from './types'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
/** For lengths only. To reach another date, use `shiftDays`. */
export const DAY_MS = 24 * HOUR_MS

/** The local time `hour` o'clock on `count` dates in a row, from the date of `first`. */
export function dailyInstants(first: number, count: number, hour = 0): number[] {
  const from = new Date(first)
  const year = from.getFullYear()
  const month = from.getMonth()
  const day = from.getDate()
  const instants: number[] = []
  for (let offset = 0; offset < count; offset++)
    instants.push(new Date(year, month, day + offset, hour).getTime())
  return instants
}

/**
 * The date `days` after that of `instant`, at its start or at the clock time of `clockOf`.
 * A skipped time moves forward by the gap, and a repeated one is its first occurrence.
 */
export function shiftDays(instant: number, days: number, clockOf?: number): number {
  const date = new Date(instant)
  const clock = clockOf === undefined ? null : new Date(clockOf)
  const time = clock ? [clock.getHours(), clock.getMinutes(), clock.getSeconds(), clock.getMilliseconds()] : []
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + days, ...time).getTime()
}

/** How many dates lie from `first` to `last`, both included. */
export function datesTouched(first: number, last: number): number {
  return differenceInCalendarDays(last, first) + 1
}

/** The local days of a span that begins at a day's start. The last one is cut at the span's end. */
export function daysOf({ start, end }: Span): Span[] {
  if (end <= start)
    return []
  const starts = dailyInstants(start, datesTouched(start, end - 1))
  return starts.map((dayStart, index) => ({ start: dayStart, end: starts[index + 1] ?? end }))
}

export function isoDate(instant: number): string {
  return formatISO(instant, { representation: 'date' })
}
