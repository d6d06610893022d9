import without from 'lodash/without'
import { create } from 'zustand'

import type { RecapResult, RecapSummary } from '@/core/types'
import type { FilteredWorkouts } from '@/report/workout-subsets'

interface TypeFilter {
  /** The activity type that the calendar and the workout list are narrowed to. */
  type: string | null
  /** The types whose figures are open. One stays open when another is chosen, or the rows under it would jump. */
  opened: string[]
}

export const useTypeFilter = create<TypeFilter>(() => ({ type: null, opened: [] }))

/** The workouts of the chosen type, or all of them where the period has none of it. */
export function useFilteredWorkouts(recap: RecapResult): FilteredWorkouts {
  const type = useTypeFilter(filter => filter.type)
  const workouts = recap.workouts.filter(workout => workout.activityType === type)
  return workouts.length > 0 ? { type, workouts } : { type: null, workouts: recap.workouts }
}

/** Chooses a type, or lets go of the chosen one. */
export function toggleType(type: string): void {
  const filter = useTypeFilter.getState()
  const others = without(filter.opened, type)
  useTypeFilter.setState(filter.type === type ? { type: null, opened: others } : { type, opened: [...others, type] })
}

export function clearTypeFilter(): void {
  useTypeFilter.setState(useTypeFilter.getInitialState())
}

/** The filter stays from one period to the next, until Recap shows one without that type. */
export function lapseTypeFilter({ byType }: RecapSummary): void {
  const { type } = useTypeFilter.getState()
  if (!byType.some(({ activityType }) => activityType === type))
    clearTypeFilter()
}
