import { dailyInstants, DAY_MS, HOUR_MS, shiftDays } from './calendar'
import { firstWhere, lengthOf, mergeSpans, overlapMs } from './spans'

import type { CountedWindow, SleepSample, SleepStage, Span } from './types'

const NIGHT_ENDS_AT_HOUR = 18
/** Time asleep on both sides of a shorter gap is one sleep. */
const WAKING_GAP_MS = HOUR_MS
/** A longer sample is a fault of its tracker, and a longer sleep is cut into nights. */
const LONGEST_SLEEP_MS = DAY_MS

/** From falling asleep to the last waking, with the stretches of it that were spent asleep. */
export interface Sleep extends Span {
  parts: Span[]
}

export interface Nights {
  /** Seconds asleep on each of the window's dates, or null for none. */
  seconds: (number | null)[]
  /** From the first time asleep that was counted to the last. */
  counted: Span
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

/** Night `n` of the window runs from edge `n` to edge `n + 1`. */
function nightEdges(window: CountedWindow): number[] {
  return dailyInstants(shiftDays(window.start, -1), window.days + 1, NIGHT_ENDS_AT_HOUR)
}

/** Whether a sleep is dated no later than the night that ends at `edge`. One under way goes by its end. */
function isOverBy(sleep: Sleep, edge: number): boolean {
  if (sleep.end <= edge)
    return true
  const staysWhole = sleep.start < edge && lengthOf(sleep) <= LONGEST_SLEEP_MS
  return staysWhole && sleep.end <= shiftDays(edge, 1)
}

/** Gives each sleep its date, and only then clips it at the window's cutoff. */
export function nightsIn(window: CountedWindow, sleeps: readonly Sleep[]): Nights {
  const edges = nightEdges(window)
  const nights: Nights = { seconds: [], counted: { start: Infinity, end: -Infinity } }

  function asleepMs({ parts }: Sleep, from: number, to: number): number {
    let ms = 0
    for (let index = 0; index < parts.length; index++) {
      const start = Math.max(parts[index].start, from)
      const end = Math.min(parts[index].end, to, window.end)
      if (end > start) {
        ms += end - start
        nights.counted.start = Math.min(nights.counted.start, start)
        nights.counted.end = end
      }
    }
    return ms
  }

  let next = firstWhere(sleeps, sleep => !isOverBy(sleep, edges[0]))
  for (let night = 0; night < window.days; night++) {
    const end = edges[night + 1]
    let ms = 0
    for (; next < sleeps.length && sleeps[next].start < end; next++) {
      const sleep = sleeps[next]
      const over = isOverBy(sleep, end)
      if (lengthOf(sleep) > LONGEST_SLEEP_MS)
        ms += asleepMs(sleep, edges[night], end)
      else if (over)
        ms += asleepMs(sleep, sleep.start, sleep.end)
      if (!over)
        break
    }
    nights.seconds.push(ms > 0 ? ms / 1000 : null)
  }
  return nights
}

/** The names of the sources that recorded time asleep in `span`. */
export function sleepSourcesIn({ start, end }: Span, samples: readonly SleepSample[]): string[] {
  const names = new Map<string, string>()
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]
    if (sample.end > start && sample.start < end && !names.has(sample.sourceId) && counts(sample))
      names.set(sample.sourceId, sample.sourceName ?? sample.sourceId)
  }
  return [...names.values()].sort()
}

export function hasTimeInBed(samples: readonly SleepSample[], window: CountedWindow): boolean {
  const edges = nightEdges(window)
  const nights = { start: edges[0], end: Math.min(edges[window.days], window.end) }
  return samples.some(sample => sample.stage === 'inBed' && isSound(sample) && overlapMs(sample, nights) > 0)
}
