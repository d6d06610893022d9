import groupBy from 'lodash/groupBy'

import { mergeSpans, uncoveredMs } from '@/core/spans'

import { checkedWorkouts, isValidSpan } from '../record-checks'
import { TYPE_BY_EXERCISE_CODE } from './exercise-types'
import { originOf, readAllPages, RECORD_TYPES, spanOf } from './native-api'
import { sourceOf } from './origins'
import { readSessionTotals } from './session-totals'

import type { HealthConnectApi, NativeRecord } from './native-api'
import type { DataKind, HealthWorkout, Span } from '@/core/types'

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

export async function readWorkouts(api: HealthConnectApi, span: Span, refused: readonly DataKind[]): Promise<HealthWorkout[]> {
  const sessions = await readAllPages(api, RECORD_TYPES.workouts, span)
  const perOrigin = await Promise.all(Object.entries(groupBy(sessions, originOf)).map(async ([origin, own]) => {
    const workouts = own.map(toWorkout).filter(isValidSpan)
    const [distances, energies] = await Promise.all((['distance', 'activeEnergy'] as const).map(kind =>
      readSessionTotals({ api, recordType: RECORD_TYPES[kind], origin }, refused.includes(kind) ? [] : workouts),
    ))
    return workouts.map(workout => ({ ...workout, distanceM: distances.get(workout) ?? null, energyKcal: energies.get(workout) ?? null }))
  }))
  return checkedWorkouts(perOrigin.flat())
}
