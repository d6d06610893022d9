import { LinkRow } from '@/components/ui/link-row'
import { openWorkoutList } from '@/components/workouts/period-link'
import { SUBSET_IDS, WORKOUT_SUBSETS } from '@/report/remarks'

import type { RecapResult } from '@/core/types'
import type { ReactNode } from 'react'

const ICONS = { merged: 'call-merge', timers: 'timer-alert-outline' } as const

/** The lines that count merged duplicates and timers left running. Each opens those workouts. */
export function SubsetLinks({ recap }: { recap: RecapResult }): ReactNode {
  return SUBSET_IDS.map((id) => {
    const { includes, line } = WORKOUT_SUBSETS[id]
    const workouts = recap.workouts.filter(includes)
    const open = (): void => openWorkoutList(recap.period, id)
    return workouts.length > 0 && <LinkRow key={id} compact icon={ICONS[id]} label={line(workouts)} onPress={open} />
  })
}
