import sortBy from 'lodash/sortBy'
import union from 'lodash/union'

import { MINUTE_MS } from '@/core/calendar'
import { lengthOf, mergeSpans, subtractSpans } from '@/core/spans'

import { between, originOf, spanOf } from './native-api'
import { isIncluded } from './origins'
import { readAllPages, readOrigins, unlessMalformed } from './queries'

import type { NativeRecord } from './native-api'
import type { RecordQuery } from './queries'
import type { Span } from '@/core/types'

type SessionType = 'ExerciseSession' | 'SleepSession'

/** For each range that holds malformed records: the spans in which they start, and the calls spent to find those. */
export type Searches = Map<string, { rejected: Span[], calls: number }>

interface SessionQuery<Type extends SessionType> extends RecordQuery<Type> {
  span: Span
  excluded: readonly string[]
  searches: Searches
}

interface Sessions<Type extends SessionType> {
  records: NativeRecord<Type>[]
  /** Where a malformed record starts. */
  lost: Span[]
}

/** Halving two years down to a minute takes 40 calls for one malformed record. With many, the lost spans stay wider. */
export const MAX_SEARCH_CALLS = 300
const MIN_SEARCH_SPAN_MS = MINUTE_MS

/** Reads around the spans that an earlier search found, and halves each rejected span, widest first. */
async function narrowByTime<Type extends SessionType>(query: SessionQuery<Type>): Promise<Sessions<Type>> {
  const { api, recordType, span, searches } = query
  const key = `${recordType} ${span.start} ${span.end}`
  const records: NativeRecord<Type>[] = []
  let { rejected, calls } = searches.get(key) ?? { rejected: [], calls: 0 }

  /** Gives the parts that the store rejects. */
  async function read(parts: Span[]): Promise<Span[]> {
    const replies = await Promise.all(parts.map(part => readAllPages(query, part)))
    records.push(...replies.flatMap(reply => reply?.records ?? []))
    return parts.filter((_, index) => !replies[index])
  }

  const newlyRejected = await read(subtractSpans(span, mergeSpans(rejected)))
  if (newlyRejected.length > 0) {
    // A store that rejects even a range without records is failing, and no record is to blame.
    await api.readRecords(recordType, { timeRangeFilter: between({ start: 0, end: 1 }), pageSize: 1 })
    rejected = [...rejected, ...newlyRejected]
    calls = 0
  }
  while (calls < MAX_SEARCH_CALLS && rejected.some(part => lengthOf(part) > MIN_SEARCH_SPAN_MS)) {
    const [{ start, end }, ...narrower] = sortBy(rejected, part => -lengthOf(part))
    const middle = Math.floor((start + end) / 2)
    rejected = [...narrower, ...await read([{ start, end: middle }, { start: middle, end }])]
    calls += 2
    searches.set(key, { rejected, calls })
  }
  return { records, lost: mergeSpans(rejected) }
}

/** Every session that starts in the span and can be read. One malformed record rejects its whole page. */
export async function readSessions<Type extends SessionType>(query: SessionQuery<Type>): Promise<Sessions<Type>> {
  const { records, lost } = await narrowByTime(query)
  if (lost.length === 0)
    return { records, lost }

  // Other apps' records in the lost spans can still be read app by app.
  const reach = { start: lost[0].start, end: lost[lost.length - 1].end }
  const originsInReach = await unlessMalformed(readOrigins(query, reach))
  const origins = union(records.map(originOf), originsInReach)
  const replies = await Promise.all(origins.map(origin => readAllPages({ ...query, origins: [origin] }, reach)))
  const recovered = replies.flatMap(reply => reply?.records ?? []).filter((record) => {
    const { start } = spanOf(record)
    return lost.some(span => start >= span.start && start < span.end)
  })
  // What only excluded apps lose is no loss.
  const culprits = origins.filter((_, index) => !replies[index])
  const harmless = culprits.length > 0 && !culprits.some(origin => isIncluded(origin, query.excluded))
  return { records: [...records, ...recovered], lost: harmless ? [] : lost }
}
