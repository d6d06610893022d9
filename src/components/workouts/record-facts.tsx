import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { dateAndClock, workoutFigures } from '@/report/workout-text'

import type { HealthWorkout, KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

export function RecordFacts({ record }: { record: HealthWorkout | KeptWorkout }): ReactElement {
  const display = useDisplaySettings()
  const facts = {
    Source: record.sourceName,
    Start: dateAndClock(record.start, display),
    End: dateAndClock(record.end, display),
    ...workoutFigures(record, display),
  }
  return (
    <>
      {Object.entries(facts).map(([name, value]) => (
        <Row key={name} spread wrap>
          <Label look="small" tone="muted">{name}</Label>
          <Label look="smallStrong" tabular={name !== 'Source'}>{value}</Label>
        </Row>
      ))}
    </>
  )
}
