import { useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { goBack, goToRecap } from '@/components/shell/navigation'
import { FactRow } from '@/components/ui/fact-row'
import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { sportOf } from '@/report/format/sports'
import { dateAndClock, detailRemarks, droppedRemarks, mergedLine, workoutFigures } from '@/report/format/workout-text'

import { useLinkedRecap } from './routes'

import type { HealthWorkout, KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

function RecordFacts({ record }: { record: HealthWorkout | KeptWorkout }): ReactElement[] {
  const display = useDisplaySettings()
  const facts = {
    Source: record.sourceName,
    Start: dateAndClock(record.start, display),
    End: dateAndClock(record.end, display),
    ...workoutFigures(record, display),
  }
  return Object.entries(facts).map(([name, value]) => <FactRow key={name} name={name} value={value} />)
}

function WorkoutDetail({ workout }: { workout: KeptWorkout }): ReactElement {
  const { name, icon, family } = sportOf(workout.activityType)
  return (
    <>
      <Panel>
        <Row>
          <IconBadge name={icon} paint={family} />
          <Label role="heading" variant="title" maxScale={1.2}>{name}</Label>
        </Row>
        <RecordFacts record={workout} />
        <Remarks lines={detailRemarks(workout, useDisplaySettings())} />
      </Panel>
      {workout.duplicates.length > 0 && (
        <View>
          <Label variant="strong">{mergedLine(workout)}</Label>
          <Label variant="small" tone="muted">It was recorded more than once, and counts only as shown above.</Label>
        </View>
      )}
      {workout.duplicates.map(duplicate => (
        <Panel key={duplicate.id} testID="dropped-record">
          <RecordFacts record={duplicate} />
          <Remarks lines={droppedRemarks(duplicate)} />
        </Panel>
      ))}
    </>
  )
}

export function WorkoutDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { state } = useLinkedRecap()
  const workout = state.data?.workouts.find(kept => kept.id === id)

  return (
    <Page onBack={goBack} title="Workout">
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
