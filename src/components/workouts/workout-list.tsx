import { FlashList } from '@shopify/flash-list'
import { format } from 'date-fns/format'
import { startOfMonth } from 'date-fns/startOfMonth'
import groupBy from 'lodash/groupBy'

import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { schemeStyles } from '@/hooks/use-colors'
import { countOf } from '@/report/format/amounts'
import { emptyLineOf } from '@/report/sections'
import { subsetOf } from '@/report/workout-subsets'
import { GAP } from '@/theme/metrics'

import { useLinkedSubset } from './period-link'
import { useFilteredWorkouts } from './use-filtered-workouts'
import { WorkoutRow } from './workout-row'

import type { KeptWorkout, RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

interface MonthHeading {
  id: string
  month: number
  count: number
}

const useStyles = schemeStyles(() => ({
  list: { paddingHorizontal: GAP.l, paddingVertical: GAP.s },
  heading: { paddingTop: GAP.xl, paddingBottom: GAP.s },
}))

function withHeadings(workouts: KeptWorkout[]): (MonthHeading | KeptWorkout)[] {
  const months = groupBy(workouts, workout => `month ${startOfMonth(workout.start).getTime()}`)
  return Object.entries(months).flatMap(([id, own]) => [{ id, month: own[0].start, count: own.length }, ...own])
}

function MonthRow({ month, count }: MonthHeading): ReactElement {
  return (
    <Row spread wrap style={useStyles().heading}>
      <Label role="heading" look="heading">{format(month, 'MMMM')}</Label>
      <Label look="small" tone="muted">{countOf(count, 'workout')}</Label>
    </Row>
  )
}

export function WorkoutList({ recap }: { recap: RecapResult }): ReactElement {
  const { workouts, name } = subsetOf(useFilteredWorkouts(recap), useLinkedSubset())
  const caption = emptyLineOf(recap, 'workouts') ?? (workouts.length > 1 ? `${name}, newest first` : name)
  return (
    <FlashList
      testID="all-workouts"
      data={withHeadings(workouts)}
      keyExtractor={item => item.id}
      getItemType={item => 'month' in item ? 'heading' : 'workout'}
      renderItem={({ item }) => 'month' in item ? <MonthRow {...item} /> : <WorkoutRow workout={item} recap={recap} />}
      ListHeaderComponent={<Label look="small" tone="muted">{caption}</Label>}
      contentContainerStyle={useStyles().list}
    />
  )
}
