import { format } from 'date-fns/format'
import maxBy from 'lodash/maxBy'

import { barChartOf } from '../charts/bar-chart'
import { FIGURE_KINDS, figureOf, isCharted, isWorthShowing } from '../figures'
import { countOf, formatAmount, formatCount, inShownUnits } from '../format/amounts'
import { MONTH_NAMES } from '../format/period-text'
import { cardFigures, uncompared } from './figures'

import type { Bar, BarChart } from '../charts/bar-chart'
import type { ChartedKey } from '../figures'
import type { Section } from '../sections'
import type { CardFigure, CardInput, FigureDraft } from './figures'

/** Daily activity or Sleep. */
export interface BarsSection {
  kind: 'bars'
  key: ChartedKey
  figures: CardFigure[]
  /** Of the steps, where their average leads. */
  total?: CardFigure
  chart: BarChart | null
}

/** A month with fewer recorded days may be the tallest by chance. */
const MIN_DAYS_FOR_CALLOUT = 10

/** The value to write over a bar, and the words after its unit. A patchy month has its total, as a period has. */
function calloutText({ date, value, coverage }: Bar, { kind, key }: BarChart): [number | null, string] {
  if (!coverage)
    return [value, kind === 'month' ? `on ${format(date, 'd MMM')}` : '']
  const month = `in ${format(date, 'MMMM')}`
  if (key === 'avgSleepSec')
    return [value, `a night ${month}`]
  const { patchy, total, daysWithData } = coverage
  return patchy ? [total, `on ${countOf(daysWithData, 'day')} ${month}`] : [value, `a day ${month}`]
}

/** Recap's bars, with the value of the tallest written out, since the card has no axis. */
function cardChartOf(key: ChartedKey, { recap, display }: CardInput): BarChart | null {
  const { dimension } = FIGURE_KINDS[key]
  const chart = barChartOf(recap, key, display)
  const hasValue = (bar: Bar): boolean => inShownUnits(bar.value ?? 0, dimension, display) > 0
  if (!chart || chart.kind === 'day')
    return chart?.bars.every(hasValue) ? chart : null

  const bars = chart.bars.map((bar, month) => chart.kind === 'year' ? { ...bar, tick: MONTH_NAMES[month][0] } : bar)
  const tallest = maxBy(bars.filter(hasValue), 'value')
  if (!tallest || (tallest.coverage && tallest.coverage.daysWithData < MIN_DAYS_FOR_CALLOUT))
    return { ...chart, bars }
  const [raw, words] = calloutText(tallest, chart)
  const { value, unit } = formatAmount(raw, dimension, display)
  return { ...chart, bars, callout: { index: bars.indexOf(tallest), value, caption: `${unit} ${words}`.trim() } }
}

/** A day's workouts have their own energy. The day's holds theirs, so it is left off where it is less. */
function dayDrafts(figure: FigureDraft, { recap, options }: CardInput): FigureDraft[] {
  // A day is one night, which goes without saying.
  if (!isCharted(figure.key))
    return []
  if (figure.key !== 'avgEnergyPerDay' || !options.showWorkouts || recap.workoutCount === 0)
    return [figure]
  return recap.avgEnergyPerDay < recap.totalEnergyKcal ? [] : [{ ...figure, suffix: ' all day' }]
}

/** An average over many gaps, and a change from one, would mostly measure the gaps. */
function periodDrafts(figure: FigureDraft, { recap }: CardInput): FigureDraft[] {
  const kind = FIGURE_KINDS[figure.key].quantity
  if (!kind)
    return [figure.key === 'avgSleepSec' ? { ...figure, longSuffix: ' asleep a night' } : figure]
  const { patchy, total, daysWithData } = recap.coverage[kind]
  if (patchy)
    return [{ ...uncompared(figure, total), suffix: ` on ${countOf(daysWithData, 'day')}` }]
  const average = { ...figure, longSuffix: ' a day' }
  return [recap.previous.coverage[kind].patchy ? uncompared(average) : average]
}

export function barsSection(input: CardInput, section: Section): BarsSection | null {
  const { recap, display } = input
  const isDay = recap.period.kind === 'day'
  const drafts = section.figures
    .flatMap(key => (isDay ? dayDrafts : periodDrafts)(figureOf(recap, key, display), input))
    .filter(draft => isWorthShowing(draft, display))
  const key = drafts.at(0)?.key
  if (!key || !isCharted(key))
    return null
  const figures = cardFigures(drafts, input)
  const { patchy, total, days } = recap.coverage.steps
  return {
    kind: 'bars',
    key,
    figures,
    total: key === 'avgStepsPerDay' && days > 1 && !patchy ? { value: formatCount(total), unit: 'in all' } : undefined,
    // A day's chart is its comparison with the day before.
    chart: isDay && !figures[0].delta ? null : cardChartOf(key, input),
  }
}
