import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { shiftDays } from '@/core/calendar'
import { loadSources } from '@/health/load-recap'
import { platformStore } from '@/health/platform-store'
import { useMoment } from '@/stores/moment'

import { readStateOf } from './read-state'

import type { ReadState } from './read-state'
import type { SeenSource } from '@/core/types'

const SOURCE_DAYS = 365

/** The sources of the last year, or from `reach` on if that is earlier, excluded or not. It reads all that time, so use it only where it is shown. */
export function useSources(reach = Infinity): ReadState<SeenSource[]> {
  const { now, serial } = useMoment()
  const since = Math.min(reach, shiftDays(now, -SOURCE_DAYS))
  return readStateOf(useQuery({
    queryKey: ['sources', since, serial],
    queryFn: ({ signal }) => loadSources(platformStore.reader, since, signal),
    subscribed: useIsFocused(),
    placeholderData: (earlier, query) => query?.queryKey[1] === since ? earlier : undefined,
  }))
}
