import { parseISO } from 'date-fns/parseISO'

import { shiftDays } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import { checkedDays } from '../record-checks'
import { between, readOrigins, totalOf } from './native-api'
import { isKept } from './origins'

import type { HealthConnectApi, TotalType } from './native-api'
import type { DailyQuantity, Span } from '@/core/types'

/** Buckets repeat the clock time of the range's start, so a first day that has no midnight is read by itself. */
function midnightAligned(span: Span): Span[] {
  if (new Date(span.start).getHours() === 0)
    return [span]
  const secondDay = Math.min(shiftDays(span.start, 1), span.end)
  return [{ start: span.start, end: secondDay }, { start: secondDay, end: span.end }].filter(part => lengthOf(part) > 0)
}

export async function readDailyTotals(api: HealthConnectApi, recordType: TotalType, span: Span, excluded: readonly string[]): Promise<DailyQuantity[]> {
  const origins = excluded.length > 0 ? await readOrigins(api, recordType, span) : []
  const kept = origins.filter(origin => isKept(origin, excluded))
  const filtered = kept.length < origins.length
  // The filter lists what to include, and an empty one would include everything.
  if (filtered && kept.length === 0)
    return []

  const buckets = await Promise.all(midnightAligned(span).map(part => api.aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: between(part),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
    ...filtered && { dataOriginFilter: kept },
  })))
  // Bucket times are local and carry no zone.
  return checkedDays(buckets.flat().map(bucket => ({ date: parseISO(bucket.startTime.slice(0, 10)).getTime(), value: totalOf(bucket.result) })))
}
