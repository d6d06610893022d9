import { router, useLocalSearchParams } from 'expo-router'
import * as z from 'zod/mini'

import { isoDate } from '@/core/calendar'
import { PERIOD_KINDS } from '@/core/types'
import { useRecap } from '@/hooks/queries/use-recap'
import { SUBSET_IDS } from '@/report/workout-subsets'
import { useSelection } from '@/stores/selection'

import type { KeptWorkout, Period } from '@/core/types'
import type { RecapRead } from '@/hooks/queries/use-recap'
import type { SubsetId } from '@/report/workout-subsets'

const linkedPeriod = z.object({ kind: z.enum(PERIOD_KINDS), date: z.iso.date() })

/** A link names its period, so that the screen stays on it when Recap moves on at midnight. */
function periodParams({ kind, start }: Period): z.infer<typeof linkedPeriod> {
  return { kind, date: isoDate(start) }
}

export function openWorkout({ id }: KeptWorkout, period: Period): void {
  router.push({ pathname: '/workout/[id]', params: { id, ...periodParams(period) } })
}

export function openWorkoutList(period: Period, subset?: SubsetId): void {
  router.push({ pathname: '/workouts', params: { ...periodParams(period), subset } })
}

export function useLinkedSubset(): SubsetId | undefined {
  const { subset } = useLocalSearchParams()
  return SUBSET_IDS.find(id => id === subset)
}

/** A link that names no period gets Recap's. */
export function useLinkedRecap(): RecapRead {
  const selected = useSelection(selection => selection.choice)
  return useRecap(linkedPeriod.safeParse(useLocalSearchParams()).data ?? selected)
}
