import { format } from 'date-fns/format'
import mapValues from 'lodash/mapValues'
import sumBy from 'lodash/sumBy'

import { measureOf } from '@/core/measure'

import { peakSlot, slotsOf, trainingCalendarOf } from '../charts/training-calendar'
import { figureOf, isWorthShowing, TOTAL_KEYS, typeFiguresOf } from '../figures'
import { unitOf } from '../format/amounts'
import { sportOf } from '../format/sports'
import { longestWorkout } from '../longest-workout'
import { cardFigures } from './figures'
import { typesByRow } from './type-breakdown'

import type { CalendarSlot, TrainingCalendar } from '../charts/training-calendar'
import type { Figure, TypeFigureKey } from '../figures'
import type { Sport } from '../format/sports'
import type { CardFigure, CardInput } from './figures'
import type { TypeTotals } from '@/core/types'

export interface CardCalendar extends TrainingCalendar {
  form: 'bars' | 'discs' | 'dots'
  /** Gives the unit of the picture's numbers. On bars it follows the tallest one's amount. */
  caption: string
}

/** With workouts in fewer months, a year's dots would be mostly rest days. */
const MIN_MONTHS_FOR_DOTS = 6

/** Every month has a part for each row, in their order. That of a row of several sports is grey. */
function stacked(month: CalendarSlot, rows: TypeTotals[][]): CalendarSlot {
  const trainings = rows.flatMap((types) => {
    const sports = types.map(type => sportOf(type.activityType))
    const own = month.trainings.filter(({ sport }) => sport && sports.includes(sport))
    const sport = types.length > 1 ? sportOf('other') : sports[0]
    return own.length > 0 ? { sport, amount: sumBy(own, 'amount') } : []
  })
  return { ...month, trainings }
}

function cardCalendarOf(input: CardInput): CardCalendar {
  const { recap, options, display, workouts } = input
  const calendar = trainingCalendarOf(recap, { workouts, showsSports: options.showTypes }, display)
  const { kind, measure, months, severalSports } = calendar
  const peak = peakSlot(slotsOf(calendar))
  const unit = unitOf(measure, display)
  const captionBy = (slot: string): string => peak.label && `${measure === 'duration' ? 'hours' : unit} by ${slot}`

  if (kind === 'week')
    return { ...calendar, form: 'bars', caption: unit }
  if (kind === 'month')
    return { ...calendar, form: 'discs', caption: severalSports ? '' : captionBy('day') }
  const rows = typesByRow(input)
  // Dots would not fit above the rows of other sports.
  const hasRows = severalSports || (input.type !== null && rows.length > 0)
  if (!hasRows && months.filter(month => month.trainings.length > 0).length >= MIN_MONTHS_FOR_DOTS)
    return { ...calendar, form: 'dots', caption: captionBy('month') }
  return {
    ...calendar,
    form: 'bars',
    caption: `${unit} in ${format(peak.date, 'MMMM')}`,
    months: severalSports ? months.map(month => stacked(month, rows)) : months,
  }
}

interface Headline {
  /** Null on a card of all workouts. */
  sport: Sport | null
  figures: CardFigure[]
  longest?: CardFigure
}

export interface WorkoutsSection extends Headline {
  kind: 'workouts'
  calendar: CardCalendar
}

/** Recap's figures of all workouts, or those of the card's sport, as in "14 runs" and "4 strength workouts". */
export function totalsOf({ recap, display, type }: CardInput): Record<TypeFigureKey, Figure> {
  if (type === null)
    return mapValues(TOTAL_KEYS, key => figureOf(recap, key, display))
  const { word, noun = `${word} workout` } = sportOf(type)
  const figures = typeFiguresOf(recap, type, display)
  return { ...figures, count: { ...figures.count, noun } }
}

/** Leads with "134.0 km running" or the count. Where no delta takes the room, that is "231 workouts on 224 days". */
export function headlineOf(input: CardInput, days = 1): Headline {
  const { type, workouts, options, display } = input
  const sport = type === null ? null : sportOf(type)
  const totals = totalsOf(input)
  const { distanceM, ...others } = totals
  if (sport && measureOf(workouts) === 'distance' && isWorthShowing(distanceM, display)) {
    const longest = workouts.length > 1 ? longestWorkout(workouts, display) : undefined
    const figures = cardFigures([{ ...distanceM, suffix: ` ${sport.word}` }, ...Object.values(others)], input)
    return { sport, figures, longest: longest && { ...longest.amount, note: longest.name } }
  }
  const showsDays = !sport && !options.showComparison && days > 1 && days < workouts.length
  const count = { ...totals.count, suffix: showsDays ? ` on ${days} days` : '' }
  return { sport, figures: cardFigures(Object.values({ ...totals, count }), input) }
}

export function workoutsSection(input: CardInput): WorkoutsSection {
  const calendar = cardCalendarOf(input)
  return { kind: 'workouts', calendar, ...headlineOf(input, calendar.trainedDays) }
}
