import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'

import { measureOf, onlyTypeOf, sumIn } from '@/core/measure'
import { totalsByType } from '@/core/type-totals'

import { briefAmount, formatWithUnit, inShownUnits } from './amounts'
import { bySlot, dateSlots, monthSlots, readoutOf } from './slots'
import { sportOf } from './sports'
import { timeAndDistance, totalsLine } from './workout-text'

import type { Readout, Slot } from './slots'
import type { Sport } from './sports'
import type { Measure } from '@/core/measure'
import type { HealthWorkout, PeriodKind, RecapResult, Units, WeekStart } from '@/core/types'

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
  workouts: readonly HealthWorkout[]
  tellsSports: boolean
}

/** Distances are whole numbers where room is short, unless even the largest is under this. */
const FINE_DISTANCES_UNDER = 10

export function trainingCalendarOf(recap: RecapResult, shown: Shown, units: Units): TrainingCalendar {
  const { workouts, tellsSports } = shown
  const { kind } = recap.period
  const measure = tellsSports ? measureOf(workouts) : 'duration'
  const inTenths = (amount: number): number => inShownUnits(amount, measure, units)

  function trainingsOf(own: HealthWorkout[]): Training[] {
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
      const label = labelled && inTenths(amount) > 0 ? briefAmount(amount, measure, units, fine ? 100 : 1).value : ''
      const trainings = groups[index].length > 0 ? trainingsOf(groups[index]) : []
      return { date, counted: counted || trainings.length > 0, amount, label, trainings }
    })
  }

  return {
    kind,
    weekStart: units.weekStart,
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

function dayLine(workouts: HealthWorkout[], units: Units): string {
  const types = totalsByType(workouts)
  if (types.length === 1)
    return `${sportOf(types[0].activityType).name} ${timeAndDistance(workouts, units)}`
  const time = (seconds: number): string => formatWithUnit(seconds, 'duration', units).replace(' ', '\u00A0')
  const parts = types.map(type => `${sportOf(type.activityType).name} ${time(type.durationSec)}`)
  return `${time(sumIn(workouts, 'duration'))} in all: ${parts.join(', ')}`
}

export function calendarReadout(calendar: TrainingCalendar, index: number, shown: Shown, units: Units): Readout {
  const slots = slotsOf(calendar)
  const own = bySlot(slots, shown.workouts, workout => workout.start)[index]
  const line = calendar.kind === 'year' ? totalsLine : dayLine
  return readoutOf(calendar.kind, slots[index].date, own.length > 0 ? line(own, units) : 'No workout')
}
