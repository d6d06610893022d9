import compact from 'lodash/compact'
import sortBy from 'lodash/sortBy'

import { formatCount } from './amounts'
import { barChartOf } from './bar-chart'
import { cardFigures } from './card-figures'
import { calendarSection, daySection, mixSection } from './card-workouts'
import { figureOf, isCharted, isWorthShowing } from './figures'
import { comparedLine, historyLine, periodTitle } from './period-text'
import { chartedKeys, SECTIONS } from './sections'

import type { BarChart } from './bar-chart'
import type { CardFigure, CardInput } from './card-figures'
import type { CalendarSection, DaySection, MixSection } from './card-workouts'
import type { ChartedKey } from './figures'
import type { CardOptions, Section } from './sections'
import type { DisplaySettings, RecapResult, Scheme } from '@/core/types'

export interface BarsSection {
  kind: 'bars'
  key: ChartedKey
  figures: CardFigure[]
  /** Of the steps. */
  total?: CardFigure
  chart: BarChart | null
}

export type CardSection = CalendarSection | DaySection | MixSection | BarsSection

/** All that the card is drawn from. What the user has hidden never gets in. */
export interface CardContent {
  theme: Scheme
  title: string
  inProgress: boolean
  /** The first leads the card. */
  sections: CardSection[]
  /** Says that the store withholds older data. */
  historyNote: string | null
  /** Names the compared window, for a card that shows a delta. */
  comparedWith: string | null
}

function stepsInAll(steps: number): CardFigure {
  return { value: steps < 1e6 ? formatCount(steps) : `${(steps / 1e6).toFixed(1)} million`, unit: 'in all' }
}

function barsSection(input: CardInput, section: Section): BarsSection | null {
  const { recap, options, display } = input
  const key = chartedKeys(recap, section).find(own => isWorthShowing(figureOf(recap, own, display), display))
  if (!key)
    return null
  const day = recap.period.kind === 'day'
  // A day is one night, which goes without saying.
  const all = (day ? section.figures.filter(isCharted) : section.figures).map(own => figureOf(recap, own, display))
  // A day's workouts have their own energy, which is a part of this.
  const besideWorkouts = day && options.showWorkouts && recap.workoutCount > 0
  const named = all.map(one => besideWorkouts && one.dimension === 'energy' ? { ...one, suffix: ' all day' } : one)
  const figures = cardFigures(sortBy(named, figure => figure.key !== key), input)
  // A day's chart is its comparison with the day before.
  const chart = day && !figures[0].change ? null : barChartOf(recap, key, display)
  const total = key === 'avgStepsPerDay' && chart?.total ? stepsInAll(chart.total) : undefined
  return { kind: 'bars', key, figures, total, chart }
}

function sectionOf(input: CardInput, section: Section): CardSection | null {
  const { recap, options } = input
  const day = recap.period.kind === 'day'
  switch (section.id) {
    case 'workouts': return day ? daySection(input) : calendarSection(input)
    // Workouts names a lone sport itself, and each of a day's.
    case 'types': return options.showWorkouts && (day || recap.byType.length === 1) ? null : mixSection(input)
    default: return barsSection(input, section)
  }
}

/** An empty section is left off, exactly as if it were hidden. With no section left there is no card. */
export function cardContentOf(recap: RecapResult, options: CardOptions, display: DisplaySettings): CardContent | null {
  const shown = SECTIONS.filter(section => options[section.option] && section.hasData(recap))
  const sections = compact(shown.map(section => sectionOf({ recap, options, display }, section)))
  if (sections.length === 0)
    return null
  return {
    theme: options.theme,
    title: periodTitle(recap.period, null),
    inProgress: recap.period.inProgress && recap.period.kind !== 'day',
    sections,
    historyNote: historyLine(recap, options.showComparison ? recap.previous.window : recap.window),
    comparedWith: options.showComparison ? comparedLine(recap.period, null, display) : null,
  }
}
