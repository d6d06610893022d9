import { useTypeFilter } from '@/stores/type-filter'

import type { RecapResult } from '@/core/types'
import type { FilteredWorkouts } from '@/report/workout-subsets'

/** The workouts of the chosen type, or all of them where the period has none of it. */
export function useFilteredWorkouts(recap: RecapResult): FilteredWorkouts {
  const type = useTypeFilter(filter => filter.type)
  const workouts = recap.workouts.filter(workout => workout.activityType === type)
  return workouts.length > 0 ? { type, workouts } : { type: null, workouts: recap.workouts }
}
