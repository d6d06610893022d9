import { useEffect, useState } from 'react'

import { periodKey } from '@/core/periods'

import type { RecapRead } from '@/hooks/queries/use-recap'

const GRACE_MS = 80

function isOtherPeriod(from: RecapRead, to: RecapRead): boolean {
  return from.basis === to.basis && periodKey(from.period) !== periodKey(to.period)
}

function isSameAnswer(a: RecapRead | null, b: RecapRead | null): boolean {
  return a?.state.data === b?.state.data && a?.state.status === b?.state.status
}

/**
 * On a change of period, stays on the one before, title and numbers together, until the next is read or the grace
 * runs out. A quick read then redraws the sections in place, where a flash of the spinner would have torn them down.
 */
export function useWithoutFlash(read: RecapRead): RecapRead {
  const [held, setHeld] = useState<RecapRead | null>(null)
  const loading = read.state.status === 'loading'
  const answered = read.state.data ? read : null
  if (!loading && !isSameAnswer(answered, held))
    setHeld(answered)

  useEffect(() => {
    const timer = loading ? setTimeout(setHeld, GRACE_MS, null) : undefined
    return () => clearTimeout(timer)
  }, [loading])

  // Handing back the same object before and during the wait spares the screen a redraw.
  return held && (!loading || isOtherPeriod(held, read)) ? held : read
}
