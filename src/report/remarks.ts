import compact from 'lodash/compact'
import sumBy from 'lodash/sumBy'

import { QUANTITY_KINDS } from '@/core/types'

import { countOf, formatCount } from './measures'

import type { QuantityKind, RecapResult, RecapSummary } from '@/core/types'

// Quiet lines that say why a figure is what it is. Each is there only where it applies.

export function workoutRemarks({ workouts }: RecapResult): string[] {
  const merged = sumBy(workouts, workout => workout.duplicates.length)
  return merged > 0 ? [`${countOf(merged, 'duplicate')} merged`] : []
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
  const before = previous.coverage.days > 0 ? ` (previous: ${formatCount(previous.coverage[kind])} of ${formatCount(previous.coverage.days)})` : ''
  return `${QUANTITY_NAMES[kind]} on ${formatCount(coverage[kind])} of ${countOf(coverage.days, 'day')}${before}`
}

function hasGaps({ coverage }: RecapSummary, kind: QuantityKind): boolean {
  return coverage[kind] > 0 && coverage[kind] < coverage.days
}

export function estimateRemark({ previous: { status } }: RecapResult): string | null {
  const statuses = [status.avgStepsPerDay, status.avgEnergyPerDay]
  if (statuses.includes('wholeDayOnly'))
    return 'The earlier day has only a whole-day total, which cannot be compared with a part of today'
  return statuses.includes('estimated') ? '≈ Estimated: the last day compared has only a whole-day total' : null
}

export function activityRemarks(recap: RecapResult): string[] {
  const patchy = QUANTITY_KINDS.filter(kind => hasGaps(recap, kind) || hasGaps(recap.previous, kind))
  return compact([...patchy.map(kind => coverageLine(recap, kind)), estimateRemark(recap)])
}

export function sleepRemarks({ sleepSources }: RecapResult): string[] {
  return sleepSources.length > 0 ? [`From ${sleepSources.join(', ')}${sleepSources.length > 1 ? '. Overlapping time counts once.' : ''}`] : []
}
