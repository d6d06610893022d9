import type { PeriodKind, RecapResult } from '@/core/types'
import type { Section } from '@/report/sections'

export type OpenPeriod = (kind: PeriodKind, date: number) => void

export interface SectionProps {
  recap: RecapResult
  section: Section
  onOpen: OpenPeriod
}
