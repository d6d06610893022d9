import { View } from 'react-native'

import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { Row } from '@/components/ui/row'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { sportOf } from '@/report/format/sports'
import { detailRemarks, mergedLine } from '@/report/format/workout-text'

import { RecordFacts } from './record-facts'

import type { KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

export function WorkoutDetail({ workout }: { workout: KeptWorkout }): ReactElement {
  const { name, icon, family } = sportOf(workout.activityType)
  return (
    <>
      <Panel>
        <Row>
          <IconBadge name={icon} paint={family} />
          <Label role="heading" look="title" maxScale={1.2}>{name}</Label>
        </Row>
        <RecordFacts record={workout} />
        <Remarks lines={detailRemarks(workout, useDisplaySettings())} />
      </Panel>
      {workout.duplicates.length > 0 && (
        <View>
          <Label look="strong">{mergedLine(workout)}</Label>
          <Label look="small" tone="muted">It was recorded more than once, and counts only as shown above.</Label>
        </View>
      )}
      {workout.duplicates.map(duplicate => (
        <Panel key={duplicate.id} testID="dropped-record"><RecordFacts record={duplicate} /></Panel>
      ))}
    </>
  )
}
