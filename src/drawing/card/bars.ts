import { drawBars } from '../bar-chart'
import { below, CAP_HEIGHT } from '../shapes'
import { headlineBlock } from './figures'
import { columnsOf } from './stack'
import { figureLines, FINE, lineOf, sizeToFit, widest } from './text'
import { PICTURE_HEIGHT } from './workouts'

import type { Box, Piece, Shape } from '../shapes'
import type { Block } from './stack'
import type { BarsSection } from '@/report/card/bars'
import type { BarChart } from '@/report/charts/bar-chart'

const SECTION_GAP = 48
const LINE_PITCH = 48
const SMALL_FIGURE_SIZE = 56
const SMALL_BARS = { min: 72, max: 160 }

function drawChart(chart: BarChart, box: Box, labels: 'none' | 'dates'): Shape[] {
  return [{ kind: 'alt', ...box, text: chart.caption }, ...drawBars(chart, { box, textSize: FINE, labels }).shapes]
}

export function barsGroup({ figures: [hero, ...others], total, chart }: BarsSection, width: number): Block[] {
  const headline = headlineBlock({ hero, under: total ? [total, ...others] : others }, width)
  if (!chart)
    return [headline]
  const [minHeight, maxHeight] = chart.kind === 'day' ? [160, 220] : [PICTURE_HEIGHT.bars, PICTURE_HEIGHT.max]
  return [headline, { minHeight, maxHeight, shrinks: true, draw: box => drawChart(chart, box, 'dates') }]
}

function linesAt({ figures: [first, ...others] }: BarsSection, size: number): Piece[][] {
  return [...figureLines([first], size), ...figureLines(others, FINE)]
}

/**
 * Sections that do not lead stand side by side, each with its figures over small bars. A day has no such bars. The
 * row is as tall for one section as for two, so that hiding one moves nothing above it.
 */
export function smallSectionsBlock(sections: BarsSection[], withBars: boolean): Block {
  const lineCount = Math.max(...sections.map(section => section.figures.length))
  const firstBaseline = SMALL_FIGURE_SIZE * CAP_HEIGHT
  const textHeight = firstBaseline + (lineCount - 1) * LINE_PITCH

  function drawSection(section: BarsSection, column: Box, size: number): Shape[] {
    const baseline = column.y + firstBaseline
    const lines = linesAt(section, size).map((pieces, row) => lineOf(pieces, column, baseline + row * LINE_PITCH))
    if (!withBars || !section.chart)
      return lines
    const chart = { ...section.chart, callout: undefined }
    return [...lines, ...drawChart(chart, below(column, textHeight + SECTION_GAP / 2), 'none')]
  }

  function draw(box: Box): Shape[] {
    const columns = columnsOf(sections.map(section => widest(linesAt(section, FINE * 1.3))), box, SECTION_GAP)
    const sizes = sections.map((section, at) => (
      sizeToFit(size => linesAt(section, size).slice(0, 1), SMALL_FIGURE_SIZE, columns[at].width)
    ))
    return sections.flatMap((section, at) => drawSection(section, columns[at], Math.min(...sizes)))
  }
  const bars = withBars ? SMALL_BARS : { min: 0, max: 0 }
  return { minHeight: textHeight + bars.min, maxHeight: textHeight + bars.max, draw }
}
