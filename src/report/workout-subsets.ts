import sumBy from 'lodash/sumBy'

import { countOf } from './amounts'
import { timersLine } from './remarks'

import type { KeptWorkout, RecapResult } from '@/core/types'

/** The workouts that a doubter may want to check. */
export const SUBSET_IDS = ['merged', 'timers'] as const
export type SubsetId = typeof SUBSET_IDS[number]

interface WorkoutSubset {
  name: string
  workouts: KeptWorkout[]
}

export function subsetOf(recap: RecapResult, id: SubsetId): WorkoutSubset {
  if (id === 'timers')
    return { name: timersLine(recap.timerCount), workouts: recap.workouts.filter(({ timerSec }) => timerSec !== null) }
  const workouts = recap.workouts.filter(({ duplicates }) => duplicates.length > 0)
  return { name: `${countOf(sumBy(workouts, ({ duplicates }) => duplicates.length), 'duplicate')} merged`, workouts }
}
