import { PendingRead } from '@/components/notices/pending-read'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { periodTitle } from '@/report/format/period-text'

import { useLinkedRecap } from './period-link'
import { WorkoutList } from './workout-list'

import type { ReactElement } from 'react'

export function WorkoutListScreen(): ReactElement {
  const { period, state } = useLinkedRecap()
  return (
    <Page back title={`Workouts, ${periodTitle(period, null)}`}>
      {state.data ? <WorkoutList recap={state.data} /> : <ScrollBody><PendingRead state={state} /></ScrollBody>}
    </Page>
  )
}
