import { byStart, overlapMs } from './spans'

import type { HealthWorkout, KeptWorkout } from './types'

export function areDuplicates(a: HealthWorkout, b: HealthWorkout): boolean {
  const overlap = overlapMs(a, b)
  // Twice the overlap in seconds, in one division so that exactly half is not lost to rounding.
  return overlap > 0 && a.activityType === b.activityType && overlap / 500 >= Math.min(a.durationSec, b.durationSec)
}

function byId(a: HealthWorkout, b: HealthWorkout): number {
  return Number(a.id > b.id) - Number(a.id < b.id)
}

function byRank(a: HealthWorkout, b: HealthWorkout): number {
  return Number(b.isFromWatch) - Number(a.isFromWatch) || b.durationSec - a.durationSec || byStart(a, b) || byId(a, b)
}

/** Copied field by field: a spread that adds fields costs more than all the rest of the merge. */
function asKept({ id, activityType, start, end, durationSec, distanceM, energyKcal, sourceId, sourceName, isFromWatch }: HealthWorkout): KeptWorkout {
  return { id, activityType, start, end, durationSec, distanceM, energyKcal, sourceId, sourceName, isFromWatch, mergedFrom: [], duplicates: [] }
}

function keepBest(group: HealthWorkout[]): KeptWorkout[] {
  const kept: KeptWorkout[] = []
  for (const workout of group.sort(byRank)) {
    const original = kept.find(better => areDuplicates(better, workout))
    if (original)
      original.duplicates.push(workout)
    else
      kept.push(asKept(workout))
  }
  for (const workout of kept)
    workout.mergedFrom = workout.duplicates.sort(byId).map(duplicate => duplicate.id)
  return kept.sort(byStart)
}

/** One record per real workout, oldest first. The order of the input does not matter. */
export function mergeDuplicates(workouts: readonly HealthWorkout[]): KeptWorkout[] {
  const sorted = [...workouts].sort(byStart)
  const kept: KeptWorkout[] = []
  let first = 0
  let reach = -Infinity
  sorted.forEach((workout, index) => {
    reach = Math.max(reach, workout.end)
    // Only workouts that are chained by time need comparing.
    if (index + 1 === sorted.length || sorted[index + 1].start > reach) {
      keepBest(sorted.slice(first, index + 1)).forEach(best => kept.push(best))
      first = index + 1
    }
  })
  return kept
}
