import { format } from 'date-fns/format'
import maxBy from 'lodash/maxBy'

import { barChartOf } from '../charts/bar-chart'
import { FIGURE_KINDS } from '../figures'
import { countOf, formatAmount, inShownUnits } from '../format/amounts'
import { MONTH_NAMES } from '../format/period-text'

import type { Bar, BarChart } from '../charts/bar-chart'
import type { ChartedKey } from '../figures'
import type { CardInput } from './figures'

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
export function cardChartOf(key: ChartedKey, { recap, display }: CardInput): BarChart | null {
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
