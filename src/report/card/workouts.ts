import { onlyTypeOf } from '@/core/measure'

import { figureOf, typeFiguresOf } from '../figures'
import { sportOf } from '../format/sports'
import { longestWorkout } from '../longest-workout'
import { SECTION_TABLE } from '../sections'
import { cardCalendarOf } from './calendar'
import { cardFigures } from './figures'
import { leadingWorkouts } from './type-breakdown'

import type { Sport } from '../format/sports'
import type { CardCalendar } from './calendar'
import type { CardFigure, CardInput, FigureDraft } from './figures'
import type { KeptWorkout } from '@/core/types'

export interface CalendarSection {
  kind: 'calendar'
  /** The main sport or the only one. Null with Type breakdown off. */
  sport: Sport | null
  figures: CardFigure[]
  longest?: CardFigure
  calendar: CardCalendar
}

type Headline = Pick<CalendarSection, 'sport' | 'figures' | 'longest'>
export type WorkoutsKey = typeof SECTION_TABLE.workouts.figures[number]

/** Recap's figures of all workouts, less those that the card says another way. */
export function totalsExcept(keys: WorkoutsKey[], { recap, display }: CardInput): FigureDraft[] {
  return SECTION_TABLE.workouts.figures.filter(key => !keys.includes(key)).map(key => figureOf(recap, key, display))
}

/** The type that every workout has, where the card may show it and has a name for it. */
export function namedType({ workouts, options }: CardInput): string | null {
  const type = options.showTypes ? onlyTypeOf(workouts) : null
  return type !== null && sportOf(type).word ? type : null
}

/** "14 runs" and "4 strength workouts" name a sport, so they compare with it. "22 workouts" is Recap's. */
function countFigure(input: CardInput): FigureDraft {
  const type = namedType(input)
  if (type === null)
    return figureOf(input.recap, 'workoutCount', input.display)
  const { word, noun = `${word} workout` } = sportOf(type)
  return { ...typeFiguresOf(input.recap, type, input.display).count, noun }
}

/** "134.0 km running", then the figures of all workouts. */
function byDistance(own: KeptWorkout[], input: CardInput): Headline {
  const { recap, display } = input
  const sport = sportOf(own[0].activityType)
  const hero = { ...typeFiguresOf(recap, own[0].activityType, display).distanceM, suffix: ` ${sport.word}` }
  const count = sport.noun ? countFigure(input) : figureOf(recap, 'workoutCount', display)
  const longest = own.length > 1 ? longestWorkout(own, display) : undefined
  return {
    sport,
    figures: cardFigures([hero, count, ...totalsExcept(['workoutCount', 'totalDistanceM'], input)], input),
    longest: longest && { ...longest.amount, note: longest.name },
  }
}

/** "4 strength workouts", or where no delta takes the room "231 workouts on 224 days". */
export function byCount(days: number, input: CardInput): Headline {
  const type = namedType(input)
  const showsDays = type === null && !input.options.showComparison && days > 1 && days < input.recap.workoutCount
  const hero = { ...countFigure(input), suffix: showsDays ? ` on ${days} days` : '' }
  return {
    sport: type === null ? null : sportOf(type),
    figures: cardFigures([hero, ...totalsExcept(['workoutCount'], input)], input),
  }
}

export function calendarSection(input: CardInput): CalendarSection {
  const calendar = cardCalendarOf(input)
  const own = leadingWorkouts(input)
  const headline = own.length > 0 ? byDistance(own, input) : byCount(calendar.trainedDays, input)
  return { kind: 'calendar', calendar, ...headline }
}
