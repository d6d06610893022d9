import chunk from 'lodash/chunk'
import partition from 'lodash/partition'

import { HOUR_MS } from '@/core/calendar'
import { byStart, lengthOf, startingIn } from '@/core/spans'

import { isValidAmount, isValidSpan } from '../record-checks'
import { between, spanOf, totalOf } from './native-api'

import type { HealthConnectApi, NativeRecord } from './native-api'
import type { Span } from '@/core/types'

type SessionTotalType = 'Distance' | 'ActiveCaloriesBurned'

/** One type of record from one app. Such records are tied to its sessions only by time. */
interface Feed {
  api: HealthConnectApi
  recordType: SessionTotalType
  origin: string
}

interface Measured extends Span {
  value: number
}

const LARGEST_PAGE = 5000
const BOUNDS_TOLERANCE_MS = 1000
const WHOLE_DAY_MS = 22 * HOUR_MS
/** When a full page settles fewer sessions than this, an aggregate for each is cheaper. */
const LEAST_SESSIONS_PER_PAGE = 3
const AGGREGATES_AT_ONCE = 4

function toMeasured(record: NativeRecord<SessionTotalType>): Measured {
  const { distance, energy } = record as Partial<NativeRecord<'Distance'> & NativeRecord<'ActiveCaloriesBurned'>>
  return { ...spanOf(record), value: distance?.inMeters ?? energy?.inKilocalories ?? Number.NaN }
}

/** A record with the session's own bounds is its total. Otherwise those inside it add up, overlapping time once. */
function totalWithin(session: Span, sorted: Measured[]): number {
  const bounds = { start: session.start - BOUNDS_TOLERANCE_MS, end: session.end + BOUNDS_TOLERANCE_MS }
  const inside = startingIn(sorted, bounds).filter(record => record.end <= bounds.end)
  const matching = inside.find(record => record.start <= session.start + BOUNDS_TOLERANCE_MS && record.end >= session.end - BOUNDS_TOLERANCE_MS)
  if (matching)
    return matching.value

  let total = 0
  let reached = -Infinity
  for (const record of inside.filter(part => lengthOf(part) < WHOLE_DAY_MS)) {
    total += record.start >= reached ? record.value : record.value * Math.max(0, record.end - reached) / (lengthOf(record) || 1)
    reached = Math.max(reached, record.end)
  }
  return total
}

/** One page from the first session on, with the instant before which it holds every record. Null if it rejects. */
async function readPage({ api, recordType, origin }: Feed, sessions: Span[]): Promise<{ records: Measured[], completeUntil: number } | null> {
  const span = { start: sessions[0].start - BOUNDS_TOLERANCE_MS, end: Math.max(...sessions.map(session => session.end)) + BOUNDS_TOLERANCE_MS }
  // One malformed record rejects a whole page. Any other failure shows again in the aggregates.
  const page = await api.readRecords(recordType, { timeRangeFilter: between(span), dataOriginFilter: [origin], pageSize: LARGEST_PAGE }).catch(() => null)
  if (!page)
    return null
  const records = page.records.map(toMeasured)
    .filter(record => isValidSpan(record) && isValidAmount(record.value))
    .sort((a, b) => byStart(a, b) || b.end - a.end)
  return { records, completeUntil: page.pageToken ? records.at(-1)?.start ?? -Infinity : Infinity }
}

async function aggregateOver({ api, recordType, origin }: Feed, session: Span): Promise<number> {
  return lengthOf(session) > 0 ? totalOf(await api.aggregateRecord({ recordType, timeRangeFilter: between(session), dataOriginFilter: [origin] })) : 0
}

/** The distance or energy of each of one app's sessions, in as few calls as its way of writing allows. */
export async function readSessionTotals(feed: Feed, sessions: readonly Span[]): Promise<Map<Span, number>> {
  const totals = new Map<Span, number>()
  let unsettled = [...sessions].sort(byStart)
  while (unsettled.length > 0) {
    const page = await readPage(feed, unsettled)
    if (!page)
      break
    const [settled, rest] = partition(unsettled, session => session.end + BOUNDS_TOLERANCE_MS <= page.completeUntil)
    settled.forEach(session => totals.set(session, totalWithin(session, page.records)))
    unsettled = rest
    if (settled.length < LEAST_SESSIONS_PER_PAGE)
      break
  }
  for (const batch of chunk(unsettled, AGGREGATES_AT_ONCE))
    await Promise.all(batch.map(async session => totals.set(session, await aggregateOver(feed, session))))
  return totals
}
