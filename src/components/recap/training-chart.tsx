import upperFirst from 'lodash/upperFirst'

import { LinkRow } from '@/components/ui/link-row'
import { openWorkout } from '@/components/workouts/routes'
import { drawCalendar, weeksIn } from '@/drawing/training-calendar'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { calendarReadout, calendarSummary } from '@/report/charts/calendar-readout'
import { slotsOf, trainingCalendarOf } from '@/report/charts/training-calendar'
import { amountText } from '@/report/format/amounts'
import { dayName } from '@/report/format/period-text'
import { sportOf } from '@/report/format/sports'
import { longestWorkout } from '@/report/longest-workout'
import { useFilteredWorkouts } from '@/stores/type-filter'
import { TOUCH_SIZE } from '@/theme/metrics'

import { ChartInspector } from './chart-inspector'

import type { SectionProps } from './section-props'
import type { TrainingCalendar } from '@/report/charts/training-calendar'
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
  const display = useDisplaySettings()
  const filtered = useFilteredWorkouts(recap)
  const { workouts } = filtered
  if (recap.period.kind === 'day' || workouts.length === 0)
    return null
  const calendar = trainingCalendarOf(recap, { workouts, showsSports: true }, display)
  const longest = longestWorkout(workouts, display)
  return (
    <>
      <ChartInspector
        period={recap.period}
        summary={calendarSummary(calendar, filtered, display)}
        slots={slotsOf(calendar)}
        height={width => heightOf(calendar, width)}
        draw={frame => drawCalendar(calendar, frame)}
        readoutAt={index => calendarReadout(calendar, index, filtered, display)}
        onOpen={onOpen}
      />
      {longest && (
        <LinkRow
          compact
          icon={sportOf(longest.workout.activityType).icon}
          label={`${upperFirst(longest.name)}: ${amountText(longest.amount)}`}
          detail={`${sportOf(longest.workout.activityType).name} · ${dayName(longest.workout.start)}`}
          onPress={() => openWorkout(longest.workout, recap.period)}
        />
      )}
    </>
  )
}
