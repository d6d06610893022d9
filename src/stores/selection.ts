import { create } from 'zustand'

import type { PeriodChoice } from '@/core/periods'

interface Selection {
  /** Recap's period, which Share follows. */
  choice: PeriodChoice
  /** Export's own period, or null while it follows Recap's. */
  exportChoice: PeriodChoice | null
  /** The activity type that the workout list is narrowed to. */
  listedType: string | null
}

export const THIS_WEEK: PeriodChoice = { kind: 'week', date: null }

export const useSelection = create<Selection>(() => ({ choice: THIS_WEEK, exportChoice: null, listedType: null }))

export function choosePeriod(choice: PeriodChoice): void {
  useSelection.setState({ choice, exportChoice: null, listedType: null })
}

export function chooseExportPeriod(exportChoice: PeriodChoice): void {
  useSelection.setState({ exportChoice })
}

export function listType(listedType: string | null): void {
  useSelection.setState({ listedType })
}
