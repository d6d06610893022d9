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
  /** 600 records a day, one for each minute from 08:00. */
  stream: StoredRecord[]
  /** The last evening. */
  now: number
}

function workoutsOn(morning: number): HealthWorkout[] {
  const routine = ROUTINE[new Date(morning).getDay()]
  if (!routine)
    return []
  const { activityType, minutes } = routine
  const start = morning + 4 * HOUR_MS + 20_000
  const times = { start, end: start + minutes * MINUTE_MS, durationSec: minutes * 60 }
  const source = { sourceId: DENSE_APP.id, sourceName: DENSE_APP.name, isFromWatch: true }
  return [{ id: `w${morning}`, activityType, ...times, distanceM: null, energyKcal: minutes * 8, ...source }]
}

/** 2023 and 2024 from an app that writes by the minute, with four workouts a week. A phone counts steps too. */
export function denseHistory(): DenseHistory {
  const mornings = dailyInstants(new Date(2023, 0, 1).getTime(), 731, 8)
  const sourceId = DENSE_APP.id
  const quantities = mornings.flatMap(start => [sourceId, 'phone'].map((id): QuantitySample => (
    { kind: 'steps', start, end: start + 10 * HOUR_MS, value: 9000, sourceId: id }
  )))
  const sleep = mornings.map((morning): SleepSample => (
    { start: morning - 9 * HOUR_MS, end: morning - 2 * HOUR_MS, stage: 'asleepCore', sourceId }
  ))
  const sources = [DENSE_APP, { id: 'phone', name: 'Phone' }]
  const { fields } = amountRecord({ start: 0, end: 0, sourceId }, METRES_A_MINUTE)
  const minutes = mornings.flatMap(morning => range(morning, morning + 10 * HOUR_MS, MINUTE_MS))
  return {
    history: { sources, workouts: mornings.flatMap(workoutsOn), quantities, sleep },
    stream: minutes.map(start => ({ start, end: start + MINUTE_MS, sourceId, value: METRES_A_MINUTE, fields })),
    now: new Date(2024, 11, 31, 22).getTime(),
  }
}
