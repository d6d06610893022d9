import { format } from 'date-fns/format'
import range from 'lodash/range'

import { METRES_PER_MILE } from '@/core/units'
import { mergeQuantities } from '@/health/fake/merge-quantities'
import { TYPE_BY_ACTIVITY_ID } from '@/health/healthkit/activity-ids'

import type { HealthWorkout, QuantityKind, Span } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'
import type { HealthKitModule, NativeBucket, NativeCallback, NativeRange, NativeWorkout } from '@/health/healthkit/native-module'

const SLEEP_VALUES = { inBed: 'INBED', awake: 'AWAKE', asleepUnspecified: 'ASLEEP', asleepCore: 'CORE', asleepDeep: 'DEEP', asleepREM: 'REM' }

function nativeTime(instant: number): string {
  return Number.isNaN(instant) ? 'not a time' : format(instant, 'yyyy-MM-dd\'T\'HH:mm:ss.SSSxx')
}

function spanOf({ startDate, endDate }: NativeRange): Span {
  if (![startDate, endDate].every(date => /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(date)))
    throw new Error('The native parser would give nil, and the query would lose its filter')
  return { start: Date.parse(startDate), end: Date.parse(endDate) }
}

/** A history's workout can carry `native`, to override fields of its reply. */
function toNative(workout: HealthWorkout & { native?: object }): NativeWorkout {
  const { id, sourceId, sourceName } = workout
  return {
    id,
    sourceId,
    sourceName,
    activityId: [...TYPE_BY_ACTIVITY_ID].find(([, type]) => type === workout.activityType)?.[0] ?? 3000,
    start: nativeTime(workout.start),
    end: nativeTime(workout.end),
    duration: workout.durationSec,
    distance: (workout.distanceM ?? 0) / METRES_PER_MILE,
    calories: workout.energyKcal ?? 0,
    device: workout.isFromWatch ? 'Watch6,1' : 'iPhone15,2',
    ...workout.native,
  }
}

/** Replies as the patched react-native-health does, going by its Objective-C. */
export class HealthKitStandIn implements HealthKitModule {
  calls: { name: string, options: object }[] = []
  /** The calls that fail as they do on a locked phone. */
  locked: string[] = []
  private asked = false
  private readonly history: HealthHistory
  private readonly now: number

  constructor(history: HealthHistory, now: number) {
    this.history = history
    this.now = now
  }

  initHealthKit: HealthKitModule['initHealthKit'] = (options, callback) => {
    this.asked = true
    this.reply('initHealthKit', options, callback, () => true)
  }

  getAnchoredWorkouts: HealthKitModule['getAnchoredWorkouts'] = (options, callback) => this.reply('getAnchoredWorkouts', options, callback, () => (
    { anchor: 'YnBsaXN0', data: this.startingIn(this.history.workouts, options).map(toNative).reverse() }
  ))

  getSleepSamples: HealthKitModule['getSleepSamples'] = (options, callback) => this.reply('getSleepSamples', options, callback, () =>
    this.startingIn(this.history.sleep, options).sort((a, b) => b.end - a.end).map(({ start, end, stage, sourceId }) => (
      { value: SLEEP_VALUES[stage] ?? 'UNKNOWN', startDate: nativeTime(start), endDate: nativeTime(end), ...this.source(sourceId) }
    )))

  getDailyStepCountSamples: HealthKitModule['getDailyStepCountSamples'] = (options, callback) =>
    this.reply('getDailyStepCountSamples', options, callback, () => this.statistics('steps', options))

  getActiveEnergyBurned: HealthKitModule['getActiveEnergyBurned'] = (options, callback) =>
    this.reply('getActiveEnergyBurned', options, callback, () => this.statistics('activeEnergy', options))

  private source(sourceId: string): { sourceId: string, sourceName: string } {
    return { sourceId, sourceName: this.history.sources.find(({ id }) => id === sourceId)?.name ?? sourceId }
  }

  private startingIn<Row extends Span>(rows: Row[], options: NativeRange): Row[] {
    const { start, end } = spanOf(options)
    return rows.filter(row => row.start >= start && row.start < Math.min(end, this.now))
  }

  /** Buckets run from `startDate` in fixed minutes, through the one that holds `endDate`. Empty ones are left out. */
  private statistics(kind: QuantityKind, { period = 60, ...dates }: NativeRange & { period?: number }): NativeBucket[] {
    if (!Number.isInteger(period) || period < 1)
      throw new Error('The period is read as a whole number of minutes')
    const { start, end } = spanOf(dates)
    const buckets = range(start, end + 1, period * 60_000).map(from => ({ start: from, end: from + period * 60_000 }))
    const samples = this.history.quantities.filter(sample => sample.kind === kind && sample.end >= start && sample.start <= end && sample.start < this.now)
    const ids = this.history.sources.map(({ id }) => id)
    const merged = mergeQuantities(samples, ids, buckets)
    const own = ids.map(id => mergeQuantities(samples, [id], buckets))
    return buckets.map((bucket, index) => ({
      value: merged[index],
      startDate: nativeTime(bucket.start),
      endDate: nativeTime(bucket.end),
      metadata: ids.map((id, source) => ({ ...this.source(id), quantity: own[source][index] })).filter(({ quantity }) => quantity !== 0),
    })).filter(bucket => bucket.metadata.length > 0).reverse()
  }

  private reply<Reply>(name: string, options: object, callback: NativeCallback<Reply>, answer: () => Reply): void {
    this.calls.push({ name, options })
    const failure = this.locked.includes(name) ? 'Protected health data is inaccessible' : !this.asked && 'Authorization not determined'
    const reply = answer()
    queueMicrotask(() => failure ? callback({ message: failure }, undefined as Reply) : callback(null, reply))
  }
}
