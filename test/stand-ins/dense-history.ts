import range from 'lodash/range'

import { dailyInstants, HOUR_MS, MINUTE_MS } from '@/core/calendar'

import { measureRecord } from './health-connect-records'

import type { StoredRecord } from './health-connect-records'
import type { HealthWorkout, QuantitySample, SleepSample } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'

export const DENSE_APP = { id: 'dense', name: 'Dense' }
export const METRES_A_MINUTE = 150

/** By weekday. */
const ROUTINE: Partial<Record<number, [activityType: string, minutes: number]>> = { 1: ['running', 35], 3: ['strengthTraining', 50], 4: ['running', 60], 6: ['cycling', 95] }

export interface DenseHistory {
  history: HealthHistory
  /** 600 records a day, one for each minute from 08:00. */
  stream: StoredRecord[]
  /** The last evening. */
  now: number
}

/** 2023 and 2024 from an app that writes by the minute, with four workouts a week. A phone counts steps too. */
export function denseHistory(): DenseHistory {
  const days = dailyInstants(new Date(2023, 0, 1).getTime(), 731, 8)
  const sourceId = DENSE_APP.id
  const workouts = days.flatMap((morning): HealthWorkout[] => {
    const [activityType, minutes] = ROUTINE[new Date(morning).getDay()] ?? []
    const start = morning + 4 * HOUR_MS + 20_000
    return activityType && minutes
      ? [{ id: `w${morning}`, activityType, start, end: start + minutes * MINUTE_MS, durationSec: minutes * 60, distanceM: null, energyKcal: minutes * 8, sourceId, sourceName: DENSE_APP.name, isFromWatch: true }]
      : []
  })
  const quantities = days.flatMap(start => [sourceId, 'phone'].map((id): QuantitySample => ({ kind: 'steps', start, end: start + 10 * HOUR_MS, value: 9000, sourceId: id })))
  const sleep = days.map((morning): SleepSample => ({ start: morning - 9 * HOUR_MS, end: morning - 2 * HOUR_MS, stage: 'asleepCore', sourceId }))
  const { fields } = measureRecord({ start: 0, end: 0, sourceId }, METRES_A_MINUTE)
  return {
    history: { sources: [DENSE_APP, { id: 'phone', name: 'Phone' }], workouts, quantities, sleep },
    stream: days.flatMap(morning => range(morning, morning + 10 * HOUR_MS, MINUTE_MS).map(start => ({ start, end: start + MINUTE_MS, sourceId, value: METRES_A_MINUTE, fields }))),
    now: new Date(2024, 11, 31, 22).getTime(),
  }
}
