import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import uniq from 'lodash/uniq'

import { byStart, lengthOf, overlapMs, startingIn } from '@/core/spans'

import type { StoredRecord } from './health-connect-records'
import type { Span } from '@/core/types'

const indexes = new WeakMap<StoredRecord[], { sorted: StoredRecord[], longestMs: number }>()

/** The records that start in `span` or reach into it, by start. A dense history has too many to scan on each call. */
export function recordsNear(records: StoredRecord[], span: Span): StoredRecord[] {
  let index = indexes.get(records)
  if (index?.sorted.length !== records.length) {
    const longestMs = records.reduce((longest, record) => Math.max(longest, lengthOf(record) || 0), 0)
    index = { sorted: [...records].sort(byStart), longestMs }
    indexes.set(records, index)
  }
  return startingIn(index.sorted, { start: span.start - index.longestMs, end: span.end })
}

/** As Android adds up one app's records: at each instant the last written counts, and then the last started. */
export function totalOfOneApp(records: StoredRecord[], span: Span): number {
  const ranked = sortBy(records, [record => record.written ?? record.end, 'start', 'end', 'value']).reverse()
  const bounds = uniq([span, ...records].flatMap(({ start, end }) => [start, end]))
  const edges = bounds.filter(edge => edge >= span.start && edge <= span.end).sort((a, b) => a - b)
  return sumBy(edges.slice(1).map((end, index) => ({ start: edges[index], end })), (slice) => {
    const counted = ranked.find(record => overlapMs(record, slice) > 0)
    return counted ? counted.value * lengthOf(slice) / lengthOf(counted) : 0
  })
}
