import sumBy from 'lodash/sumBy'
import uniq from 'lodash/uniq'

import { takesDistance } from './activity-types'
import { MINUTE_MS } from './calendar'
import { areDuplicates, byId, groupDuplicates, liesHalfInside, sharedMs } from './duplicates'
import { isTimerLeftRunning } from './timers'
import { WORKOUT_FIGURES } from './types'

import type { Group, Grouping } from './duplicates'
import type { HealthWorkout, KeptWorkout, WorkoutFigure } from './types'

/** Copies that give over this many times a record's own figure replace it, as with a few steps during a ride. */
const MAX_COPY_RATIO = 10
/** Less is only two apps' clocks, or one workout started as the last was stopped. */
const MIN_NOTED_OVERLAP_MS = MINUTE_MS

interface Contribution {
  sourceName: string
  amount: number
}

function ownFigure(record: HealthWorkout, figure: WorkoutFigure): number | null {
  return figure === 'durationSec' && isTimerLeftRunning(record) ? null : record[figure]
}

function sumOwn(records: readonly HealthWorkout[], figure: WorkoutFigure): number {
  return records.reduce((sum, record) => sum + (ownFigure(record, figure) ?? 0), 0)
}

/** Two copies of one ride count once, and a triathlon's legs add up. None gives what another kept record counts. */
function contributionsTo({ kept, copies }: Group, figure: WorkoutFigure, { groupsNear }: Grouping): Contribution[] {
  const usable = copies.filter(copy => ownFigure(copy, figure) !== null && liesHalfInside(copy, kept))
  return groupDuplicates(usable).groups.flatMap(({ kept: copy }) => {
    const others = groupsNear(copy).map(near => near.kept).filter(other => other !== kept && areDuplicates(other, copy))
    const amount = sumOwn([copy], figure) - sumOwn(others, figure)
    return amount > 0 ? { sourceName: copy.sourceName, amount } : []
  })
}

/** Copied field by field: a spread that adds fields costs more than all the rest of the merge. */
function withOwnFigures({ kept, copies }: Group): KeptWorkout {
  const durationSec = ownFigure(kept, 'durationSec')
  copies.sort(byId)
  return {
    id: kept.id,
    activityType: kept.activityType,
    start: kept.start,
    end: kept.end,
    durationSec,
    distanceM: kept.distanceM,
    energyKcal: kept.energyKcal,
    sourceId: kept.sourceId,
    sourceName: kept.sourceName,
    isFromWatch: kept.isFromWatch,
    timerSec: durationSec === null ? kept.durationSec : null,
    overlapsType: null,
    mergedFrom: copies.map(copy => copy.id),
    duplicates: copies,
    takenFrom: {},
  }
}

function workoutOf(group: Group, grouping: Grouping): KeptWorkout {
  const workout = withOwnFigures(group)
  for (const figure of WORKOUT_FIGURES) {
    const toBeat = (workout[figure] ?? 0) * MAX_COPY_RATIO
    // Most copies could not beat it even if they all added up, which spares merging them.
    if (sumOwn(group.copies, figure) <= toBeat || (figure === 'distanceM' && !takesDistance(workout.activityType)))
      continue
    const contributions = contributionsTo(group, figure, grouping)
    const total = sumBy(contributions, ({ amount }) => amount)
    if (total > toBeat) {
      workout[figure] = total
      workout.takenFrom[figure] = uniq(contributions.map(({ sourceName }) => sourceName))
    }
  }
  return workout
}

/** Both lists are in the same order, by start. */
function noteOverlaps(workouts: KeptWorkout[], groups: Group[]): void {
  groups.forEach(({ kept }, index) => {
    for (let later = index + 1; later < groups.length && groups[later].kept.start < kept.end; later++) {
      const other = groups[later].kept
      if (other.activityType !== kept.activityType && sharedMs(kept, other) >= MIN_NOTED_OVERLAP_MS) {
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
