import groupBy from 'lodash/groupBy'

import { coversGround } from '@/core/activity-types'
import { lengthOf, mergeSpans, uncoveredMs } from '@/core/spans'

import { checkedWorkouts, isValidSpan } from '../record-checks'
import { TYPE_BY_EXERCISE_CODE } from './exercise-types'
import { originOf, RECORD_TYPES, spanOf, writtenAt } from './native-api'
import { isKept, sourceOf } from './origins'
import { readSessionTotals } from './session-totals'

import type { HealthConnectApi, NativeRecord } from './native-api'
import type { Feed } from './session-totals'
import type { TotalsMemory } from './totals-memory'
import type { DataKind, HealthWorkout } from '@/core/types'

interface TotalsSource {
  api: HealthConnectApi
  memory: TotalsMemory
  refused: readonly DataKind[]
  excluded: readonly string[]
}

interface Entry {
  workout: HealthWorkout
  origin: string
  written: number
}

const TOTAL_FIELDS = { distance: 'distanceM', activeEnergy: 'energyKcal' } as const
const PAUSE_SEGMENT = 39
/** A watch and a fitness band. The library's enum lacks the first. */
const WRIST_DEVICES: (number | undefined)[] = [1, 6]

function toWorkout(session: NativeRecord<'ExerciseSession'>): HealthWorkout {
  const span = spanOf(session)
  const pauses = (session.segments ?? []).filter(segment => segment.segmentType === PAUSE_SEGMENT).map(spanOf)
  const source = sourceOf(originOf(session))
  return {
    id: session.metadata?.id ?? `${source.id}:${session.startTime}`,
    activityType: TYPE_BY_EXERCISE_CODE.get(session.exerciseType) ?? 'other',
    ...span,
    durationSec: uncoveredMs(span, mergeSpans(pauses, isValidSpan)) / 1000,
    distanceM: null,
    energyKcal: null,
    sourceId: source.id,
    sourceName: source.name,
    isFromWatch: WRIST_DEVICES.includes(session.metadata?.device?.type),
  }
}

/** Fills in the totals of one app's workouts that are in memory. The feed holds the others, to be filled in as they are read. */
function feedOf({ api, memory }: TotalsSource, kind: keyof typeof TOTAL_FIELDS, entries: Entry[]): Feed {
  const sessions: Feed['sessions'] = []
  for (const { workout, written } of entries) {
    const { id, start, end, activityType } = workout
    const key = `${kind} ${id} ${activityType} ${start} ${end} ${written}`
    workout[TOTAL_FIELDS[kind]] = memory.get(key) ?? null
    if (workout[TOTAL_FIELDS[kind]] !== null)
      continue
    sessions.push({
      start,
      end,
      ownRecordOnly: kind === 'distance' && !coversGround(activityType),
      found(total) {
        workout[TOTAL_FIELDS[kind]] = total
        memory.set(key, total, { end, written })
      },
    })
  }
  return { api, recordType: RECORD_TYPES[kind], origin: entries[0].origin, sessions }
}

/** Sessions as workouts, with the distance and energy that their own app recorded. */
export async function toWorkouts(sessions: NativeRecord<'ExerciseSession'>[], source: TotalsSource): Promise<HealthWorkout[]> {
  const entries = sessions.map((session): Entry => ({ workout: toWorkout(session), origin: originOf(session), written: writtenAt(session) }))
  const wanted = entries.filter(({ workout, origin }) => lengthOf(workout) > 0 && isKept(origin, source.excluded))
  const kinds = (['distance', 'activeEnergy'] as const).filter(kind => !source.refused.includes(kind))
  await Promise.all(Object.values(groupBy(wanted, entry => entry.origin)).map(own => readSessionTotals(kinds.map(kind => feedOf(source, kind, own)))))
  return checkedWorkouts(entries.map(entry => entry.workout))
}
