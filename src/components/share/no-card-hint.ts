import { historyLine } from '@/report/period-text'

import type { RecapResult } from '@/core/types'
import type { BlankCause } from '@/hooks/queries/use-blank-cause'

export function noCardHint(recap: RecapResult, cause: BlankCause | null): string | null {
  if (cause === null)
    return 'Turn on at least one section that has data to share a card.'
  const withheld = recap.access.refused.length > 0 ? 'Some access is off' : historyLine(recap, recap.window)
  const reason = {
    unknown: null,
    noAccess: 'Health data cannot be read',
    emptyStore: 'No Health data was found',
    everySourceOff: 'Every source is excluded',
    quietPeriod: withheld ?? `There is no data for this ${recap.period.kind}`,
  }[cause]
  return reason && `${reason}, so there is no card to share.`
}
