import compact from 'lodash/compact'
import uniqBy from 'lodash/uniqBy'

import { MINUTE_MS } from '@/core/calendar'
import { sumIn } from '@/core/measure'
import { overlapMs } from '@/core/spans'

import { countOf, formatWithUnit, inShownUnits } from './amounts'
import { formatClock, formatDate } from './period-text'
import { sportOf } from './sports'

import type { HealthWorkout, KeptWorkout, Units } from '@/core/types'

/** A dropped record this many times as long suggests that the kept one stopped early. */
const MUCH_LONGER = 2
/** Less is only two apps' clocks, or one workout started as the last was stopped. */
const LEAST_NOTED_OVERLAP_MS = MINUTE_MS

type FigureName = 'Duration' | 'Distance' | 'Active energy'

/** One workout's distance is shown more finely than a total. */
export function workoutFigures(workout: HealthWorkout, units: Units): Record<FigureName, string> {
  return {
    'Duration': formatWithUnit(workout.durationSec, 'duration', units),
    'Distance': formatWithUnit(workout.distanceM, 'distance', units, 2),
    'Active energy': formatWithUnit(workout.energyKcal, 'energy', units),
  }
}

/** "12:40 h, 118.2 km", without a distance that would read as zero. */
export function timeAndDistance(workouts: readonly HealthWorkout[], units: Units): string {
  const metres = sumIn(workouts, 'distance')
  return compact([
    formatWithUnit(sumIn(workouts, 'duration'), 'duration', units),
    inShownUnits(metres, 'distance', units) > 0 && formatWithUnit(metres, 'distance', units),
  ]).join(', ')
}

/** "14 workouts, 12:40 h, 118.2 km". */
export function totalsLine(workouts: readonly HealthWorkout[], units: Units): string {
  return `${countOf(workouts.length, 'workout')}, ${timeAndDistance(workouts, units)}`
}

export function dateAndClock(instant: number, units: Units): string {
  return `${formatDate(instant, 'EEE d MMM', null)}, ${formatClock(instant, units)}`
}

export function mergedLine({ duplicates }: KeptWorkout): string {
  const sources = uniqBy(duplicates, duplicate => duplicate.sourceId)
  return `Merged duplicate from: ${sources.map(source => source.sourceName).join(', ')}`
}

/** Where the figures came from that the kept record lacked. */
export function takenFromLines({ takenFrom: { distanceM, energyKcal } }: KeptWorkout): string[] {
  return compact([
    distanceM && `The distance is from the copy by ${distanceM.join(' and ')}`,
    energyKcal && `The active energy is from the copy by ${energyKcal.join(' and ')}`,
  ])
}

/** What a row says about the records behind a workout, and about the period's other `workouts` at the same time. */
export function rowRemarks(workout: KeptWorkout, workouts: readonly KeptWorkout[], units: Units): string[] {
  const { duplicates } = workout
  const longest = duplicates.reduce((most, duplicate) => Math.max(most, duplicate.durationSec), 0)
  const stoppedEarly = longest > MUCH_LONGER * workout.durationSec
  const beside = workouts.find(other => (
    other.activityType !== workout.activityType && overlapMs(other, workout) >= LEAST_NOTED_OVERLAP_MS
  ))
  return compact([
    duplicates.length > 0 && `${countOf(duplicates.length + 1, 'record')} merged`,
    stoppedEarly && `A dropped record lasted ${formatWithUnit(longest, 'duration', units)}`,
    beside && `Overlaps ${sportOf(beside.activityType).name}, counted too`,
  ])
}
