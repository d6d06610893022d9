import differenceBy from 'lodash/differenceBy'
import groupBy from 'lodash/groupBy'

import { HOUR_MS } from '@/core/calendar'
import { byStart } from '@/core/spans'
import { TYPE_BY_EXERCISE_CODE } from '@/health/health-connect/exercise-types'

import type { HealthWorkout, SleepSample, Span } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'
import type { ReadableType } from '@/health/health-connect/native-api'

export interface StoredRecord extends Span {
  sourceId: string
  value: number
  /** When the store received it. By default, as it ended. */
  written?: number
  /** The native side cannot construct it, which rejects any page that holds it. */
  malformed?: boolean
  /** The reply's fields besides its times. */
  fields: { metadata?: object } & Record<string, unknown>
}

const STAGE_CODES = { awake: 1, asleepUnspecified: 2, asleepCore: 4, asleepDeep: 5, asleepREM: 6, inBed: 7 }

/** As Java's Instant prints it: no fraction when that is zero. */
function nativeTime(instant: number): string {
  return Number.isNaN(instant) ? 'not a time' : new Date(instant).toISOString().replace('.000', '')
}

export function nativeTimes({ start, end }: Span): { startTime: string, endTime: string } {
  return { startTime: nativeTime(start), endTime: nativeTime(end) }
}

export function amountRecord({ start, end, sourceId }: Span & { sourceId: string }, value: number): StoredRecord {
  const energy = { inKilocalories: value, inCalories: value * 1000 }
  return { start, end, sourceId, value, fields: { count: value, distance: { inMeters: value }, energy } }
}

function exerciseSession(workout: HealthWorkout & { native?: object }): StoredRecord {
  const pause = { start: workout.start + workout.durationSec * 1000, end: workout.end }
  const isPaused = pause.start >= workout.start && pause.end > pause.start
  return {
    ...amountRecord(workout, 0),
    fields: {
      exerciseType: [...TYPE_BY_EXERCISE_CODE].find(([, type]) => type === workout.activityType)?.[0] ?? 0,
      segments: isPaused ? [{ ...nativeTimes(pause), segmentType: 39 }] : [],
      metadata: { id: workout.id, device: workout.isFromWatch ? { type: 1 } : null },
      ...workout.native,
    },
  }
}

/** One source's samples make one session until two hours pass without any. */
function sleepSessions(samples: SleepSample[]): StoredRecord[] {
  const nights: SleepSample[][] = []
  samples.sort(byStart).forEach((sample, index) => {
    if (index === 0 || sample.start - samples[index - 1].end > 2 * HOUR_MS)
      nights.push([])
    nights[nights.length - 1].push(sample)
  })
  return nights.map(stages => ({
    ...amountRecord({ ...stages[0], end: Math.max(...stages.map(stage => stage.end)) }, 0),
    fields: { stages: stages.map(stage => ({ ...nativeTimes(stage), stage: STAGE_CODES[stage.stage] ?? 0 })) },
  }))
}

/** A history as Health Connect holds it: a workout's distance and energy are records of their own. */
export function toStoredRecords({ workouts, quantities, sleep }: HealthHistory): Record<ReadableType, StoredRecord[]> {
  const ofKind = (kind: string): StoredRecord[] =>
    quantities.filter(sample => sample.kind === kind).map(sample => amountRecord(sample, sample.value))
  const ofWorkouts = (field: 'distanceM' | 'energyKcal'): StoredRecord[] =>
    workouts.flatMap(workout => workout[field] === null ? [] : amountRecord(workout, workout[field]))
  const boundsOf = ({ sourceId, start, end }: StoredRecord): string => `${sourceId} ${start} ${end}`
  const energy = ofKind('activeEnergy')
  return {
    ExerciseSession: workouts.map(exerciseSession),
    Distance: ofWorkouts('distanceM'),
    ActiveCaloriesBurned: [...energy, ...differenceBy(ofWorkouts('energyKcal'), energy, boundsOf)],
    Steps: ofKind('steps'),
    SleepSession: Object.values(groupBy(sleep, sample => sample.sourceId)).flatMap(sleepSessions),
  }
}
