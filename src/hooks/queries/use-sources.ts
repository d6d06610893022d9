import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { shiftDays } from '@/core/calendar'
import { loadSources } from '@/health/load-recap'
import { platformStore } from '@/health/platform-store'
import { useMoment } from '@/stores/moment'

import { readStateOf } from './read-state'

import type { ReadState } from './read-state'
import type { Source } from '@/core/types'

/** The sources of the last year, excluded or not. It reads a year of data, so use it only where it is shown. */
export function useSources(): ReadState<Source[]> {
  const { now, serial } = useMoment()
  return readStateOf(useQuery({
    queryKey: ['sources', serial],
    queryFn: () => loadSources(platformStore.reader, shiftDays(now, -365)),
    placeholderData: keepPreviousData,
  }))
}
