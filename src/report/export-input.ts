import { isAllRefused } from '@/core/figure-status'

import type { ExportOptions, RecapResult, Units } from '@/core/types'

export interface ExportInput {
  recap: RecapResult
  note: string
  options: ExportOptions
  units: Units
  timeZone: string
  everySourceOff: boolean
}

export const NO_DATA = 'no data'
/** An assistant would take "nothing recorded" for rest. */
export const NOT_READ = 'could not be read'

export function nothingWasRead({ recap, everySourceOff }: ExportInput): boolean {
  return everySourceOff || isAllRefused(recap.access)
}
