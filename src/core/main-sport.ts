import sumBy from 'lodash/sumBy'

import { measureOf } from './measure'
import { totalsByType } from './type-totals'

import type { KeptWorkout, TypeTotals } from './types'

const MIN_SHARE_OF_TIME = 2 / 3
/** A sport under both limits is slight, as a workout that was started by mistake is. */
const SLIGHT = { seconds: 5 * 60, metres: 1000 }

/** Leaves out the slight sports, unless all are slight. */
export function withoutSlightSports(byType: TypeTotals[]): TypeTotals[] {
  const rest = byType.filter(type => type.durationSec >= SLIGHT.seconds || type.distanceM >= SLIGHT.metres)
  return rest.length > 0 ? rest : byType
}

/**
 * The workouts of the sport that has two thirds of the time and is measured by distance. None without such a sport.
 * Walking is slow, so its time plays no part where running went farther.
 */
export function mainSportWorkouts(workouts: readonly KeptWorkout[]): KeptWorkout[] {
  const sports = withoutSlightSports(totalsByType(workouts))
  const runMetres = sports.find(type => type.activityType === 'running')?.distanceM ?? 0
  const rivals = sports.filter(type => type.activityType !== 'walking' || type.distanceM >= runMetres)
  const own = workouts.filter(workout => workout.activityType === rivals[0].activityType)
  // An only sport has all of the time, even where none was recorded.
  const share = rivals.length > 1 ? rivals[0].durationSec / sumBy(rivals, 'durationSec') : 1
  return share >= MIN_SHARE_OF_TIME && measureOf(own) === 'distance' ? own : []
}
