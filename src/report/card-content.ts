import orderBy from 'lodash/orderBy'
import sumBy from 'lodash/sumBy'

import { barChartOf } from './bar-chart'
import { figureOf, hasAmount, typeFiguresOf } from './figures'
import { amountText, formatWithUnit, roundMagnitude, withNoun } from './measures'
import { comparedLine, historyLine, periodTitle } from './period-text'
import { chartedKeys, SECTIONS } from './sections'
import { sportOf } from './sports'
import { trainingCalendarOf } from './training-calendar'

import type { BarChart } from './bar-chart'
import type { Delta } from './deltas'
import type { Amount } from './measures'
import type { CardOptions, Section } from './sections'
import type { Sport } from './sports'
import type { Training, TrainingCalendar } from './training-calendar'
import type { RecapResult, Scheme, Units } from '@/core/types'

/** A number with a unit that needs no label, such as "412 kcal/day" or "7 nights". */
export interface CardFigure extends Amount {
  delta: Delta
}

export interface CardType {
  sport: Sport
  /** Of all workout time, as a whole percentage. */
  share: number
  /** Its count and distance. */
  details: string[]
  value: string
  delta: Delta
}

export interface CardWorkout extends Training {
  captions: string[]
}

export type CardPicture
  = | { kind: 'calendar', calendar: TrainingCalendar }
    | { kind: 'workouts', workouts: CardWorkout[] }
    /** `delta` speaks for every type at once. */
    | { kind: 'mix', types: CardType[], delta: Delta }
    | { kind: 'bars', chart: BarChart }

export interface CardSection {
  /** The first is the hero when the section leads the card. */
  figures: CardFigure[]
  picture: CardPicture
}

/** All that the card is drawn from. What the user has hidden never gets in. */
export interface CardContent {
  theme: Scheme
  title: string
  inProgress: boolean
  footnote: string
  sections: CardSection[]
  /** Stands alone when there is no section. */
  emptyLine: string
}

interface CardInput {
  recap: RecapResult
  options: CardOptions
  units: Units
}

const NO_DELTA: Delta = { kind: 'none' }

/** A card has no room for dashes: it shows the figures that were recorded, and the zeros that are a drop. */
function figuresOf({ recap, units }: CardInput, { figures, dayFigures = figures }: Section): CardFigure[] {
  const shown = (recap.period.kind === 'day' ? dayFigures : figures)
    .map(key => figureOf(recap, key, units))
    .filter(figure => figure.raw.current !== null && hasAmount(figure))
  const allNew = shown.every(({ delta }) => delta.kind === 'new')
  return orderBy(shown, figure => figure !== shown.find(({ raw }) => raw.current)).map(({ current, noun, suffix = '', delta }, place) => {
    const { value, unit } = withNoun(current, noun)
    return { value, unit: unit + suffix, delta: allNew && place > 0 ? NO_DELTA : delta }
  })
}

function mixSection({ recap, options, units }: CardInput): CardSection {
  const allTime = sumBy(recap.byType, type => type.durationSec) || 1
  const allNew = options.showWorkouts && recap.previous.byType.length === 0 && recap.previous.status.byType === 'known'
  const types = recap.byType.map(({ activityType, durationSec }): CardType => {
    const sport = sportOf(activityType)
    const share = roundMagnitude(durationSec / allTime * 100)
    // Hours and counts would add up to the hidden totals, so without Workouts a type has its share and nothing else.
    if (!options.showWorkouts)
      return { sport, share, details: [], value: share === 0 && durationSec > 0 ? '<1%' : `${share}%`, delta: NO_DELTA }
    const { count, distanceM, durationSec: time } = typeFiguresOf(recap, activityType, units)
    const details = [`${count.current.value}×`, ...distanceM.raw.current ? [amountText(distanceM.current)] : []]
    return { sport, share, details, value: amountText(time.current), delta: allNew ? NO_DELTA : time.delta }
  })
  return {
    figures: [{ value: types[0].value, unit: 'of workout time', delta: NO_DELTA }],
    picture: { kind: 'mix', types, delta: allNew ? { kind: 'new' } : NO_DELTA },
  }
}

function trainingPicture({ recap, options: { showTypes }, units }: CardInput): CardPicture {
  if (recap.period.kind !== 'day')
    return { kind: 'calendar', calendar: trainingCalendarOf(recap, recap.workouts, showTypes, units) }
  const workouts = orderBy(recap.workouts, ['durationSec', 'distanceM', 'activityType'], ['desc', 'asc', 'asc']).map(({ activityType, durationSec, distanceM }) => ({
    sport: showTypes ? sportOf(activityType) : null,
    durationSec,
    captions: [formatWithUnit(durationSec, 'duration', units), ...distanceM ? [formatWithUnit(distanceM, 'distance', units)] : []],
  }))
  return { kind: 'workouts', workouts }
}

function sectionOf(input: CardInput, section: Section): CardSection {
  const { recap, units } = input
  switch (section.chart) {
    case 'mix': return mixSection(input)
    case 'calendar': return { figures: figuresOf(input, section), picture: trainingPicture(input) }
    case 'bars': return { figures: figuresOf(input, section), picture: { kind: 'bars', chart: barChartOf(recap, chartedKeys(recap, section)[0], units) } }
  }
}

/** An empty section is left off, exactly as if it were hidden. */
export function cardContentOf(recap: RecapResult, options: CardOptions, units: Units): CardContent {
  const shown = SECTIONS.filter(section => options[section.option] && section.emptyLine(recap) === null)
  const compares = shown.some(section => section.figures.length > 0)
  return {
    theme: options.theme,
    title: periodTitle(recap.period, null),
    inProgress: recap.period.inProgress,
    footnote: historyLine(recap) ?? (compares ? comparedLine(recap.period, null, units) : ''),
    sections: shown.map(section => sectionOf({ recap, options, units }, section)),
    emptyLine: `Nothing to show for this ${recap.period.kind}`,
  }
}
