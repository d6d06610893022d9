import { format } from 'date-fns/format'

import { FactRow } from '@/components/ui/fact-row'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { formatWithUnit } from '@/report/format/amounts'
import { formatClock } from '@/report/format/period-text'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

/** Each sleep of a day, so that a nap can be told from the night. A time on the day before has its weekday. */
export function DaySleeps({ recap: { sleeps, period } }: { recap: RecapResult }): ReactElement[] {
  const display = useDisplaySettings()
  const clock = (time: number): string => (time < period.start ? format(time, 'EEE ') : '') + formatClock(time, display)
  return sleeps.map(({ start, end, asleepSec }) => (
    <FactRow
      key={start}
      name={`${clock(start)} – ${clock(end)}`}
      value={`${formatWithUnit(asleepSec, 'duration', display)} asleep`}
    />
  ))
}
