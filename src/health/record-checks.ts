import { unifyType } from '@/core/activity-types'
import { lengthOf } from '@/core/spans'

import type { DailyQuantity, HealthWorkout, Span } from '@/core/types'

// Every reader passes its records through these checks, so one malformed record is left out and the rest count.

const MAX_SECONDS_OVER_SPAN = 60

/** An unparsable time is NaN, which fails the comparison. */
export function isValidSpan({ start, end }: Span): boolean {
  return end >= start
}

export function isValidAmount(value: number): boolean {
  return Number.isFinite(value) && value >= 0
}

/** Stores say 0 where they mean missing. */
function recordedAmount(value: number | null): number | null {
  return value && isValidAmount(value) ? value : null
}

/** A workout that was typed in can have a duration and no span. */
function checkedDuration(workout: HealthWorkout): number {
  const spanSec = lengthOf(workout) / 1000
  const durationSec = recordedAmount(workout.durationSec) ?? spanSec
  return spanSec > 0 && durationSec > spanSec + MAX_SECONDS_OVER_SPAN ? spanSec : durationSec
}

/** Unifies types. Only bad times remove a workout: a bad duration becomes its span, and a bad amount is missing. */
export function checkedWorkouts(workouts: readonly HealthWorkout[]): HealthWorkout[] {
  return workouts
    .filter(isValidSpan)
    .map(workout => ({
      ...workout,
      activityType: unifyType(workout.activityType),
      durationSec: checkedDuration(workout),
      distanceM: recordedAmount(workout.distanceM),
      energyKcal: recordedAmount(workout.energyKcal),
    }))
}

/** Oldest first. A store may report an empty day as 0 or leave it out, and both mean no data. */
export function checkedDays(days: readonly DailyQuantity[]): DailyQuantity[] {
  return days.filter(({ date, value }) => !Number.isNaN(date) && recordedAmount(value)).sort((a, b) => a.date - b.date)
}
