import { QuotaError } from '../health-reader'
import { createTotalsCache } from './totals-cache'

import type { HealthReader } from '../health-reader'
import type { Searches } from './sessions'
import type { TotalsCache } from './totals-cache'
import type { Span } from '@/core/types'

interface ReadCache {
  totals: TotalsCache
  searches: Searches
}

interface ReadCaches extends Pick<HealthReader, 'forget' | 'onReadEnd'> {
  cacheFor: (span: Span) => ReadCache
}

function keyOf({ start, end }: Span): string {
  return `${start} ${end}`
}

/**
 * Reads share one cache, and a pull to refresh replaces it. A period that the quota stopped holds on to its cache
 * until it is complete, since starting from nothing would run into the quota again.
 */
export function createReadCaches(now: () => number): ReadCaches {
  const newCache = (): ReadCache => ({ totals: createTotalsCache(now), searches: new Map() })
  const stopped = new Map<string, { cache: ReadCache, isComplete: boolean }>()
  let shared = newCache()

  function cacheFor(span: Span): ReadCache {
    return stopped.get(keyOf(span))?.cache ?? shared
  }

  return {
    cacheFor,

    onReadEnd(span, error) {
      const earlier = stopped.get(keyOf(span))
      if (error instanceof QuotaError)
        stopped.set(keyOf(span), { cache: cacheFor(span), isComplete: false })
      else if (earlier && !error)
        earlier.isComplete = true
    },

    forget(scope) {
      if (scope === 'everything')
        shared = newCache()
      shared.totals.dropUnsettled()
      for (const [key, { cache, isComplete }] of stopped) {
        cache.totals.dropUnsettled()
        if (isComplete && scope === 'everything')
          stopped.delete(key)
      }
    },
  }
}
