import { useLocalSearchParams } from 'expo-router'

import { PendingRead } from '@/components/notices/pending-read'
import { goToRecap } from '@/components/shell/navigation'
import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'

import { useLinkedRecap } from './period-link'
import { WorkoutDetail } from './workout-detail'

import type { ReactElement } from 'react'

export function WorkoutDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { state } = useLinkedRecap()
  const workout = state.data?.workouts.find(kept => kept.id === id)

  return (
    <Page back title="Workout">
      <ScrollBody>
        {!state.data && <PendingRead state={state} />}
        {workout && <WorkoutDetail workout={workout} />}
        {state.data && !workout && (
          <Notice
            title="Workout not found"
            text="It is not in this period, or it has been removed."
            action="Back to Recap"
            onAction={goToRecap}
          />
        )}
      </ScrollBody>
    </Page>
  )
}
