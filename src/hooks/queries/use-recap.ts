import { periodOf } from '@/core/periods'
import { loadRecap } from '@/health/load-recap'
import { platformStore } from '@/health/platform-store'
import { usePeriodContext } from '@/hooks/use-period-context'
import { useExclusions } from '@/stores/exclusions'

import { useHealthQuery } from './use-health-query'

import type { ReadState } from './use-health-query'
import type { PeriodChoice } from '@/core/periods'
import type { Period, RecapResult } from '@/core/types'

export interface RecapRead {
  /** The period to name on screen. It is always the one that `state.data` belongs to. */
  period: Period
  /** Everything but the period that the numbers depend on. When it changes, no earlier numbers may stay on screen. */
  basis: string
  state: ReadState<RecapResult>
}

/** While a screen is not `inView`, it reads nothing and waits for nothing. */
export function useRecap(choice: PeriodChoice, inView = true): RecapRead {
  const context = usePeriodContext()
  const excluded = useExclusions(exclusions => exclusions.sources).map(source => source.id).sort()
  const period = periodOf(choice, context)
  const basis = JSON.stringify([context.timeZone, excluded])
  const state = useHealthQuery({
    topic: 'recap',
    request: `${period.kind} ${period.start} ${basis}`,
    load: signal => loadRecap(platformStore.reader, { period, excluded }, signal),
    inView,
  })
  return { period: state.data?.period ?? period, basis, state }
}
