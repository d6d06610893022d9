import { router } from 'expo-router'
import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { periodParams } from '@/components/workouts/period-link'
import { useListedWorkouts } from '@/components/workouts/use-listed-workouts'
import { WorkoutRow } from '@/components/workouts/workout-row'
import { formatCount } from '@/report/measures'
import { sportOf } from '@/report/sports'
import { setTypeFilter } from '@/stores/selection'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

/** A longer list would bury the sections below, so it goes on in a screen of its own. */
const MOST_ROWS = 7

export function LatestWorkouts({ recap }: { recap: RecapResult }): ReactElement {
  const { type, workouts } = useListedWorkouts(recap)
  return (
    <Panel testID="workout-list" title={type === null ? 'Workout list' : `${sportOf(type).name} only`} icon="format-list-bulleted">
      <View>
        {workouts.length === 0 && <Label look="small" tone="muted">None in this period</Label>}
        {workouts.slice(0, MOST_ROWS).map((workout, place) => (
          // eslint-disable-next-line react/no-array-index-key -- Another period refills the rows, which is quicker than rebuilding them.
          <WorkoutRow key={place} workout={workout} recap={recap} />
        ))}
      </View>
      {workouts.length > MOST_ROWS && <PillButton label={`Show all ${formatCount(workouts.length)}`} onPress={() => router.push({ pathname: '/workouts', params: periodParams(recap.period) })} />}
      {type !== null && <PillButton label="Clear filter" onPress={() => setTypeFilter(null, recap.period)} />}
    </Panel>
  )
}
