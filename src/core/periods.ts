import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { addYears } from 'date-fns/addYears'
import { parseISO } from 'date-fns/parseISO'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import { startOfYear } from 'date-fns/startOfYear'

import { datesTouched, isoDate, shiftDays } from './calendar'

import type { CountedWindow, Period, PeriodKind, WeekStart } from './types'

/** A kind and any ISO date inside the period. With no date, the choice follows today. */
export interface PeriodChoice {
  kind: PeriodKind
  date: string | null
}

/** What turns a choice into a period. */
export interface PeriodContext {
  now: number
  weekStart: WeekStart
}

/** As `Date.getDay` counts. */
export const FIRST_WEEKDAY = { sun: 0, mon: 1 } as const

const ADD = { day: addDays, week: addWeeks, month: addMonths, year: addYears }

function startOfPeriod(kind: PeriodKind, instant: number, weekStart: WeekStart): number {
  if (kind === 'week')
    return startOfWeek(instant, { weekStartsOn: FIRST_WEEKDAY[weekStart] }).getTime()
  return { day: startOfDay, month: startOfMonth, year: startOfYear }[kind](instant).getTime()
}

function shiftPeriods(kind: PeriodKind, instant: number, count: number): number {
  return startOfDay(ADD[kind](startOfDay(instant), count)).getTime()
}

function instantOf({ date }: PeriodChoice, now: number): number {
  return date === null ? now : parseISO(date).getTime()
}

export function isFuture(choice: PeriodChoice, { now, weekStart }: PeriodContext): boolean {
  return startOfPeriod(choice.kind, instantOf(choice, now), weekStart) > now
}

/** A date that lies ahead, as after flying west, gives the current period. */
export function periodOf(choice: PeriodChoice, { now, weekStart }: PeriodContext): Period {
  const start = startOfPeriod(choice.kind, Math.min(instantOf(choice, now), now), weekStart)
  const end = shiftPeriods(choice.kind, start, 1)
  return { kind: choice.kind, start, end, inProgress: now < end, elapsedEnd: Math.min(now, end) }
}

/** The choice of the period that holds `instant`. The current one follows today. */
export function choiceAt(kind: PeriodKind, instant: number, context: PeriodContext): PeriodChoice {
  const dated = { kind, date: isoDate(instant) }
  return periodOf(dated, context).inProgress ? { kind, date: null } : dated
}

/** A past period is held by its last day, so that last year and then Month gives December. */
export function choiceEnding(kind: PeriodKind, instant: number, context: PeriodContext): PeriodChoice {
  return choiceAt(kind, periodOf({ kind, date: isoDate(instant) }, context).end - 1, context)
}

export function shiftChoice(choice: PeriodChoice, by: 1 | -1, context: PeriodContext): PeriodChoice {
  const { start, end } = periodOf(choice, context)
  return choiceEnding(choice.kind, by > 0 ? end : start - 1, context)
}

export function withKind(choice: PeriodChoice, kind: PeriodKind, context: PeriodContext): PeriodChoice {
  return choiceAt(kind, instantOf(choice, context.now), context)
}

/**
 * A week becomes the one with which it shares six days: 3–9 March becomes 2–8 March. On a Sunday that week can lie
 * ahead. It is still the choice, though the current week stands in for it, so that changing back undoes the change.
 */
export function withWeekStart(choice: PeriodChoice, weekStart: WeekStart, before: PeriodContext): PeriodChoice {
  if (choice.kind !== 'week')
    return choice
  const after = { ...before, weekStart }
  const middle = shiftDays(startOfPeriod('week', instantOf(choice, before.now), before.weekStart), 3)
  const moved = { ...choice, date: isoDate(middle) }
  return isFuture(moved, after) ? moved : choiceEnding('week', middle, after)
}

export function currentWindow({ start, end, elapsedEnd }: Period): CountedWindow {
  return { start, end: elapsedEnd, days: datesTouched(start, Math.min(elapsedEnd, end - 1)) }
}

/** The period before, cut at the same count of days and the same clock time while `period` is in progress. */
export function previousWindow(period: Period): CountedWindow {
  const start = shiftPeriods(period.kind, period.start, -1)
  const whole = { start, end: period.start, days: datesTouched(start, period.start - 1) }
  if (!period.inProgress)
    return whole
  const { days } = currentWindow(period)
  const cutoff = shiftDays(start, days - 1, period.elapsedEnd)
  return { start, end: Math.min(cutoff, whole.end), days: Math.min(days, whole.days) }
}

/** The end of a window's last date, which lies past the cutoff when that date is partial. */
export function endOfLastDay({ start, days }: CountedWindow): number {
  return shiftDays(start, days)
}

/** Whether the window ends before its last date does, as today and the day that it is compared with do. */
export function isCut(window: CountedWindow): boolean {
  return window.end < endOfLastDay(window)
}

/** From 0 for a week's first day to 6 for its last. */
export function placeInWeek(instant: number, weekStart: WeekStart): number {
  return (new Date(instant).getDay() - FIRST_WEEKDAY[weekStart] + 7) % 7
}

export function periodKey({ kind, start }: Pick<Period, 'kind' | 'start'>): string {
  return `${kind}:${isoDate(start)}`
}
