import { format } from 'date-fns/format'
import range from 'lodash/range'

import { dailyInstants, datesTouched } from '@/core/calendar'
import { firstWhere } from '@/core/spans'

import { dayName } from '../format/period-text'

import type { PeriodKind, RecapResult } from '@/core/types'

/** One place in a chart: a date, or in a year a month. */
export interface Slot {
  date: number
  /** False where it is still to come, or older than the store lets the app read. */
  counted: boolean
}

/** A way to the period of that kind that holds `date`. */
export interface PeriodLink {
  kind: PeriodKind
  date: number
  label: string
}

/** What a chart says while one of its slots is chosen. */
export interface Readout {
  name: string
  value: string
  /** The period that the chart offers to open, if that is not the one it shows. */
  opens?: PeriodLink
}

export function dateSlots({ period, window, access }: RecapResult): Slot[] {
  return dailyInstants(period.start, datesTouched(period.start, period.end - 1))
    .map((date, index) => ({ date, counted: index < window.days && date >= (access.readableFrom ?? date) }))
}

export function monthSlots({ period, access }: RecapResult): Slot[] {
  const startOf = (month: number): number => new Date(new Date(period.start).getFullYear(), month).getTime()
  return range(12).map(month => ({
    date: startOf(month),
    counted: startOf(month) <= period.elapsedEnd && startOf(month + 1) > (access.readableFrom ?? -Infinity),
  }))
}

type StartOf<Item> = (item: Item) => number

/** Sorts items into the slots that they start in, and keeps their order. The slots follow one another. */
export function bySlot<Item>(slots: Pick<Slot, 'date'>[], items: readonly Item[], startOf: StartOf<Item>): Item[][] {
  const groups = slots.map((): Item[] => [])
  for (const item of items)
    groups[firstWhere(slots, ({ date }) => date > startOf(item)) - 1]?.push(item)
  return groups
}

/** A chart names the chosen day and leads to it, or in a year does so for the month. */
export function readoutOf(shown: PeriodKind, date: number, value: string): Readout {
  return shown === 'year'
    ? { name: format(date, 'MMMM'), value, opens: { kind: 'month', date, label: `Open ${format(date, 'MMM')}` } }
    : { name: dayName(date), value, opens: { kind: 'day', date, label: 'Open day' } }
}
