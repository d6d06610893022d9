import { FIGURE_KINDS } from './figures'
import { countOf, formatWithUnit } from './format/amounts'
import { periodTitle } from './format/period-text'
import { distinctName, kindsText } from './format/source-text'

import type { FigureKey, RecapResult, Units } from '@/core/types'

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

/** A line for each period that is patchy: "October had steps on 8 of 31 days, 6,650 a day on those". */
export function patchyRemarks(recap: RecapResult, key: FigureKey, units: Units): string[] {
  const { quantity, dimension } = FIGURE_KINDS[key]
  return [recap, recap.previous].flatMap(({ coverage, window }) => {
    if (!quantity || !coverage[quantity].patchy)
      return []
    const { days, daysWithData, total } = coverage[quantity]
    const name = periodTitle({ kind: recap.period.kind, start: window.start }, recap.period.start)
    const average = formatWithUnit(total / daysWithData, dimension, units)
    return `${name} had ${kindsText([quantity])} on ${daysWithData} of ${days} days, ${average} a day on those`
  })
}

/** Some apps write one total for a whole day, which cannot be cut at the present time of day. */
export function estimateRemark({ period, previous: { status, window } }: RecapResult): string | null {
  const statuses = [status.avgStepsPerDay, status.avgEnergyPerDay]
  if (statuses.includes('wholeDayOnly')) {
    const date = periodTitle({ kind: 'day', start: window.start }, period.start)
    return `${date} has only a total for the whole day, so today is not compared yet`
  }
  return statuses.includes('estimated') ? `≈ Last ${period.kind}’s figure is an estimate` : null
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
