import sumBy from 'lodash/sumBy'
import uniq from 'lodash/uniq'

import { takesDistance } from './activity-types'
import { MINUTE_MS } from './calendar'
import { areDuplicates, asMatched, byId, groupDuplicates, liesHalfInside } from './duplicates'
import { overlapMs } from './spans'
import { isTimerLeftRunning } from './timers'
import { COPIED_FIGURES } from './types'

import type { Group, Grouping } from './duplicates'
import type { CopiedFigure, HealthWorkout, KeptWorkout } from './types'

/** A distance under both limits is only the few steps that a watch counted during a ride. */
const STRAY_DISTANCE = { metres: 1000, shareOfCopies: 0.1 }
/** Less is only two apps' clocks, or one workout started as the last was stopped. */
const MIN_NOTED_OVERLAP_MS = MINUTE_MS

interface Contribution {
  sourceName: string
  amount: number
}

/** Two copies of one ride count once, and a triathlon's legs add up. None gives what another kept record counts. */
function contributionsTo({ kept, copies }: Group, figure: CopiedFigure, { groupsNear }: Grouping): Contribution[] {
  const usable = copies.filter(copy => copy[figure] !== null && liesHalfInside(asMatched(copy), kept))
  return groupDuplicates(usable).groups.flatMap(({ matched: copy }) => {
    const others = groupsNear(copy).filter(other => other.kept !== kept && areDuplicates(other.matched, copy))
    const amount = (copy[figure] ?? 0) - sumBy(others, other => other.kept[figure] ?? 0)
    return amount > 0 ? { sourceName: copy.sourceName, amount } : []
  })
}

/** Copied field by field: a spread that adds fields costs more than all the rest of the merge. */
function withOwnFigures({ kept, copies }: Group): KeptWorkout {
  const isTimer = isTimerLeftRunning(kept)
  copies.sort(byId)
  return {
    id: kept.id,
    activityType: kept.activityType,
    start: kept.start,
    end: kept.end,
    durationSec: isTimer ? null : kept.durationSec,
    distanceM: kept.distanceM,
    energyKcal: kept.energyKcal,
    sourceId: kept.sourceId,
    sourceName: kept.sourceName,
    isFromWatch: kept.isFromWatch,
    timerSec: isTimer ? kept.durationSec : null,
    overlapsType: null,
    mergedFrom: copies.map(copy => copy.id),
    duplicates: copies,
    takenFrom: {},
  }
}

function mayTake(record: HealthWorkout, figure: CopiedFigure): boolean {
  if (figure === 'energyKcal')
    return record.energyKcal === null
  return takesDistance(record.activityType) && (record.distanceM ?? 0) < STRAY_DISTANCE.metres
}

function workoutOf(group: Group, grouping: Grouping): KeptWorkout {
  const workout = withOwnFigures(group)
  for (const figure of COPIED_FIGURES) {
    if (group.copies.length === 0 || !mayTake(group.kept, figure))
      continue
    const contributions = contributionsTo(group, figure, grouping)
    const total = sumBy(contributions, ({ amount }) => amount)
    if (total > 0 && (workout[figure] ?? 0) / total < STRAY_DISTANCE.shareOfCopies) {
      workout[figure] = total
      workout.takenFrom[figure] = uniq(contributions.map(({ sourceName }) => sourceName))
    }
  }
  return workout
}

/** Both lists are in the same order, by start. */
function noteOverlaps(workouts: KeptWorkout[], groups: Group[]): void {
  groups.forEach(({ matched: kept }, index) => {
    for (let later = index + 1; later < groups.length && groups[later].kept.start < kept.end; later++) {
      const other = groups[later].matched
      if (other.activityType !== kept.activityType && overlapMs(kept, other) >= MIN_NOTED_OVERLAP_MS) {
        workouts[index].overlapsType ??= other.activityType
        workouts[later].overlapsType ??= kept.activityType
      }
    }
  })
}

/** One record per real workout, oldest first. The order of the input does not matter. */
export function mergeDuplicates(records: readonly HealthWorkout[]): KeptWorkout[] {
  const grouping = groupDuplicates(records)
  const groups = grouping.groups.sort((a, b) => a.kept.start - b.kept.start || byId(a.kept, b.kept))
  const workouts = groups.map(group => workoutOf(group, grouping))
  noteOverlaps(workouts, groups)
  return workouts
}
