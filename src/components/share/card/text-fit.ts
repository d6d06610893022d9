import sortBy from 'lodash/sortBy'

import { deltaForms } from '@/report/deltas'

import type { Delta } from '@/report/deltas'

/** The smallest text on the card, in pixels of the image. */
export const FINE_TEXT = 34

/** Inter's own. A tighter line would clip glyphs on a phone. */
export const LINE_HEIGHT = 1.2

export function lineHeightOf(size: number): number {
  return Math.round(size * LINE_HEIGHT)
}

/** Upper bounds for the widths of Inter Bold's characters, in ems. */
function emsOf(character: string): number {
  if (' .,:·'.includes(character))
    return 0.29
  if ('fijlrt'.includes(character))
    return 0.38
  if ('▲▼—%mwMW'.includes(character))
    return 1.03
  return /[a-z]/.test(character) ? 0.61 : 0.68
}

/** Estimated and not measured, so that every phone makes the same choices before the first frame. */
export function textWidth(text: string, size: number): number {
  return Array.from(text).reduce((ems, character) => ems + emsOf(character), 0) * size
}

/** The fullest way to write a delta in `width`. A card leaves out the dash for "nothing to compare". */
export function fitDelta(delta: Delta, width: number, size = FINE_TEXT): string | null {
  if (delta.kind === 'none')
    return null
  const forms = deltaForms(delta)
  return forms.find(form => textWidth(form, size) <= width) ?? sortBy(forms, form => form.length)[0]
}
