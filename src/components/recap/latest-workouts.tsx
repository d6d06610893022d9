import { router } from 'expo-router'
import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { useListedType, useListedWorkouts } from '@/components/workouts/use-listed-workouts'
import { WorkoutRow } from '@/components/workouts/workout-row'
import { typeLabel } from '@/core/activity-types'
import { formatCount } from '@/report/measures'
import { setTypeFilter } from '@/stores/selection'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

/** A longer list would bury the sections below, so it goes on in a screen of its own. */
const MOST_ROWS = 7

export function LatestWorkouts({ recap }: { recap: RecapResult }): ReactElement {
  const type = useListedType(recap)
  const workouts = useListedWorkouts(recap)
  return (
    <Panel testID="workout-list" title={type === null ? 'Workout list' : `${typeLabel(type)} only`} icon="format-list-bulleted">
      <View>
        {workouts.slice(0, MOST_ROWS).map((workout, place) => (
          // eslint-disable-next-line react/no-array-index-key -- A step refills the rows, which is quicker than rebuilding them.
          <WorkoutRow key={place} workout={workout} first={place === 0} />
        ))}
      </View>
      {workouts.length > MOST_ROWS && <PillButton label={`Show all ${formatCount(workouts.length)}`} onPress={() => router.push('/workouts')} />}
      {type !== null && <PillButton label="Clear filter" onPress={() => setTypeFilter(null, recap.period)} />}
    </Panel>
  )
}
