import { CAP_HEIGHT, centredIn, gridOf, labelIn, pill } from './drawing'
import { widthOf } from './text-fit'

import type { Box, ChartDrawing, Line, Shape } from './drawing'
import type { BarChart } from '@/report/bar-chart'
import type { Paint } from '@/theme/palette'

interface BarFrame {
  box: Box
  textSize: number
  /** How much is written beside the bars. */
  labels: 'none' | 'dates' | 'datesAndAxis'
}

export function barPaint({ key }: BarChart): Paint {
  return key === 'avgSleepSec' ? 'sleep' : 'bar'
}

function peakOf({ bars }: BarChart): number {
  return Math.max(...bars.map(bar => bar.value ?? 0))
}

function sideLabel(text: string, size: number, { x, y, width, height }: Box): Line {
  return { kind: 'line', runs: [{ text, size, paint: 'muted' }], x, width, baseline: y + (height + size * CAP_HEIGHT) / 2, decorative: true }
}

/** A day and the day before, lying down, each after its date. */
function drawPair(chart: BarChart, { box, textSize, labels }: BarFrame): ChartDrawing {
  const names = chart.bars.map(({ tick, cutAt }) => `${tick}${cutAt && labels !== 'none' ? `, to ${cutAt}` : ''}`)
  const gutter = Math.max(...names.map(text => widthOf([{ text, size: textSize }]))) + textSize * 0.4
  const rows = centredIn(box, { width: box.width, height: Math.min(box.height, textSize * 9) })
  const cells = chart.bars.map((_, row) => gridOf(rows, 1, chart.bars.length)(0, row))
  const shapes = chart.bars.flatMap(({ value }, row): Shape[] => {
    const height = cells[row].height * 0.62
    const width = Math.max(textSize / 4, (box.width - gutter) * (value ?? 0) / peakOf(chart))
    const bar = pill({ ...centredIn(cells[row], { width, height }), x: box.x + gutter }, row === 0 ? 'faint' : barPaint(chart), textSize * 0.6)
    return [sideLabel(names[row], textSize, { ...cells[row], width: gutter }), ...value === null ? [] : [bar]]
  })
  return { shapes, cells }
}

function drawAxis({ axis }: BarChart, plot: Box, { box, textSize }: BarFrame): Shape[] {
  return [...axis.labels, '0'].flatMap((text, level) => {
    const y = plot.y + plot.height * level / 2
    return [sideLabel(text, textSize, { x: box.x, y, width: plot.x - box.x, height: 0 }), pill({ ...plot, y: y - 0.5, height: 1 }, 'grid')]
  })
}

function drawColumns(chart: BarChart, frame: BarFrame): ChartDrawing {
  const { box, textSize, labels } = frame
  const withAxis = labels === 'datesAndAxis'
  const gutter = withAxis ? Math.max(...chart.axis.labels.map(text => widthOf([{ text, size: textSize }]))) + textSize / 2 : 0
  const top = withAxis ? textSize / 2 : 0
  const plot = { x: box.x + gutter, y: box.y + top, width: box.width - gutter, height: box.height - top - (labels === 'none' ? 0 : textSize * 1.6) }
  const fullHeight = withAxis ? chart.axis.top : peakOf(chart)
  const cells = chart.bars.map((_, column) => ({ ...gridOf(plot, chart.bars.length)(column), y: box.y, height: box.height }))
  const width = Math.min(cells[0].width * 0.7, textSize * 2.7)

  const shapes = chart.bars.flatMap(({ value, tick }, column): Shape[] => {
    const height = Math.max(textSize / 7, plot.height * (value ?? 0) / fullHeight)
    const place = { ...centredIn(cells[column], { width, height }), y: plot.y + plot.height - height }
    const name = { ...cells[column], y: box.y + box.height - textSize, height: textSize }
    return [
      // Without an axis, a stub keeps the place of a date that has no value.
      ...value === null && withAxis ? [] : [pill(place, value === null ? 'grid' : barPaint(chart), Math.min(textSize * 0.4, plot.height / 7))],
      ...tick === null || labels === 'none' ? [] : [labelIn(name, { text: tick, size: textSize, paint: 'muted' })],
    ]
  })
  return { shapes: [...withAxis ? drawAxis(chart, plot, frame) : [], ...shapes], cells }
}

export function drawBars(chart: BarChart, frame: BarFrame): ChartDrawing {
  return (chart.kind === 'day' ? drawPair : drawColumns)(chart, frame)
}
