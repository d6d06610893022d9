import { shiftDays } from '@/core/calendar'
import { calculateRecap, spansToRead } from '@/core/recap'
import { overlapMs } from '@/core/spans'
import { QUANTITY_KINDS } from '@/core/types'

import { attemptRead, forgetAttempts, newAttempt } from './attempts'

import type { Attempt } from './attempts'
import type { Forgotten, HealthReader } from './health-reader'
import type { DailyReplies, RecapRequest, StoreReplies } from '@/core/recap'
import type { DailyQuantity, QuantityKind, RecapResult, SeenSource } from '@/core/types'

export { READ_TIMEOUT_MS } from './reading'

export async function readReplies(reader: HealthReader, { period, excluded }: RecapRequest, { once, unreadable }: Attempt = newAttempt()): Promise<StoreReplies> {
  const spans = spansToRead(period)

  async function readDays(window: 'currentDays' | 'previousDays'): Promise<DailyReplies> {
    const { start, end } = spans[window]
    const read = (kind: QuantityKind): Promise<DailyQuantity[]> => once(`${window} ${kind}`, reading => reader.getDailyQuantity(kind, start, end, excluded, reading))
    const [steps, activeEnergy] = await Promise.all(QUANTITY_KINDS.map(read))
    return { steps, activeEnergy }
  }

  async function findProrated(cutoff: number): Promise<QuantityKind[]> {
    if (cutoff === shiftDays(cutoff, 0))
      return []
    const found = await Promise.all(QUANTITY_KINDS.map(kind => once(`cutoff ${kind}`, reading => reader.cutsWholeDayRecord(kind, cutoff, excluded, reading))))
    return QUANTITY_KINDS.filter((_, index) => found[index])
  }

  const [access, workouts, sleep, currentDays, previousDays, prorated] = await Promise.all([
    once('access', reading => reader.getAccess(reading)),
    once('workouts', reading => reader.getWorkouts(spans.workouts.start, spans.workouts.end, excluded, reading)),
    once('sleep', reading => reader.getSleepSamples(spans.sleep.start, spans.sleep.end, excluded, reading)),
    readDays('currentDays'),
    readDays('previousDays'),
    findProrated(spans.previousDays.end),
  ])
  // The first night starts on the day before. A record lost further out in the margins changes no figure.
  const counted = { start: shiftDays(spans.previousDays.start, -1), end: period.end }
  return { access, workouts, sleep, currentDays, previousDays, prorated, someUnreadable: unreadable.some(span => overlapMs(span, counted) > 0) }
}

/** The one way to a RecapResult. If any read fails or hangs, so does the recap, and asking again reads only what is missing. */
export async function loadRecap(reader: HealthReader, request: RecapRequest, signal?: AbortSignal): Promise<RecapResult> {
  return calculateRecap(request, await attemptRead(reader, JSON.stringify(request), attempt => readReplies(reader, request, attempt), signal))
}

/** The sources that have written from `since` on, before exclusions. */
export function loadSources(reader: HealthReader, since: number, signal?: AbortSignal): Promise<SeenSource[]> {
  return attemptRead(reader, `sources ${since}`, ({ once }) => once('sources', reading => reader.listSources(since, reading)), signal)
}

/** Makes the next loads ask the store again. */
export function forgetReads(reader: HealthReader, what: Forgotten): void {
  forgetAttempts(reader)
  reader.forget?.(what)
}
