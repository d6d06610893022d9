import { daysOf, MINUTE_MS } from '@/core/calendar'
import { lengthOf } from '@/core/spans'

import { checkedDays } from '../record-checks'

import type { MergedTotal } from './native-module'
import type { DailyQuantity, Span } from '@/core/types'

/** One statistics query: buckets of `minutes` each, from `start` on. */
type QueryBuckets = (buckets: Span & { minutes: number }) => Promise<MergedTotal[]>

/** Splits days into groups of equally long ones, since a query has one bucket length. */
function evenGroups(days: Span[]): Span[][] {
  const groups: Span[][] = []
  days.forEach((day, index) => {
    if (index > 0 && lengthOf(days[index - 1]) === lengthOf(day))
      groups[groups.length - 1].push(day)
    else
      groups.push([day])
  })
  return groups
}

/** A day with a clock change, or one that ends at a cutoff, gets its own query, so that each bucket is one day. */
export async function readDailyTotals(span: Span, query: QueryBuckets): Promise<DailyQuantity[]> {
  const replies = await Promise.all(evenGroups(daysOf(span)).map(async (group) => {
    const minutes = Math.floor(lengthOf(group[0]) / MINUTE_MS)
    const { start } = group[0]
    const end = start + group.length * minutes * MINUTE_MS
    const buckets = minutes > 0 ? await query({ start, end, minutes }) : []
    // A sample across either edge adds a bucket outside the group, which holds only part of its day.
    const days = buckets.map(bucket => ({ date: Math.round(bucket.start), value: bucket.value }))
    return days.filter(({ date }) => date >= start && date < end)
  }))
  return checkedDays(replies.flat())
}
