import { useEffect } from 'react'

import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { goToRecap } from '@/lib/navigation'
import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod, THIS_WEEK } from '@/stores/selection'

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

  return (
    <Page outsideTabs>
      <ScrollBody>
        <Notice title="Something went wrong" text="Your notes and settings are safe." icon="alert-circle-outline" action="Back to Recap" onAction={startOver} />
      </ScrollBody>
    </Page>
  )
}
