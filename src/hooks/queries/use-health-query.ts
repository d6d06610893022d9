import { useQuery } from '@tanstack/react-query'

import { QuotaError } from '@/health/health-reader'
import { oldestShowable } from '@/lib/health-cache'
import { useMoment } from '@/stores/moment'

import type { ReadState } from './read-state'
import type { HealthKey } from '@/lib/health-cache'

interface HealthQuery<Data> {
  topic: HealthKey[0]
  /** Everything but the moment that the answer depends on. */
  request: string
  load: (signal: AbortSignal) => Promise<Data>
  /** While a screen is not in view, it reads nothing and waits for nothing. */
  inView: boolean
}

/** While the store is read again, the same request's last answer keeps the screen and its scroll position. */
function canStandIn([, earlierRequest, earlierSerial]: HealthKey, [, request]: HealthKey): boolean {
  return earlierRequest === request && earlierSerial >= (oldestShowable.get(request) ?? 0)
}

/** Reads again at each new moment. */
export function useHealthQuery<Data>({ topic, request, load, inView }: HealthQuery<Data>): ReadState<Data> {
  const queryKey: HealthKey = [topic, request, useMoment(moment => moment.serial)]
  const { data, error, isPlaceholderData, errorUpdateCount, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => load(signal),
    subscribed: inView,
    placeholderData: (earlier, query) => query && canStandIn(query.queryKey, queryKey) ? earlier : undefined,
  })
  if (error)
    return { status: 'failed', overQuota: error instanceof QuotaError, retry: () => void refetch() }
  // During a Retry, the earlier data would look as if it had worked.
  if (data === undefined || (isPlaceholderData && errorUpdateCount > 0))
    return { status: 'loading' }
  return { status: isPlaceholderData ? 'refreshing' : 'ready', data }
}
