import { drawCalendar, weeksIn } from '@/components/charts/draw-calendar'
import { useListedWorkouts } from '@/components/workouts/use-listed-workouts'
import { periodKey } from '@/core/periods'
import { useUnits } from '@/hooks/use-units'
import { countOf } from '@/report/measures'
import { sportOf } from '@/report/sports'
import { readCalendarDay, trainedDays, trainingCalendarOf } from '@/report/training-calendar'
import { TEXT_LOOKS } from '@/theme/fonts'

import { ChartInspector } from './chart-inspector'
import { PanelSection } from './panel-section'

import type { SectionProps } from './section-panel'
import type { TrainingCalendar } from '@/report/training-calendar'
import type { ReactElement } from 'react'

const WEEK_HEIGHT = 116
const YEAR_HEIGHT = 168
const WEEKDAYS_HEIGHT = 17

function heightOf(calendar: TrainingCalendar, width: number): number {
  if (calendar.kind === 'month')
    return WEEKDAYS_HEIGHT + weeksIn(calendar) * Math.min(width / 7, 44)
  return calendar.kind === 'year' ? YEAR_HEIGHT : WEEK_HEIGHT
}

/** A day has no calendar: its list says it all. */
export function TrainingChart({ recap, onOpen }: SectionProps): ReactElement | null {
  const units = useUnits()
  const { type, workouts } = useListedWorkouts(recap)
  if (recap.period.kind === 'day')
    return null
  const calendar = trainingCalendarOf(recap, workouts, true, units)
  const subject = type === null ? 'Trained' : sportOf(type).name
  return (
    <PanelSection>
      <ChartInspector
        periodKey={periodKey(recap.period)}
        caption={`${subject} on ${countOf(trainedDays(calendar), 'day')}`}
        slots={calendar.days}
        height={width => heightOf(calendar, width)}
        draw={box => drawCalendar(calendar, { box, textSize: TEXT_LOOKS.fine.fontSize })}
        read={index => readCalendarDay(calendar, index, units, type === null ? 'No workout' : `${subject}: none`)}
        onOpen={onOpen}
      />
    </PanelSection>
  )
}
