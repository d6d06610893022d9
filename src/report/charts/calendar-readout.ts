import { totalsByType } from '@/core/type-totals'

import { countOf, unitOf } from '../format/amounts'
import { sportOf } from '../format/sports'
import { timeAndDistance, timeText, totalsLine } from '../format/workout-text'
import { bySlot, readoutOf } from './slots'
import { slotsOf } from './training-calendar'

import type { FilteredWorkouts } from '../workout-subsets'
import type { Readout } from './slots'
import type { TrainingCalendar } from './training-calendar'
import type { KeptWorkout, Units } from '@/core/types'

// What Recap says above the training calendar.

function dayLine(workouts: KeptWorkout[], units: Units): string {
  const types = totalsByType(workouts)
  if (types.length === 1)
    return `${sportOf(types[0].activityType).name} ${timeAndDistance(workouts, units)}`
  const unbroken = (text: string): string => text.replace(' ', '\u00A0')
  const parts = types.map(type => `${sportOf(type.activityType).name} ${unbroken(timeText([type], units))}`)
  return `${timeText(types, units)} in all: ${parts.join(', ')}`
}

export function calendarSummary(calendar: TrainingCalendar, { type }: FilteredWorkouts, units: Units): Readout {
  const sport = type && sportOf(type).name
  const unit = `(${unitOf(calendar.measure, units)})`
  const measure = `${calendar.measure === 'distance' ? 'Distance' : 'Time'} ${unit}`
  return {
    name: sport ? `${sport} ${unit}` : `${measure} by ${calendar.kind === 'year' ? 'month' : 'day'}`,
    value: `${sport ?? 'Trained'} on ${countOf(calendar.trainedDays, 'day')}`,
  }
}

export function calendarReadout(
  calendar: TrainingCalendar,
  index: number,
  { type, workouts }: FilteredWorkouts,
  units: Units,
): Readout {
  const slots = slotsOf(calendar)
  const own = bySlot(slots, workouts, workout => workout.start)[index]
  const line = calendar.kind === 'year' ? totalsLine : dayLine
  const none = `No ${type === null ? 'workout' : sportOf(type).word || 'workout of this type'}`
  return readoutOf(calendar.kind, slots[index].date, own.length > 0 ? line(own, units) : none)
}
