import { reloadAppAsync } from 'expo'
import { Redirect } from 'expo-router'
import { useEffect } from 'react'

import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod, THIS_WEEK } from '@/stores/selection'

import { goToRecap } from './navigation'

import type { NoticeProps } from '@/components/ui/notice'
import type { StorageProblem } from '@/lib/stored-json'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

/** Stands in for a screen that cannot be shown. */
function FaultPage(props: NoticeProps): ReactElement {
  return (
    <Page outsideTabs>
      <ScrollBody><Notice icon="alert-circle-outline" {...props} /></ScrollBody>
    </Page>
  )
}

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

const WORDS: Record<StorageProblem, { title: string, text: string }> = {
  unreadable: {
    title: 'Something went wrong',
    text: 'Your notes and settings could not be opened. Nothing was changed.',
  },
  newerFormat: {
    title: 'Update Workout Recap',
    text: 'Your notes and settings were stored by a newer version, which this one cannot read. Nothing was changed.',
  },
}

/** Takes the whole app's place. On default settings it would count excluded sources and show hidden sections. */
export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  return <FaultPage {...WORDS[problem]} action="Try again" onAction={() => reloadAppAsync('Storage did not open')} />
}

export function UnknownLinkScreen(): ReactElement {
  return <Redirect href="/" />
}
