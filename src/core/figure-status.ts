import { takesDistance } from './activity-types'
import { DATA_KINDS } from './types'

import type { CountedWindow, DataKind, FigureStatus, HealthAccess, RecapSummary } from './types'

/** What the store could not tell about a window. */
export interface Gaps {
  access: HealthAccess
  /** The kinds whose last day was cut out of a whole-day record. */
  prorated: readonly DataKind[]
}

export function isAllRefused({ refused }: HealthAccess): boolean {
  return refused.length === DATA_KINDS.length
}

export function startsBeforeHistory(window: CountedWindow, { readableFrom }: HealthAccess): boolean {
  return readableFrom !== null && window.start < readableFrom
}

/** No workouts is a true zero. Workouts that all lack a figure are not. */
export function isRecordedSum(sum: number, workoutCount: number): boolean {
  return sum > 0 || workoutCount === 0
}

export function statusOfFigures(totals: Omit<RecapSummary, 'status'>, gaps: Gaps): RecapSummary['status'] {
  const { window } = totals
  const { access, prorated } = gaps

  function statusOf(needs: DataKind[], recorded = true): FigureStatus {
    if (needs.some(kind => access.refused.includes(kind)))
      return 'refused'
    if (startsBeforeHistory(window, access))
      return 'beyondHistory'
    if (prorated.includes(needs[0]))
      return window.days === 1 ? 'wholeDayOnly' : 'estimated'
    return recorded ? 'known' : 'notRecorded'
  }

  // A week of lifting is a true 0 km, but rides that all lack a distance are not.
  const hasDistance = totals.totalDistanceM > 0 || !totals.byType.some(type => takesDistance(type.activityType))
  const hasTime = isRecordedSum(totals.totalDurationSec, totals.workoutCount)
  const hasEnergy = isRecordedSum(totals.totalEnergyKcal, totals.workoutCount)
  return {
    workoutCount: statusOf(['workouts']),
    totalDurationSec: statusOf(['workouts'], hasTime),
    totalDistanceM: statusOf(['workouts', 'distance'], hasDistance),
    totalEnergyKcal: statusOf(['workouts', 'activeEnergy'], hasEnergy),
    byType: statusOf(['workouts']),
    avgStepsPerDay: statusOf(['steps'], totals.avgStepsPerDay > 0),
    avgEnergyPerDay: statusOf(['activeEnergy'], totals.avgEnergyPerDay > 0),
    avgSleepSec: statusOf(['sleep'], totals.nightsRecorded > 0),
    nightsRecorded: statusOf(['sleep']),
  }
}
