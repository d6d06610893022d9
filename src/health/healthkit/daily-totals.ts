import range from 'lodash/range'
import sumBy from 'lodash/sumBy'

import { daysOf, HOUR_MS, MINUTE_MS } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import { checkedDays, isValidAmount } from '../record-checks'
import { parseNativeTime } from './native-module'

import type { NativeBucket } from './native-module'
import type { DailyQuantity, Span } from '@/core/types'

/** One statistics query: buckets of `minutes` each, from the start of `span`. */
export type QueryBuckets = (span: Span, minutes: number) => Promise<NativeBucket[]>

/** Splits sorted spans into runs that touch and are equally long, since a query has one bucket length. */
function evenRuns(spans: Span[]): Span[][] {
  const runs: Span[][] = []
  spans.forEach((span, index) => {
    const before = spans[index - 1]
    if (before?.end === span.start && lengthOf(before) === lengthOf(span))
      runs[runs.length - 1].push(span)
    else
      runs.push([span])
  })
  return runs
}

/**
 * The bucket of each span, by its start. A day with a clock change, or one cut short, gets a query of its own,
 * so that no later day slips and a bucket ends at the cutoff. The extra bucket that follows a run is dropped.
 */
async function readBuckets(query: QueryBuckets, spans: Span[]): Promise<Map<number, NativeBucket>> {
  const replies = await Promise.all(evenRuns(spans).map(async (run) => {
    const minutes = Math.floor(lengthOf(run[0]) / MINUTE_MS)
    const { start } = run[0]
    const end = start + run.length * minutes * MINUTE_MS
    const buckets = minutes > 0 ? await query({ start, end }, minutes) : []
    return buckets.map(bucket => [parseNativeTime(bucket.startDate), bucket] as const).filter(([time]) => time < end)
  }))
  return new Map(replies.flat())
}

/**
 * HealthKit has no source filter here. Where an excluded source took part, the largest kept source stands in for
 * the merged total: subtracting would be wrong, since the sources saw the same steps.
 */
function withoutExcluded(bucket: NativeBucket | undefined, excluded: readonly string[]): { value: number, exact: boolean } {
  if (!bucket)
    return { value: 0, exact: true }
  const kept = bucket.metadata.filter(share => !excluded.includes(share.sourceId))
  if (kept.length === bucket.metadata.length)
    return { value: isValidAmount(bucket.value) ? bucket.value : 0, exact: true }
  return { value: Math.max(0, ...kept.map(share => share.quantity).filter(isValidAmount)), exact: kept.length < 2 }
}

function hoursOf(day: Span): Span[] {
  return range(day.start, day.end, HOUR_MS).map(start => ({ start, end: Math.min(start + HOUR_MS, day.end) }))
}

export async function readDailyTotals(query: QueryBuckets, span: Span, excluded: readonly string[]): Promise<DailyQuantity[]> {
  const days = daysOf(span)
  const dayBuckets = await readBuckets(query, days)
  const totals = days.map(day => ({ day, ...withoutExcluded(dayBuckets.get(day.start), excluded) }))
  // Hourly rows are slow to build natively, so they are read only for days with several kept sources.
  const hourBuckets = await readBuckets(query, totals.filter(total => !total.exact).flatMap(total => hoursOf(total.day)))
  return checkedDays(totals.map(({ day, value, exact }) => ({
    date: day.start,
    value: exact ? value : sumBy(hoursOf(day), hour => withoutExcluded(hourBuckets.get(hour.start), excluded).value),
  })))
}
