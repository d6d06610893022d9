import type { ActivityType } from './activity-types'
import type { HealthWorkout } from './types'

const MAX_HOURS = 24
/** A hike can be this slow all day, but a run, a walk or a ride cannot. */
const STEADY_SPORTS: string[] = ['running', 'walking', 'cycling'] satisfies ActivityType[]
const MAX_STEADY_HOURS = 6
const MIN_METRES_PER_HOUR = 1000

/** Whether a record is so long and so slow that its timer must have been left running. An ultra run is only long. */
export function isTimerLeftRunning({ activityType, durationSec, distanceM }: HealthWorkout): boolean {
  const hours = durationSec / 3600
  const isSteady = distanceM !== null && STEADY_SPORTS.includes(activityType)
  return hours > (isSteady ? MAX_STEADY_HOURS : MAX_HOURS) && (distanceM ?? 0) < hours * MIN_METRES_PER_HOUR
}
