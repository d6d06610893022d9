import maxBy from 'lodash/maxBy'
import sum from 'lodash/sum'
import uniq from 'lodash/uniq'

import { after, below, bold, CAP_HEIGHT, disc, gridOf, iconIn, muted, pill } from '../shapes'
import { widthOf } from '../text-fit'
import { drawSportName } from './day'
import { headlineBlock } from './figures'
import { FINE, lineOf, sizeToFit } from './text'

import type { Box, Piece, Shape } from '../shapes'
import type { Block } from './stack'
import type { TypeRow, TypesSection } from '@/report/card/type-breakdown'

const BAR_HEIGHT = 24
const BAR_ROOM = BAR_HEIGHT + 12
const ROW_PITCH = { min: 52, max: 76 }
const MAX_DOTS = 3
const CELL_GAP = 16

/** One stacked bar. A sport with next to no time still gets a sliver. */
function drawBar(rows: TypeRow[], box: Box): Shape[] {
  const sliver = Math.min(14, box.width / rows.length / 4)
  const gap = sliver / 2
  const room = box.width - gap * (rows.length - 1)
  const lengths = rows.map(({ share }) => Math.max(sliver, room * share / 100))
  const widths = lengths.map(length => room * length / sum(lengths))
  return rows.map(({ sport }, place) => {
    const x = box.x + sum(widths.slice(0, place)) + place * gap
    return pill({ x, y: box.y, width: widths[place], height: BAR_HEIGHT }, sport.family)
  })
}

function baselineIn(row: Box, size: number): number {
  return row.y + (row.height + size * CAP_HEIGHT) / 2
}

/** "Yoga, Hiking and 2 more", with `count` of them named. */
function listOf(names: string[], count: number): string {
  const items = count < names.length ? [...names.slice(0, count), `${names.length - count} more`] : names
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0]
}

/** The sports without a row of their own, after dots in their colours. */
function drawOthers(others: TypeRow[], row: Box, iconSize: number): Shape[] {
  const place = after(row, iconSize + CELL_GAP)
  const names = others.map(({ sport }) => sport.name)
  let count = names.length
  while (count > 0 && widthOf(muted(listOf(names, count), FINE)) > place.width)
    count--
  const paints = uniq(others.map(({ sport }) => sport.family)).slice(0, MAX_DOTS)
  const dotAt = gridOf({ ...row, width: iconSize }, paints.length)
  return [
    ...paints.map((paint, column) => disc(dotAt(column), iconSize / (paints.length + 0.7), paint)),
    lineOf(muted(listOf(names, count), FINE), place, baselineIn(row, FINE)),
  ]
}

function namePieces({ sport }: TypeRow, size: number): Piece[] {
  return [{ text: sport.name, size, paint: 'ink' }]
}

function detailPieces(details: string[]): Piece[] {
  return muted(details.join(' · '), FINE)
}

function drawRows({ rows, others }: TypesSection, box: Box, pitch: number): Shape[] {
  const iconSize = Math.round(pitch * 0.8)
  const text = after(box, iconSize + CELL_GAP)
  const rowAt = (place: number): Box => ({ ...below(box, place * pitch + 6), height: pitch })
  const between = (from: number, to: number): Box => ({ ...after(text, from), width: to - from })
  const widestValue = maxBy(rows, row => widthOf(bold(row.value, FINE)))?.value ?? ''
  const linesAt = (trial: number): Piece[][] => (
    rows.map(row => [...namePieces(row, trial), ...detailPieces(row.details), ...bold(widestValue, trial)])
  )
  const size = sizeToFit(linesAt, Math.min(pitch * 0.72, 46), text.width - 2 * CELL_GAP)
  const valueAt = text.width - widthOf(bold(widestValue, size)) - CELL_GAP

  const lines = rows.flatMap((row, place): Shape[] => {
    const baseline = baselineIn(rowAt(place), size)
    const name = namePieces(row, size)
    // A row that is too wide even in the smallest text goes without its distance.
    const fits = widthOf([...name, ...detailPieces(row.details)]) + CELL_GAP <= valueAt
    const details = detailPieces(fits ? row.details : row.details.slice(0, 1))
    const detailsAt = valueAt - widthOf(details) - CELL_GAP
    return [
      iconIn({ ...rowAt(place), width: iconSize }, row.sport.icon, iconSize, row.sport.family),
      lineOf(name, between(0, detailsAt), baseline),
      lineOf(details, between(detailsAt, valueAt), baseline, 'right'),
      lineOf(bold(row.value, size), between(valueAt, text.width), baseline, 'right'),
    ]
  })
  return others.length > 0 ? [...lines, ...drawOthers(others, rowAt(rows.length), iconSize)] : lines
}

/** The bar of all sports, then the `rows`, and a line for the others. */
export function typesBlock(section: TypesSection, rows = section.rows): Block {
  const { others, hasBar } = section
  const timed = [...section.rows, ...others].filter(row => row.value !== '')
  const barRoom = hasBar ? BAR_ROOM : 0
  const lineCount = rows.length + Math.min(others.length, 1)
  return {
    minHeight: barRoom + lineCount * ROW_PITCH.min,
    maxHeight: barRoom + lineCount * ROW_PITCH.max,
    draw: box => [
      ...hasBar ? drawBar(timed, box) : [],
      ...drawRows({ ...section, rows }, below(box, barRoom), (box.height - barRoom) / lineCount),
    ],
  }
}

/** The top sport is the headline, so the rows begin with the second. */
export function typesGroup(section: TypesSection, width: number): Block[] {
  const [{ sport, value }, ...later] = section.rows
  // Timers left running have no time to share out.
  if (value === '')
    return [typesBlock(section)]
  return [
    { minHeight: 80, maxHeight: 120, draw: box => drawSportName(sport, box) },
    headlineBlock({ hero: { value, unit: 'of workout time' } }, width),
    typesBlock(section, later),
  ]
}
