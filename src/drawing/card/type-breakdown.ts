import compact from 'lodash/compact'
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
import type { Sport } from '@/report/format/sports'

const BAR_HEIGHT = 24
const BAR_ROOM = BAR_HEIGHT + 12
const ROW_PITCH = { min: 52, max: 76 }
const MAX_DOTS = 3
const CELL_GAP = 16

/** One stacked bar. A sport with next to no time still gets a sliver. */
function drawBar({ bar }: TypesSection, box: Box): Shape[] {
  const sliver = Math.min(14, box.width / bar.length / 4)
  const gap = sliver / 2
  const room = box.width - gap * (bar.length - 1)
  const lengths = bar.map(({ share }) => Math.max(sliver, room * share / 100))
  const widths = lengths.map(length => room * length / sum(lengths))
  return bar.map(({ sport }, place) => {
    const x = box.x + sum(widths.slice(0, place)) + place * gap
    return pill({ x, y: box.y, width: widths[place], height: BAR_HEIGHT }, sport.family)
  })
}

/** A sport's name, or "Yoga, Hiking and 2 more" with as many of them named as fit `width`. */
function namePieces(sports: Sport[], size: number, width = 0, count = sports.length): Piece[] {
  if (sports.length === 1)
    return [{ text: sports[0].name, size, paint: 'ink' }]
  const names = sports.slice(0, count).map(sport => sport.name)
  const last = count < sports.length ? `${sports.length - count} more` : names.pop()
  const pieces = muted(compact([names.join(', '), last]).join(' and '), FINE)
  return count > 0 && widthOf(pieces) > width ? namePieces(sports, size, width, count - 1) : pieces
}

/** A sport's icon, or dots in the colours of several. */
function drawIcon(sports: Sport[], box: Box): Shape[] {
  if (sports.length === 1)
    return [iconIn(box, sports[0].icon, box.width, sports[0].family)]
  const paints = uniq(sports.map(sport => sport.family)).slice(0, MAX_DOTS)
  return paints.map((paint, at) => disc(gridOf(box, paints.length)(at), box.width / (paints.length + 0.7), paint))
}

function detailPieces(details: string[]): Piece[] {
  return muted(details.join(' · '), FINE)
}

function drawRows(rows: TypeRow[], box: Box): Shape[] {
  const pitch = box.height / rows.length
  const iconSize = Math.round(pitch * 0.8)
  const text = after(box, iconSize + CELL_GAP)
  const between = (from: number, to: number): Box => ({ ...after(text, from), width: to - from })
  const widestValue = maxBy(rows, row => widthOf(bold(row.value, FINE)))?.value ?? ''
  const linesAt = (trial: number): Piece[][] => (
    rows.map(row => [...namePieces(row.sports, trial), ...detailPieces(row.details), ...bold(widestValue, trial)])
  )
  const size = sizeToFit(linesAt, Math.min(pitch * 0.72, 46), text.width - 2 * CELL_GAP)
  const valueAt = text.width - widthOf(bold(widestValue, size)) - CELL_GAP

  return rows.flatMap(({ sports, details, value }, place): Shape[] => {
    const y = box.y + place * pitch + 6
    const baseline = y + (pitch + size * CAP_HEIGHT) / 2
    // A row that is too wide even in the smallest text goes without its distance.
    const fits = widthOf([...namePieces(sports, size), ...detailPieces(details)]) + CELL_GAP <= valueAt
    const shown = detailPieces(fits ? details : details.slice(0, 1))
    const detailsAt = valueAt - widthOf(shown) - CELL_GAP
    return [
      ...drawIcon(sports, { ...box, y, width: iconSize, height: pitch }),
      lineOf(namePieces(sports, size, detailsAt), between(0, detailsAt), baseline),
      lineOf(shown, between(detailsAt, valueAt), baseline, 'right'),
      lineOf(bold(value, size), between(valueAt, text.width), baseline, 'right'),
    ]
  })
}

/** The bar, if there is one, and then the `rows`. */
export function typesBlock(section: TypesSection, rows = section.rows): Block {
  const barRoom = section.bar.length > 0 ? BAR_ROOM : 0
  return {
    minHeight: barRoom + rows.length * ROW_PITCH.min,
    maxHeight: barRoom + rows.length * ROW_PITCH.max,
    draw: box => [...drawBar(section, box), ...drawRows(rows, below(box, barRoom))],
  }
}

/** The top sport is the headline, so the rows begin with the second. */
export function typesGroup(section: TypesSection, width: number): Block[] {
  const [{ sports: [sport], value }, ...later] = section.rows
  // Timers left running have no time to share out.
  if (value === '')
    return [typesBlock(section)]
  return [
    { minHeight: 80, maxHeight: 120, draw: box => drawSportName(sport, box) },
    headlineBlock({ hero: { value, unit: 'of workout time' } }, width),
    typesBlock(section, later),
  ]
}
