import { METRIC, recapOf, steps } from '@test/builders'

import { barChartOf } from '@/report/charts/bar-chart'

import { drawBars } from './bar-chart'

const quantities = Object.entries({ '03': 4500, '04': 9000, '06': 3000 })
  .map(([day, value]) => steps(`2025-03-${day}T09:00`, 60, value))

async function drawn(labels, ask, callout) {
  const chart = barChartOf(await recapOf({ quantities }, ask), 'avgStepsPerDay', METRIC)
  const box = { x: 0, y: 0, width: 700, height: 400 }
  const { shapes, cells } = drawBars({ ...chart, callout }, { box, textSize: 20, labels })
  const lines = shapes.filter(shape => shape.kind === 'line')
  return {
    cells,
    marksOf: paint => shapes.filter(shape => shape.kind === 'mark' && shape.paint === paint),
    lines,
    texts: lines.map(line => line.pieces.map(piece => piece.text).join('').trim()),
  }
}

it('makes each bar reach its value on the axis, in its own date\'s column', async () => {
  const { marksOf, texts, cells } = await drawn('axis')
  const [top, middle, zero] = marksOf('grid').map(line => line.y + line.height / 2)
  const valueAt = y => Math.round((zero - y) / (zero - top) * 10_000)
  const columnOf = ({ x }) => cells.findIndex(cell => x > cell.x && x < cell.x + cell.width)
  expect([texts.slice(0, 3), valueAt(middle)]).toEqual([['10k', '5k', '0'], 5000])
  expect(marksOf('bar').map(bar => [columnOf(bar), valueAt(bar.y + bar.height), valueAt(bar.y)]))
    .toEqual([[0, 0, 4500], [1, 0, 9000], [3, 0, 3000]])
})

it('writes the tallest bar\'s value over it, and dims the others', async () => {
  const { marksOf, texts, lines } = await drawn('dates', {}, { index: 1, value: '9,000', caption: '' })
  const [half, tallest] = marksOf('bar')
  const label = lines.at(-1)
  expect([texts.at(-1), label.baseline < tallest.y, half.form, tallest.form]).toEqual(['9,000', true, 'dim', undefined])
  expect(label.x + label.width / 2).toBeCloseTo(tallest.x + tallest.width / 2)
  expect(half.height / tallest.height).toBeCloseTo(0.5)
})

it('lays a day under the day before, to scale', async () => {
  const { marksOf, texts } = await drawn('axis', { kind: 'day', date: '2025-03-04' })
  const [[before], [day]] = [marksOf('faint'), marksOf('bar')]
  expect([day.width / before.width, day.y > before.y, texts]).toEqual([2, true, ['Mon', 'Tue', '4,500']])
})
