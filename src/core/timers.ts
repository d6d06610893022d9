import { takesDistance } from './activity-types'

import type { ActivityType } from './activity-types'
import type { HealthWorkout } from './types'

interface TimerLimit {
  overHours: number
  underKmPerHour: number
}

const SPORT_LIMITS = new Map<string, TimerLimit>([
  ['running', { overHours: 2, underKmPerHour: 2 }],
  ['cycling', { overHours: 6, underKmPerHour: 4 }],
  ['walking', { overHours: 6, underKmPerHour: 1 }],
] satisfies [ActivityType, TimerLimit][])
const OTHER_SPORTS_LIMIT: TimerLimit = { overHours: 24, underKmPerHour: 1 }
/** Also for a type that takes no distance, which may still have that of a few steps. */
const NO_DISTANCE_LIMIT: TimerLimit = { overHours: 10, underKmPerHour: 1 }

/** Whether a record is so long and so slow that its timer must have been left running. An ultra run is only long. */
export function isTimerLeftRunning({ activityType, durationSec, distanceM }: HealthWorkout): boolean {
  const hours = durationSec / 3600
  const { overHours, underKmPerHour } = distanceM !== null && takesDistance(activityType)
    ? SPORT_LIMITS.get(activityType) ?? OTHER_SPORTS_LIMIT
    : NO_DISTANCE_LIMIT
  return hours > overHours && (distanceM ?? 0) / 1000 < hours * underKmPerHour
}
