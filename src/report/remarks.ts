import compact from 'lodash/compact'
import sumBy from 'lodash/sumBy'

import { QUANTITY_KINDS } from '@/core/types'

import { countOf, formatCount } from './amounts'

import type { QuantityKind, RecapResult, RecapSummary } from '@/core/types'

// Quiet lines that say why a figure is what it is. Each is there only where it applies.

/** Such a workout counts like any other, and can dwarf them all. */
export function overlongRemarks({ overlongCount, previous, period }: RecapResult): string[] {
  const line = (count: number, when: string): string | false => (
    count > 0 && `${countOf(count, 'workout')}${when} ran for over 24 hours`
  )
  return compact([line(overlongCount, ''), line(previous.overlongCount, ` of the ${period.kind} before`)])
}

export function workoutRemarks(recap: RecapResult): string[] {
  const merged = sumBy(recap.workouts, workout => workout.duplicates.length)
  return compact([merged > 0 && `${countOf(merged, 'duplicate')} merged`, ...overlongRemarks(recap)])
}

export function exclusionRemark({ excludedCount }: RecapResult): string | null {
  return excludedCount > 0 ? `${countOf(excludedCount, 'source')} off` : null
}

export function unreadableRemark({ someUnreadable }: RecapResult): string | null {
  return someUnreadable ? 'Some workouts or sleep could not be read' : null
}

const QUANTITY_NAMES: Record<QuantityKind, string> = { steps: 'Steps', activeEnergy: 'Active energy' }

/** "Steps on 68 of 366 days (previous: 12 of 365)". */
export function coverageLine({ coverage, previous }: RecapResult, kind: QuantityKind): string {
  const { days, [kind]: recorded } = previous.coverage
  const before = days > 0 ? ` (previous: ${formatCount(recorded)} of ${formatCount(days)})` : ''
  return `${QUANTITY_NAMES[kind]} on ${formatCount(coverage[kind])} of ${countOf(coverage.days, 'day')}${before}`
}

function hasGaps({ coverage }: RecapSummary, kind: QuantityKind): boolean {
  return coverage[kind] > 0 && coverage[kind] < coverage.days
}

/** Some apps write one total for a whole day, which cannot be cut at the present time of day. */
export function estimateRemark({ period, previous: { status } }: RecapResult): string | null {
  const statuses = [status.avgStepsPerDay, status.avgEnergyPerDay]
  if (statuses.includes('wholeDayOnly'))
    return 'The day before has only a total for the whole day, so today is not compared yet'
  return statuses.includes('estimated') ? `≈ Last ${period.kind}’s figure is an estimate` : null
}

export function activityRemarks(recap: RecapResult): string[] {
  const patchy = QUANTITY_KINDS.filter(kind => hasGaps(recap, kind) || hasGaps(recap.previous, kind))
  return compact([...patchy.map(kind => coverageLine(recap, kind)), estimateRemark(recap)])
}

export function sleepRemarks({ sleepSources }: RecapResult): string[] {
  const overlap = sleepSources.length > 1 ? '. Overlapping time counts once.' : ''
  return sleepSources.length > 0 ? [`From ${sleepSources.join(', ')}${overlap}`] : []
}
