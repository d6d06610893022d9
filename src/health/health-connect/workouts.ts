import groupBy from 'lodash/groupBy'

import { takesDistance } from '@/core/activity-types'
import { lengthOf, mergeSpans, uncoveredMs } from '@/core/spans'

import { checkedWorkouts, isValidSpan } from '../record-checks'
import { TYPE_BY_EXERCISE_CODE } from './exercise-types'
import { originOf, RECORD_TYPES, spanOf, writtenAt } from './native-api'
import { isIncluded, sourceOf } from './origins'
import { readWorkoutTotals } from './workout-totals'

import type { ReadContext } from '../health-reader'
import type { HealthConnectApi, NativeRecord } from './native-api'
import type { Total, TotalsCache, WorkoutSpan } from './totals-cache'
import type { DataKind, HealthWorkout } from '@/core/types'

interface TotalsQuery extends Pick<ReadContext, 'noteUnreadable'> {
  api: HealthConnectApi
  cache: TotalsCache
  refused: readonly DataKind[]
  excluded: readonly string[]
}

type ExerciseSession = NativeRecord<'ExerciseSession'>

const PAUSE_SEGMENT = 39
/** A watch and a fitness band. The library's enum lacks the first. */
const WRIST_DEVICES: (number | undefined)[] = [1, 6]
/** An all-day distance stream is mostly steps. These types take a share of it only from this speed. */
const MIN_METRES_PER_HOUR: Partial<Record<string, number>> = {
  cycling: 5000,
  rowing: 5000,
  other: 3000,
  snowSports: 2000,
}
/** An all-day energy stream is often worked out from steps too. */
const MIN_KCAL_PER_HOUR = 50

function toWorkout(session: ExerciseSession): HealthWorkout {
  const span = spanOf(session)
  const pauses = (session.segments ?? []).filter(segment => segment.segmentType === PAUSE_SEGMENT).map(spanOf)
  const source = sourceOf(originOf(session))
  return {
    id: session.metadata?.id ?? `${source.sourceId}:${session.startTime}`,
    activityType: TYPE_BY_EXERCISE_CODE.get(session.exerciseType) ?? 'other',
    ...span,
    durationSec: uncoveredMs(span, mergeSpans(pauses.filter(isValidSpan))) / 1000,
    distanceM: null,
    energyKcal: null,
    ...source,
    isFromWatch: WRIST_DEVICES.includes(session.metadata?.device?.type),
  }
}

async function workoutsOfApp(
  origin: string,
  records: ExerciseSession[],
  { api, cache, refused, excluded, noteUnreadable }: TotalsQuery,
): Promise<HealthWorkout[]> {
  const workouts = records.map(toWorkout)

  async function totalsOf(kind: 'distance' | 'activeEnergy'): Promise<Map<string, Total | undefined>> {
    if (refused.includes(kind) || !isIncluded(origin, excluded))
      return new Map()
    const spans = workouts.map(({ id, start, end, activityType, durationSec }, index): WorkoutSpan => {
      const ownRecordOnly = kind === 'distance' && !takesDistance(activityType)
      const perHour = kind === 'distance' ? MIN_METRES_PER_HOUR[activityType] ?? 0 : MIN_KCAL_PER_HOUR
      const minShare = perHour * durationSec / 3600
      return { id, start, end, written: writtenAt(records[index]), ownRecordOnly, minShare }
    })
    const query = { api, recordType: RECORD_TYPES[kind], origins: [origin] }
    return readWorkoutTotals(query, spans.filter(span => lengthOf(span) > 0), cache)
  }

  const [distances, energies] = await Promise.all([totalsOf('distance'), totalsOf('activeEnergy')])
  return workouts.map((workout) => {
    const distance = distances.get(workout.id)?.value
    const energy = energies.get(workout.id)?.value
    if (distance === null || energy === null)
      noteUnreadable?.(workout)
    return { ...workout, distanceM: distance ?? null, energyKcal: energy ?? null }
  })
}

/** Sessions as workouts, with the distance and energy that their own app recorded. */
export async function toWorkouts(records: ExerciseSession[], query: TotalsQuery): Promise<HealthWorkout[]> {
  const byApp = Object.entries(groupBy(records, originOf))
  const workouts = await Promise.all(byApp.map(([origin, own]) => workoutsOfApp(origin, own, query)))
  return checkedWorkouts(workouts.flat())
}
