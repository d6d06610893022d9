import { FactRow } from '@/components/ui/fact-row'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { dateAndClock, workoutFigures } from '@/report/format/workout-text'

import type { HealthWorkout, KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

export function RecordFacts({ record }: { record: HealthWorkout | KeptWorkout }): ReactElement[] {
  const display = useDisplaySettings()
  const facts = {
    Source: record.sourceName,
    Start: dateAndClock(record.start, display),
    End: dateAndClock(record.end, display),
    ...workoutFigures(record, display),
  }
  return Object.entries(facts).map(([name, value]) => <FactRow key={name} name={name} value={value} />)
}
