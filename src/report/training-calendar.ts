import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'

import { measureOf, onlyTypeOf, sumIn } from '@/core/measure'

import { briefAmount, inShownUnits } from './amounts'
import { bySlot, dateSlots, monthSlots } from './slots'
import { sportOf } from './sports'

import type { Slot } from './slots'
import type { Sport } from './sports'
import type { Measure } from '@/core/measure'
import type { DisplaySettings, KeptWorkout, PeriodKind, RecapResult, WeekStart } from '@/core/types'

/** The amount of one sport, or of all when the sport is not to be told. */
export interface Training {
  sport: Sport | null
  amount: number
}

export interface CalendarSlot extends Slot {
  /** In the calendar's measure. */
  amount: number
  /** The amount without its unit, or empty where it would read as zero. */
  label: string
  /** The largest first, and never by time of day. None without a workout. */
  trainings: Training[]
}

export interface TrainingCalendar {
  kind: PeriodKind
  weekStart: WeekStart
  measure: Measure
  /** Icons tell several sports apart. One icon over and over would say nothing, so amounts take its place. */
  severalSports: boolean
  days: CalendarSlot[]
  /** A year's twelve, and otherwise none. */
  months: CalendarSlot[]
}

/** Workouts as a calendar shows them. Without `tellsSports`, nothing depends on their types. */
interface Shown {
  workouts: readonly KeptWorkout[]
  tellsSports: boolean
}

/** Distances are whole numbers where room is short, unless even the largest is under this. */
const FINE_DISTANCES_UNDER = 10

export function trainingCalendarOf(recap: RecapResult, shown: Shown, display: DisplaySettings): TrainingCalendar {
  const { workouts, tellsSports } = shown
  const { kind } = recap.period
  const measure = tellsSports ? measureOf(workouts) : 'duration'
  const inTenths = (amount: number): number => inShownUnits(amount, measure, display)

  function trainingsOf(own: KeptWorkout[]): Training[] {
    const trainings = Object.values(groupBy(own, workout => tellsSports && workout.activityType))
      .map(group => ({ sport: tellsSports ? sportOf(group[0].activityType) : null, amount: sumIn(group, measure) }))
    return trainings.length > 1 ? orderBy(trainings, ['amount', 'sport.name'], ['desc', 'asc']) : trainings
  }

  function filled(slots: Slot[], labelled = true): CalendarSlot[] {
    const groups = bySlot(slots, workouts, workout => workout.start)
    const amounts = groups.map(own => sumIn(own, measure))
    const fine = kind === 'week' || inTenths(Math.max(...amounts)) < FINE_DISTANCES_UNDER * 10
    return slots.map(({ date, counted }, index) => {
      const amount = amounts[index]
      const label = labelled && inTenths(amount) > 0 ? briefAmount(amount, measure, display, fine ? 100 : 1).value : ''
      const trainings = groups[index].length > 0 ? trainingsOf(groups[index]) : []
      return { date, counted: counted || trainings.length > 0, amount, label, trainings }
    })
  }

  return {
    kind,
    weekStart: display.weekStart,
    measure,
    severalSports: tellsSports && onlyTypeOf(workouts) === null,
    days: filled(dateSlots(recap), kind !== 'year'),
    months: kind === 'year' ? filled(monthSlots(recap)) : [],
  }
}

/** What a touch chooses from. A day's dot in a year is too small to aim at, so a year is read by the month. */
export function slotsOf({ kind, days, months }: TrainingCalendar): CalendarSlot[] {
  return kind === 'year' ? months : days
}

export function trainedDays({ days }: TrainingCalendar): number {
  return days.filter(day => day.trainings.length > 0).length
}
