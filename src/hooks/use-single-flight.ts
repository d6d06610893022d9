import { useRef, useState } from 'react'

/** Runs one task at a time and ignores calls made meanwhile, even in the same frame, as a double tap makes them. */
export function useSingleFlight(): [busy: boolean, run: (task: () => Promise<void>) => void] {
  const runningRef = useRef(false)
  const [busy, setBusy] = useState(false)

  function run(task: () => Promise<void>): void {
    if (runningRef.current)
      return
    runningRef.current = true
    setBusy(true)
    void task().finally(() => {
      runningRef.current = false
      setBusy(false)
    })
  }
  return [busy, run]
}
