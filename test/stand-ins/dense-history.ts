import range from 'lodash/range'

import { dailyInstants, HOUR_MS, MINUTE_MS } from '@/core/calendar'

import { amountRecord } from './health-connect-records'

import type { StoredRecord } from './health-connect-records'
import type { HealthWorkout, QuantitySample, SleepSample } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'

export const DENSE_APP = { id: 'dense', name: 'Dense' }
export const METRES_A_MINUTE = 150

/** By weekday. */
const ROUTINE: Partial<Record<number, { activityType: string, minutes: number }>> = {
  1: { activityType: 'running', minutes: 35 },
  3: { activityType: 'strengthTraining', minutes: 50 },
  4: { activityType: 'running', minutes: 60 },
  6: { activityType: 'cycling', minutes: 95 },
}

export interface DenseHistory {
  history: HealthHistory
  /** The app's records of distance, or of energy. */
  stream: StoredRecord[]
  /** The last evening. */
  now: number
}

function workoutsOn(morning: number, weekday: number): HealthWorkout[] {
  const routine = ROUTINE[weekday]
  if (!routine)
    return []
  const { activityType, minutes } = routine
  const start = morning + 4 * HOUR_MS + 20_000
  const times = { start, end: start + minutes * MINUTE_MS, durationSec: minutes * 60 }
  const source = { sourceId: DENSE_APP.id, sourceName: DENSE_APP.name, isFromWatch: true }
  return [{ id: `w${morning}`, activityType, ...times, distanceM: null, energyKcal: minutes * 8, ...source }]
}

function streamRecords(starts: number[], minutes: number): StoredRecord[] {
  const record = amountRecord({ start: 0, end: 0, sourceId: DENSE_APP.id }, minutes * METRES_A_MINUTE)
  return starts.map(start => ({ ...record, start, end: start + minutes * MINUTE_MS }))
}

/** 08:00 on each day of 2023 and 2024. */
function mornings(): number[] {
  return dailyInstants(new Date(2023, 0, 1).getTime(), 731, 8)
}

/** Adds the app's sleep and steps. A phone counts steps too. */
function twoYearsWith(workouts: HealthWorkout[], stream: StoredRecord[]): DenseHistory {
  const sourceId = DENSE_APP.id
  const quantities = mornings().flatMap(start => [sourceId, 'phone'].map((id): QuantitySample => (
    { kind: 'steps', start, end: start + 10 * HOUR_MS, value: 9000, sourceId: id }
  )))
  const sleep = mornings().map((morning): SleepSample => (
    { start: morning - 9 * HOUR_MS, end: morning - 2 * HOUR_MS, stage: 'asleepCore', sourceId }
  ))
  const sources = [DENSE_APP, { id: 'phone', name: 'Phone' }]
  return { history: { sources, workouts, quantities, sleep }, stream, now: new Date(2024, 11, 31, 22).getTime() }
}

/** Four workouts a week, and a record for each minute from 08:00 to 18:00. */
export function denseHistory(): DenseHistory {
  const workouts = mornings().flatMap(morning => workoutsOn(morning, new Date(morning).getDay()))
  const minutes = mornings().flatMap(morning => range(morning, morning + 10 * HOUR_MS, MINUTE_MS))
  return twoYearsWith(workouts, streamRecords(minutes, 1))
}

/** Thursday's run on every day, and a record for each quarter of an hour, day and night. */
export function dailyTrainerHistory(): DenseHistory {
  const workouts = mornings().flatMap(morning => workoutsOn(morning, 4))
  const quarters = range(new Date(2023, 0, 1).getTime(), new Date(2025, 0, 1).getTime(), 15 * MINUTE_MS)
  return twoYearsWith(workouts, streamRecords(quarters, 15))
}
