import uniq from 'lodash/uniq'

import { MINUTE_MS } from '@/core/calendar'
import { lengthOf, mergeSpans } from '@/core/spans'

import { between, originOf, readAllPages, readOrigins, spanOf, unlessMalformed } from './native-api'
import { isKept } from './origins'

import type { HealthConnectApi, NativeRecord } from './native-api'
import type { Span } from '@/core/types'

type SessionType = 'ExerciseSession' | 'SleepSession'

interface Sessions<Type extends SessionType> {
  records: NativeRecord<Type>[]
  /** Where a malformed record starts. */
  lost: Span[]
}

/** Halving two years down to a minute takes 40 calls for one malformed record. With many, the spans lost stay wider. */
export const NARROWING_CALLS = 300
const NARROWEST_MS = MINUTE_MS

/** Halves each rejected span, widest first. */
async function narrowByTime<Type extends SessionType>(api: HealthConnectApi, type: Type, span: Span): Promise<Sessions<Type>> {
  const records: NativeRecord<Type>[] = []
  const rejected = [span]
  for (let calls = 0; calls < NARROWING_CALLS && rejected.length > 0 && lengthOf(rejected[0]) > NARROWEST_MS; calls += 2) {
    const [{ start, end }] = rejected.splice(0, 1)
    const middle = Math.floor((start + end) / 2)
    await Promise.all([{ start, end: middle }, { start: middle, end }].map(async (half) => {
      const found = await unlessMalformed(readAllPages(api, type, half))
      if (found)
        records.push(...found)
      else
        rejected.push(half)
    }))
  }
  return { records, lost: mergeSpans(rejected) }
}

/** Other apps' records in the lost spans can still be read app by app. What only excluded apps lose is no loss. */
async function narrowByOrigin<Type extends SessionType>(api: HealthConnectApi, type: Type, { records, lost }: Sessions<Type>, excluded: readonly string[]): Promise<Sessions<Type>> {
  const reach = { start: lost[0].start, end: lost[lost.length - 1].end }
  const origins = uniq([...records.map(originOf), ...await unlessMalformed(readOrigins(api, type, reach)) ?? []])
  const replies = await Promise.all(origins.map(origin => unlessMalformed(readAllPages(api, type, reach, [origin]))))
  const culprits = origins.filter((_, index) => !replies[index])
  const recovered = replies.flatMap(reply => reply ?? []).filter((record) => {
    const { start } = spanOf(record)
    return lost.some(span => start >= span.start && start < span.end)
  })
  const harmless = culprits.length > 0 && !culprits.some(origin => isKept(origin, excluded))
  return { records: [...records, ...recovered], lost: harmless ? [] : lost }
}

/** Every session that starts in `span` and can be read. One malformed record rejects its page, so it is narrowed down and left out. */
export async function readSessions<Type extends SessionType>(api: HealthConnectApi, type: Type, span: Span, excluded: readonly string[]): Promise<Sessions<Type>> {
  const records = await unlessMalformed(readAllPages(api, type, span))
  if (records)
    return { records, lost: [] }
  // A store that rejects even a range without records is failing, and no record is to blame.
  await api.readRecords(type, { timeRangeFilter: between({ start: 0, end: 1 }), pageSize: 1 })
  const narrowed = await narrowByTime(api, type, span)
  return narrowed.lost.length > 0 ? narrowByOrigin(api, type, narrowed, excluded) : narrowed
}
