import { drawCalendar, weeksIn } from '@/components/charts/draw-calendar'
import { LinkRow } from '@/components/ui/link-row'
import { openWorkout } from '@/components/workouts/period-link'
import { useListedWorkouts } from '@/components/workouts/use-listed-workouts'
import { longestOf } from '@/core/measure'
import { useUnits } from '@/hooks/use-units'
import { countOf, unitOf } from '@/report/amounts'
import { dayName } from '@/report/period-text'
import { sportOf } from '@/report/sports'
import { calendarReadout, slotsOf, trainedDays, trainingCalendarOf } from '@/report/training-calendar'
import { timeAndDistance } from '@/report/workout-text'
import { TOUCH_SIZE } from '@/theme/metrics'

import { ChartInspector } from './chart-inspector'

import type { SectionProps } from './section-props'
import type { TrainingCalendar } from '@/report/training-calendar'
import type { ReactElement } from 'react'

const WEEK_HEIGHT = 132
const YEAR_HEIGHT = 12 * 22
const WEEKDAYS_HEIGHT = 17

function heightOf(calendar: TrainingCalendar, width: number): number {
  if (calendar.kind === 'month')
    return WEEKDAYS_HEIGHT + weeksIn(calendar) * Math.min(width / 7, TOUCH_SIZE)
  return calendar.kind === 'year' ? YEAR_HEIGHT : WEEK_HEIGHT
}

/** The calendar and the longest workout, of the chosen type. A day has neither: its list says it all. */
export function TrainingChart({ recap, onOpen }: SectionProps): ReactElement | null {
  const units = useUnits()
  const { type, workouts } = useListedWorkouts(recap)
  const longest = longestOf(workouts)
  if (recap.period.kind === 'day' || !longest)
    return null
  const shown = { workouts, tellsSports: true }
  const calendar = trainingCalendarOf(recap, shown, units)
  const measured = `${calendar.measure === 'distance' ? 'Distance' : 'Time'} (${unitOf(calendar.measure, units)})`
  const summary = {
    name: `${measured} by ${calendar.kind === 'year' ? 'month' : 'day'}`,
    value: `${type === null ? 'Trained' : sportOf(type).name} on ${countOf(trainedDays(calendar), 'day')}`,
  }
  return (
    <>
      <ChartInspector
        period={recap.period}
        summary={summary}
        slots={slotsOf(calendar)}
        height={width => heightOf(calendar, width)}
        draw={frame => drawCalendar(calendar, frame)}
        readoutAt={index => calendarReadout(calendar, index, shown, units)}
        onOpen={onOpen}
      />
      <LinkRow
        compact
        icon={sportOf(longest.activityType).icon}
        label={`Longest: ${timeAndDistance([longest], units)}`}
        detail={`${sportOf(longest.activityType).name} · ${dayName(longest.start)}`}
        onPress={() => openWorkout(longest, recap.period)}
      />
    </>
  )
}
