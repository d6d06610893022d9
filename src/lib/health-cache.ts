import { notifyManager, QueryClient } from '@tanstack/react-query'

import { MINUTE_MS } from '@/core/calendar'

/** How long a recap stays in memory once no screen shows it. */
export const UNSEEN_RECAP_MS = 5 * MINUTE_MS

/** In memory only. Persisting it would write health data to disk. */
export const healthCache = new QueryClient({
  defaultOptions: {
    queries: {
      // The default pauses every query in airplane mode.
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: UNSEEN_RECAP_MS,
      refetchOnWindowFocus: false,
      structuralSharing: false,
    },
  },
})

// The default timer puts a tenth more time between a tap and an unread week's numbers.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback))
