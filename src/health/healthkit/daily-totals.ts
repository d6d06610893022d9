import { daysOf, MINUTE_MS } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import { checkedDays } from '../record-checks'

import type { MergedTotal } from './native-module'
import type { DailyQuantity, Span } from '@/core/types'

/** One statistics query: buckets of `minutes` each, from `start` on. */
type QueryBuckets = (buckets: Span & { minutes: number }) => Promise<MergedTotal[]>

/** Splits days into runs of equally long ones, since a query has one bucket length. */
function evenRuns(days: Span[]): Span[][] {
  const runs: Span[][] = []
  days.forEach((day, index) => {
    if (index > 0 && lengthOf(days[index - 1]) === lengthOf(day))
      runs[runs.length - 1].push(day)
    else
      runs.push([day])
  })
  return runs
}

/** A day with a clock change, or one that ends at a cutoff, gets its own query, so that each bucket is one day. */
export async function readDailyTotals(span: Span, query: QueryBuckets): Promise<DailyQuantity[]> {
  const replies = await Promise.all(evenRuns(daysOf(span)).map(async (run) => {
    const minutes = Math.floor(lengthOf(run[0]) / MINUTE_MS)
    const { start } = run[0]
    const end = start + run.length * minutes * MINUTE_MS
    const buckets = minutes > 0 ? await query({ start, end, minutes }) : []
    // A sample across either edge adds a bucket outside the run, which holds only part of its day.
    const days = buckets.map(bucket => ({ date: Math.round(bucket.start), value: bucket.value }))
    return days.filter(({ date }) => date >= start && date < end)
  }))
  return checkedDays(replies.flat())
}
