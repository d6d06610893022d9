import { FlashList } from '@shopify/flash-list'

import { Label } from '@/components/ui/label'
import { typeLabel } from '@/core/activity-types'
import { emptyLineOf } from '@/report/sections'
import { GAP } from '@/theme/metrics'

import { useListedType, useListedWorkouts } from './use-listed-workouts'
import { WorkoutRow } from './workout-row'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

export function WorkoutList({ recap }: { recap: RecapResult }): ReactElement {
  const type = useListedType(recap)
  const caption = emptyLineOf(recap, 'workouts') ?? `${type === null ? 'All types' : `${typeLabel(type)} only`}, newest first`
  return (
    <FlashList
      testID="all-workouts"
      data={useListedWorkouts(recap)}
      keyExtractor={workout => workout.id}
      renderItem={({ item, index }) => <WorkoutRow workout={item} first={index === 0} />}
      ListHeaderComponent={<Label look="small" tone="muted">{caption}</Label>}
      contentContainerStyle={{ paddingHorizontal: GAP.l, paddingVertical: GAP.s }}
    />
  )
}
