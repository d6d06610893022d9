import chunk from 'lodash/chunk'
import partition from 'lodash/partition'

import { HOUR_MS, MINUTE_MS } from '@/core/calendar'
import { byStart, lengthOf } from '@/core/spans'

import { WHOLE_DAY_MS } from '../whole-day'
import { between, readAllPages, totalOf, unlessMalformed } from './native-api'
import { OWN_BOUNDS_MS, ownTotal, streamTotal, toQuantityRecords } from './quantity-records'

import type { HealthConnectApi } from './native-api'
import type { QuantityRecord } from './quantity-records'
import type { TotalsCache, WorkoutSpan } from './totals-cache'
import type { Span } from '@/core/types'

/** One type of record from one app. Only time ties these records to that app's workouts. */
export interface RecordQuery {
  api: HealthConnectApi
  recordType: 'Distance' | 'ActiveCaloriesBurned'
  origin: string
}

const PAGE_SIZE = 1000
/** Where a page would serve fewer workouts than this, they are read one by one. */
const WORKOUTS_PER_PAGE = 20
/** Of the records before a workout, only the last few can reach into it. */
const RECORDS_BEFORE = 10
const PARALLEL_WORKOUTS = 4

function totalFrom(workout: WorkoutSpan, records: QuantityRecord[]): number {
  return ownTotal(workout, records) ?? (workout.ownRecordOnly ? 0 : streamTotal(workout, records))
}

/** A page of the records that can touch a span. It is null if it holds a malformed record. */
async function readPage(
  { api, recordType, origin }: RecordQuery,
  { start, end }: Span,
  options: { pageSize: number, ascendingOrder: boolean },
): Promise<{ records: QuantityRecord[], isLast: boolean } | null> {
  const filters = { timeRangeFilter: between({ start: start - WHOLE_DAY_MS, end }), dataOriginFilter: [origin] }
  const page = await unlessMalformed(api.readRecords(recordType, { ...filters, ...options }))
  return page && { records: toQuantityRecords(page.records), isLast: !page.pageToken }
}

/** Every record that starts in `span`. It is null if one of them is malformed. */
async function readAll({ api, recordType, origin }: RecordQuery, span: Span): Promise<QuantityRecord[] | null> {
  const records = await unlessMalformed(readAllPages(api, recordType, span, [origin]))
  return records && toQuantityRecords(records)
}

/** Reads backwards from the workout's end. One call holds a record for each minute, and finer records take two. */
async function readStream(query: RecordQuery, workout: WorkoutSpan): Promise<QuantityRecord[] | null> {
  const pageSize = Math.min(PAGE_SIZE, Math.ceil(lengthOf(workout) / MINUTE_MS) + RECORDS_BEFORE)
  const page = await readPage(query, workout, { pageSize, ascendingOrder: false })
  if (!page)
    return null
  const reachesStart = page.isLast || page.records[0]?.start < workout.start - OWN_BOUNDS_MS
  return reachesStart ? page.records : readAll(query, { start: workout.start - HOUR_MS, end: workout.end })
}

async function readAlone(query: RecordQuery, workout: WorkoutSpan): Promise<number> {
  const stream = workout.ownRecordOnly ? null : await readStream(query, workout)
  if (stream)
    return totalFrom(workout, stream)
  const nearStart = { start: workout.start - OWN_BOUNDS_MS, end: workout.start + OWN_BOUNDS_MS + 1 }
  const own = ownTotal(workout, await readAll(query, nearStart) ?? [])
  if (own !== undefined || workout.ownRecordOnly)
    return own ?? 0
  // The store can add up past a malformed record. It is the last resort, since it adds a share of whole-day totals.
  const { api, recordType, origin } = query
  const request = { recordType, timeRangeFilter: between(workout), dataOriginFilter: [origin] }
  return totalOf(await api.aggregateRecord(request))
}

/** Each workout's total, by its id. Totals go into `cache` as they are found, so a stopped read loses none. */
export async function readWorkoutTotals(
  query: RecordQuery,
  workouts: WorkoutSpan[],
  cache: TotalsCache,
): Promise<Map<string, number | undefined>> {
  const totals = new Map(workouts.map(workout => [workout.id, cache.get(query.recordType, workout)]))

  function save(workout: WorkoutSpan, total: number): void {
    totals.set(workout.id, total)
    cache.set(query.recordType, workout, total)
  }

  /** Most apps write one record for a workout, so one page serves hundreds. Gives the workouts that are left. */
  async function readTogether(group: WorkoutSpan[]): Promise<WorkoutSpan[]> {
    if (group.length === 0)
      return []
    const span = { start: group[0].start, end: Math.max(...group.map(workout => workout.end)) }
    const page = await readPage(query, span, { pageSize: PAGE_SIZE, ascendingOrder: true })
    if (!page) {
      const half = Math.ceil(group.length / 2)
      return half < WORKOUTS_PER_PAGE ? group : (await Promise.all(chunk(group, half).map(readTogether))).flat()
    }
    const completeUntil = page.isLast ? Infinity : page.records.at(-1)?.start ?? -Infinity
    const [served, rest] = partition(group, workout => workout.end <= completeUntil)
    served.forEach(workout => save(workout, totalFrom(workout, page.records)))
    return served.length < WORKOUTS_PER_PAGE ? rest : readTogether(rest)
  }

  const unread = workouts.filter(workout => totals.get(workout.id) === undefined).sort(byStart)
  for (const batch of chunk(await readTogether(unread), PARALLEL_WORKOUTS))
    await Promise.all(batch.map(async workout => save(workout, await readAlone(query, workout))))
  return totals
}
