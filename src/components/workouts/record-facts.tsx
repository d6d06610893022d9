import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { useUnits } from '@/hooks/use-units'
import { dateAndClock, workoutFigures } from '@/report/workout-text'

import type { HealthWorkout } from '@/core/types'
import type { ReactElement } from 'react'

export function RecordFacts({ record }: { record: HealthWorkout }): ReactElement {
  const units = useUnits()
  const facts = {
    Source: record.sourceName,
    Start: dateAndClock(record.start, units),
    End: dateAndClock(record.end, units),
    ...workoutFigures(record, units),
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
