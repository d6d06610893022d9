import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'
import sumBy from 'lodash/sumBy'

import type { KeptWorkout, TypeTotals } from './types'

/** Most time first. */
export function totalsByType(workouts: readonly KeptWorkout[]): TypeTotals[] {
  const totals = Object.entries(groupBy(workouts, workout => workout.activityType)).map(([activityType, group]) => ({
    activityType,
    count: group.length,
    durationSec: sumBy(group, workout => workout.durationSec ?? 0),
    distanceM: sumBy(group, workout => workout.distanceM ?? 0),
    energyKcal: sumBy(group, workout => workout.energyKcal ?? 0),
  }))
  return orderBy(totals, ['durationSec', 'activityType'], ['desc', 'asc'])
}

/** Several types as one. An empty list gives zeros. */
export function addTypeTotals(types: readonly TypeTotals[]): Omit<TypeTotals, 'activityType'> {
  return {
    count: sumBy(types, type => type.count),
    durationSec: sumBy(types, type => type.durationSec),
    distanceM: sumBy(types, type => type.distanceM),
    energyKcal: sumBy(types, type => type.energyKcal),
  }
}
