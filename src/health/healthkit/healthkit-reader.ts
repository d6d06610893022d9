import uniqBy from 'lodash/uniqBy'

import { METRES_PER_MILE } from '@/core/units'

import { OPEN_ACCESS } from '../health-reader'
import { checkedWorkouts, isValidSpan } from '../record-checks'
import { TYPE_BY_ACTIVITY_ID } from './activity-ids'
import { readDailyTotals } from './daily-totals'
import { ask, nativeRange, parseNativeTime } from './native-module'

import type { HealthReader } from '../health-reader'
import type { QueryBuckets } from './daily-totals'
import type { HealthKitModule, NativeCallback, NativeSleep, NativeSource, NativeWorkout } from './native-module'
import type { HealthWorkout, QuantityKind, SleepSample, SleepStage, Span } from '@/core/types'

/** The library skips a misspelt name without a word. */
const READ_TYPES = ['Workout', 'StepCount', 'ActiveEnergyBurned', 'DistanceWalkingRunning', 'DistanceCycling', 'DistanceSwimming', 'SleepAnalysis']
const STATISTICS_CALLS = { steps: 'getDailyStepCountSamples', activeEnergy: 'getActiveEnergyBurned' } as const
const MINUTES_PER_WEEK = 7 * 24 * 60

const STAGES = new Map<string, SleepStage>([
  ['INBED', 'inBed'],
  ['AWAKE', 'awake'],
  ['ASLEEP', 'asleepUnspecified'],
  ['CORE', 'asleepCore'],
  ['DEEP', 'asleepDeep'],
  ['REM', 'asleepREM'],
])

function toWorkout(row: NativeWorkout): HealthWorkout {
  return {
    id: row.id,
    activityType: TYPE_BY_ACTIVITY_ID.get(row.activityId) ?? 'other',
    start: parseNativeTime(row.start),
    end: parseNativeTime(row.end),
    durationSec: row.duration,
    distanceM: row.distance * METRES_PER_MILE,
    energyKcal: row.calories,
    sourceId: row.sourceId,
    sourceName: row.sourceName,
    // Source names are the user's own, and a watch's id looks like a phone's.
    isFromWatch: row.device.startsWith('Watch'),
  }
}

function toSleepSamples(rows: NativeSleep[], excluded: readonly string[]): SleepSample[] {
  const samples: SleepSample[] = []
  for (const { value, startDate, endDate, sourceId } of rows) {
    const stage = STAGES.get(value)
    if (stage && !excluded.includes(sourceId))
      samples.push({ start: parseNativeTime(startDate), end: parseNativeTime(endDate), stage, sourceId })
  }
  return samples.filter(isValidSpan)
}

export function createHealthKitReader(native: HealthKitModule, now: () => number): HealthReader {
  let request: Promise<unknown> | undefined

  /** A query fails until access has been asked for, as after restoring a backup. The sheet shows only while unanswered. */
  async function requestRead(): Promise<void> {
    request ??= ask(reply => native.initHealthKit({ permissions: { read: READ_TYPES, write: [] } }, reply))
    await request.catch((error: Error) => {
      request = undefined
      throw error
    })
  }

  async function query<Reply>(send: (callback: NativeCallback<Reply>) => void): Promise<Reply> {
    await requestRead()
    return ask(send)
  }

  async function workoutRows(span: Span): Promise<NativeWorkout[]> {
    return (await query<{ data: NativeWorkout[] }>(reply => native.getAnchoredWorkouts(nativeRange(span), reply))).data
  }

  function sleepRows(span: Span): Promise<NativeSleep[]> {
    return query(reply => native.getSleepSamples(nativeRange(span), reply))
  }

  function statistics(kind: QuantityKind): QueryBuckets {
    return (span, period) => query(reply => native[STATISTICS_CALLS[kind]]({ ...nativeRange(span), period }, reply))
  }

  return {
    requestRead,
    getAccess: async () => OPEN_ACCESS,
    getWorkouts: async (start, end) => checkedWorkouts((await workoutRows({ start, end })).map(toWorkout)),
    getDailyQuantity: (kind, start, end, excluded) => readDailyTotals(statistics(kind), { start, end }, excluded),
    getSleepSamples: async (start, end, excluded) => toSleepSamples(await sleepRows({ start, end }), excluded),

    // The library has no query for sources.
    async listSources(since) {
      const span = { start: since, end: now() }
      const writers = async (kind: QuantityKind): Promise<NativeSource[]> => (await statistics(kind)(span, MINUTES_PER_WEEK)).flatMap(bucket => bucket.metadata)
      const rows: NativeSource[][] = await Promise.all([workoutRows(span), sleepRows(span), writers('steps'), writers('activeEnergy')])
      return uniqBy(rows.flat(), row => row.sourceId).map(row => ({ id: row.sourceId, name: row.sourceName }))
    },
  }
}
