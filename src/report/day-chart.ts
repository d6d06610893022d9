import { format } from 'date-fns/format'
import groupBy from 'lodash/groupBy'
import range from 'lodash/range'

import { averageOf, readableDays } from '@/core/averages'
import { dailyInstants, datesTouched } from '@/core/calendar'

import { FIGURE_KINDS, figureOf } from './figures'
import { formatCount, formatWithUnit, inUserUnit, unitOf } from './measures'

import type { DayMetric } from '@/core/averages'
import type { FigureKey, RecapResult, Units } from '@/core/types'

export interface ChartBar {
  /** A share of the value axis, or null where nothing was recorded or the date is still to come. */
  height: number | null
  tick: string | null
}

export interface DayChart {
  caption: string
  bars: ChartBar[]
  /** Labels of the value axis: its top and its middle. */
  axis: [string, string]
  /** The chart in words. */
  summary: string
}

interface Slot {
  value: number | null
  tick: string | null
  date: number
}

const METRICS: Record<DayMetric, { average: FigureKey, name: string }> = {
  steps: { average: 'avgStepsPerDay', name: 'Steps' },
  energyKcal: { average: 'avgEnergyPerDay', name: 'Active energy' },
  sleepSec: { average: 'avgSleepSec', name: 'Time asleep' },
}

/** A lone bar says nothing, so a day stands beside the day before. */
function daySlots(recap: RecapResult, metric: DayMetric, units: Units): Slot[] {
  const { raw } = figureOf(recap, METRICS[metric].average, units)
  return [
    { value: raw.previous, date: recap.previous.window.start },
    { value: raw.current, date: recap.period.start },
  ].map(slot => ({ ...slot, tick: format(slot.date, 'd MMM') }))
}

function dateSlots({ period, daily }: RecapResult, metric: DayMetric): Slot[] {
  return dailyInstants(period.start, datesTouched(period.start, period.end - 1)).map((date, index) => {
    const weekly = index % 7 === 0 ? String(index + 1) : null
    return { value: daily.at(index)?.[metric] ?? null, date, tick: period.kind === 'week' ? format(date, 'EEEEE') : weekly }
  })
}

/** A year's dates would be under a point wide each, so its bars are each month's average. */
function monthSlots({ period, daily, access }: RecapResult, metric: DayMetric): Slot[] {
  const months = groupBy(readableDays(daily, access.readableFrom), day => new Date(day.date).getMonth())
  return range(12).map((month) => {
    const date = new Date(new Date(period.start).getFullYear(), month).getTime()
    return { value: averageOf(months[month] ?? [], metric) || null, date, tick: month % 3 === 0 ? format(date, 'MMM') : null }
  })
}

/** The least round number from `peak` up whose half is a whole number too. */
function roundTop(peak: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(peak, 1)))
  const factors = power === 1 ? [2, 4, 6, 8, 10] : [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10]
  return Math.round(power * (factors.find(factor => factor * power >= peak) ?? 10))
}

function axisLabel(value: number): string {
  return value >= 1000 ? `${value / 1000}k` : formatCount(value)
}

export function dayChartOf(recap: RecapResult, metric: DayMetric, units: Units): DayChart {
  const { kind } = recap.period
  const { average, name } = METRICS[metric]
  const { measure } = FIGURE_KINDS[average]
  const slots = { day: daySlots, week: dateSlots, month: dateSlots, year: monthSlots }[kind](recap, metric, units)
  const peak = slots.reduce((best, slot) => (slot.value ?? 0) > (best.value ?? 0) ? slot : best)
  const top = roundTop(inUserUnit(peak.value ?? 0, measure, units))
  const unit = unitOf(measure, units)
  const per = metric === 'sleepSec' ? 'night' : 'day'
  const caption = `${name}${unit && ` (${unit})`} per ${per}${kind === 'year' ? ', by month' : ''}`

  return {
    caption,
    bars: slots.map(({ value, tick }) => ({ height: value === null ? null : inUserUnit(value, measure, units) / top, tick })),
    axis: [axisLabel(top), axisLabel(top / 2)],
    summary: `${caption}. Highest: ${formatWithUnit(peak.value, measure, units)}, ${format(peak.date, kind === 'year' ? 'MMMM' : 'EEE d MMM')}.`,
  }
}

/** Daily activity is led by steps, or by active energy where only that was recorded. */
export function leadingActivity(recap: RecapResult): 'steps' | 'energyKcal' {
  return recap.avgStepsPerDay === 0 && recap.avgEnergyPerDay > 0 ? 'energyKcal' : 'steps'
}
