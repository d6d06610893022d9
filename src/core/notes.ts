import { isMonday } from 'date-fns/isMonday'

import { shiftDays } from './calendar'
import { periodKey } from './periods'

import type { Period } from './types'

export const NOTE_LIMIT = 2000

/** Counts code points, so that a character outside the basic plane is one, not two. */
export function noteLength(text: string): number {
  return Array.from(text).length
}

export function isBlankNote(text: string): boolean {
  return text.trim() === ''
}

/** The key of the note that a period shows. A week that never had one takes that of the week that shares six days. */
export function noteKeyOf(period: Period, texts: Partial<Record<string, string>>): string {
  const own = periodKey(period)
  if (period.kind !== 'week' || own in texts)
    return own
  const twin = periodKey({ kind: 'week', start: shiftDays(period.start, isMonday(period.start) ? -1 : 1) })
  return twin in texts ? twin : own
}

/** A week's cleared note stays stored as a blank, or the note of the other week start would take its place unseen. */
export function isWorthStoring(key: string, text: string): boolean {
  return !isBlankNote(text) || key.startsWith('week:')
}
