import { dailyInstants, shiftDays } from './calendar'
import { firstWhere, mergeSpans, overlapMs } from './spans'

import type { CountedWindow, SleepSample, SleepStage, Span } from './types'

const NIGHT_ENDS_AT_HOUR = 18

export function isAsleep({ stage }: { stage: SleepStage }): boolean {
  return stage !== 'inBed' && stage !== 'awake'
}

export function asleepSpans(samples: readonly SleepSample[]): Span[] {
  return mergeSpans(samples, isAsleep)
}

/** Night `n` of the window runs from edge `n` to edge `n + 1`. */
function nightEdges(window: CountedWindow): number[] {
  return dailyInstants(shiftDays(window.start, -1), window.days + 1, NIGHT_ENDS_AT_HOUR).map(edge => Math.min(edge, window.end))
}

/** Seconds asleep in the night that ends on each of the window's dates, or null for none. */
export function sleepPerNight(asleep: readonly Span[], window: CountedWindow): (number | null)[] {
  const edges = nightEdges(window)
  const nights: (number | null)[] = []
  let next = firstWhere(asleep, span => span.end > edges[0])
  for (let index = 0; index < window.days; index++) {
    const night = { start: edges[index], end: edges[index + 1] }
    let ms = 0
    while (next < asleep.length && asleep[next].start < night.end) {
      ms += overlapMs(asleep[next], night)
      if (asleep[next].end > night.end)
        break
      next++
    }
    nights.push(ms > 0 ? ms / 1000 : null)
  }
  return nights
}

export function hasTimeInBed(samples: readonly SleepSample[], window: CountedWindow): boolean {
  const edges = nightEdges(window)
  const nights = { start: edges[0], end: edges[window.days] }
  return samples.some(sample => sample.stage === 'inBed' && overlapMs(sample, nights) > 0)
}
