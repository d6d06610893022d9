import { useQuery } from '@tanstack/react-query'

import { periodOf } from '@/core/periods'
import { loadRecap } from '@/health/load-recap'
import { platformStore } from '@/health/platform-store'
import { usePeriodContext } from '@/hooks/use-period-context'
import { useExclusions } from '@/stores/exclusions'
import { useSelection } from '@/stores/selection'

import { readStateOf } from './read-state'

import type { ReadState } from './read-state'
import type { PeriodChoice } from '@/core/periods'
import type { Period, RecapResult } from '@/core/types'

export interface RecapRead {
  /** The period to name on screen. It is always the one that `state.data` belongs to. */
  period: Period
  /** Everything but the period that the numbers depend on. Once it changes, no earlier numbers may stay on screen. */
  basis: string
  state: ReadState<RecapResult>
}

export function useRecap(choice: PeriodChoice): RecapRead {
  const context = usePeriodContext()
  const excluded = useExclusions(exclusions => exclusions.sources).map(source => source.id).sort()
  const period = periodOf(choice, context)
  const basis = JSON.stringify([context.timeZone, excluded])
  const question = `${period.kind} ${period.start} ${basis}`

  const state = readStateOf(useQuery({
    queryKey: ['recap', question, context.serial],
    queryFn: () => loadRecap(platformStore.reader, { period, excluded }),
    // A refresh keeps the screen and its scroll position. Another period or other sources never borrow numbers.
    placeholderData: (earlier, query) => query?.queryKey[1] === question ? earlier : undefined,
  }))
  return { period: state.data?.period ?? period, basis, state }
}

/** The recap of the period that is selected on the Recap tab. */
export function useSelectedRecap(): RecapRead {
  return useRecap(useSelection(selection => selection.choice))
}
