import sumBy from 'lodash/sumBy'

import { countOf } from './format/amounts'
import { sportOf } from './format/sports'
import { timersLine } from './remarks'

import type { KeptWorkout } from '@/core/types'

/** A period's workouts, narrowed to `type` unless that is null. */
export interface FilteredWorkouts {
  type: string | null
  workouts: KeptWorkout[]
}

/** The workouts that a doubter may want to check. */
export const SUBSET_IDS = ['merged', 'timers'] as const
export type SubsetId = typeof SUBSET_IDS[number]

interface WorkoutSubset {
  name: string
  workouts: KeptWorkout[]
}

/** Without an id, it is all of them. */
export function subsetOf({ type, workouts }: FilteredWorkouts, id?: SubsetId): WorkoutSubset {
  const only = type === null ? '' : `, ${sportOf(type).name} only`
  if (!id)
    return { name: countOf(workouts.length, 'workout') + only, workouts }
  const own = workouts.filter(({ timerSec, duplicates }) => id === 'timers' ? timerSec !== null : duplicates.length > 0)
  const dropped = sumBy(own, ({ duplicates }) => duplicates.length)
  const name = id === 'timers' ? timersLine(own.length) : `${countOf(dropped, 'duplicate')} merged`
  return { name: name + only, workouts: own }
}
