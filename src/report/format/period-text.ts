import { format } from 'date-fns/format'
import { isSameMonth } from 'date-fns/isSameMonth'
import { isSameYear } from 'date-fns/isSameYear'
import range from 'lodash/range'

import { shiftDays } from '@/core/calendar'
import { startsBeforeHistory } from '@/core/figure-status'
import { FIRST_WEEKDAY, isCut, previousWindow } from '@/core/periods'

import type { CountedWindow, DisplaySettings, Period, RecapResult, WeekStart } from '@/core/types'

/** The present instant, whose year goes without saying, or null to write every year. */
type Today = number | null
type Clock = Pick<DisplaySettings, 'hour12'>

/** From Sunday, as `Date.getDay` counts. */
export const WEEKDAY_INITIALS = 'SMTWTFS'
export const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

/** In the order of a week. */
export function weekdayInitials(weekStart: WeekStart): { weekday: number, initial: string }[] {
  const weekdays = range(7).map(place => (FIRST_WEEKDAY[weekStart] + place) % 7)
  return weekdays.map(weekday => ({ weekday, initial: WEEKDAY_INITIALS[weekday] }))
}

export function formatDate(instant: number, pattern: string, today: Today): string {
  return format(instant, today !== null && isSameYear(instant, today) ? pattern : `${pattern} yyyy`)
}

/** For a date under a title that carries the year. */
export function dayName(instant: number): string {
  return format(instant, 'EEE d MMM')
}

export function formatClock(instant: number, { hour12 }: Clock): string {
  return format(instant, hour12 ? 'h:mm\u00A0a' : 'HH:mm')
}

export function periodTitle({ kind, start }: Pick<Period, 'kind' | 'start'>, today: Today): string {
  switch (kind) {
    case 'day': return formatDate(start, 'EEE d MMM', today)
    case 'week': return `Week of ${formatDate(start, 'd MMM', today)}`
    case 'month': return formatDate(start, 'MMMM', today)
    case 'year': return format(start, 'yyyy')
  }
}

function dateRange({ start, days }: CountedWindow, today: Today): string {
  if (days === 1)
    return periodTitle({ kind: 'day', start }, today)
  const last = shiftDays(start, days - 1)
  if (isSameMonth(start, last))
    return `${format(start, 'd')}–${formatDate(last, 'd MMM', today)}`
  return isSameYear(start, last)
    ? `${format(start, 'd MMM')} – ${formatDate(last, 'd MMM', today)}`
    : `${formatDate(start, 'd MMM', null)} – ${formatDate(last, 'd MMM', null)}`
}

/** The clock time at which a window's last date is cut, or null when that date is whole. */
export function cutoffClock(window: CountedWindow, clock: Clock): string | null {
  return isCut(window) ? formatClock(window.end, clock) : null
}

/** Names the window that the deltas compare with, such as "vs 24–26 Feb, up to 14:05". */
export function comparedLine(period: Period, today: Today, clock: Clock): string {
  const window = previousWindow(period)
  const cutoff = cutoffClock(window, clock)
  if (cutoff)
    return `vs ${dateRange(window, today)}, up to ${cutoff}`
  return `vs ${period.kind === 'week' ? dateRange(window, today) : periodTitle({ ...period, ...window }, today)}`
}

/** Says that the store withholds some of `window`, and is null otherwise. The earlier window decides on deltas. */
export function historyLine({ access, previous }: RecapResult, window = previous.window): string | null {
  return access.readableFrom !== null && startsBeforeHistory(window, access)
    ? `Data before ${formatDate(access.readableFrom, 'd MMM', null)} is unavailable`
    : null
}
