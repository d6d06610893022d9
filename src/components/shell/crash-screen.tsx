import { useEffect } from 'react'

import { goToRecap } from '@/lib/navigation'
import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod, THIS_WEEK } from '@/stores/selection'

import { FaultPage } from './fault-page'

import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

function startOver(): void {
  changePeriod(() => THIS_WEEK)
  renewMoment()
  goToRecap()
}

/** The error's own message is not shown, since it could quote health data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // One fault can bring down several screens. Each tries again with the next reading of the store.
  useEffect(() => useMoment.subscribe(retry), [retry])

  return <FaultPage title="Something went wrong" text="Your notes and settings are safe." action="Back to Recap" onAction={startOver} />
}
