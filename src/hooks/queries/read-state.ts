export type ReadState<Data>
  = | { status: 'loading', data?: undefined }
    | { status: 'failed', data?: undefined, overQuota: boolean, failures: number, retry: () => void }
    /** While `refreshing`, the data is that of the same request at an earlier moment. */
    | { status: 'ready' | 'refreshing', data: Data }

/** Says why what is on screen cannot be sent just now. */
export function refreshHint({ status }: ReadState<unknown>): string | null {
  return status === 'refreshing' ? 'Refreshing. You can send this once it is up to date.' : null
}
