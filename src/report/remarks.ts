import compact from 'lodash/compact'

import { QUANTITY_KINDS } from '@/core/types'

import { countOf, formatCount, formatWithUnit } from './amounts'
import { distinctName } from './source-text'

import type { Coverage, QuantityKind, RecapResult, Units } from '@/core/types'

// Quiet lines that say why a figure is what it is. Each is there only where it applies.

export function timersLine(count: number): string {
  return `${countOf(count, 'timer')} left running`
}

export function timerRemark({ timerCount }: RecapResult): string | null {
  return timerCount > 0 ? `${timersLine(timerCount)}, whose recorded time is not counted` : null
}

export function previousTimerRemark({ previous: { timerCount }, period }: RecapResult): string | null {
  return timerCount > 0 ? `The ${period.kind} before had ${timersLine(timerCount)}` : null
}

export function overlapRemark({ workouts }: RecapResult): string | null {
  const count = workouts.filter(workout => workout.overlapsType !== null).length
  return count > 0 ? `${countOf(count, 'workout')} overlapped one of another type, and each counts in full` : null
}

export function exclusionRemark({ excludedCount }: RecapResult): string | null {
  return excludedCount > 0 ? `${countOf(excludedCount, 'source')} off` : null
}

export function unreadableRemark({ someUnreadable }: RecapResult): string | null {
  return someUnreadable ? 'Some workouts or sleep could not be read' : null
}

const QUANTITIES = {
  steps: { name: 'Steps', dimension: 'count' },
  activeEnergy: { name: 'Active energy', dimension: 'energy' },
} as const

/** "56 of 365 days, 6,260 a day on those". */
function coverageText({ days, daysWithData, total }: Coverage, kind: QuantityKind, units: Units): string {
  const average = daysWithData > 0 && formatWithUnit(total / daysWithData, QUANTITIES[kind].dimension, units)
  return `${formatCount(daysWithData)} of ${countOf(days, 'day')}${average ? `, ${average} a day on those` : ''}`
}

function patchyRemark({ coverage, previous }: RecapResult, kind: QuantityKind, units: Units): string | null {
  const before = previous.coverage[kind]
  if (!coverage[kind].patchy && !before.patchy)
    return null
  const compared = before.daysWithData > 0 ? ` (previous: ${coverageText(before, kind, units)})` : ''
  return `${QUANTITIES[kind].name} on ${coverageText(coverage[kind], kind, units)}${compared}`
}

/** Some apps write one total for a whole day, which cannot be cut at the present time of day. */
function estimateRemark({ period, previous: { status } }: RecapResult): string | null {
  const statuses = [status.avgStepsPerDay, status.avgEnergyPerDay]
  if (statuses.includes('wholeDayOnly'))
    return 'The day before has only a total for the whole day, so today is not compared yet'
  return statuses.includes('estimated') ? `≈ Last ${period.kind}’s figure is an estimate` : null
}

export function activityRemarks(recap: RecapResult, units: Units): string[] {
  return compact([...QUANTITY_KINDS.map(kind => patchyRemark(recap, kind, units)), estimateRemark(recap)])
}

/** Together, sources often give more sleep than any of them does alone. */
export function sleepRemarks({ sleepSources, period }: RecapResult, units: Units): string[] {
  if (sleepSources.length < 2)
    return sleepSources.map(source => `From ${source.name}`)
  const each = sleepSources.map((source) => {
    const time = formatWithUnit(source.avgSleepSec, 'duration', units)
    const nights = period.kind === 'day' ? '' : `, ${countOf(source.nightsRecorded, 'night')}`
    return `From ${distinctName(source, sleepSources)}: ${time}${nights}`
  })
  return [...each, 'Overlapping time counts once']
}
