import { useEffect } from 'react'

import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod, THIS_WEEK } from '@/stores/selection'

import { FaultPage } from './fault-page'
import { goToRecap } from './navigation'

import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

function startOver(): void {
  changePeriod(() => THIS_WEEK)
  renewMoment()
  goToRecap()
}

/** The error's own message is not shown, since it could quote health data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // One fault can bring down several screens. Each tries again at the next moment.
  useEffect(() => useMoment.subscribe(retry), [retry])

  const text = 'Your notes and settings are safe.'
  return <FaultPage title="Something went wrong" text={text} action="Back to Recap" onAction={startOver} />
}
