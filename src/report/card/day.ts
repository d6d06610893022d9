import sortBy from 'lodash/sortBy'
import union from 'lodash/union'
import uniqBy from 'lodash/uniqBy'

import { mainSportWorkouts } from '@/core/main-sport'
import { measureOf } from '@/core/measure'
import { WORKOUT_FIGURES } from '@/core/types'

import { WORKOUT_DECIMALS } from '../format/amounts'
import { sportOf } from '../format/sports'
import { cardFigures, uncompared } from './figures'
import { headlineOf, totalsOf } from './workouts'

import type { Sport } from '../format/sports'
import type { CardFigure, CardInput } from './figures'
import type { KeptWorkout } from '@/core/types'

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
  /** None for a lone workout, which has the delta itself. */
  totals: CardFigure[]
}

function dayWorkoutOf(workout: KeptWorkout, input: CardInput): DayWorkout {
  const totals = totalsOf(input)
  const sport = input.options.showTypes ? sportOf(workout.activityType) : null
  const lead = sport ? measureOf([workout]) : 'duration'
  const drafts = WORKOUT_FIGURES.map((field) => {
    const own = input.workouts.length === 1 ? totals[field] : uncompared(totals[field], workout[field])
    return field === 'distanceM' ? { ...own, decimals: WORKOUT_DECIMALS } : own
  })
  return { sport, figures: cardFigures(sortBy(drafts, draft => draft.dimension !== lead), input) }
}

/**
 * By their figures, since the order of the day would hint at its times. Where sports are shown, the main one comes
 * first, and each has a place before any has a second.
 */
function inCardOrder({ workouts, options }: CardInput): KeptWorkout[] {
  const largestFirst = WORKOUT_FIGURES.map(field => (workout: KeptWorkout) => -(workout[field] ?? 0))
  const sorted = sortBy(workouts, [...largestFirst, 'activityType'])
  const mainFirst = union(mainSportWorkouts(sorted), sorted)
  return options.showTypes ? union(uniqBy(mainFirst, 'activityType'), mainFirst) : sorted
}

export function daySection(input: CardInput): DaySection {
  const count = input.workouts.length
  const workouts = inCardOrder(input)
    .map(workout => dayWorkoutOf(workout, input))
    .filter(({ figures }) => figures.length > 0)
  if (workouts.length === 0)
    return { kind: 'day', count, workouts: [headlineOf(input)], totals: [] }
  const { distanceM, energyKcal, ...others } = totalsOf(input)
  const distancesAddUp = input.workouts.filter(workout => workout.distanceM !== null).length > 1
  const totals = count > 1 ? [...Object.values(others), distancesAddUp ? distanceM : energyKcal] : []
  return { kind: 'day', count, workouts, totals: cardFigures(totals, input) }
}
