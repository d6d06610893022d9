import { parseISO } from 'date-fns/parseISO'

import { DAY_MS, MINUTE_MS, shiftDays } from '@/core/calendar'

import { checkedDays } from '../record-checks'
import { dayBefore, isProratedAt } from '../whole-day'
import { between, originOf } from './native-api'
import { isIncluded } from './origins'
import { toQuantityRecords } from './quantity-records'
import { readAllPages, readOrigins } from './queries'

import type { RecordQuery } from './queries'
import type { DailyQuantity, Span } from '@/core/types'

interface DailyQuery extends RecordQuery<'Steps' | 'ActiveCaloriesBurned'> {
  excluded: readonly string[]
}

interface Aggregate {
  COUNT_TOTAL?: number
  ACTIVE_CALORIES_TOTAL?: { inKilocalories: number }
}

function totalOf({ COUNT_TOTAL, ACTIVE_CALORIES_TOTAL }: Aggregate): number {
  return COUNT_TOTAL ?? ACTIVE_CALORIES_TOTAL?.inKilocalories ?? 0
}

/** Buckets repeat the clock time of the range's start, so a first day that has no midnight is read by itself. */
function midnightAligned({ start, end }: Span): Span[] {
  const secondDay = shiftDays(start, 1)
  const isAligned = new Date(start).getHours() === 0 || end <= secondDay
  return isAligned ? [{ start, end }] : [{ start, end: secondDay }, { start: secondDay, end }]
}

/** The origins to include, or undefined for all. The store would take an empty list to mean all, too. */
async function originsToRead(query: DailyQuery, span: Span): Promise<string[] | undefined> {
  const origins = query.excluded.length > 0 ? await readOrigins(query, span) : []
  const included = origins.filter(origin => isIncluded(origin, query.excluded))
  return included.length < origins.length ? included : undefined
}

export async function cutsWholeDayRecord(query: DailyQuery, cutoff: number): Promise<boolean> {
  const origins = await originsToRead(query, dayBefore(cutoff))
  if (origins?.length === 0)
    return false
  const midnight = shiftDays(cutoff, 0)
  // Where a malformed record hides the day, its first minute is the likeliest place.
  const page = await readAllPages({ ...query, origins }, dayBefore(cutoff))
    ?? await readAllPages({ ...query, origins }, { start: midnight, end: midnight + MINUTE_MS })
  const included = (page?.records ?? []).filter(record => isIncluded(originOf(record), query.excluded))
  return toQuantityRecords(included).some(record => isProratedAt(cutoff, record))
}

export async function readDailyTotals(query: DailyQuery, span: Span): Promise<DailyQuantity[]> {
  const origins = await originsToRead(query, span)
  if (origins?.length === 0)
    return []

  const buckets = await Promise.all(midnightAligned(span).map(part => query.api.aggregateGroupByPeriod({
    recordType: query.recordType,
    timeRangeFilter: between(part),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    ...origins && { dataOriginFilter: origins },
  })))
  return checkedDays(buckets.flat().map(({ startTime, result }) => ({
    // Bucket times are local and carry no zone. Hermes can miss a past midnight by an hour, so the nearest one counts.
    date: shiftDays(parseISO(startTime).getTime() + DAY_MS / 2, 0),
    value: totalOf(result as Aggregate),
  })))
}
