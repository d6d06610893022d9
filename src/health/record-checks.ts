import { unifyType } from '@/core/activity-types'

import type { DailyQuantity, HealthWorkout, Span } from '@/core/types'

// Every reader passes its records through these checks, so one malformed record is left out and the rest count.

/** An unparsable time is NaN, which fails the comparison. */
export function isValidSpan({ start, end }: Span): boolean {
  return end >= start
}

export function isValidAmount(value: number): boolean {
  return Number.isFinite(value) && value >= 0
}

/** Also unifies the types, and reads a distance or energy of 0 as missing, which is what stores mean by it. */
export function checkedWorkouts(workouts: readonly HealthWorkout[]): HealthWorkout[] {
  return workouts
    .filter(workout => isValidSpan(workout) && [workout.durationSec, workout.distanceM ?? 0, workout.energyKcal ?? 0].every(isValidAmount))
    .map(workout => ({
      ...workout,
      activityType: unifyType(workout.activityType),
      distanceM: workout.distanceM || null,
      energyKcal: workout.energyKcal || null,
    }))
}

/** Oldest first. A store may report an empty day as 0 or leave it out, and both mean no data. */
export function checkedDays(days: readonly DailyQuantity[]): DailyQuantity[] {
  return days.filter(({ date, value }) => !Number.isNaN(date) && isValidAmount(value) && value > 0).sort((a, b) => a.date - b.date)
}
