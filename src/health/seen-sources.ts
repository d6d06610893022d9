import { DATA_KINDS } from '@/core/types'

import type { DataKind, HealthWorkout, SeenSource, Source } from '@/core/types'

export interface SourceRow {
  sourceId: string
  sourceName?: string
}

/** A store's workouts, as what they show of their sources. */
export function writtenWith(workouts: readonly HealthWorkout[]): Record<'workouts' | 'distance', readonly SourceRow[]> {
  return { workouts, distance: workouts.filter(workout => workout.distanceM !== null) }
}

/** Each source once, with the kinds under which it has a row. */
export function seenSources(rows: Record<DataKind, readonly SourceRow[]>): SeenSource[] {
  const seen = new Map<Source['id'], SeenSource>()
  for (const kind of DATA_KINDS) {
    for (const { sourceId: id, sourceName: name = id } of rows[kind]) {
      const source = seen.get(id) ?? { id, name, supplies: [] }
      if (!source.supplies.includes(kind))
        source.supplies.push(kind)
      seen.set(id, source)
    }
  }
  return [...seen.values()]
}
