import { widthOf } from '@/components/charts/text-fit'
import { briefDeltaText, isRise } from '@/report/deltas'

import type { Run } from '@/components/charts/drawing'
import type { CardFigure } from '@/report/card-content'
import type { Delta } from '@/report/deltas'

// The card's type styles. Sizes are in pixels of the image.

/** The smallest text. */
export const FINE = 34

export function deltaRuns(delta: Delta, before = '\u2002'): Run[] {
  return delta.kind === 'none' ? [] : [{ text: before + briefDeltaText(delta), size: FINE, paint: isRise(delta) ? 'soft' : 'muted' }]
}

/** A number, its unit and its delta. */
export function figureRuns({ value, unit, delta }: CardFigure, size: number): Run[] {
  return [{ text: value, size, paint: 'ink', bold: true }, { text: ` ${unit}`, size: FINE, paint: 'muted' }, ...deltaRuns(delta)]
}

/** The largest size up to `most` at which the runs fit `width`. It is never under the smallest text. */
export function sizeToFit(runsAt: (size: number) => Run[], most: number, width: number): number {
  let size = Math.round(most)
  while (size > FINE && widthOf(runsAt(size)) > width)
    size--
  return size
}
