import { measureOf, sumIn } from './measure'
import { totalsByType } from './type-totals'

import type { KeptWorkout } from './types'

const MIN_SHARE_OF_TIME = 2 / 3

/** The workouts of the sport that has two thirds of the time and is measured by distance. None without such a sport. */
export function mainSportWorkouts(workouts: readonly KeptWorkout[]): KeptWorkout[] {
  const topType = totalsByType(workouts).at(0)?.activityType
  const own = workouts.filter(workout => workout.activityType === topType)
  // An only sport has all of the time, even where none was recorded.
  const share = own.length === workouts.length ? 1 : sumIn(own, 'duration') / sumIn(workouts, 'duration')
  return share >= MIN_SHARE_OF_TIME && measureOf(own) === 'distance' ? own : []
}
