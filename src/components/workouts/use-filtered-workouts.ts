import { filterIn, useSelection } from '@/stores/selection'

import type { RecapResult } from '@/core/types'
import type { FilteredWorkouts } from '@/report/calendar-readout'

/** The workouts of the chosen type. The choice lapses when the period no longer has any. */
export function useFilteredWorkouts(recap: RecapResult): FilteredWorkouts {
  const type = useSelection(selection => filterIn(selection, recap.period)?.type ?? null)
  const workouts = recap.workouts.filter(workout => workout.activityType === type)
  return workouts.length > 0 ? { type, workouts } : { type: null, workouts: recap.workouts }
}
