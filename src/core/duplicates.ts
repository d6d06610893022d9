import partition from 'lodash/partition'

import { DAY_MS, HOUR_MS } from './calendar'
import { byStart, lengthOf, overlapMs } from './spans'
import { isTimerLeftRunning } from './timers'

import type { HealthWorkout, Span } from './types'

const MIN_OVERLAP_SHARE = 0.5
/** A record was left open if it is a timer, or goes over one of these. */
const LEFT_OPEN = { spanMs: DAY_MS, pausesMs: 6 * HOUR_MS }

/** A kept record, and the records that were dropped into it. */
export interface Group {
  kept: HealthWorkout
  matched: HealthWorkout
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

/** A record that was left open has its workout at its start, so it is matched by its first hour. */
export function asMatched(record: HealthWorkout): HealthWorkout {
  const { start, end, durationSec } = record
  const span = end - start
  if (span > LEFT_OPEN.spanMs || span - durationSec * 1000 > LEFT_OPEN.pausesMs || isTimerLeftRunning(record))
    return { ...record, end: Math.min(end, start + HOUR_MS), durationSec: Math.min(durationSec, HOUR_MS / 1000) }
  return record
}

/** Takes both records as they are matched. */
export function areDuplicates(a: HealthWorkout, b: HealthWorkout): boolean {
  const sharedSec = overlapMs(a, b) / 1000
  if (sharedSec <= 0 || sharedSec < Math.min(a.durationSec, b.durationSec) * MIN_OVERLAP_SHARE)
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

  function keep(group: Group): void {
    const own = dayNumber(group.kept)
    groups.push(group)
    for (let day = own - 1; day <= own + 1; day++) {
      const near = groupsByDay.get(day)
      if (near)
        near.push(group)
      else
        groupsByDay.set(day, [group])
    }
  }

  const [timers, sound] = partition(records, isTimerLeftRunning)
  for (const record of [...sound.sort(byRank), ...timers.sort(byRank)]) {
    const matched = asMatched(record)
    const original = groupsNear(record).find(group => areDuplicates(group.matched, matched))
    if (original)
      original.copies.push(record)
    else
      keep({ kept: record, matched, copies: [] })
  }
  return { groups, groupsNear }
}
