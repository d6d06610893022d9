import chunk from 'lodash/chunk'
import partition from 'lodash/partition'

import { byStart, lengthOf } from '@/core/spans'

import { isWholeDay, WHOLE_DAY_MS } from '../whole-day'
import { OWN_BOUNDS_MS, ownTotal, streamTotal, toAmounts } from './amounts'
import { between, readAllPages, totalOf, unlessMalformed } from './native-api'

import type { Amount } from './amounts'
import type { HealthConnectApi } from './native-api'
import type { Span } from '@/core/types'

interface Session extends Span {
  /** It takes nothing from records that only overlap it. */
  ownRecordOnly: boolean
  found: (total: number) => void
}

/** One type of record from one app, and that app's sessions. The two are tied only by time. */
export interface Feed {
  api: HealthConnectApi
  recordType: 'Distance' | 'ActiveCaloriesBurned'
  origin: string
  sessions: Session[]
}

interface Page {
  amounts: Amount[]
  /** It holds every record that starts before this. */
  completeUntil: number
}

/** How an app writes, going by a page of its records. */
interface WritingPattern {
  typicalMs: number
  longestMs: number
  writesWholeDays: boolean
}

/** More than a day of records by the minute, so that a page shows any whole-day total among them. */
const PAGE_SIZE = 2000
/** Reading a session by itself costs up to this many records, so pages are worth it only while they cost fewer. */
const RECORDS_PER_SESSION = 50
/** A session may cost two calls. When both of its feeds are dense, each has only one, and must get further with it. */
const RECORDS_FOR_ONE_CALL = 125
/** Enough to find a few malformed records by halving. An app that writes more has its sessions read one by one. */
const REJECTED_PAGES = 24
/** Of the records before a session, only the last few can reach into it. */
const RECORDS_BEFORE = 5
const SESSIONS_AT_ONCE = 4

function around({ start, end }: Span, lookBackMs: number): Span {
  return { start: start - Math.max(lookBackMs, OWN_BOUNDS_MS), end: end + OWN_BOUNDS_MS + 1 }
}

function totalFrom(session: Session, amounts: Amount[]): number {
  return ownTotal(session, amounts) ?? (session.ownRecordOnly ? 0 : streamTotal(session, amounts))
}

/** Null if it holds a malformed record. */
async function readPage({ api, recordType, origin }: Feed, span: Span, pageSize: number, ascendingOrder = true): Promise<Page | null> {
  const page = await unlessMalformed(api.readRecords(recordType, { timeRangeFilter: between(span), dataOriginFilter: [origin], pageSize, ascendingOrder }))
  if (!page)
    return null
  const amounts = toAmounts(page.records)
  return { amounts, completeUntil: page.pageToken ? amounts.at(-1)?.start ?? -Infinity : Infinity }
}

function patternOf(sample: Amount[]): WritingPattern {
  const lengths = sample.filter(amount => !isWholeDay(amount)).map(lengthOf).sort((a, b) => a - b)
  return { typicalMs: lengths[lengths.length >> 1] ?? 0, longestMs: lengths.at(-1) ?? 0, writesWholeDays: lengths.length < sample.length }
}

/** Finds totals from pages that span many sessions, while that is cheap. Gives the sessions that are left. */
async function readByPages(feed: Feed): Promise<{ left: Session[], pattern: WritingPattern }> {
  let sample: Amount[] = []
  let dense = false
  let rejected = 0

  async function settle(sessions: Session[]): Promise<Session[]> {
    if (sessions.length === 0 || dense || rejected >= REJECTED_PAGES)
      return sessions
    const all = { start: sessions[0].start, end: Math.max(...sessions.map(session => session.end)) }
    const page = await readPage(feed, around(all, WHOLE_DAY_MS), PAGE_SIZE)
    if (!page) {
      const half = sessions.length >> 1
      rejected++
      return half === 0 ? sessions : [...await settle(sessions.slice(0, half)), ...await settle(sessions.slice(half))]
    }
    const [covered, rest] = partition(sessions, session => session.end <= page.completeUntil)
    covered.forEach(session => session.found(totalFrom(session, page.amounts)))
    sample = page.amounts.length >= sample.length ? page.amounts : sample
    dense = rest.length > 0 && covered.length * RECORDS_PER_SESSION < PAGE_SIZE
    return settle(rest)
  }

  const left = await settle([...feed.sessions].sort(byStart))
  return { left, pattern: patternOf(sample) }
}

/** From every record around the session, however many there are. Null if one is malformed. */
async function readInFull({ api, recordType, origin }: Feed, session: Session, pattern: WritingPattern): Promise<number | null> {
  const records = await unlessMalformed(readAllPages(api, recordType, around(session, pattern.longestMs), [origin]))
  return records && totalFrom(session, toAmounts(records))
}

async function readOwnTotal(feed: Feed, session: Session): Promise<number | undefined> {
  const page = await readPage(feed, around({ start: session.start, end: session.start }, 0), RECORDS_FOR_ONE_CALL)
  return ownTotal(session, page?.amounts ?? [])
}

/** The store adds up the stream, but knows nothing of own records or whole-day totals. */
async function readAggregate({ api, recordType, origin }: Feed, session: Session): Promise<number> {
  return totalOf(await api.aggregateRecord({ recordType, timeRangeFilter: between(session), dataOriginFilter: [origin] }))
}

/** For a stream that a small page cannot hold. */
async function readLongStream(feed: Feed, session: Session, pattern: WritingPattern): Promise<number> {
  // An aggregate would add a share of a day's total. It gives nothing for an app that is off the store's priority list.
  const aggregate = pattern.writesWholeDays ? 0 : await readAggregate(feed, session)
  return aggregate || (await readInFull(feed, session, pattern) ?? readAggregate(feed, session))
}

/** One small page shows whether the session has its own record, and often holds all of its stream. */
async function readAlone(feed: Feed, session: Session, pattern: WritingPattern, pageSize: number): Promise<number> {
  if (session.ownRecordOnly)
    return await readOwnTotal(feed, session) ?? 0
  const span = around(session, pattern.typicalMs)
  const page = await readPage(feed, span, pageSize)
  if (!page)
    return await readOwnTotal(feed, session) ?? readAggregate(feed, session)
  const own = ownTotal(session, page.amounts)
  if (own !== undefined)
    return own
  if (page.completeUntil < session.end)
    return readLongStream(feed, session, pattern)
  if (page.amounts[0]?.start <= session.start)
    return streamTotal(session, page.amounts)
  // The page begins after the session does, so a longer record may still reach in.
  const before = await readPage(feed, { start: span.start - WHOLE_DAY_MS, end: span.start }, RECORDS_BEFORE, false)
  return streamTotal(session, [...before?.amounts ?? [], ...page.amounts])
}

/** Tells each session of one app's feeds its total, for as few calls and records as that app's way of writing allows. */
export async function readSessionTotals(feeds: Feed[]): Promise<void> {
  const paged = await Promise.all(feeds.map(async feed => ({ feed, ...await readByPages(feed) })))
  const unfinished = paged.filter(({ left }) => left.length > 0)
  const pageSize = unfinished.length > 1 ? RECORDS_FOR_ONE_CALL : RECORDS_PER_SESSION
  for (const { feed, left, pattern } of unfinished) {
    for (const batch of chunk(left, SESSIONS_AT_ONCE))
      await Promise.all(batch.map(async session => session.found(await readAlone(feed, session, pattern, pageSize))))
  }
}
