import { router } from 'expo-router'

import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { renewMoment } from '@/stores/moment'
import { choosePeriod, THIS_WEEK } from '@/stores/selection'

import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

/** The error's own message is not shown, since it could quote health data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function startOver(): void {
    choosePeriod(THIS_WEEK)
    renewMoment()
    router.dismissTo('/')
    void retry()
  }

  return (
    <Page outsideTabs>
      <ScrollBody>
        <Notice title="Something went wrong" text="Your notes and settings are safe." glyph="alert-circle-outline" action="Back to Recap" onAction={startOver} />
      </ScrollBody>
    </Page>
  )
}
