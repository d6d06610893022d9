import { filterIn, useSelection } from '@/stores/selection'

import type { KeptWorkout, RecapResult } from '@/core/types'

/** The workouts of the chosen type. The choice lapses when the period no longer has any. */
export function useListedWorkouts(recap: RecapResult): { type: string | null, workouts: KeptWorkout[] } {
  const type = useSelection(selection => filterIn(selection, recap.period)?.type ?? null)
  const workouts = recap.workouts.filter(workout => workout.activityType === type)
  return workouts.length > 0 ? { type, workouts } : { type: null, workouts: recap.workouts }
}
