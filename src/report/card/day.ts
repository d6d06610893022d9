import sortBy from 'lodash/sortBy'
import union from 'lodash/union'
import uniqBy from 'lodash/uniqBy'

import { WORKOUT_FIGURES } from '@/core/types'

import { figureOf, typeFiguresOf } from '../figures'
import { WORKOUT_DECIMALS } from '../format/amounts'
import { sportOf } from '../format/sports'
import { SECTION_TABLE } from '../sections'
import { cardFigures, uncompared } from './figures'
import { leadingWorkouts } from './type-breakdown'
import { byCount, namedType, totalsExcept } from './workouts'

import type { Sport } from '../format/sports'
import type { CardFigure, CardInput, FigureDraft } from './figures'
import type { WorkoutsKey } from './workouts'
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
  const { recap, display, workouts } = input
  const type = namedType(input)
  return SECTION_TABLE.workouts.figures.flatMap((key) => {
    const field = FIELD_OF[key]
    if (field === null)
      return []
    const total = type === null ? figureOf(recap, key, display) : typeFiguresOf(recap, type, display)[field]
    const own = workouts.length === 1 ? total : uncompared(total, workout[field])
    return field === 'distanceM' ? { ...own, decimals: WORKOUT_DECIMALS } : own
  })
}

function dayWorkoutOf(workout: KeptWorkout, input: CardInput): DayWorkout {
  const lead = leadingWorkouts({ ...input, workouts: [workout] }).length > 0 ? 'distance' : 'duration'
  const drafts = sortBy(draftsOf(workout, input), draft => draft.dimension !== lead)
  return { sport: input.options.showTypes ? sportOf(workout.activityType) : null, figures: cardFigures(drafts, input) }
}

/**
 * Each sport has a place before any has a second. The main sport comes first, and the others go by their figures,
 * since the order of the day would hint at its times.
 */
function inCardOrder(input: CardInput): KeptWorkout[] {
  const leading = leadingWorkouts(input)
  const largestFirst = WORKOUT_FIGURES.map(field => (workout: KeptWorkout) => -(workout[field] ?? 0))
  const sorted = sortBy(input.workouts, [workout => !leading.includes(workout), ...largestFirst, 'activityType'])
  return input.options.showTypes ? union(uniqBy(sorted, 'activityType'), sorted) : sorted
}

export function daySection(input: CardInput): DaySection {
  const count = input.workouts.length
  const workouts = inCardOrder(input)
    .map(workout => dayWorkoutOf(workout, input))
    .filter(({ figures }) => figures.length > 0)
  if (workouts.length === 0)
    return { kind: 'day', count, workouts: [byCount(1, input)], totals: [] }
  const distancesAddUp = input.workouts.filter(workout => workout.distanceM !== null).length > 1
  const totals = count > 1 ? totalsExcept([distancesAddUp ? 'totalEnergyKcal' : 'totalDistanceM'], input) : []
  return { kind: 'day', count, workouts, totals: cardFigures(totals, input) }
}
