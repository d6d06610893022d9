import type { UseQueryResult } from '@tanstack/react-query'

export type ReadState<Data>
  = | { status: 'loading', data?: undefined }
    | { status: 'failed', data?: undefined, retry: () => void }
    /** While `refreshing`, the data answers the same question as of the moment before. */
    | { status: 'ready' | 'refreshing', data: Data }

export function readStateOf<Data>({ data, isError, isPlaceholderData, refetch }: UseQueryResult<Data>): ReadState<Data> {
  if (isError)
    return { status: 'failed', retry: () => void refetch() }
  return data === undefined ? { status: 'loading' } : { status: isPlaceholderData ? 'refreshing' : 'ready', data }
}
