import { dailyInstants, DAY_MS, HOUR_MS, shiftDays } from './calendar'
import { firstWhere, lengthOf, mergeSpans, overlapMs } from './spans'

import type { CountedSleep, CountedWindow, SleepSample, SleepStage, Span } from './types'

const NIGHT_ENDS_AT_HOUR = 18
/** Time asleep on both sides of a shorter gap is one sleep. */
const WAKING_GAP_MS = HOUR_MS
/** A longer sample is a fault of its tracker, and a longer sleep is cut into nights. */
const LONGEST_SLEEP_MS = DAY_MS

/** From falling asleep to the last waking, with the stretches of it that were spent asleep. */
export interface Sleep extends Span {
  parts: Span[]
}

export interface NightWindow extends CountedWindow {
  /** Night `n` runs from edge `n` to edge `n + 1`. */
  edges: number[]
}

export function isAsleep({ stage }: { stage: SleepStage }): boolean {
  return stage !== 'inBed' && stage !== 'awake'
}

function isSound({ start, end }: Span): boolean {
  return end > start && end - start <= LONGEST_SLEEP_MS
}

function counts(sample: SleepSample): boolean {
  return isAsleep(sample) && isSound(sample)
}

/** Oldest first. Time that several samples cover is there once. */
export function sleepsOf(samples: readonly SleepSample[]): Sleep[] {
  const parts = mergeSpans(samples, counts)
  const sleeps: Sleep[] = []
  let first = 0
  for (let next = 1; next <= parts.length; next++) {
    if (next === parts.length || parts[next].start - parts[next - 1].end >= WAKING_GAP_MS) {
      sleeps.push({ start: parts[first].start, end: parts[next - 1].end, parts: parts.slice(first, next) })
      first = next
    }
  }
  return sleeps
}

function nightStarts(firstDate: number, count: number): number[] {
  return dailyInstants(shiftDays(firstDate, -1), count, NIGHT_ENDS_AT_HOUR)
}

/** For a store that withholds all before `limit`: the first day that it has whole, with its night. */
export function firstReadableDay(limit: number): number {
  const nextDay = shiftDays(limit, 1)
  return limit <= nightStarts(nextDay, 1)[0] ? nextDay : shiftDays(limit, 2)
}

/** A night before `readableFrom` has no length, since the store may hold only its end. */
export function withNights(window: CountedWindow, readableFrom: number | null): NightWindow {
  const firstEdge = readableFrom === null ? -Infinity : nightStarts(readableFrom, 1)[0]
  return { ...window, edges: nightStarts(window.start, window.days + 1).map(edge => Math.max(edge, firstEdge)) }
}

/** Whether a sleep is dated no later than the night that ends at `edge`. One under way goes by its end. */
function isOverBy(sleep: Sleep, edge: number): boolean {
  if (sleep.end <= edge)
    return true
  const staysWhole = sleep.start < edge && lengthOf(sleep) <= LONGEST_SLEEP_MS
  return staysWhole && sleep.end <= shiftDays(edge, 1)
}

/** The part of a sleep between two instants, which has no time asleep where they miss it. */
function cutSleep({ parts }: Sleep, from: number, to: number): CountedSleep {
  let start = Infinity
  let end = -Infinity
  let ms = 0
  for (let index = 0; index < parts.length; index++) {
    const partStart = Math.max(parts[index].start, from)
    const partEnd = Math.min(parts[index].end, to)
    if (partEnd > partStart) {
      start = Math.min(start, partStart)
      end = partEnd
      ms += partEnd - partStart
    }
  }
  return { start, end, asleepSec: ms / 1000 }
}

/** The sleeps of each of the window's dates. A sleep gets its date first, and only then is clipped at the cutoff. */
export function nightsIn(window: NightWindow, sleeps: readonly Sleep[]): CountedSleep[][] {
  const { edges } = window
  let next = firstWhere(sleeps, sleep => !isOverBy(sleep, edges[0]))
  return edges.slice(1).map((end, night) => {
    const counted: CountedSleep[] = []
    for (; next < sleeps.length && sleeps[next].start < end; next++) {
      const sleep = sleeps[next]
      const over = isOverBy(sleep, end)
      const part = lengthOf(sleep) > LONGEST_SLEEP_MS
        ? cutSleep(sleep, edges[night], Math.min(end, window.end))
        : over && cutSleep(sleep, sleep.start, window.end)
      if (part && part.asleepSec > 0)
        counted.push(part)
      if (!over)
        break
    }
    return counted
  })
}

export function hasTimeInBed(samples: readonly SleepSample[], { edges, days, end }: NightWindow): boolean {
  const nights = { start: edges[0], end: Math.min(edges[days], end) }
  return samples.some(sample => sample.stage === 'inBed' && isSound(sample) && overlapMs(sample, nights) > 0)
}
