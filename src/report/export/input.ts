import type { ExportOptions, RecapResult, Units } from '@/core/types'

export interface ExportInput {
  recap: RecapResult
  note: string
  options: ExportOptions
  units: Units
  timeZone: string
}

export const NO_DATA = 'no data'
/** An assistant would take "nothing recorded" for rest. */
export const NOT_READ = 'could not be read'
