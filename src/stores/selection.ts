import { create } from 'zustand'

import { choiceAt, choiceEnding, withWeekStart } from '@/core/periods'

import { useMoment } from './moment'
import { useSettings } from './settings'

import type { PeriodChoice, PeriodContext } from '@/core/periods'
import type { PeriodKind, WeekStart } from '@/core/types'

interface Selection {
  /** Recap's period, which Share follows. */
  choice: PeriodChoice
  /** Export's own period, or null while it follows Recap's. */
  exportChoice: PeriodChoice | null
}

export type ChoiceChange = (choice: PeriodChoice, context: PeriodContext) => PeriodChoice

export const THIS_WEEK: PeriodChoice = { kind: 'week', date: null }

export const useSelection = create<Selection>(() => ({ choice: THIS_WEEK, exportChoice: null }))

function presentContext(): PeriodContext {
  return { now: useMoment.getState().now, weekStart: useSettings.getState().weekStart }
}

export function changePeriod(change: ChoiceChange): void {
  const choice = change(useSelection.getState().choice, presentContext())
  useSelection.setState({ choice, exportChoice: null })
}

export function openPeriod(kind: PeriodKind, date: number): void {
  changePeriod((_, context) => choiceEnding(kind, date, context))
}

export function exportChoiceOf({ exportChoice, choice }: Selection): PeriodChoice {
  return exportChoice ?? choice
}

export function changeExportPeriod(change: ChoiceChange): void {
  useSelection.setState(selection => ({ exportChoice: change(exportChoiceOf(selection), presentContext()) }))
}

/** Keeps a selection that follows today on the period that it showed at `instant`. */
export function stayOnPeriod(instant: number): void {
  const { kind, date } = useSelection.getState().choice
  if (date === null)
    useSelection.setState({ choice: choiceAt(kind, instant, presentContext()) })
}

/** Keeps the weeks that are being viewed. */
export function changeWeekStart(weekStart: WeekStart): void {
  const moved = (choice: PeriodChoice): PeriodChoice => withWeekStart(choice, weekStart, presentContext())
  const { choice, exportChoice } = useSelection.getState()
  useSelection.setState({ choice: moved(choice), exportChoice: exportChoice && moved(exportChoice) })
  useSettings.setState({ weekStart })
}
