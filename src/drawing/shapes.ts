import clamp from 'lodash/clamp'

import { widthOf } from './text-fit'

import type { SizedText } from './text-fit'
import type { Sport } from '@/report/format/sports'
import type { Paint } from '@/theme/palette'

// Charts and the card are laid out by pure functions, as lists of shapes. `DrawingView` puts them on screen.

type IconName = Sport['icon']

export interface Size {
  width: number
  height: number
}

export interface Box extends Size {
  x: number
  y: number
}

/** A rounded rectangle, which is a disc when it is square. */
export interface Mark extends Box {
  kind: 'mark'
  paint: Paint
  radius: number
  form?: 'outline' | 'rightHalf' | 'dim'
}

export interface Piece extends SizedText {
  paint: Paint
  bold?: boolean
  isDelta?: boolean
}

/** One line of text. Its box is always wider than its text, since Android draws text wider than it is measured. */
export interface Line {
  kind: 'line'
  pieces: Piece[]
  x: number
  width: number
  baseline: number
  align?: 'left' | 'center' | 'right'
  /** Hidden from screen readers, as an axis label is. */
  decorative?: boolean
}

/** `x` and `y` are its center. */
interface Pictogram {
  kind: 'icon'
  name: IconName
  paint: Paint
  x: number
  y: number
  size: number
}

/** What a screen reader says for a picture. */
interface AltText extends Box {
  kind: 'alt'
  text: string
}

export type Shape = Mark | Line | Pictogram | AltText

export interface ChartFrame {
  box: Box
  /** Of its labels. The other sizes follow from it. */
  textSize: number
}

export interface ChartDrawing {
  shapes: Shape[]
  /** The room of each of the chart's slots. */
  cells: Box[]
}

/** Of Inter's digits and capitals, in ems. */
export const CAP_HEIGHT = 0.73

export function pill(box: Box, paint: Paint, radius = Infinity): Mark {
  return { kind: 'mark', ...box, paint, radius: Math.min(radius, box.width / 2, box.height / 2) }
}

export function centeredIn({ x, y, width, height }: Box, size: Size): Box {
  return { x: x + (width - size.width) / 2, y: y + (height - size.height) / 2, ...size }
}

export function disc(cell: Box, diameter: number, paint: Paint): Mark {
  return pill(centeredIn(cell, { width: diameter, height: diameter }), paint)
}

export function iconIn({ x, y, width, height }: Box, name: IconName, size: number, paint: Paint = 'onMark'): Pictogram {
  return { kind: 'icon', name, paint, size, x: x + width / 2, y: y + height / 2 }
}

export function widthFor(pieces: readonly Piece[]): number {
  return widthOf(pieces) + pieces[0].size * 0.4
}

/** A chart's own label, level with the middle of `box`. A centered one may be wider than that. */
export function labelIn(box: Box, pieces: Piece[], align: Line['align'] = 'center'): Line {
  const width = align === 'center' ? Math.max(box.width, widthFor(pieces)) : box.width
  const baseline = box.y + (box.height + pieces[0].size * CAP_HEIGHT) / 2
  return { kind: 'line', pieces, x: box.x + (box.width - width) / 2, width, baseline, align, decorative: true }
}

/** A label above a bar, moved sideways where it would leave the chart. */
export function labelOver(bar: Box, pieces: Piece[], chart: Box): Line {
  const { size } = pieces[0]
  const line = labelIn({ ...bar, y: bar.y - size * 1.3, height: size }, pieces)
  const overhang = (line.width - widthOf(pieces)) / 2
  return { ...line, x: clamp(line.x, chart.x - overhang, chart.x + chart.width - line.width + overhang) }
}

/** A label at the foot of a bar's cell. */
export function labelUnder(cell: Box, pieces: Piece[]): Line {
  const { size } = pieces[0]
  return labelIn({ ...cell, y: cell.y + cell.height - size, height: size }, pieces)
}

export function muted(text: string, size: number): Piece[] {
  return [{ text, size, paint: 'muted' }]
}

export function bold(text: string, size: number, paint: Paint = 'ink'): Piece[] {
  return [{ text, size, paint, bold: true }]
}

/** What is written over the bar that a chart singles out. */
export function calloutPieces(value: string, caption: string, size: number): Piece[] {
  return caption ? [...bold(value, size), ...muted(` ${caption}`, size)] : bold(value, size)
}

/** What is left of a box under its first `height`. */
export function below(box: Box, height: number): Box {
  return { ...box, y: box.y + height, height: box.height - height }
}

/** What is left of a box after its first `width`. */
export function after(box: Box, width: number): Box {
  return { ...box, x: box.x + width, width: box.width - width }
}

/** Splits a box into equal cells, and gives the one at a column and a row. */
export function gridOf(box: Box, columns: number, rows = 1): (column: number, row?: number) => Box {
  const [width, height] = [box.width / columns, box.height / rows]
  return (column, row = 0) => ({ x: box.x + column * width, y: box.y + row * height, width, height })
}

export function paintOf(sport: Sport | null): Paint {
  return sport?.family ?? 'bar'
}
