import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import orderBy from 'lodash/orderBy'

import { measureOf, onlyTypeOf, sumIn } from '@/core/measure'

import { formatAmount, inShownUnits, inUserUnit } from '../format/amounts'
import { sportOf } from '../format/sports'
import { bySlot, dateSlots, monthSlots } from './slots'

import type { Sport } from '../format/sports'
import type { Slot } from './slots'
import type { Measure } from '@/core/measure'
import type { DisplaySettings, KeptWorkout, PeriodKind, RecapResult, WeekStart } from '@/core/types'

/** The amount of one sport, or of all when the sport is hidden. */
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
  trainedDays: number
  days: CalendarSlot[]
  /** A year's twelve, and otherwise none. */
  months: CalendarSlot[]
}

/** Workouts as a calendar shows them. Without `showsSports`, nothing depends on their types. */
interface Shown {
  workouts: readonly KeptWorkout[]
  showsSports: boolean
}

/** A month's discs hold whole km or miles, unless even the largest is under this. */
const FINE_DISTANCES_UNDER = 10

export function trainingCalendarOf(recap: RecapResult, shown: Shown, display: DisplaySettings): TrainingCalendar {
  const { workouts, showsSports } = shown
  const { kind } = recap.period
  const measure = showsSports ? measureOf(workouts) : 'duration'

  function trainingsOf(own: KeptWorkout[]): Training[] {
    const trainings = Object.values(groupBy(own, workout => showsSports && workout.activityType))
      .map(group => ({ sport: showsSports ? sportOf(group[0].activityType) : null, amount: sumIn(group, measure) }))
    return trainings.length > 1 ? orderBy(trainings, ['amount', 'sport.name'], ['desc', 'asc']) : trainings
  }

  function labelOf(amount: number, whole: boolean): string {
    const decimals = whole && inShownUnits(amount, measure, display, 0) > 0 ? 0 : undefined
    return inShownUnits(amount, measure, display) > 0 ? formatAmount(amount, measure, display, decimals).value : ''
  }

  function filled(slots: Slot[], labelled = true): CalendarSlot[] {
    const groups = bySlot(slots, workouts, workout => workout.start)
    const amounts = groups.map(own => sumIn(own, measure))
    const whole = kind === 'month' && inUserUnit(Math.max(...amounts), measure, display) >= FINE_DISTANCES_UNDER
    return slots.map(({ date, counted }, index) => {
      const amount = amounts[index]
      const label = labelled ? labelOf(amount, whole) : ''
      const trainings = groups[index].length > 0 ? trainingsOf(groups[index]) : []
      return { date, counted: counted || trainings.length > 0, amount, label, trainings }
    })
  }

  const days = filled(dateSlots(recap), kind !== 'year')
  return {
    kind,
    weekStart: display.weekStart,
    measure,
    severalSports: showsSports && onlyTypeOf(workouts) === null,
    trainedDays: days.filter(day => day.trainings.length > 0).length,
    days,
    months: kind === 'year' ? filled(monthSlots(recap)) : [],
  }
}

/** What a touch chooses from. A day's dot in a year is too small to aim at, so a year is read by the month. */
export function slotsOf({ kind, days, months }: TrainingCalendar): CalendarSlot[] {
  return kind === 'year' ? months : days
}

/** Of equals, the first. */
export function peakSlot(slots: CalendarSlot[]): CalendarSlot {
  return maxBy(slots, slot => slot.amount) ?? slots[0]
}
