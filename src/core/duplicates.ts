import sumBy from 'lodash/sumBy'
import uniq from 'lodash/uniq'

import { coversGround } from './activity-types'
import { DAY_MS } from './calendar'
import { byStart, lengthOf, overlapMs } from './spans'

import type { HealthWorkout, KeptWorkout, OptionalFigure } from './types'

/** Of the shorter record's duration, and where the match is doubtful of the longer span too. */
const LEAST_OVERLAP_SHARE = 0.5
/** A record that spans more than this is a timer left running. */
export const LONGEST_WORKOUT_MS = DAY_MS

export function areDuplicates(a: HealthWorkout, b: HealthWorkout): boolean {
  const overlap = overlapMs(a, b)
  if (overlap <= 0 || overlap / 1000 < Math.min(a.durationSec, b.durationSec) * LEAST_OVERLAP_SHARE)
    return false
  const longerSpan = Math.max(lengthOf(a), lengthOf(b))
  const fillsBoth = overlap >= longerSpan * LEAST_OVERLAP_SHARE
  if (longerSpan > LONGEST_WORKOUT_MS && !fillsBoth)
    return false
  if (a.activityType === b.activityType)
    return true
  // These two types name no one sport, so another source's record of any sport can be the same workout.
  const types = [a.activityType, b.activityType]
  return a.sourceId !== b.sourceId && (types.includes('other') ? fillsBoth : types.includes('multisport'))
}

function byId(a: HealthWorkout, b: HealthWorkout): number {
  return Number(a.id > b.id) - Number(a.id < b.id)
}

/** Ranks by watch, then a named type, then longer. `sorted` is by start and id, which settle the rest. */
function rankingOf(sorted: HealthWorkout[]): (index: number, other: number) => boolean {
  const tiers = sorted.map(workout => Number(workout.isFromWatch) * 2 + Number(workout.activityType !== 'other'))
  const durations = sorted.map(workout => workout.durationSec)
  return (index, other) => (tiers[index] - tiers[other] || durations[index] - durations[other] || other - index) > 0
}

/** Copied field by field: a spread that adds fields costs more than all the rest of the merge. */
function asKept(record: HealthWorkout): KeptWorkout {
  return {
    id: record.id,
    activityType: record.activityType,
    start: record.start,
    end: record.end,
    durationSec: record.durationSec,
    distanceM: record.distanceM,
    energyKcal: record.energyKcal,
    sourceId: record.sourceId,
    sourceName: record.sourceName,
    isFromWatch: record.isFromWatch,
    mergedFrom: [],
    duplicates: [],
    takenFrom: {},
  }
}

/** For each record, the nearest earlier one that ends later, or -1. A search backwards skips all between them. */
function outlastedBy(sorted: HealthWorkout[]): Int32Array {
  const links = new Int32Array(sorted.length)
  for (let index = 0; index < sorted.length; index++) {
    let earlier = index - 1
    while (earlier >= 0 && sorted[earlier].end <= sorted[index].end)
      earlier = links[earlier]
    links[index] = earlier
  }
  return links
}

const UNDECIDED = -1

/**
 * For each record, the index of the kept record that stands for it, which is its own when it is kept.
 * The result is that of going down the ranking, but only overlapping records are ever compared.
 */
function findOriginals(sorted: HealthWorkout[]): Int32Array {
  const links = outlastedBy(sorted)
  const outranks = rankingOf(sorted)
  const originals = new Int32Array(sorted.length).fill(UNDECIDED)

  function betterOf(own: number, best: number, rival: number): number {
    const dropped = originals[rival] !== UNDECIDED && originals[rival] !== rival
    return !dropped && outranks(rival, best) && areDuplicates(sorted[own], sorted[rival]) ? rival : best
  }

  /** The best-ranked of a record and those of its duplicates that have not been dropped. */
  function bestAround(own: number): number {
    const { start, end } = sorted[own]
    let best = own
    for (let later = own + 1; later < sorted.length && sorted[later].start < end; later++)
      best = betterOf(own, best, later)
    for (let earlier = own - 1; earlier >= 0; earlier = sorted[earlier].end > start ? earlier - 1 : links[earlier])
      best = betterOf(own, best, earlier)
    return best
  }

  // A record waits here until the better duplicate above it is decided.
  const waiting: number[] = []
  for (let first = 0; first < sorted.length; first++) {
    while (originals[first] === UNDECIDED) {
      const own = waiting.pop() ?? first
      const best = bestAround(own)
      if (best === own || originals[best] === best)
        originals[own] = best
      else
        waiting.push(own, best)
    }
  }
  return originals
}

function dropDuplicates(workouts: readonly HealthWorkout[]): KeptWorkout[] {
  const sorted = [...workouts].sort((a, b) => byStart(a, b) || byId(a, b))
  const originals = findOriginals(sorted)
  const places = sorted.map((workout, index) => originals[index] === index ? asKept(workout) : null)
  sorted.forEach((workout, index) => {
    if (originals[index] !== index)
      places[originals[index]]?.duplicates.push(workout)
  })
  return places.filter(workout => workout !== null)
}

/** Two copies of the whole workout give the figure once, and the legs of a triathlon add up. */
function takeFromCopies(kept: KeptWorkout, figure: OptionalFigure): void {
  const liesInside = (copy: HealthWorkout): boolean => overlapMs(copy, kept) >= lengthOf(copy) * LEAST_OVERLAP_SHARE
  const copies = kept.duplicates.filter(copy => copy[figure] !== null && liesInside(copy))
  if (copies.length === 0)
    return
  const counted = dropDuplicates(copies)
  kept[figure] = sumBy(counted, copy => copy[figure] ?? 0)
  kept.takenFrom[figure] = uniq(counted.map(copy => copy.sourceName))
}

/** One record per real workout, oldest first. The order of the input does not matter. */
export function mergeDuplicates(workouts: readonly HealthWorkout[]): KeptWorkout[] {
  const kept = dropDuplicates(workouts)
  for (const workout of kept) {
    workout.mergedFrom = workout.duplicates.sort(byId).map(duplicate => duplicate.id)
    if (workout.distanceM === null && coversGround(workout.activityType))
      takeFromCopies(workout, 'distanceM')
    if (workout.energyKcal === null)
      takeFromCopies(workout, 'energyKcal')
  }
  return kept
}
