import { Page } from '@/components/ui/page'
import { PendingRead } from '@/components/ui/pending-read'
import { ScrollBody } from '@/components/ui/scroll-body'
import { periodTitle } from '@/core/period-text'
import { useSelectedRecap } from '@/hooks/queries/use-recap'

import { WorkoutList } from './workout-list'

import type { ReactElement } from 'react'

export function WorkoutListScreen(): ReactElement {
  const { period, state } = useSelectedRecap()
  return (
    <Page back title={`Workouts, ${periodTitle(period, null)}`}>
      {state.data ? <WorkoutList recap={state.data} /> : <ScrollBody><PendingRead state={state} /></ScrollBody>}
    </Page>
  )
}
