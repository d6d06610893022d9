import { useIsFocused } from 'expo-router'

import { shiftDays } from '@/core/calendar'
import { platformStore } from '@/health/platform-store'
import { loadSources } from '@/health/sources'
import { useMoment } from '@/stores/moment'

import { useHealthQuery } from './use-health-query'

import type { ReadState } from './use-health-query'
import type { SeenSource } from '@/core/types'

const SOURCE_DAYS = 365

/**
 * The sources of the last year, or from `reach` on if that is earlier, excluded or not.
 * It reads all that time, so use it only where it is shown.
 */
export function useSources({ reach = Infinity, enabled = true } = {}): ReadState<SeenSource[]> {
  const now = useMoment(moment => moment.now)
  const since = Math.min(reach, shiftDays(now, -SOURCE_DAYS))
  return useHealthQuery({
    topic: 'sources',
    request: `since ${since}`,
    load: signal => loadSources(platformStore.reader, since, signal),
    inView: useIsFocused() && enabled,
  })
}
