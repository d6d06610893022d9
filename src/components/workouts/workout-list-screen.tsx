import { FlashList } from '@shopify/flash-list'
import { format } from 'date-fns/format'
import { startOfMonth } from 'date-fns/startOfMonth'
import groupBy from 'lodash/groupBy'

import { PendingRead } from '@/components/notices/pending-read'
import { goBack } from '@/components/shell/navigation'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { countOf } from '@/report/format/amounts'
import { periodTitle } from '@/report/format/period-text'
import { emptyLineOf } from '@/report/sections'
import { subsetOf } from '@/report/workout-subsets'
import { useFilteredWorkouts } from '@/stores/type-filter'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { useLinkedRecap, useLinkedSubset } from './routes'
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
      <Label role="heading" variant="heading">{format(month, 'MMMM')}</Label>
      <Label variant="small" tone="muted">{countOf(count, 'workout')}</Label>
    </Row>
  )
}

function WorkoutList({ recap }: { recap: RecapResult }): ReactElement {
  const { workouts, name } = subsetOf(useFilteredWorkouts(recap), useLinkedSubset())
  const caption = emptyLineOf(recap, 'workouts') ?? (workouts.length > 1 ? `${name}, newest first` : name)
  return (
    <FlashList
      testID="all-workouts"
      data={withHeadings(workouts)}
      keyExtractor={item => item.id}
      getItemType={item => 'month' in item ? 'heading' : 'workout'}
      renderItem={({ item }) => 'month' in item ? <MonthRow {...item} /> : <WorkoutRow workout={item} recap={recap} />}
      ListHeaderComponent={<Label variant="small" tone="muted">{caption}</Label>}
      contentContainerStyle={useStyles().list}
    />
  )
}

export function WorkoutListScreen(): ReactElement {
  const { period, state } = useLinkedRecap()
  return (
    <Page onBack={goBack} title={`Workouts, ${periodTitle(period, null)}`}>
      {state.data ? <WorkoutList recap={state.data} /> : <ScrollBody><PendingRead state={state} /></ScrollBody>}
    </Page>
  )
}
