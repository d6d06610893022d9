import { bold, muted } from '../shapes'
import { shortened, widthOf } from '../text-fit'

import type { Box, Line, Piece } from '../shapes'
import type { CardFigure } from '@/report/card/figures'

// How the card sets its text. Sizes are in pixels of the image.

/** The smallest text. */
export const FINE = 34

export function deltaPieces(delta: string | undefined): Piece[] {
  return delta ? [{ text: `\u2002${delta}`, size: FINE, paint: 'muted', isDelta: true }] : []
}

/** A number, its unit and its delta. The unit of a large number grows with it. */
export function figurePieces({ value, unit, delta }: CardFigure, size: number): Piece[] {
  return [...bold(value, size), ...muted(` ${unit}`, Math.max(FINE, Math.round(size * 0.32))), ...deltaPieces(delta)]
}

/** A line for each figure, and one for its note. */
export function figureLines(figures: CardFigure[], size: number): Piece[][] {
  return figures.flatMap(figure => [figurePieces(figure, size), ...figure.note ? [muted(figure.note, FINE)] : []])
}

export function widest(lines: Piece[][]): number {
  return Math.max(0, ...lines.map(widthOf))
}

/** The largest size up to `maxSize` at which every line fits `width`. It is never under the smallest text. */
export function sizeToFit(linesAt: (size: number) => Piece[][], maxSize: number, width: number): number {
  let size = Math.max(FINE, Math.floor(maxSize))
  while (size > FINE && widest(linesAt(size)) > width)
    size = Math.max(FINE, Math.floor(size * 0.97))
  return size
}

/** A line that is still too wide loses its delta, and then its end. */
export function lineOf(pieces: Piece[], { x, width }: Box, baseline: number, align?: Line['align']): Line {
  const shown = widthOf(pieces) <= width ? pieces : pieces.filter(piece => !piece.isDelta)
  const room = width - widthOf(shown.slice(0, -1))
  const fitted = shown.map((piece, place) => place === shown.length - 1 ? shortened(piece, room + 0.01) : piece)
  return { kind: 'line', pieces: fitted, x, width, baseline, align }
}
