import { create } from 'zustand'

import { errorHaptic } from '@/lib/haptics'

const SHOWN_MS = 4000

export const useToast = create<{ message: string | null }>(() => ({ message: null }))

let timer: ReturnType<typeof setTimeout> | undefined

/** Leaves any other message up. */
export function hideToast(message: string): void {
  if (useToast.getState().message === message)
    useToast.setState({ message: null })
}

export function showToast(message: string): void {
  clearTimeout(timer)
  useToast.setState({ message })
  timer = setTimeout(hideToast, SHOWN_MS, message)
}

export function showError(message: string): void {
  errorHaptic()
  showToast(message)
}
