import { create } from 'zustand'

import { choiceAt, withWeekStart } from '@/core/periods'

import { useMoment } from './moment'
import { useSettings } from './settings'

import type { PeriodChoice, PeriodContext } from '@/core/periods'
import type { Period, WeekStart } from '@/core/types'

interface TypeFilter {
  /** The activity type that the calendar and the workout list are narrowed to. */
  type: string | null
  /** The types whose figures are open. One stays open when another is chosen, or the rows under it would jump. */
  opened: string[]
  periodStart: number
}

interface Selection {
  /** Recap's period, which Share follows. */
  choice: PeriodChoice
  /** Export's own period, or null while it follows Recap's. */
  exportChoice: PeriodChoice | null
  filter: TypeFilter | null
}

export type ChoiceChange = (choice: PeriodChoice, context: PeriodContext) => PeriodChoice

export const THIS_WEEK: PeriodChoice = { kind: 'week', date: null }

export const useSelection = create<Selection>(() => ({ choice: THIS_WEEK, exportChoice: null, filter: null }))

function presentContext(): PeriodContext {
  return { now: useMoment.getState().now, weekStart: useSettings.getState().weekStart }
}

export function changePeriod(change: ChoiceChange): void {
  const choice = change(useSelection.getState().choice, presentContext())
  useSelection.setState({ choice, exportChoice: null, filter: null })
}

export function exportChoiceOf({ exportChoice, choice }: Selection): PeriodChoice {
  return exportChoice ?? choice
}

export function changeExportPeriod(change: ChoiceChange): void {
  useSelection.setState(selection => ({ exportChoice: change(exportChoiceOf(selection), presentContext()) }))
}

/** The filter lapses when Recap moves on at midnight. */
export function filterIn({ filter }: Selection, period: Period): TypeFilter | null {
  return filter?.periodStart === period.start ? filter : null
}

/** Chooses a type, or lets go of the chosen one. */
export function toggleType(type: string, period: Period): void {
  const filter = filterIn(useSelection.getState(), period)
  const others = filter?.opened.filter(other => other !== type) ?? []
  const chosen = filter?.type === type ? { type: null, opened: others } : { type, opened: [...others, type] }
  useSelection.setState({ filter: { ...chosen, periodStart: period.start } })
}

export function clearTypeFilter(): void {
  useSelection.setState({ filter: null })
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
