import type { IconName } from '@/components/ui/icon'
import type { Sport } from '@/report/sports'
import type { Paint } from '@/theme/palette'

// Charts and the card are laid out by pure functions, as lists of shapes. `DrawingView` puts them on screen.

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
  form?: 'outline' | 'rightHalf'
}

export interface Run {
  text: string
  size: number
  paint: Paint
  bold?: boolean
}

/** One line of text. Its box is as wide as the room for it, never as its text: Android draws text wider than it is measured. */
export interface Line {
  kind: 'line'
  runs: Run[]
  x: number
  width: number
  baseline: number
  align?: 'center' | 'right'
  /** Kept from screen readers, as an axis label is. */
  decorative?: boolean
}

/** `x` and `y` are its centre. */
export interface Pictogram {
  kind: 'icon'
  name: IconName
  paint: Paint
  x: number
  y: number
  size: number
}

/** What a screen reader says for a picture. */
export interface AltText extends Box {
  kind: 'alt'
  text: string
}

export type Shape = Mark | Line | Pictogram | AltText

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

export function centredIn({ x, y, width, height }: Box, size: Size): Box {
  return { x: x + (width - size.width) / 2, y: y + (height - size.height) / 2, ...size }
}

export function disc(cell: Box, diameter: number, paint: Paint): Mark {
  return pill(centredIn(cell, { width: diameter, height: diameter }), paint)
}

export function iconIn({ x, y, width, height }: Box, name: IconName, size: number, paint: Paint = 'onMark'): Pictogram {
  return { kind: 'icon', name, paint, size, x: x + width / 2, y: y + height / 2 }
}

/** A chart's own label, centred on `box`. It may be wider than that. */
export function labelIn({ x, y, width, height }: Box, run: Run): Line {
  const room = Math.max(width, run.size * (run.text.length * 0.8 + 0.6))
  return { kind: 'line', runs: [run], x: x + (width - room) / 2, width: room, baseline: y + (height + run.size * CAP_HEIGHT) / 2, align: 'center', decorative: true }
}

/** Splits a box into equal cells, and gives the one at a column and a row. */
export function gridOf({ x, y, width, height }: Box, columns: number, rows = 1): (column: number, row?: number) => Box {
  return (column, row = 0) => ({ x: x + column * width / columns, y: y + row * height / rows, width: width / columns, height: height / rows })
}

export function paintOf(sport: Sport | null): Paint {
  return sport?.family ?? 'bar'
}
