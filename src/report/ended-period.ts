import { format } from 'date-fns/format'

import { currentWindow, periodOf } from '@/core/periods'

import type { PeriodLink } from './charts/slots'
import type { PeriodContext } from '@/core/periods'

/** Longest first. A period is offered for this many days after its end. */
const OFFERS = [
  { kind: 'year', days: 14, nameOf: (date: number) => `your ${format(date, 'yyyy')}` },
  { kind: 'month', days: 3, nameOf: (date: number) => format(date, 'MMMM') },
  { kind: 'week', days: 2, nameOf: () => 'last week' },
] as const

/** The longest period that has just ended, which says more than the few days of the new one. */
export function endedPeriodLink(context: PeriodContext): PeriodLink | null {
  for (const { kind, days, nameOf } of OFFERS) {
    const current = periodOf({ kind, date: null }, context)
    const date = current.start - 1
    if (currentWindow(current).days <= days)
      return { kind, date, label: `See ${nameOf(date)}` }
  }
  return null
}
