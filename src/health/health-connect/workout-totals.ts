import chunk from 'lodash/chunk'
import partition from 'lodash/partition'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/calendar'
import { byStart } from '@/core/spans'

import { DAY_TOTAL_OUTSIDE_MS, OWN_BOUNDS_MS, ownTotal, streamTotal, toQuantityRecords } from './quantity-records'
import { readAllPages, readPage } from './queries'

import type { TotalType } from './native-api'
import type { QuantityRecord } from './quantity-records'
import type { Page, RecordQuery } from './queries'
import type { Total, TotalsCache, WorkoutSpan } from './totals-cache'

/** One type of record from one app. Only time ties these records to that app's workouts. */
type AppQuery = RecordQuery<TotalType>

const PAGE_SIZE = 1000
/** After a page that serves fewer workouts than this, the next ones are read one by one. */
const MIN_WORKOUTS_PER_PAGE = 5
/** That many, and four times as many after each further such page. So one holiday does not end the paging. */
const FIRST_BACKOFF = 8
const BACKOFF_FACTOR = 4
/** Of the records before a workout, only the last few can reach into it. */
const RECORDS_BEFORE = 10
/** Long enough for a reply to hold records even where the workout has none, which proves that zero. */
const LOOKBACK_MS = 30 * DAY_MS
const PARALLEL_WORKOUTS = 4

function shareOf(workout: WorkoutSpan, records: QuantityRecord[]): number {
  const share = workout.ownRecordOnly ? 0 : streamTotal(workout, records)
  return share >= workout.minShare ? share : 0
}

function totalFrom(workout: WorkoutSpan, records: QuantityRecord[], { endsEmpty }: Page<TotalType>): Total {
  return { value: ownTotal(workout, records) ?? shareOf(workout, records), unproven: endsEmpty }
}

function reachesBack({ records }: Page<TotalType>, instant: number): boolean {
  return records.some(record => Date.parse(record.startTime) < instant)
}

/** Reads backwards from the workout's end. One call holds a record for each minute, and finer records take two. */
async function readStream(query: AppQuery, workout: WorkoutSpan): Promise<Page<TotalType> | null> {
  const { start } = workout
  // Where only the workout's own record counts, nothing that starts later matters.
  const end = workout.ownRecordOnly ? start + OWN_BOUNDS_MS + 1 : workout.end
  const pageSize = Math.min(PAGE_SIZE, Math.ceil((end - start) / MINUTE_MS) + RECORDS_BEFORE)
  const page = await readPage(query, { start: start - LOOKBACK_MS, end }, { pageSize, ascendingOrder: false })
  if (page && (!page.pageToken || reachesBack(page, start - OWN_BOUNDS_MS)))
    return page
  // The records are finer than a minute, or one of them is malformed.
  const fromHourBefore = await readAllPages(query, { start: start - HOUR_MS, end })
  if (page || !fromHourBefore || reachesBack(fromHourBefore, start + OWN_BOUNDS_MS))
    return fromHourBefore
  // The malformed record is older than that hour, but nothing else covers the workout's start, so it may matter.
  return readAllPages(query, { start: start - DAY_TOTAL_OUTSIDE_MS, end })
}

async function readAlone(query: AppQuery, workout: WorkoutSpan): Promise<Total> {
  const stream = await readStream(query, workout)
  if (stream)
    return totalFrom(workout, toQuantityRecords(stream.records), stream)
  // Beside a malformed record, only the workout's own is sure to be its whole total.
  const nearStart = { start: workout.start - OWN_BOUNDS_MS, end: workout.start + OWN_BOUNDS_MS + 1 }
  const page = await readAllPages(query, nearStart)
  const records = toQuantityRecords(page?.records ?? [])
  const isKnown = page && (workout.ownRecordOnly || ownTotal(workout, records) !== undefined)
  return isKnown ? totalFrom(workout, records, page) : { value: null, unproven: page?.endsEmpty }
}

/** Each workout's total, by its id. Totals go into `cache` as they are found, so a stopped read loses none. */
export async function readWorkoutTotals(
  query: AppQuery,
  workouts: WorkoutSpan[],
  cache: TotalsCache,
): Promise<Map<string, Total | undefined>> {
  const totals = new Map(workouts.map(workout => [workout.id, cache.get(query.recordType, workout)]))

  function save(workout: WorkoutSpan, total: Total): void {
    totals.set(workout.id, total)
    cache.set(query.recordType, workout, total)
  }

  async function readOneByOne(group: WorkoutSpan[]): Promise<void> {
    for (const batch of chunk(group, PARALLEL_WORKOUTS))
      await Promise.all(batch.map(async workout => save(workout, await readAlone(query, workout))))
  }

  /** Most apps write one record for a workout, so one page serves hundreds. */
  async function readTogether(group: WorkoutSpan[], backoff = FIRST_BACKOFF): Promise<void> {
    if (group.length === 0)
      return
    const span = { start: group[0].start - DAY_TOTAL_OUTSIDE_MS, end: Math.max(...group.map(({ end }) => end)) }
    const page = await readPage(query, span, { pageSize: PAGE_SIZE })
    if (!page) {
      if (group.length <= 2 * backoff)
        return readOneByOne(group)
      for (const half of chunk(group, Math.ceil(group.length / 2)))
        await readTogether(half, backoff)
      return
    }
    const records = toQuantityRecords(page.records)
    const completeUntil = page.pageToken ? records.at(-1)?.start ?? -Infinity : Infinity
    const [served, rest] = partition(group, workout => workout.end <= completeUntil)
    served.forEach(workout => save(workout, totalFrom(workout, records, page)))
    if (served.length >= MIN_WORKOUTS_PER_PAGE)
      return readTogether(rest)
    await readOneByOne(rest.slice(0, backoff))
    return readTogether(rest.slice(backoff), backoff * BACKOFF_FACTOR)
  }

  await readTogether(workouts.filter(workout => !totals.get(workout.id)).sort(byStart))
  return totals
}
