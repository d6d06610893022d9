import { listedTypes } from '@/report/figures'
import { useSelection } from '@/stores/selection'

import type { KeptWorkout, RecapResult } from '@/core/types'

/** The workouts of the chosen type. The choice lapses when the period moves on or no longer lists that type. */
export function useListedWorkouts(recap: RecapResult): { type: string | null, workouts: KeptWorkout[] } {
  const type = useSelection(({ filter }) => filter?.periodStart === recap.period.start ? filter.type : null)
  return type !== null && listedTypes(recap).includes(type)
    ? { type, workouts: recap.workouts.filter(workout => workout.activityType === type) }
    : { type: null, workouts: recap.workouts }
}
