import { format } from 'date-fns/format'
import difference from 'lodash/difference'
import sumBy from 'lodash/sumBy'

import { onlyTypeOf } from '@/core/measure'

import { peakSlot, slotsOf, trainingCalendarOf } from '../charts/training-calendar'
import { figureOf, typeFiguresOf } from '../figures'
import { unitOf } from '../format/amounts'
import { sportOf } from '../format/sports'
import { longestWorkout } from '../longest-workout'
import { SECTION_TABLE } from '../sections'
import { cardFigures } from './figures'
import { leadingWorkouts, rowCountOf } from './type-breakdown'

import type { CalendarSlot, TrainingCalendar } from '../charts/training-calendar'
import type { Sport } from '../format/sports'
import type { CardFigure, CardInput, FigureDraft } from './figures'
import type { KeptWorkout } from '@/core/types'

export interface CardCalendar extends TrainingCalendar {
  form: 'bars' | 'discs' | 'dots'
  /** Gives the unit of the picture's numbers. On bars it follows the tallest one's amount. */
  caption: string
}

/** With workouts in fewer months, a year's dots would be mostly rest days. */
const MIN_MONTHS_FOR_DOTS = 6

/** Every month has its parts in the order of the rows, and the other sports as one part on top. */
function stacked(month: CalendarSlot, sports: Sport[]): CalendarSlot {
  const listed = sports.flatMap(sport => month.trainings.filter(training => training.sport === sport))
  const others = difference(month.trainings, listed)
  const rest = others.length > 0 ? [{ sport: sportOf('other'), amount: sumBy(others, 'amount') }] : []
  return { ...month, trainings: [...listed, ...rest] }
}

function cardCalendarOf(input: CardInput): CardCalendar {
  const { recap, options, display, workouts, byType } = input
  const shown = { workouts: recap.workouts, marked: workouts, showsSports: options.showTypes }
  const calendar = trainingCalendarOf(recap, shown, display)
  const { kind, measure, months, severalSports } = calendar
  const peak = peakSlot(slotsOf(calendar))
  const unit = unitOf(measure, display)
  const captionBy = (slot: string): string => peak.label && `${measure === 'duration' ? 'hours' : unit} by ${slot}`

  if (kind === 'week')
    return { ...calendar, form: 'bars', caption: unit }
  if (kind === 'month')
    return { ...calendar, form: 'discs', caption: severalSports ? '' : captionBy('day') }
  if (!severalSports && months.filter(month => month.trainings.length > 0).length >= MIN_MONTHS_FOR_DOTS)
    return { ...calendar, form: 'dots', caption: captionBy('month') }
  const sports = byType.slice(0, rowCountOf(input)).map(type => sportOf(type.activityType))
  return {
    ...calendar,
    form: 'bars',
    caption: `${unit} in ${format(peak.date, 'MMMM')}`,
    months: severalSports ? months.map(month => stacked(month, sports)) : months,
  }
}

export interface WorkoutsSection {
  kind: 'workouts'
  /** The main sport or the only one. Null with Type breakdown off. */
  sport: Sport | null
  figures: CardFigure[]
  longest?: CardFigure
  calendar: CardCalendar
}

type Headline = Pick<WorkoutsSection, 'sport' | 'figures' | 'longest'>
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

export function workoutsSection(input: CardInput): WorkoutsSection {
  const calendar = cardCalendarOf(input)
  const own = leadingWorkouts(input)
  const headline = own.length > 0 ? byDistance(own, input) : byCount(calendar.trainedDays, input)
  return { kind: 'workouts', calendar, ...headline }
}
