import { useLocalSearchParams } from 'expo-router'

import { PendingRead } from '@/components/notices/pending-read'
import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { useSelectedRecap } from '@/hooks/queries/use-recap'
import { goToRecap } from '@/lib/navigation'

import { WorkoutDetail } from './workout-detail'

import type { ReactElement } from 'react'

export function WorkoutDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { state } = useSelectedRecap()
  const workout = state.data?.workouts.find(kept => kept.id === id)

  return (
    <Page back title="Workout">
      <ScrollBody>
        {!state.data && <PendingRead state={state} />}
        {workout && <WorkoutDetail workout={workout} />}
        {state.data && !workout && (
          <Notice title="Workout not found" text="It is not in the selected period, or it has been removed." action="Back to Recap" onAction={goToRecap} />
        )}
      </ScrollBody>
    </Page>
  )
}
