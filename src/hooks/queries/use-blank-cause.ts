import { isAllRefused } from '@/core/figure-status'
import { isBlank } from '@/report/sections'
import { useExclusions } from '@/stores/exclusions'

import { useSources } from './use-sources'

import type { RecapResult } from '@/core/types'

/** `unknown` lasts until the sources are read. `quietPeriod` means that the store has data, but not for this period. */
export type BlankCause = 'noAccess' | 'emptyStore' | 'everySourceOff' | 'quietPeriod' | 'unknown'

/** Why a recap has nothing, or null when it has something. Only a blank one reads the last year's sources. */
export function useBlankCause(recap: RecapResult | undefined): BlankCause | null {
  const blank = recap !== undefined && isBlank(recap)
  const refused = blank && isAllRefused(recap.access)
  const sources = useSources({ enabled: blank && !refused }).data
  const excluded = useExclusions(exclusions => exclusions.sources)
  if (!blank)
    return null
  if (refused)
    return 'noAccess'
  if (!sources)
    return 'unknown'
  if (sources.length === 0)
    return 'emptyStore'
  return sources.every(source => excluded.some(({ id }) => id === source.id)) ? 'everySourceOff' : 'quietPeriod'
}
