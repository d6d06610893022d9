import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'
import sumBy from 'lodash/sumBy'

import { firstWhere } from '@/core/spans'

import { formatWithUnit } from './measures'
import { dayName } from './period-text'
import { dateSlots, openingOf } from './slots'
import { sportOf } from './sports'

import type { Slot, SlotReading } from './slots'
import type { Sport } from './sports'
import type { HealthWorkout, PeriodKind, RecapResult, Units, WeekStart } from '@/core/types'

/** Time spent on one sport, or on all when the sport is not to be told. */
export interface Training {
  sport: Sport | null
  durationSec: number
}

export interface CalendarDay extends Slot {
  /** Most time first, and never by time of day. None on a rest day. */
  trainings: Training[]
}

export interface TrainingCalendar {
  kind: PeriodKind
  weekStart: WeekStart
  days: CalendarDay[]
}

/** The workouts of each date, oldest first. `dates` are the starts of days in a row. */
export function workoutsByDate(dates: readonly { date: number }[], newestFirst: readonly HealthWorkout[]): HealthWorkout[][] {
  const days = dates.map((): HealthWorkout[] => [])
  for (const workout of newestFirst)
    days[firstWhere(dates, ({ date }) => date > workout.start) - 1]?.unshift(workout)
  return days
}

export function trainingCalendarOf(recap: RecapResult, workouts: readonly HealthWorkout[], withSports: boolean, { weekStart }: Units): TrainingCalendar {
  const slots = dateSlots(recap)
  const days = workoutsByDate(slots, workouts).map((own, index): CalendarDay => {
    const trainings = Object.values(groupBy(own, workout => withSports && workout.activityType))
      .map(group => ({ sport: withSports ? sportOf(group[0].activityType) : null, durationSec: sumBy(group, workout => workout.durationSec) }))
    return { date: slots[index].date, counted: slots[index].counted || own.length > 0, trainings: own.length > 1 ? orderBy(trainings, ['durationSec', 'sport.name'], ['desc', 'asc']) : trainings }
  })
  return { kind: recap.period.kind, weekStart, days }
}

export function trainedDays({ days }: TrainingCalendar): number {
  return days.filter(day => day.trainings.length > 0).length
}

/** `restName` is for a day with nothing in the calendar. */
export function readCalendarDay({ kind, days }: TrainingCalendar, index: number, units: Units, restName: string): SlotReading {
  const { date, trainings } = days[index]
  const done = trainings.map(({ sport, durationSec }) => `${sport?.name ?? 'Workouts'} ${formatWithUnit(durationSec, 'duration', units)}`)
  return { name: dayName(date), value: done.join(', ') || restName, opens: openingOf(kind, date) }
}
