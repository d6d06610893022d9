import { format } from 'date-fns/format'
import groupBy from 'lodash/groupBy'

import { averageOf, readableDays } from '@/core/averages'

import { FIGURE_KINDS, figureOf } from './figures'
import { amountText, formatAmount, formatCount, inUserUnit, unitOf, withNoun } from './measures'
import { cutoffClock, dayName, MONTH_INITIALS, WEEKDAY_INITIALS } from './period-text'
import { dateSlots, openingOf } from './slots'

import type { ChartedKey } from './figures'
import type { Slot, SlotReading } from './slots'
import type { DayMetric } from '@/core/averages'
import type { PeriodKind, RecapResult, Units } from '@/core/types'

export interface Bar extends Slot {
  /** Null where nothing was recorded. */
  value: number | null
  tick: string | null
  /** The clock time at which its day is cut. */
  cutAt?: string | null
}

export interface BarChart {
  kind: PeriodKind
  key: ChartedKey
  caption: string
  bars: Bar[]
  /** The value axis: its top as a raw value, and the labels of its top and its middle. */
  axis: { top: number, labels: [string, string] }
}

/** A lone bar says nothing, so a day stands beside the day before. */
function dayBars(recap: RecapResult, key: ChartedKey, units: Units): Bar[] {
  const { raw } = figureOf(recap, key, units)
  const { window } = recap.previous
  return [
    { value: raw.previous, date: window.start, cutAt: cutoffClock(window, units) },
    { value: raw.current, date: recap.period.start },
  ].map(bar => ({ ...bar, counted: true, tick: format(bar.date, 'd MMM') }))
}

function dateBars(recap: RecapResult, metric: DayMetric): Bar[] {
  return dateSlots(recap).map((slot, index) => {
    const weekly = index % 7 === 0 ? String(index + 1) : null
    return { ...slot, value: recap.daily.at(index)?.[metric] ?? null, tick: recap.period.kind === 'week' ? WEEKDAY_INITIALS[new Date(slot.date).getDay()] : weekly }
  })
}

/** A year's dates would be under a point wide each, so its bars are each month's average. */
function monthBars({ period, daily, access }: RecapResult, metric: DayMetric): Bar[] {
  const months = groupBy(readableDays(daily, access.readableFrom), day => new Date(day.date).getMonth())
  return Array.from(MONTH_INITIALS, (tick, month) => ({
    date: new Date(new Date(period.start).getFullYear(), month).getTime(),
    counted: month in months,
    value: averageOf(months[month] ?? [], metric) || null,
    tick,
  }))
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

function barsOf(recap: RecapResult, key: ChartedKey, units: Units): Bar[] {
  const { kind } = recap.period
  return kind === 'day' ? dayBars(recap, key, units) : (kind === 'year' ? monthBars : dateBars)(recap, FIGURE_KINDS[key].daily.metric)
}

export function barChartOf(recap: RecapResult, key: ChartedKey, units: Units): BarChart {
  const { kind } = recap.period
  const { measure, daily } = FIGURE_KINDS[key]
  const bars = barsOf(recap, key, units)
  const top = roundTop(inUserUnit(Math.max(...bars.map(bar => bar.value ?? 0)), measure, units))
  const unit = unitOf(measure, units)
  const named = `${daily.label}${unit && ` (${unit})`}`
  const caption = { day: `${daily.label}, beside the day before`, week: `${named} by day`, month: `${named} by day`, year: `${named}, each month’s average` }[kind]
  return { kind, key, caption, bars, axis: { top: top / inUserUnit(1, measure, units), labels: [axisLabel(top), axisLabel(top / 2)] } }
}

export function readBar({ kind, key, bars }: BarChart, index: number, units: Units): SlotReading {
  const { date, value, cutAt } = bars[index]
  const { measure, noun, suffix, daily } = FIGURE_KINDS[key]
  const year = kind === 'year'
  return {
    name: year ? format(date, 'MMMM') : `${dayName(date)}${cutAt ? `, up to ${cutAt}` : ''}`,
    value: value === null ? 'No data' : `${amountText(withNoun(formatAmount(value, measure, units), noun))}${(year ? suffix : daily.suffix) ?? ''}`,
    opens: kind === 'day' && index > 0 ? null : openingOf(kind, date),
  }
}
