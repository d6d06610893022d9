import { QueryCache, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { MINUTE_MS } from '@/core/calendar'

import { logFailure } from './failure-log'

/** How long a recap stays in memory once no screen shows it. */
export const UNSEEN_RECAP_MS = 5 * MINUTE_MS

/** In memory only. Persisting it would write health data to disk. */
export const healthCache = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryKey: [topic] }) => logFailure(`Reading the ${topic}`)(error),
    // The screens count failures in a row.
    onSuccess: (_, query) => query.setState({ errorUpdateCount: 0 }),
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

/** The screens stay as they are. */
export function cancelHealthQueries(): void {
  void healthCache.cancelQueries({}, { silent: true, revert: false })
}

function removeUnseenQueries(): void {
  healthCache.removeQueries({ predicate: query => query.getObserversCount() === 0 })
}

/** What is on screen counts as refreshing from here on, and the rest is dropped. */
export function invalidateHealthQueries(): void {
  cancelHealthQueries()
  removeUnseenQueries()
  void healthCache.invalidateQueries({ refetchType: 'none' })
}

/** Reads again what is still on screen. */
export function refetchHealthQueries(): void {
  removeUnseenQueries()
  void healthCache.refetchQueries({ stale: true }, { cancelRefetch: false })
}
