import type { UseQueryResult } from '@tanstack/react-query'

export type ReadState<Data>
  = | { status: 'loading', data?: undefined }
    | { status: 'failed', data?: undefined, retry: () => void }
    /** While `refreshing`, the data is that of the same request at the moment before. */
    | { status: 'ready' | 'refreshing', data: Data }

export function readStateOf<Data>({ data, isError, isPlaceholderData, errorUpdateCount, refetch }: UseQueryResult<Data>): ReadState<Data> {
  if (isError)
    return { status: 'failed', retry: () => void refetch() }
  // During a Retry, the earlier data would look as if it had worked.
  if (data === undefined || (isPlaceholderData && errorUpdateCount > 0))
    return { status: 'loading' }
  return { status: isPlaceholderData ? 'refreshing' : 'ready', data }
}

/** Says why what is on screen cannot be sent just now. */
export function refreshHint({ status }: ReadState<unknown>): string | null {
  return status === 'refreshing' ? 'Refreshing. You can send this once it is up to date.' : null
}
