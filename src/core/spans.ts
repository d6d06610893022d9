import sumBy from 'lodash/sumBy'

import type { Span } from './types'

export function byStart(a: Span, b: Span): number {
  return a.start - b.start
}

function joinNeighbours<T extends Span>(spans: readonly T[], counts?: (span: T) => boolean): Span[] {
  const joined: Span[] = []
  let last = { start: Infinity, end: -Infinity }
  for (let index = 0; index < spans.length; index++) {
    if (counts && !counts(spans[index]))
      continue
    const { start, end } = spans[index]
    if (start <= last.end && end >= last.start) {
      last.start = Math.min(last.start, start)
      last.end = Math.max(last.end, end)
    }
    else {
      last = { start, end }
      joined.push(last)
    }
  }
  return joined
}

/** Sorted, disjoint spans that cover exactly the time that the given ones do, or those of them that count. */
export function mergeSpans<T extends Span>(spans: readonly T[], counts?: (span: T) => boolean): Span[] {
  // Stores reply in runs of touching samples, so joining neighbours first leaves little to sort.
  return joinNeighbours(joinNeighbours(spans, counts).sort(byStart))
}

/** Index of the first item that passes `test`, in a list where all after it pass too. */
export function firstWhere<T>(sorted: readonly T[], test: (item: T) => boolean): number {
  let low = 0
  let high = sorted.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (test(sorted[middle]))
      high = middle
    else
      low = middle + 1
  }
  return low
}

/** The items that start inside `span`, from a list sorted by start. */
export function startingIn<T extends Span>(sorted: readonly T[], { start, end }: Span): T[] {
  return sorted.slice(firstWhere(sorted, item => item.start >= start), firstWhere(sorted, item => item.start >= end))
}

/** The parts of `span` that lie outside `holes`, which come from `mergeSpans`. */
export function subtractSpans(span: Span, holes: readonly Span[]): Span[] {
  const parts: Span[] = []
  let from = span.start
  const first = firstWhere(holes, hole => hole.end > span.start)
  for (let index = first; index < holes.length && holes[index].start < span.end; index++) {
    if (holes[index].start > from)
      parts.push({ start: from, end: holes[index].start })
    from = holes[index].end
  }
  if (from < span.end)
    parts.push({ start: from, end: span.end })
  return parts
}

export function lengthOf({ start, end }: Span): number {
  return end - start
}

/** How much of `span` lies outside `holes`, which come from `mergeSpans`. */
export function uncoveredMs(span: Span, holes: readonly Span[]): number {
  return sumBy(subtractSpans(span, holes), lengthOf)
}

/** Zero or less when the spans share no time. */
export function overlapMs(a: Span, b: Span): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start)
}
