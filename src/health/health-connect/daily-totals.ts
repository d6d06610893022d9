import { parseISO } from 'date-fns/parseISO'

import { MINUTE_MS, shiftDays } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import { checkedDays } from '../record-checks'
import { dayBefore, isProratedAt } from '../whole-day'
import { toAmounts } from './amounts'
import { between, originOf, readAllPages, readOrigins, totalOf, unlessMalformed } from './native-api'
import { isKept } from './origins'

import type { HealthConnectApi, NativeRecord, TotalType } from './native-api'
import type { DailyQuantity, Span } from '@/core/types'

/** Buckets repeat the clock time of the range's start, so a first day that has no midnight is read by itself. */
function midnightAligned(span: Span): Span[] {
  if (new Date(span.start).getHours() === 0)
    return [span]
  const secondDay = Math.min(shiftDays(span.start, 1), span.end)
  return [{ start: span.start, end: secondDay }, { start: secondDay, end: span.end }].filter(part => lengthOf(part) > 0)
}

/** The origins to include, or undefined for all. The store would take an empty list to mean all, too. */
async function originsToRead(api: HealthConnectApi, recordType: TotalType, span: Span, excluded: readonly string[]): Promise<string[] | undefined> {
  const origins = excluded.length > 0 ? await readOrigins(api, recordType, span) : []
  const kept = origins.filter(origin => isKept(origin, excluded))
  return kept.length < origins.length ? kept : undefined
}

export async function cutsWholeDayRecord(api: HealthConnectApi, recordType: TotalType, cutoff: number, excluded: readonly string[]): Promise<boolean> {
  const origins = await originsToRead(api, recordType, dayBefore(cutoff), excluded)
  if (origins?.length === 0)
    return false
  const midnight = shiftDays(cutoff, 0)
  const read = (span: Span): Promise<NativeRecord<TotalType>[] | null> => unlessMalformed(readAllPages(api, recordType, span, origins))
  // Where a malformed record hides the day, its first minute is the likeliest place.
  const records = await read(dayBefore(cutoff)) ?? await read({ start: midnight, end: midnight + MINUTE_MS }) ?? []
  return toAmounts(records.filter(record => isKept(originOf(record), excluded))).some(record => isProratedAt(cutoff, record))
}

export async function readDailyTotals(api: HealthConnectApi, recordType: TotalType, span: Span, excluded: readonly string[]): Promise<DailyQuantity[]> {
  const origins = await originsToRead(api, recordType, span, excluded)
  if (origins?.length === 0)
    return []

  const buckets = await Promise.all(midnightAligned(span).map(part => api.aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: between(part),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    ...origins && { dataOriginFilter: origins },
  })))
  // Bucket times are local and carry no zone.
  return checkedDays(buckets.flat().map(bucket => ({ date: parseISO(bucket.startTime.slice(0, 10)).getTime(), value: totalOf(bucket.result) })))
}
