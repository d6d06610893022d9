import { QueryCache, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { MINUTE_MS } from '@/core/calendar'

/** How long a recap stays in memory once no screen shows it. */
export const UNSEEN_RECAP_MS = 5 * MINUTE_MS

/** `serial` is that of the moment at which it was read. */
export type HealthKey = [topic: 'recap' | 'sources', request: string, serial: number]

/** For each request, the serial of the oldest moment whose answer may be shown: the last answer, unless that failed. */
export const oldestShowable = new Map<string, number>()

/** In memory only. Persisting it would write health data to disk. */
export const healthCache = new QueryClient({
  queryCache: new QueryCache({
    onSettled(_, error, { queryKey }) {
      const [, request, serial] = queryKey as HealthKey
      oldestShowable.set(request, error ? serial + 1 : serial)
    },
  }),
  defaultOptions: {
    queries: {
      // The default pauses every query in airplane mode.
      networkMode: 'always',
      // In the background Health Connect may answer with no records, so no read starts there.
      enabled: () => AppState.currentState !== 'background',
      retry: false,
      staleTime: Infinity,
      gcTime: UNSEEN_RECAP_MS,
      refetchOnWindowFocus: false,
      structuralSharing: false,
    },
  },
})
