import { drawCalendar, weeksIn } from '@/components/charts/draw-calendar'
import { LinkRow } from '@/components/ui/link-row'
import { openWorkout } from '@/components/workouts/period-link'
import { useFilteredWorkouts } from '@/components/workouts/use-filtered-workouts'
import { longestOf } from '@/core/measure'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { formatWithUnit } from '@/report/amounts'
import { calendarReadout, calendarSummary } from '@/report/calendar-readout'
import { dayName } from '@/report/period-text'
import { sportOf } from '@/report/sports'
import { slotsOf, trainingCalendarOf } from '@/report/training-calendar'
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
  const display = useDisplaySettings()
  const filtered = useFilteredWorkouts(recap)
  const { workouts } = filtered
  if (recap.period.kind === 'day' || workouts.length === 0)
    return null
  const calendar = trainingCalendarOf(recap, { workouts, showsSports: true }, display)
  const longest = longestOf(workouts)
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
          icon={sportOf(longest.activityType).icon}
          label={calendar.measure === 'distance'
            ? `Farthest: ${formatWithUnit(longest.distanceM, 'distance', display)}`
            : `Longest: ${timeAndDistance([longest], display)}`}
          detail={`${sportOf(longest.activityType).name} · ${dayName(longest.start)}`}
          onPress={() => openWorkout(longest, recap.period)}
        />
      )}
    </>
  )
}
