import type { DayFigures } from './types'

export type DayMetric = Exclude<keyof DayFigures, 'date'>

export function daysRecorded(days: readonly DayFigures[], metric: DayMetric): number {
  return days.reduce((count, day) => count + Number(day[metric] !== null), 0)
}

/** Steps and energy are divided by all the days, and sleep by the nights that were recorded. */
export function averageOf(days: readonly DayFigures[], metric: DayMetric): number {
  const total = days.reduce((sum, day) => sum + (day[metric] ?? 0), 0)
  return total === 0 ? 0 : total / (metric === 'sleepSec' ? daysRecorded(days, metric) : days.length)
}

/** The days that the store lets the app read. Earlier ones must not dilute an average. */
export function readableDays(days: readonly DayFigures[], readableFrom: number | null): readonly DayFigures[] {
  return readableFrom === null ? days : days.filter(day => day.date >= readableFrom)
}
