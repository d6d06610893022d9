import { View } from 'react-native'

import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { sportOf } from '@/report/sports'
import { mergedLine } from '@/report/workout-text'
import { GAP } from '@/theme/metrics'

import { RecordFacts } from './record-facts'

import type { KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

export function WorkoutDetail({ workout }: { workout: KeptWorkout }): ReactElement {
  const { name, icon, family } = sportOf(workout.activityType)
  return (
    <>
      <Panel>
        <Row gap={GAP.m}>
          <IconBadge name={icon} paint={family} />
          <Label role="heading" look="title" maxScale={1.2}>{name}</Label>
        </Row>
        <RecordFacts record={workout} />
      </Panel>
      {workout.duplicates.length > 0 && (
        <View style={{ gap: GAP.xs, marginTop: GAP.s }}>
          <Label look="strong">{mergedLine(workout)}</Label>
          <Label look="small" tone="muted">The same workout was recorded more than once. Only the record above is counted.</Label>
        </View>
      )}
      {workout.duplicates.map(duplicate => <Panel key={duplicate.id} testID="dropped-record"><RecordFacts record={duplicate} /></Panel>)}
    </>
  )
}
