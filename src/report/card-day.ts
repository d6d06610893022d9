import sortBy from 'lodash/sortBy'

import { WORKOUT_FIGURES } from '@/core/types'

import { cardFigures, uncompared } from './card-figures'
import { byCount, leadingWorkouts, namedType, totalOf, totalsExcept } from './card-workouts'
import { typeFiguresOf } from './figures'
import { SECTION_TABLE } from './sections'
import { sportOf } from './sports'

import type { CardFigure, CardInput, FigureDraft } from './card-figures'
import type { WorkoutsKey } from './card-workouts'
import type { Sport } from './sports'
import type { KeptWorkout, WorkoutFigure } from '@/core/types'

export interface DayWorkout {
  /** Null with Type breakdown off. */
  sport: Sport | null
  figures: CardFigure[]
}

export interface DaySection {
  kind: 'day'
  /** Those of the day's `count` that have a figure to show. */
  workouts: DayWorkout[]
  count: number
  /** None for a lone workout, which has the deltas itself. */
  totals: CardFigure[]
}

/** Where one workout has its part of each total. */
const FIELD_OF: Record<WorkoutsKey, WorkoutFigure | null> = {
  workoutCount: null,
  totalDurationSec: 'durationSec',
  totalDistanceM: 'distanceM',
  totalEnergyKcal: 'energyKcal',
}

function draftsOf(workout: KeptWorkout, input: CardInput): FigureDraft[] {
  const { recap, display } = input
  const type = namedType(input)
  return SECTION_TABLE.workouts.figures.flatMap((key) => {
    const field = FIELD_OF[key]
    if (field === null)
      return []
    const total = type === null ? totalOf(key, input) : typeFiguresOf(recap, type, display)[field]
    const own = recap.workoutCount === 1 ? total : uncompared(total, workout[field])
    return { ...own, ofOneWorkout: true }
  })
}

function dayWorkoutOf(workout: KeptWorkout, input: CardInput): DayWorkout {
  const leadKey = leadingWorkouts([workout], input).length > 0 ? 'totalDistanceM' : 'totalDurationSec'
  const drafts = sortBy(draftsOf(workout, input), draft => draft.key !== leadKey)
  return { sport: input.options.showTypes ? sportOf(workout.activityType) : null, figures: cardFigures(drafts, input) }
}

/** The main sport first, and then by their figures, since the order of the day would hint at its times. */
function inCardOrder(workouts: KeptWorkout[], input: CardInput): KeptWorkout[] {
  const leading = leadingWorkouts(workouts, input)
  const largestFirst = WORKOUT_FIGURES.map(field => (workout: KeptWorkout) => -(workout[field] ?? 0))
  return sortBy(workouts, [workout => !leading.includes(workout), ...largestFirst, 'activityType'])
}

export function daySection(input: CardInput): DaySection {
  const { workouts: all, workoutCount: count } = input.recap
  const workouts = inCardOrder(all, input)
    .map(workout => dayWorkoutOf(workout, input))
    .filter(({ figures }) => figures.length > 0)
  if (workouts.length === 0)
    return { kind: 'day', count, workouts: [byCount(1, input)], totals: [] }
  const distancesAddUp = all.filter(workout => workout.distanceM !== null).length > 1
  const totals = count > 1 ? totalsExcept([distancesAddUp ? 'totalEnergyKcal' : 'totalDistanceM'], input) : []
  return { kind: 'day', count, workouts, totals: cardFigures(totals, input) }
}
