import sumBy from 'lodash/sumBy'

import type { Span } from './types'

/** A union does not depend on which start goes with which end, so each is sorted by itself. */
function joinSorted(starts: Float64Array, ends: Float64Array): Span[] {
  const merged: Span[] = []
  let opened = 0
  for (let index = 0; index < ends.length; index++) {
    if (index + 1 === ends.length || starts[index + 1] > ends[index]) {
      merged.push({ start: starts[opened], end: ends[index] })
      opened = index + 1
    }
  }
  return merged
}

/** Sorted, disjoint spans that cover exactly the time that the given ones do. */
export function mergeSpans<T extends Span>(spans: readonly T[], counts: (span: T) => boolean = () => true): Span[] {
  // Stores reply with chains of touching samples, so joining neighbours first leaves little to sort.
  const starts: number[] = []
  const ends: number[] = []
  let last = -1
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index]
    if (!counts(span))
      continue
    const { start, end } = span
    if (last >= 0 && start <= ends[last] && end >= starts[last]) {
      starts[last] = Math.min(starts[last], start)
      ends[last] = Math.max(ends[last], end)
    }
    else {
      starts.push(start)
      last = ends.push(end) - 1
    }
  }
  return joinSorted(new Float64Array(starts).sort(), new Float64Array(ends).sort())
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

export function byStart(a: Span, b: Span): number {
  return a.start - b.start
}
