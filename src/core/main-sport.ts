import { measureOf, sumIn } from './measure'
import { totalsByType } from './type-totals'

import type { KeptWorkout } from './types'

const MIN_SHARE_OF_TIME = 2 / 3
/** A sport under both limits is slight, as a workout that was started by mistake is. */
const SLIGHT = { seconds: 5 * 60, metres: 1000 }

/** Leaves out the workouts of slight sports, unless all are slight. */
export function withoutSlightSports(workouts: KeptWorkout[]): KeptWorkout[] {
  const types = totalsByType(workouts)
    .filter(type => type.durationSec >= SLIGHT.seconds || type.distanceM >= SLIGHT.metres)
    .map(type => type.activityType)
  return types.length > 0 ? workouts.filter(workout => types.includes(workout.activityType)) : workouts
}

/**
 * The workouts of the sport that has two thirds of the time and is measured by distance. None without such a sport.
 * Walking is slow, so it is no main sport where another went farther.
 */
export function mainSportWorkouts(workouts: readonly KeptWorkout[]): KeptWorkout[] {
  const [top, ...others] = totalsByType(workouts)
  const own = workouts.filter(workout => workout.activityType === top.activityType)
  // An only sport has all of the time, even where none was recorded.
  const share = others.length === 0 ? 1 : top.durationSec / sumIn(workouts, 'duration')
  const isOutdistanced = others.some(other => top.activityType === 'walking' && other.distanceM > top.distanceM)
  return share >= MIN_SHARE_OF_TIME && !isOutdistanced && measureOf(own) === 'distance' ? own : []
}
