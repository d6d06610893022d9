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

/** The key of the note that a period shows. A week without one of its own takes that of the week with which it shares six days. */
export function noteKeyOf(period: Period, texts: Partial<Record<string, string>>): string {
  const own = periodKey(period)
  const twins = period.kind === 'week' ? [periodKey({ kind: 'week', start: shiftDays(period.start, isMonday(period.start) ? -1 : 1) })] : []
  return [own, ...twins].find(key => !isBlankNote(texts[key] ?? '')) ?? own
}
