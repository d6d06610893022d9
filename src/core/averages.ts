import type { Coverage, DayFigures } from './types'

export type DayMetric = Exclude<keyof DayFigures, 'date'>

/** With gaps on more than one day in this many, steps or energy are patchy. */
const DAYS_PER_GAP = 10

export function daysRecorded(days: readonly DayFigures[], metric: DayMetric): number {
  return days.reduce((count, day) => count + Number(day[metric] !== null), 0)
}

function totalOf(days: readonly DayFigures[], metric: DayMetric): number {
  return days.reduce((sum, day) => sum + (day[metric] ?? 0), 0)
}

/** Steps and energy are divided by all the days, and sleep by the nights that were recorded. */
export function averageOf(days: readonly DayFigures[], metric: DayMetric): number {
  const total = totalOf(days, metric)
  return total === 0 ? 0 : total / (metric === 'sleepSec' ? daysRecorded(days, metric) : days.length)
}

/** A last day that is cut, as today is, may yet get its data, so it is never a gap. */
export function coverageOf(days: readonly DayFigures[], metric: DayMetric, lastDayIsCut: boolean): Coverage {
  const daysWithData = daysRecorded(days, metric)
  const wholeDays = lastDayIsCut ? days.slice(0, -1) : days
  const gaps = wholeDays.length - daysRecorded(wholeDays, metric)
  const patchy = daysWithData > 0 && gaps * DAYS_PER_GAP > days.length
  return { days: days.length, daysWithData, total: totalOf(days, metric), patchy }
}

/** The days that the store lets the app read. Earlier ones must not dilute an average. */
export function readableDays(days: readonly DayFigures[], readableFrom: number | null): readonly DayFigures[] {
  return readableFrom === null ? days : days.filter(day => day.date >= readableFrom)
}
