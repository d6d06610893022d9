import { drawBars } from '../bar-chart'
import { below, CAP_HEIGHT } from '../shapes'
import { dayGroups, drawSportName } from './day'
import { headlineBlock } from './figures'
import { columnsOf, minHeightOf } from './stack'
import { figureLines, FINE, lineOf, sizeToFit, widest } from './text'
import { mixBlock } from './type-breakdown'
import { calendarGroups, PICTURE_HEIGHT, sideBySideBlock } from './workouts'

import type { Box, Run, Shape, Size } from '../shapes'
import type { Block } from './stack'
import type { BarsSection } from '@/report/card/bars'
import type { CardSection } from '@/report/card/card'
import type { MixSection } from '@/report/card/type-breakdown'
import type { BarChart } from '@/report/charts/bar-chart'

const GAP = 48
const LINE_PITCH = 48
const SMALL_FIGURE_SIZE = 56
const SMALL_BARS = { min: 72, max: 160 }

/** The top sport is the headline, so the rows begin with the second. */
function mixGroup(section: MixSection, width: number): Block[] {
  const [{ sport, value }, ...later] = section.rows
  // Timers left running have no time to share out.
  if (value === '')
    return [mixBlock(section)]
  return [
    { minHeight: 80, maxHeight: 120, draw: box => drawSportName(sport, box) },
    headlineBlock({ hero: { value, unit: 'of workout time' } }, width),
    mixBlock(section, later),
  ]
}

function drawChart(chart: BarChart, box: Box, labels: 'none' | 'dates'): Shape[] {
  return [{ kind: 'alt', ...box, text: chart.caption }, ...drawBars(chart, { box, textSize: FINE, labels }).shapes]
}

function barsGroup({ figures: [hero, ...others], total, chart }: BarsSection, width: number): Block[] {
  const headline = headlineBlock({ hero, under: total ? [total, ...others] : others }, width)
  if (!chart)
    return [headline]
  const [minHeight, maxHeight] = chart.kind === 'day' ? [160, 220] : [PICTURE_HEIGHT.bars, PICTURE_HEIGHT.max]
  return [headline, { minHeight, maxHeight, shrinks: true, draw: box => drawChart(chart, box, 'dates') }]
}

function linesAt({ figures: [first, ...others] }: BarsSection, size: number): Run[][] {
  return [...figureLines([first], size), ...figureLines(others, FINE)]
}

/**
 * Sections that do not lead stand side by side, each with its figures over small bars. A day has no such bars. The
 * row is as tall for one section as for two, so that hiding one moves nothing above it.
 */
function smallSectionsBlock(sections: BarsSection[], withBars: boolean): Block {
  const lineCount = Math.max(...sections.map(section => section.figures.length))
  const firstBaseline = SMALL_FIGURE_SIZE * CAP_HEIGHT
  const textHeight = firstBaseline + (lineCount - 1) * LINE_PITCH

  function drawSection(section: BarsSection, column: Box, size: number): Shape[] {
    const baseline = column.y + firstBaseline
    const lines = linesAt(section, size).map((runs, row) => lineOf(runs, column, baseline + row * LINE_PITCH))
    if (!withBars || !section.chart)
      return lines
    const chart = { ...section.chart, callout: undefined }
    return [...lines, ...drawChart(chart, below(column, textHeight + GAP / 2), 'none')]
  }

  function draw(box: Box): Shape[] {
    const columns = columnsOf(sections.map(section => widest(linesAt(section, FINE * 1.3))), box, GAP)
    const sizes = sections.map((section, at) => (
      sizeToFit(size => linesAt(section, size).slice(0, 1), SMALL_FIGURE_SIZE, columns[at].width)
    ))
    return sections.flatMap((section, at) => drawSection(section, columns[at], Math.min(...sizes)))
  }
  const bars = withBars ? SMALL_BARS : { min: 0, max: 0 }
  return { minHeight: textHeight + bars.min, maxHeight: textHeight + bars.max, draw }
}

function leadGroups(lead: CardSection, alone: boolean, width: number): Block[][] {
  switch (lead.kind) {
    case 'calendar': return calendarGroups(lead, alone, width)
    case 'day': return dayGroups(lead)
    case 'mix': return [mixGroup(lead, width)]
    case 'bars': return [barsGroup(lead, width)]
  }
}

/** The first section has the hero and the large picture, which the sports' rows explain. The others share a row. */
export function groupsOf([lead, ...later]: CardSection[], { width, height }: Size): Block[][] {
  const [first, ...rest] = leadGroups(lead, later.length === 0, width)
  const mix = later.find(section => section.kind === 'mix')
  const above = [mix ? [...first, mixBlock(mix)] : first, ...rest]
  const small = later.filter(section => section.kind === 'bars')
  if (small.length === 0)
    return above
  const plain = [smallSectionsBlock(small, false)]
  const fitsAbove = (last: Block[]): boolean => minHeightOf([...above, last]) <= height
  if (mix && lead.kind === 'calendar' && lead.calendar.form === 'discs' && !fitsAbove(plain))
    return [[sideBySideBlock(lead), mixBlock(mix)], plain]
  const withBars = [smallSectionsBlock(small, true)]
  const hasBars = !mix && small.some(({ chart }) => chart && chart.kind !== 'day')
  return [...above, hasBars && fitsAbove(withBars) ? withBars : plain]
}
