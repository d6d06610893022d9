import type { CountedWindow, DataKind, FigureStatus, HealthAccess, RecapSummary, Totals } from './types'

export function startsBeforeHistory(window: CountedWindow, { readableFrom }: HealthAccess): boolean {
  return readableFrom !== null && window.start < readableFrom
}

/** No workouts is a true zero distance or energy. Workouts that all lack it are not. */
export function isRecordedSum(sum: number, workoutCount: number): boolean {
  return sum > 0 || workoutCount === 0
}

export function statusOfFigures(totals: Totals, window: CountedWindow, access: HealthAccess): RecapSummary['status'] {
  function statusOf(needs: DataKind[], recorded = true): FigureStatus {
    if (needs.some(kind => access.refused.includes(kind)))
      return 'refused'
    if (startsBeforeHistory(window, access))
      return 'beyondHistory'
    return recorded ? 'known' : 'notRecorded'
  }

  return {
    workoutCount: statusOf(['workouts']),
    totalDurationSec: statusOf(['workouts']),
    totalDistanceM: statusOf(['workouts', 'distance'], isRecordedSum(totals.totalDistanceM, totals.workoutCount)),
    totalEnergyKcal: statusOf(['workouts', 'activeEnergy'], isRecordedSum(totals.totalEnergyKcal, totals.workoutCount)),
    byType: statusOf(['workouts']),
    avgStepsPerDay: statusOf(['steps'], totals.avgStepsPerDay > 0),
    avgEnergyPerDay: statusOf(['activeEnergy'], totals.avgEnergyPerDay > 0),
    avgSleepSec: statusOf(['sleep'], totals.nightsRecorded > 0),
    nightsRecorded: statusOf(['sleep']),
  }
}
