import maxBy from 'lodash/maxBy'
import sumBy from 'lodash/sumBy'

import { coversGround } from './activity-types'

import type { KeptWorkout, WorkoutFigures } from './types'

/** What the training calendar, its month totals and the longest workout go by. */
export type Measure = 'distance' | 'duration'

/** The type that the workouts all have, or null. */
export function onlyTypeOf(workouts: readonly KeptWorkout[]): string | null {
  const type = workouts.at(0)?.activityType ?? null
  return workouts.every(workout => workout.activityType === type) ? type : null
}

export function measureOf(workouts: readonly KeptWorkout[]): Measure {
  const type = onlyTypeOf(workouts)
  const mostHaveDistance = workouts.filter(workout => workout.distanceM !== null).length > workouts.length / 2
  return type !== null && coversGround(type) && mostHaveDistance ? 'distance' : 'duration'
}

/** In metres or seconds. */
export function sumIn(workouts: readonly WorkoutFigures[], measure: Measure): number {
  return sumBy(workouts, workout => (measure === 'distance' ? workout.distanceM : workout.durationSec) ?? 0)
}

/** Of equals, the first in the list. A timer left running has no time, so it can be the longest only by distance. */
export function longestOf(workouts: readonly KeptWorkout[]): KeptWorkout | undefined {
  return maxBy(workouts, measureOf(workouts) === 'distance' ? 'distanceM' : 'durationSec')
}
