import maxBy from 'lodash/maxBy'
import sumBy from 'lodash/sumBy'

import { coversGround } from './activity-types'

import type { HealthWorkout } from './types'

/** What the training calendar, its month totals and the longest workout go by. */
export type Measure = 'distance' | 'duration'

/** The type that the workouts all have, or null. */
export function onlyTypeOf(workouts: readonly HealthWorkout[]): string | null {
  const type = workouts.at(0)?.activityType ?? null
  return workouts.every(workout => workout.activityType === type) ? type : null
}

export function measureOf(workouts: readonly HealthWorkout[]): Measure {
  const type = onlyTypeOf(workouts)
  const mostHaveDistance = workouts.filter(workout => workout.distanceM !== null).length > workouts.length / 2
  return type !== null && coversGround(type) && mostHaveDistance ? 'distance' : 'duration'
}

/** In metres or seconds. */
export function sumIn(workouts: readonly HealthWorkout[], measure: Measure): number {
  return sumBy(workouts, workout => measure === 'distance' ? workout.distanceM ?? 0 : workout.durationSec)
}

/** Of equals, the first in the list. */
export function longestOf<Workout extends HealthWorkout>(workouts: readonly Workout[]): Workout | undefined {
  const measure = measureOf(workouts)
  return maxBy(workouts, workout => sumIn([workout], measure))
}
