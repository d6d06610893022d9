import { create } from 'zustand'

/** The second tap of a double tap comes within this. */
const DOUBLE_TAP_MS = 350

/** While it is up the app takes no tap, so that a double tap cannot land on what its first half brought under the finger. */
export const useTapShield = create(() => ({ up: false }))

let timer: ReturnType<typeof setTimeout> | undefined

export function raiseTapShield(ms = DOUBLE_TAP_MS): void {
  clearTimeout(timer)
  useTapShield.setState({ up: true })
  timer = setTimeout(() => useTapShield.setState({ up: false }), ms)
}
