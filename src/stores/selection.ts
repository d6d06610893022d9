import { create } from 'zustand'

import type { PeriodChoice } from '@/core/periods'
import type { Period } from '@/core/types'

interface Selection {
  /** Recap's period, which Share follows. */
  choice: PeriodChoice
  /** Export's own period, or null while it follows Recap's. */
  exportChoice: PeriodChoice | null
  /** The activity type that the workout list is narrowed to, and the start of the period that it was chosen in. */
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
