import { LinkRow } from '@/components/ui/link-row'
import { openWorkoutList } from '@/components/workouts/period-link'
import { useFilteredWorkouts } from '@/components/workouts/use-filtered-workouts'
import { SUBSET_IDS, subsetOf } from '@/report/workout-subsets'

import type { RecapResult } from '@/core/types'
import type { ReactNode } from 'react'

const ICONS = { merged: 'call-merge', timers: 'timer-alert-outline' } as const

/** The lines that count merged duplicates and timers left running. Each opens those workouts. */
export function SubsetLinks({ recap }: { recap: RecapResult }): ReactNode {
  const filtered = useFilteredWorkouts(recap)
  return SUBSET_IDS.map((id) => {
    const { name, workouts } = subsetOf(filtered, id)
    const open = (): void => openWorkoutList(recap.period, id)
    return workouts.length > 0 && <LinkRow key={id} compact icon={ICONS[id]} label={name} onPress={open} />
  })
}
