import uniqBy from 'lodash/uniqBy'

import { coversGround } from '@/core/activity-types'
import { MINUTE_MS } from '@/core/calendar'
import { byStart, lengthOf, mergeSpans, startingIn, uncoveredMs } from '@/core/spans'

import type { HealthWorkout } from '@/core/types'

/** Another device can start the first leg a little early. */
const MAX_HEAD_START_MS = 5 * MINUTE_MS
const MAX_TRANSITION_SHARE = 0.2

/**
 * Health Connect has no multisport type, so a triathlon arrives as `other` and would count beside its own legs.
 * It is known by those legs: two or more sports that cover ground, and together fill nearly all of it.
 */
export function withMultisport(workouts: HealthWorkout[], excluded: readonly string[]): HealthWorkout[] {
  const possibleLegs = workouts
    .filter(({ activityType, sourceId }) => coversGround(activityType) && !excluded.includes(sourceId))
    .sort(byStart)

  function hasLegs(workout: HealthWorkout): boolean {
    const legs = startingIn(possibleLegs, { start: workout.start - MAX_HEAD_START_MS, end: workout.end })
    return uniqBy(legs, leg => leg.activityType).length > 1
      && uncoveredMs(workout, mergeSpans(legs)) < lengthOf(workout) * MAX_TRANSITION_SHARE
  }

  return workouts.map(workout => (
    workout.activityType === 'other' && hasLegs(workout) ? { ...workout, activityType: 'multisport' } : workout
  ))
}
