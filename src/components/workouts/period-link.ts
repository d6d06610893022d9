import { useLocalSearchParams } from 'expo-router'
import * as z from 'zod/mini'

import { isoDate } from '@/core/calendar'
import { PERIOD_KINDS } from '@/core/types'
import { useRecap } from '@/hooks/queries/use-recap'
import { useSelection } from '@/stores/selection'

import type { Period } from '@/core/types'
import type { RecapRead } from '@/hooks/queries/use-recap'

const linkedPeriod = z.object({ kind: z.enum(PERIOD_KINDS), date: z.iso.date() })

/** The link to a list or a workout names its period, so that the screen stays on it when Recap moves on at midnight. */
export function periodParams({ kind, start }: Period): z.infer<typeof linkedPeriod> {
  return { kind, date: isoDate(start) }
}

/** A link that names no period gets Recap's. */
export function useLinkedRecap(): RecapRead {
  const selected = useSelection(selection => selection.choice)
  return useRecap(linkedPeriod.safeParse(useLocalSearchParams()).data ?? selected)
}
