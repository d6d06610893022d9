import { create } from 'zustand'

import { errorHaptic } from '@/lib/haptics'

const SHOWN_MS = 4000

export const useToast = create<{ message: string | null }>(() => ({ message: null }))

let timer: ReturnType<typeof setTimeout> | undefined

export function showToast(message: string): void {
  clearTimeout(timer)
  useToast.setState({ message })
  timer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS)
}

export function showError(message: string): void {
  errorHaptic()
  showToast(message)
}
