import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { openWorkoutList } from '@/components/workouts/routes'
import { WorkoutRow } from '@/components/workouts/workout-row'
import { formatCount } from '@/report/format/amounts'
import { sportOf } from '@/report/format/sports'
import { clearTypeFilter, useFilteredWorkouts } from '@/stores/type-filter'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

/** A longer list would bury the sections below, so it goes on in a screen of its own. */
const MAX_ROWS = 7

export function LatestWorkouts({ recap }: { recap: RecapResult }): ReactElement {
  const { type, workouts } = useFilteredWorkouts(recap)
  const title = type === null ? 'Workout list' : `${sportOf(type).name} only`
  return (
    <Panel testID="workout-list" title={title} icon="format-list-bulleted">
      <View>
        {workouts.slice(0, MAX_ROWS).map((workout, place) => (
          // eslint-disable-next-line react/no-array-index-key -- Refilling the rows is quicker than rebuilding them.
          <WorkoutRow key={place} workout={workout} recap={recap} />
        ))}
      </View>
      {workouts.length > MAX_ROWS && (
        <PillButton label={`Show all ${formatCount(workouts.length)}`} onPress={() => openWorkoutList(recap.period)} />
      )}
      {type !== null && <PillButton label="Clear filter" onPress={clearTypeFilter} />}
    </Panel>
  )
}
