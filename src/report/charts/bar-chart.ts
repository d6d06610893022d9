import { format } from 'date-fns/format'
import upperFirst from 'lodash/upperFirst'

import { averageOf, coverageOf, readableDays } from '@/core/averages'

import { FIGURE_KINDS, figureOf } from '../figures'
import { amountText, formatAmount, formatCount, inUserUnit, withNoun } from '../format/amounts'
import { cutoffClock, MONTH_NAMES, WEEKDAY_INITIALS } from '../format/period-text'
import { bySlot, dateSlots, monthSlots, readoutOf } from './slots'

import type { ChartedKey } from '../figures'
import type { Amount } from '../format/amounts'
import type { Readout, Slot } from './slots'
import type { DayMetric } from '@/core/averages'
import type { Coverage, DisplaySettings, PeriodKind, RecapResult, Units } from '@/core/types'

export interface Bar extends Slot {
  /** Null where nothing was recorded. */
  value: number | null
  tick: string | null
  /** The clock time at which its day is cut. */
  cutAt?: string | null
  /** The value written out, for the day before. */
  label?: string
  /** Of a month's days. */
  coverage?: Coverage
}

/** The bar that is singled out, and what is written over it. */
interface Callout {
  index: number
  value: string
  caption: string
}

export interface BarChart {
  kind: PeriodKind
  key: ChartedKey
  caption: string
  bars: Bar[]
  /** The sum of the days that its average covers. Nobody adds up sleep. */
  total: number | null
  callout?: Callout
  /** The value axis: its top as a raw value, and the labels of its top and its middle. */
  axis: { top: number, labels: [string, string] }
}

function dayBars(recap: RecapResult, key: ChartedKey, display: DisplaySettings): Bar[] {
  const { raw, previous } = figureOf(recap, key, display)
  const { window } = recap.previous
  return [
    { value: raw.previous, label: previous.value, date: window.start, cutAt: cutoffClock(window, display) },
    { value: raw.current, date: recap.period.start },
  ].map(bar => ({ ...bar, counted: true, tick: format(bar.date, 'EEE') }))
}

function dateBars(recap: RecapResult, metric: DayMetric): Bar[] {
  return dateSlots(recap).map((slot, index) => {
    const everySeventh = index % 7 === 0 ? String(index + 1) : null
    const tick = recap.period.kind === 'week' ? WEEKDAY_INITIALS[new Date(slot.date).getDay()] : everySeventh
    return { ...slot, value: slot.counted ? recap.daily[index][metric] : null, tick }
  })
}

/** A year's dates would be under a point wide each, so its bars are each month's average. */
function monthBars(recap: RecapResult, metric: DayMetric): Bar[] {
  const slots = monthSlots(recap)
  const days = bySlot(slots, readableDays(recap.daily, recap.access.readableFrom), day => day.date)
  return slots.map((slot, month) => {
    const holdsToday = recap.period.inProgress && days[month].at(-1) === recap.daily.at(-1)
    return {
      ...slot,
      value: averageOf(days[month], metric) || null,
      tick: month % 3 === 0 ? MONTH_NAMES[month] : null,
      coverage: coverageOf(days[month], metric, holdsToday),
    }
  })
}

/** The lowest round number from `peak` up whose half is a whole number too. */
function roundTop(peak: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(peak, 1)))
  const factors = power === 1 ? [2, 4, 6, 8, 10] : [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10]
  return Math.round(power * (factors.find(factor => factor * power >= peak) ?? 10))
}

function axisLabel(value: number): string {
  return value >= 1000 ? `${value / 1000}k` : formatCount(value)
}

/** Short enough to stand beside "Open day" on a small phone. */
function captionOf(kind: PeriodKind, key: ChartedKey, { energyUnit }: Units): string {
  const name = { avgStepsPerDay: 'steps', avgEnergyPerDay: `energy (${energyUnit})`, avgSleepSec: 'sleep (h)' }[key]
  return kind === 'year' ? `Average ${name}` : `${upperFirst(name)} by day`
}

/** Null for a day with no day before to stand beside, since a lone bar says nothing. */
export function barChartOf(recap: RecapResult, key: ChartedKey, display: DisplaySettings): BarChart | null {
  const { kind } = recap.period
  const { dimension, quantity, daily: { metric } } = FIGURE_KINDS[key]
  const bars = kind === 'day' ? dayBars(recap, key, display) : (kind === 'year' ? monthBars : dateBars)(recap, metric)
  const peak = Math.max(...bars.map(bar => bar.value ?? 0))
  if (kind === 'day' ? bars[0].value === null : peak === 0)
    return null

  const top = roundTop(inUserUnit(peak, dimension, display))
  return {
    kind,
    key,
    caption: captionOf(kind, key, display),
    bars,
    total: kind !== 'day' && quantity ? recap.coverage[quantity].total : null,
    axis: { top: top / inUserUnit(1, dimension, display), labels: [axisLabel(top), axisLabel(top / 2)] },
  }
}

function amountOf(raw: number, key: ChartedKey, units: Units): Amount {
  return withNoun(formatAmount(raw, FIGURE_KINDS[key].dimension, units), FIGURE_KINDS[key].noun)
}

/** "58,004 steps in all". */
export function totalLine({ key, total }: BarChart, units: Units): string {
  return total === null ? '' : `${amountText(amountOf(total, key, units))} in all`
}

export function barReadout({ kind, key, bars }: BarChart, index: number, units: Units): Readout {
  const { date, value, cutAt } = bars[index]
  const { suffix = '' } = kind === 'year' ? FIGURE_KINDS[key] : FIGURE_KINDS[key].daily
  const readout = readoutOf(kind, date, value === null ? 'No data' : amountText(amountOf(value, key, units)) + suffix)
  if (kind === 'day' && index > 0)
    return { ...readout, opens: undefined }
  return cutAt ? { ...readout, name: `${readout.name}, up to ${cutAt}` } : readout
}
