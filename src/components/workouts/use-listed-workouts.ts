import { useSelection } from '@/stores/selection'

import type { KeptWorkout, RecapResult } from '@/core/types'

/** The list's type filter, which lapses when the period moves on or no longer holds that type. */
export function useListedType(recap: RecapResult): string | null {
  const type = useSelection(({ filter }) => filter?.periodStart === recap.period.start ? filter.type : null)
  return recap.byType.some(totals => totals.activityType === type) ? type : null
}

export function useListedWorkouts(recap: RecapResult): KeptWorkout[] {
  const type = useListedType(recap)
  return type === null ? recap.workouts : recap.workouts.filter(workout => workout.activityType === type)
}
