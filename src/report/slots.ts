import { format } from 'date-fns/format'

import { dailyInstants, datesTouched } from '@/core/calendar'

import type { PeriodKind, RecapResult } from '@/core/types'

/** One place in a chart. */
export interface Slot {
  date: number
  /** False for a date that is still to come, or older than the store lets the app read. */
  counted: boolean
}

/** What a chart answers when one of its places is chosen. */
export interface SlotReading {
  name: string
  value: string
  /** The period that the chart offers to open, if that is not the one it shows. */
  opens: { kind: PeriodKind, date: number, label: string } | null
}

/** Every date of the period. */
export function dateSlots({ period, window, access }: RecapResult): Slot[] {
  return dailyInstants(period.start, datesTouched(period.start, period.end - 1))
    .map((date, index) => ({ date, counted: index < window.days && date >= (access.readableFrom ?? date) }))
}

/** A chart leads to the chosen day, or in a year to its month. */
export function openingOf(shown: PeriodKind, date: number): SlotReading['opens'] {
  return shown === 'year' ? { kind: 'month', date, label: `Open ${format(date, 'MMM')}` } : { kind: 'day', date, label: 'Open day' }
}
