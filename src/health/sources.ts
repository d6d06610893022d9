import differenceBy from 'lodash/differenceBy'

import { isAsleep } from '@/core/sleep'
import { DATA_KINDS } from '@/core/types'

import { guardRead } from './read-guard'

import type { HealthReader } from './health-reader'
import type { DataKind, HealthWorkout, SeenSource, SleepSample, Source } from '@/core/types'

export interface SourceRow {
  sourceId: string
  sourceName?: string
}

type Written = Record<Exclude<DataKind, 'sleep'>, readonly SourceRow[]> & { sleep: SleepSample[] }

/** A store's workouts, as what they show of their sources. */
export function writtenWith(workouts: readonly HealthWorkout[]): Record<'workouts' | 'distance', readonly SourceRow[]> {
  return { workouts, distance: workouts.filter(workout => workout.distanceM !== null) }
}

/** Each source once, with the kinds under which it has a row. */
export function seenSources(written: Written): SeenSource[] {
  const asleep = written.sleep.filter(isAsleep)
  const rows = { ...written, sleep: asleep, timeInBed: differenceBy(written.sleep, asleep, row => row.sourceId) }
  const seen = new Map<Source['id'], SeenSource>()
  for (const kind of [...DATA_KINDS, 'timeInBed'] as const) {
    for (const { sourceId: id, sourceName: name = id } of rows[kind]) {
      const source = seen.get(id) ?? { id, name, supplies: [] }
      if (!source.supplies.includes(kind))
        source.supplies.push(kind)
      seen.set(id, source)
    }
  }
  return [...seen.values()]
}

/** The sources that have written from `since` on, before exclusions. */
export function loadSources(reader: HealthReader, since: number, signal?: AbortSignal): Promise<SeenSource[]> {
  return guardRead(guard => guard.call(() => reader.listSources(since, guard)), signal)
}
