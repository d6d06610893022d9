import compact from 'lodash/compact'
import uniqBy from 'lodash/uniqBy'

import { MINUTE_MS } from '@/core/calendar'
import { overlapMs } from '@/core/spans'

import { countOf, formatWithUnit } from './measures'
import { formatClock, formatDate } from './period-text'
import { sportOf } from './sports'

import type { HealthWorkout, KeptWorkout, Units } from '@/core/types'

/** A dropped record this many times as long suggests that the kept one stopped early. */
const MUCH_LONGER = 2
/** Less is only two apps' clocks, or one workout started as the last was stopped. */
const LEAST_NOTED_OVERLAP_MS = MINUTE_MS

export function workoutFigures(workout: HealthWorkout, units: Units): Record<'Duration' | 'Distance' | 'Active energy', string> {
  return {
    'Duration': formatWithUnit(workout.durationSec, 'duration', units),
    'Distance': formatWithUnit(workout.distanceM, 'route', units),
    'Active energy': formatWithUnit(workout.energyKcal, 'energy', units),
  }
}

export function dateAndClock(instant: number, units: Units): string {
  return `${formatDate(instant, 'EEE d MMM', null)}, ${formatClock(instant, units)}`
}

export function mergedLine({ duplicates }: KeptWorkout): string {
  return `Merged duplicate from: ${uniqBy(duplicates, duplicate => duplicate.sourceId).map(duplicate => duplicate.sourceName).join(', ')}`
}

/** What a row says about the records behind a workout, and about the period's other `workouts` at the same time. */
export function rowRemarks(workout: KeptWorkout, workouts: readonly KeptWorkout[], units: Units): string[] {
  const { duplicates } = workout
  const longest = duplicates.reduce((most, duplicate) => Math.max(most, duplicate.durationSec), 0)
  const beside = workouts.find(other => other.activityType !== workout.activityType && overlapMs(other, workout) >= LEAST_NOTED_OVERLAP_MS)
  return compact([
    duplicates.length > 0 && `${countOf(duplicates.length + 1, 'record')} merged`,
    longest > MUCH_LONGER * workout.durationSec && `A dropped record lasted ${formatWithUnit(longest, 'duration', units)}`,
    beside && `Overlaps ${sportOf(beside.activityType).name}, counted too`,
  ])
}
