import { FIGURE_KINDS, figureOf, isCharted, isWorthShowing } from '../figures'
import { countOf, formatCount } from '../format/amounts'
import { cardChartOf } from './chart'
import { cardFigures, uncompared } from './figures'

import type { BarChart } from '../charts/bar-chart'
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
    return [figure.key === 'avgSleepSec' ? { ...figure, longSuffix: ' asleep a night' } : uncompared(figure)]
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
    chart: isDay && !figures[0].change ? null : cardChartOf(key, input),
  }
}
