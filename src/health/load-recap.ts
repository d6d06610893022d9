import { shiftDays } from '@/core/calendar'
import { calculateRecap, spansToRead } from '@/core/recap'
import { overlapMs } from '@/core/spans'
import { QUANTITY_KINDS } from '@/core/types'

import { guardRead, NO_GUARD } from './read-guard'

import type { HealthReader, ReadContext } from './health-reader'
import type { ReadGuard } from './read-guard'
import type { DailyReplies, RecapRequest, StoreReplies } from '@/core/recap'
import type { QuantityKind, RecapResult, Span } from '@/core/types'

export async function readReplies(
  reader: HealthReader,
  { period, excluded }: RecapRequest,
  guard: ReadGuard = NO_GUARD,
): Promise<StoreReplies> {
  const spans = spansToRead(period)
  const unreadable: Span[] = []
  const context: ReadContext = { ...guard, noteUnreadable: span => void unreadable.push(span) }

  async function readDays({ start, end }: Span): Promise<DailyReplies> {
    const [steps, activeEnergy] = await Promise.all(
      QUANTITY_KINDS.map(kind => guard.call(() => reader.getDailyQuantity(kind, start, end, excluded, context))),
    )
    return { steps, activeEnergy }
  }

  async function findProrated(cutoff: number): Promise<QuantityKind[]> {
    if (cutoff === shiftDays(cutoff, 0))
      return []
    const found = await Promise.all(
      QUANTITY_KINDS.map(kind => guard.call(() => reader.cutsWholeDayRecord(kind, cutoff, excluded, context))),
    )
    return QUANTITY_KINDS.filter((_, index) => found[index])
  }

  const [access, workouts, sleep, currentDays, previousDays, prorated] = await Promise.all([
    guard.call(() => reader.getAccess(context)),
    guard.call(() => reader.getWorkouts(spans.workouts.start, spans.workouts.end, excluded, context)),
    guard.call(() => reader.getSleepSamples(spans.sleep.start, spans.sleep.end, excluded, context)),
    readDays(spans.currentDays),
    readDays(spans.previousDays),
    findProrated(spans.previousDays.end),
  ])
  // The first night starts on the day before. A record lost further out in the margins changes no figure.
  const counted = { start: shiftDays(spans.previousDays.start, -1), end: period.end }
  const someUnreadable = unreadable.some(span => overlapMs(span, counted) > 0)
  return { access, workouts, sleep, currentDays, previousDays, prorated, someUnreadable }
}

/** The one way to a RecapResult. If any query fails or hangs, so does the recap. */
export function loadRecap(reader: HealthReader, request: RecapRequest, signal?: AbortSignal): Promise<RecapResult> {
  const span = spansToRead(request.period).workouts
  const recap = guardRead(async guard => calculateRecap(request, await readReplies(reader, request, guard)), signal)
  recap.then(() => reader.onReadEnd?.(span), (error: Error) => reader.onReadEnd?.(span, error))
  return recap
}
