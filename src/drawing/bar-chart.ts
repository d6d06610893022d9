import {
  after,
  below,
  bold,
  calloutPieces,
  centeredIn,
  gridOf,
  labelIn,
  labelOver,
  labelUnder,
  muted,
  pill,
  widthFor,
} from './shapes'

import type { Box, ChartDrawing, ChartFrame, Mark, Shape } from './shapes'
import type { BarChart } from '@/report/charts/bar-chart'
import type { ChartedKey } from '@/report/figures'
import type { Paint } from '@/theme/palette'

interface BarFrame extends ChartFrame {
  /** What is written beside the bars. The axis comes with the dates. */
  labels: 'none' | 'dates' | 'axis'
}

export function barPaint(key: ChartedKey): Paint {
  return key === 'avgSleepSec' ? 'sleep' : 'bar'
}

function peakOf({ bars }: BarChart): number {
  return Math.max(...bars.map(bar => bar.value ?? 0))
}

/** The day before with its value, and the day, lying down. */
function drawPair(chart: BarChart, { box, textSize }: BarFrame): ChartDrawing {
  const names = chart.bars.map(({ tick, cutAt }) => muted(`${tick}${cutAt ? `, to ${cutAt}` : ''}`, textSize))
  const value = muted(chart.bars[0].label ?? '', textSize)
  const gutter = Math.max(...names.map(widthFor))
  const room = box.width - gutter
  const lengths = chart.bars.map(bar => bar.value ?? 0)
  const scale = Math.min(room / peakOf(chart), (room - widthFor(value) - textSize / 2) / lengths[0])
  const cells = lengths.map((_, row) => gridOf(box, 1, lengths.length)(0, row))
  const bars = cells.map((cell, row): Mark => {
    const size = { width: Math.max(textSize / 4, lengths[row] * scale), height: cell.height * 0.62 }
    const place = { ...centeredIn(cell, size), x: box.x + gutter }
    return row === 0 ? { ...pill(place, 'faint'), form: 'dim' } : pill(place, barPaint(chart.key))
  })
  const labels = cells.map((cell, row) => labelIn({ ...cell, width: gutter }, names[row], 'left'))
  const valueLabel = labelIn(after(cells[0], gutter + bars[0].width + textSize / 2), value, 'left')
  return { shapes: [...bars, ...labels, valueLabel], cells }
}

function drawAxis({ axis }: BarChart, plot: Box, { box, textSize }: BarFrame): Shape[] {
  return [...axis.labels, '0'].flatMap((text, level) => {
    const y = plot.y + plot.height * level / 2
    const label = labelIn({ x: box.x, y, width: plot.x - box.x, height: 0 }, muted(text, textSize), 'left')
    return [label, pill({ ...plot, y: y - 0.5, height: 1 }, 'grid')]
  })
}

function plotOf({ axis, callout }: BarChart, { box, textSize, labels }: BarFrame): Box {
  const room = { ...box, height: box.height - (labels === 'none' ? 0 : textSize * 1.6) }
  if (labels !== 'axis')
    return below(room, callout ? textSize * 1.6 : 0)
  const gutter = Math.max(...axis.labels.map(text => widthFor(muted(text, textSize))))
  return below(after(room, gutter), textSize / 2)
}

function drawColumns(chart: BarChart, frame: BarFrame): ChartDrawing {
  const { box, textSize, labels } = frame
  const { bars, callout } = chart
  const plot = plotOf(chart, frame)
  const fullHeight = labels === 'axis' ? chart.axis.top : peakOf(chart)
  const cells = bars.map((_, column) => ({ ...gridOf(plot, bars.length)(column), y: box.y, height: box.height }))
  const width = Math.min(cells[0].width * 0.7, textSize * 2.7)

  const columns = bars.map(({ value }, column): Mark => {
    const height = Math.max(textSize / 7, plot.height * (value ?? 0) / fullHeight)
    const place = { ...centeredIn(cells[column], { width, height }), y: plot.y + plot.height - height }
    const bar = pill(place, value === null ? 'grid' : barPaint(chart.key), Math.min(textSize * 0.4, plot.height / 7))
    return callout && column !== callout.index ? { ...bar, form: 'dim' } : bar
  })
  const ticks = bars.flatMap(({ tick }, column) => {
    const write = column === callout?.index ? bold : muted
    return tick === null || labels === 'none' ? [] : [labelUnder(cells[column], write(tick, textSize))]
  })
  // Without an axis, a stub keeps the place of a date that has no value.
  const marks = labels === 'axis'
    ? [...drawAxis(chart, plot, frame), ...columns.filter((_, at) => bars[at].value !== null)]
    : columns
  const shapes = [...marks, ...ticks]
  if (callout)
    shapes.push(labelOver(columns[callout.index], calloutPieces(callout.value, callout.caption, textSize), box))
  return { shapes, cells }
}

export function drawBars(chart: BarChart, frame: BarFrame): ChartDrawing {
  return (chart.kind === 'day' ? drawPair : drawColumns)(chart, frame)
}
