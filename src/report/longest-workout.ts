import { mainSportWorkouts } from '@/core/main-sport'
import { longestOf, measureOf, onlyTypeOf, sumIn } from '@/core/measure'

import { formatAmount, WORKOUT_DECIMALS } from './format/amounts'
import { sportOf } from './format/sports'

import type { Amount } from './format/amounts'
import type { KeptWorkout, Units } from '@/core/types'

interface LongestWorkout {
  workout: KeptWorkout
  /** "longest run", or only "longest" among several sports and for a sport without such a noun. */
  name: string
  amount: Amount
}

/** As Recap and the card both show it. With a main sport, it is that sport's. */
export function longestWorkout(workouts: KeptWorkout[], units: Units): LongestWorkout | undefined {
  const main = mainSportWorkouts(workouts)
  const candidates = main.length > 0 ? main : workouts
  const workout = longestOf(candidates)
  const measure = measureOf(candidates)
  const { noun } = sportOf(onlyTypeOf(candidates) ?? 'other')
  return workout && {
    workout,
    name: noun ? `longest ${noun}` : 'longest',
    amount: formatAmount(sumIn([workout], measure), measure, units, WORKOUT_DECIMALS),
  }
}
