import chunk from 'lodash/chunk'
import partition from 'lodash/partition'

import { HOUR_MS, MINUTE_MS } from '@/core/calendar'
import { byStart, lengthOf } from '@/core/spans'

import { WHOLE_DAY_MS } from '../whole-day'
import { between, readAllPages, totalOf, unlessMalformed } from './native-api'
import { OWN_BOUNDS_MS, ownTotal, streamTotal, toTallies } from './tallies'

import type { HealthConnectApi } from './native-api'
import type { Tally } from './tallies'
import type { Session, TotalsMemory } from './totals-memory'
import type { Span } from '@/core/types'

/** One type of record from one app. Only time ties these records to that app's sessions. */
export interface Feed {
  api: HealthConnectApi
  recordType: 'Distance' | 'ActiveCaloriesBurned'
  origin: string
}

const PAGE_SIZE = 1000
/** Where a page would serve fewer sessions than this, they are read one by one. */
const SESSIONS_PER_PAGE = 20
/** Of the records before a session, only the last few can reach into it. */
const RECORDS_BEFORE = 10
const PARALLEL_SESSIONS = 4

function totalFrom(session: Session, tallies: Tally[]): number {
  return ownTotal(session, tallies) ?? (session.ownRecordOnly ? 0 : streamTotal(session, tallies))
}

/** A page of the records that can touch a span. It is null if it holds a malformed record. */
async function readPage(
  { api, recordType, origin }: Feed,
  { start, end }: Span,
  options: { pageSize: number, ascendingOrder: boolean },
): Promise<{ tallies: Tally[], isLast: boolean } | null> {
  const filters = { timeRangeFilter: between({ start: start - WHOLE_DAY_MS, end }), dataOriginFilter: [origin] }
  const page = await unlessMalformed(api.readRecords(recordType, { ...filters, ...options }))
  return page && { tallies: toTallies(page.records), isLast: !page.pageToken }
}

/** Every record that starts in `span`. It is null if one of them is malformed. */
async function readAll({ api, recordType, origin }: Feed, span: Span): Promise<Tally[] | null> {
  const records = await unlessMalformed(readAllPages(api, recordType, span, [origin]))
  return records && toTallies(records)
}

/** Reads backwards from the session's end. One call holds a record for each minute, and finer records take two. */
async function readStream(feed: Feed, session: Session): Promise<Tally[] | null> {
  const pageSize = Math.min(PAGE_SIZE, Math.ceil(lengthOf(session) / MINUTE_MS) + RECORDS_BEFORE)
  const page = await readPage(feed, session, { pageSize, ascendingOrder: false })
  if (!page)
    return null
  const reachesStart = page.isLast || page.tallies[0]?.start < session.start - OWN_BOUNDS_MS
  return reachesStart ? page.tallies : readAll(feed, { start: session.start - HOUR_MS, end: session.end })
}

async function readAlone(feed: Feed, session: Session): Promise<number> {
  const stream = session.ownRecordOnly ? null : await readStream(feed, session)
  if (stream)
    return totalFrom(session, stream)
  const nearStart = { start: session.start - OWN_BOUNDS_MS, end: session.start + OWN_BOUNDS_MS + 1 }
  const own = ownTotal(session, await readAll(feed, nearStart) ?? [])
  if (own !== undefined || session.ownRecordOnly)
    return own ?? 0
  // The store can add up past a malformed record. It is the last resort, since it adds a share of whole-day totals.
  const { api, recordType, origin } = feed
  const request = { recordType, timeRangeFilter: between(session), dataOriginFilter: [origin] }
  return totalOf(await api.aggregateRecord(request))
}

/** Each session's total, by its id. Totals go into `memory` as they are found, so a stopped read loses none. */
export async function readSessionTotals(
  feed: Feed,
  sessions: Session[],
  memory: TotalsMemory,
): Promise<Map<string, number | undefined>> {
  const totals = new Map(sessions.map(session => [session.id, memory.get(feed.recordType, session)]))

  function keep(session: Session, total: number): void {
    totals.set(session.id, total)
    memory.set(feed.recordType, session, total)
  }

  /** Most apps write one record for a workout, so one page serves hundreds. Gives the sessions that are left. */
  async function readTogether(group: Session[]): Promise<Session[]> {
    if (group.length === 0)
      return []
    const span = { start: group[0].start, end: Math.max(...group.map(session => session.end)) }
    const page = await readPage(feed, span, { pageSize: PAGE_SIZE, ascendingOrder: true })
    if (!page) {
      const half = Math.ceil(group.length / 2)
      return half < SESSIONS_PER_PAGE ? group : (await Promise.all(chunk(group, half).map(readTogether))).flat()
    }
    const completeUntil = page.isLast ? Infinity : page.tallies.at(-1)?.start ?? -Infinity
    const [served, rest] = partition(group, session => session.end <= completeUntil)
    served.forEach(session => keep(session, totalFrom(session, page.tallies)))
    return served.length < SESSIONS_PER_PAGE ? rest : readTogether(rest)
  }

  const unread = sessions.filter(session => totals.get(session.id) === undefined).sort(byStart)
  for (const batch of chunk(await readTogether(unread), PARALLEL_SESSIONS))
    await Promise.all(batch.map(async session => keep(session, await readAlone(feed, session))))
  return totals
}
