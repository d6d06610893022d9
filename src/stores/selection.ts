import { create } from 'zustand'

import { choiceAt, withWeekStart } from '@/core/periods'

import { useMoment } from './moment'
import { useSettings } from './settings'

import type { PeriodChoice, PeriodContext } from '@/core/periods'
import type { Period, WeekStart } from '@/core/types'

interface Selection {
  /** Recap's period, which Share follows. */
  choice: PeriodChoice
  /** Export's own period, or null while it follows Recap's. */
  exportChoice: PeriodChoice | null
  /** The activity type that the calendar and the workout list are narrowed to, and the start of the period that it was chosen in. */
  filter: { type: string | null, periodStart: number } | null
}

export type ChoiceChange = (choice: PeriodChoice) => PeriodChoice

export const THIS_WEEK: PeriodChoice = { kind: 'week', date: null }

export const useSelection = create<Selection>(() => ({ choice: THIS_WEEK, exportChoice: null, filter: null }))

export function changePeriod(change: ChoiceChange): void {
  useSelection.setState(({ choice }) => ({ choice: change(choice), exportChoice: null, filter: null }))
}

export function exportChoiceOf({ exportChoice, choice }: Selection): PeriodChoice {
  return exportChoice ?? choice
}

export function changeExportPeriod(change: ChoiceChange): void {
  useSelection.setState(selection => ({ exportChoice: change(exportChoiceOf(selection)) }))
}

export function setTypeFilter(type: string | null, period: Period): void {
  useSelection.setState({ filter: { type, periodStart: period.start } })
}

function presentContext(): PeriodContext {
  return { now: useMoment.getState().now, weekStart: useSettings.getState().weekStart }
}

/** Keeps a selection that follows today on the period that it showed at `instant`. */
export function stayOnPeriod(instant: number): void {
  useSelection.setState(({ choice }) => ({ choice: choice.date === null ? choiceAt(choice.kind, instant, presentContext()) : choice }))
}

/** Keeps the weeks that are being viewed. */
export function changeWeekStart(weekStart: WeekStart): void {
  const moved = (choice: PeriodChoice): PeriodChoice => withWeekStart(choice, weekStart, presentContext())
  useSelection.setState(({ choice, exportChoice }) => ({ choice: moved(choice), exportChoice: exportChoice && moved(exportChoice) }))
  useSettings.setState({ weekStart })
}
