import { useQuery } from '@tanstack/react-query'

import { QuotaError } from '@/health/health-reader'

export type ReadState<Data>
  = | { status: 'loading', data?: undefined }
    | { status: 'failed', data?: undefined, overQuota: boolean, failures: number, retry: () => void }
    /** While `refreshing`, the data is that of the same request at an earlier moment. */
    | { status: 'ready' | 'refreshing', data: Data }

/** Says why what is on screen cannot be sent just now. */
export function refreshHint({ status }: ReadState<unknown>): string | null {
  return status === 'refreshing' ? 'Refreshing. You can send this once it is up to date.' : null
}

interface HealthQuery<Data> {
  topic: string
  /** Everything but the moment that the answer depends on. */
  request: string
  load: (signal: AbortSignal) => Promise<Data>
  /** While a screen is not in view, it reads nothing and waits for nothing. */
  inView: boolean
}

export function useHealthQuery<Data>({ topic, request, load, inView }: HealthQuery<Data>): ReadState<Data> {
  const { data, error, errorUpdateCount: failures, isFetching, isStale, refetch } = useQuery({
    queryKey: [topic, request],
    queryFn: ({ signal }) => load(signal),
    subscribed: inView,
  })
  if (error && !isFetching)
    return { status: 'failed', overQuota: error instanceof QuotaError, failures, retry: () => void refetch() }
  // During a Retry, the earlier data would look as if it had worked.
  if (error || data === undefined)
    return { status: 'loading' }
  return { status: isStale ? 'refreshing' : 'ready', data }
}
