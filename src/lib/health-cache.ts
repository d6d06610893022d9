import { notifyManager, QueryClient } from '@tanstack/react-query'
import sortBy from 'lodash/sortBy'

import { useMoment } from '@/stores/moment'

export const CACHED_RECAPS = 24

/** In memory only. Persisting it would write health data to disk. */
export const healthCache = new QueryClient({
  defaultOptions: {
    queries: {
      // The default pauses every query in airplane mode.
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
      structuralSharing: false,
    },
  },
})

// The default timer lets a frame go by between an answer and its drawing.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback))

useMoment.subscribe(() => healthCache.clear())

const lastSeen = new WeakMap<object, number>()
let sightings = 0

// Keeps the recaps that were on screen most recently.
healthCache.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved')
    return
  lastSeen.set(query, ++sightings)
  const cache = healthCache.getQueryCache()
  const unseen = cache.findAll({ queryKey: ['recap'], predicate: recap => lastSeen.has(recap) && recap.getObserversCount() === 0 })
  sortBy(unseen, recap => lastSeen.get(recap)).slice(0, -CACHED_RECAPS).forEach(recap => cache.remove(recap))
})
