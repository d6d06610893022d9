import compact from 'lodash/compact'
import orderBy from 'lodash/orderBy'
import sumBy from 'lodash/sumBy'

import { longestOf, measureOf, onlyTypeOf } from '@/core/measure'

import { amountText, briefAmount, inShownUnits, roundMagnitude } from './amounts'
import { cardFigures, changeOf } from './card-figures'
import { figureOf, isWorthShowing, typeFiguresOf } from './figures'
import { sportOf } from './sports'
import { trainedDays, trainingCalendarOf } from './training-calendar'

import type { Dimension } from './amounts'
import type { CardFigure, CardInput, Change } from './card-figures'
import type { Sport } from './sports'
import type { TrainingCalendar } from './training-calendar'
import type { KeptWorkout } from '@/core/types'

// What the card says of Workouts and Type breakdown. A sport is null wherever Type breakdown is off.

export interface CalendarSection {
  kind: 'calendar'
  /** The only sport. */
  sport: Sport | null
  figures: CardFigure[]
  longest?: CardFigure
  calendar: TrainingCalendar
}

export interface DayWorkout {
  sport: Sport | null
  figures: CardFigure[]
}

export interface DaySection {
  kind: 'day'
  workouts: DayWorkout[]
  /** None for a lone workout, which has the deltas itself. */
  totals: CardFigure[]
}

export interface SportRow {
  sport: Sport
  /** Of all workout time, as a whole percentage. */
  share: number
  /** Its count and distance. */
  details: string[]
  value: string
  change?: Change
}

export interface MixSection {
  kind: 'mix'
  rows: SportRow[]
}

/** The type that every workout has, where the card may tell. */
function toldType({ recap, options }: CardInput): string | null {
  return options.showTypes ? onlyTypeOf(recap.workouts) : null
}

/** One sport's figures compare with that sport's. */
function totalsOf(input: CardInput): ReturnType<typeof typeFiguresOf> {
  const { recap, display } = input
  const type = toldType(input)
  return type !== null
    ? typeFiguresOf(recap, type, display)
    : {
        count: figureOf(recap, 'workoutCount', display),
        durationSec: figureOf(recap, 'totalDurationSec', display),
        distanceM: figureOf(recap, 'totalDistanceM', display),
        energyKcal: figureOf(recap, 'totalEnergyKcal', display),
      }
}

function leadsByDistance(workouts: KeptWorkout[], { options, display }: CardInput): boolean {
  const metres = longestOf(workouts)?.distanceM ?? 0
  return options.showTypes && measureOf(workouts) === 'distance' && inShownUnits(metres, 'distance', display) > 0
}

/** "134 km running", then the count. */
function byDistance({ word, noun }: Sport, input: CardInput): Pick<CalendarSection, 'figures' | 'longest'> {
  const { workouts } = input.recap
  const { count, durationSec, distanceM, energyKcal } = totalsOf(input)
  const hero = { ...distanceM, suffix: word && ` ${word}` }
  const longest = briefAmount(longestOf(workouts)?.distanceM ?? 0, 'distance', input.display)
  return {
    figures: cardFigures([hero, { ...count, noun: noun ?? count.noun }, durationSec, energyKcal], input),
    longest: workouts.length > 1 ? longest : undefined,
  }
}

/** "4 strength workouts", or where no delta takes the room "231 workouts on 224 days". */
function byCount(sport: Sport | null, days: number, input: CardInput): Pick<CalendarSection, 'figures'> {
  const { count, durationSec, distanceM, energyKcal } = totalsOf(input)
  const noun = sport?.noun ?? compact([sport?.word, count.noun]).join(' ')
  const tellsDays = !sport && !input.options.showComparison && days > 1 && days < input.recap.workoutCount
  const hero = { ...count, noun, suffix: tellsDays ? ` on ${days} days` : '' }
  return { figures: cardFigures([hero, durationSec, distanceM, energyKcal], input) }
}

export function calendarSection(input: CardInput): CalendarSection {
  const { recap, options, display } = input
  const type = toldType(input)
  const sport = type === null ? null : sportOf(type)
  const calendar = trainingCalendarOf(recap, { workouts: recap.workouts, tellsSports: options.showTypes }, display)
  const headline = sport && leadsByDistance(recap.workouts, input)
    ? byDistance(sport, input)
    : byCount(sport, trainedDays(calendar), input)
  return { kind: 'calendar', sport, calendar, ...headline }
}

function ownFigures(workout: KeptWorkout, input: CardInput): CardFigure[] {
  const recorded = (raw: number | null, dimension: Dimension): CardFigure[] => (
    raw !== null && inShownUnits(raw, dimension, input.display) > 0 ? [briefAmount(raw, dimension, input.display)] : []
  )
  const time = briefAmount(workout.durationSec ?? 0, 'duration', input.display)
  const distance = recorded(workout.distanceM, 'distance')
  const leading = leadsByDistance([workout], input) ? [...distance, time] : [time, ...distance]
  return [...leading, ...recorded(workout.energyKcal, 'energy')]
}

export function daySection(input: CardInput): DaySection {
  const { recap: { workouts }, options: { showTypes } } = input
  const { count, durationSec, distanceM, energyKcal } = totalsOf(input)
  const told = ({ activityType }: KeptWorkout): Sport | null => showTypes ? sportOf(activityType) : null
  if (workouts.length === 1) {
    const leading = leadsByDistance(workouts, input) ? [distanceM, durationSec] : [durationSec, distanceM]
    const figures = cardFigures([...leading, energyKcal], input)
    return { kind: 'day', workouts: [{ sport: told(workouts[0]), figures }], totals: [] }
  }
  // By their figures, since the order of the day would hint at its times.
  const longestFirst = orderBy(workouts, ['durationSec', 'distanceM', 'energyKcal', 'activityType'], 'desc')
  const distancesAddUp = workouts.filter(workout => workout.distanceM !== null).length > 1
  return {
    kind: 'day',
    workouts: longestFirst.map(workout => ({ sport: told(workout), figures: ownFigures(workout, input) })),
    totals: cardFigures([count, durationSec, distancesAddUp ? distanceM : energyKcal], input),
  }
}

/** Among several sports, none has all of the time or none of it. */
function shareText(share: number): string {
  return { 0: '<1%', 100: '>99%' }[share] ?? `${share}%`
}

export function mixSection(input: CardInput): MixSection {
  const { recap, options, display } = input
  const allTime = sumBy(recap.byType, type => type.durationSec) || 1
  const rows = recap.byType.map(({ activityType, durationSec }): SportRow => {
    const sport = sportOf(activityType)
    const share = roundMagnitude(durationSec / allTime * 100)
    // Hours and counts would add up to the hidden totals, so without Workouts a type has its share and nothing else.
    if (!options.showWorkouts)
      return { sport, share, details: [], value: shareText(share) }
    const { count, distanceM, durationSec: time } = typeFiguresOf(recap, activityType, display)
    const distance = isWorthShowing(distanceM, display) && briefAmount(distanceM.raw.current ?? 0, 'distance', display)
    const details = compact([`${count.current.value}×`, distance && amountText(distance)])
    // After a period without workouts, the headline has said "new" for them all.
    const change = recap.previous.byType.length > 0 ? changeOf(time, input) : undefined
    return { sport, share, details, value: amountText(time.current), change }
  })
  return { kind: 'mix', rows }
}
