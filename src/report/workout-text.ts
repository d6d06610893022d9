import uniqBy from 'lodash/uniqBy'

import { formatWithUnit } from './measures'
import { formatClock, formatDate } from './period-text'

import type { HealthWorkout, KeptWorkout, Units } from '@/core/types'

export function workoutFigures(workout: HealthWorkout, units: Units): Record<'Duration' | 'Distance' | 'Active energy', string> {
  return {
    'Duration': formatWithUnit(workout.durationSec, 'duration', units),
    'Distance': formatWithUnit(workout.distanceM, 'route', units),
    'Active energy': formatWithUnit(workout.energyKcal, 'energy', units),
  }
}

export function dateAndClock(instant: number, today: number | null): string {
  return `${formatDate(instant, 'EEE d MMM', today)}, ${formatClock(instant)}`
}

export function mergedLine({ duplicates }: KeptWorkout): string {
  return `Merged duplicate from: ${uniqBy(duplicates, duplicate => duplicate.sourceId).map(duplicate => duplicate.sourceName).join(', ')}`
}
