import partition from 'lodash/partition'

import { DAY_MS, MINUTE_MS } from './calendar'
import { byStart, lengthOf, overlapMs } from './spans'
import { isTimerLeftRunning } from './timers'

import type { HealthWorkout, Span } from './types'

const MIN_OVERLAP_SHARE = 0.5
/** A record that was left open has the workout at its start. What starts later than this is another workout. */
const MAX_COPY_DELAY_MS = 30 * MINUTE_MS

/** A kept record, and the records that were dropped into it. */
export interface Group {
  kept: HealthWorkout
  copies: HealthWorkout[]
}

export interface Grouping {
  groups: Group[]
  /** The groups of a record's own and the neighbouring days, best-ranked first. No duplicate starts further off. */
  groupsNear: (record: HealthWorkout) => Group[]
}

export function liesHalfInside(inner: Span, outer: Span): boolean {
  return overlapMs(inner, outer) >= lengthOf(inner) * MIN_OVERLAP_SHARE
}

function wasLeftOpen(record: HealthWorkout): boolean {
  return lengthOf(record) > DAY_MS || isTimerLeftRunning(record)
}

/** For how long two workouts went on together. A record that was left open hides no later one. */
export function sharedMs(a: HealthWorkout, b: HealthWorkout): number {
  const earlier = a.start < b.start ? a : b
  const laterStart = Math.max(a.start, b.start)
  const isOver = earlier.end <= laterStart || (laterStart - earlier.start > MAX_COPY_DELAY_MS && wasLeftOpen(earlier))
  return isOver ? 0 : overlapMs(a, b)
}

export function areDuplicates(a: HealthWorkout, b: HealthWorkout): boolean {
  const sharedSec = sharedMs(a, b) / 1000
  if (sharedSec === 0 || sharedSec < Math.min(a.durationSec, b.durationSec) * MIN_OVERLAP_SHARE)
    return false
  if (a.activityType === b.activityType)
    return true
  if (a.sourceId === b.sourceId)
    return false
  // These two types name no one sport, so another source's record of any sport can be the same workout.
  const types = [a.activityType, b.activityType]
  if (!types.includes('other'))
    return types.includes('multisport')
  return (a.durationSec >= b.durationSec && liesHalfInside(a, b))
    || (b.durationSec >= a.durationSec && liesHalfInside(b, a))
}

export function byId(a: { id: string }, b: { id: string }): number {
  return Number(a.id > b.id) - Number(a.id < b.id)
}

function byRank(a: HealthWorkout, b: HealthWorkout): number {
  return Number(b.isFromWatch) - Number(a.isFromWatch)
    || Number(a.activityType === 'other') - Number(b.activityType === 'other')
    || b.durationSec - a.durationSec
    || byStart(a, b)
    || byId(a, b)
}

function dayNumber({ start }: Span): number {
  return Math.floor(start / DAY_MS)
}

/** Goes down the ranking, and drops each record into the first kept one that it duplicates. */
export function groupDuplicates(records: readonly HealthWorkout[]): Grouping {
  const groups: Group[] = []
  const groupsByDay = new Map<number, Group[]>()
  const groupsNear = (record: HealthWorkout): Group[] => groupsByDay.get(dayNumber(record)) ?? []

  function keep(record: HealthWorkout): void {
    const group = { kept: record, copies: [] }
    groups.push(group)
    for (let day = dayNumber(record) - 1; day <= dayNumber(record) + 1; day++) {
      const near = groupsByDay.get(day)
      if (near)
        near.push(group)
      else
        groupsByDay.set(day, [group])
    }
  }

  const [timers, sound] = partition(records, isTimerLeftRunning)
  for (const record of [...sound.sort(byRank), ...timers.sort(byRank)]) {
    const original = groupsNear(record).find(({ kept }) => areDuplicates(kept, record))
    if (original)
      original.copies.push(record)
    else
      keep(record)
  }
  return { groups, groupsNear }
}
