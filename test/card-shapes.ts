import { layOutCard } from '@/drawing/card/card'
import { cardContentOf } from '@/report/card/card'

import { METRIC, recapOf } from './builders'
import { cardOptions, SECTION_IDS } from './cards'

export async function contentOf(records, { shown = SECTION_IDS, comparison = true, ...ask } = {}) {
  const recap = await recapOf(records, { now: '2026-06-01T12:00', ...ask })
  return cardContentOf(recap, cardOptions(shown, comparison), METRIC)
}

export const cardOf = async (...args) => layOutCard(await contentOf(...args))
export const textOf = line => line.pieces.map(piece => piece.text).join('').replace(/\s/g, ' ')
export const linesOf = shapes => shapes.filter(shape => shape.kind === 'line')
export const iconsOf = shapes => shapes.filter(shape => shape.kind === 'icon').map(icon => icon.name)

/** All of a card's text, with what a chart writes in brackets. The initials of weekdays and months are left out. */
export async function wordsOf(records, ask) {
  const lines = linesOf(await cardOf(records, ask)).filter(line => !/^[A-Z]$/.test(textOf(line)))
  return lines
    .map(line => (line.decorative ? `[${textOf(line)}]` : textOf(line)))
    .join(' | ')
    .replaceAll('] | [', ' ')
}

export async function expectWords(records, ask, words) {
  expect(await wordsOf(records, ask)).toBe(`${words.trim().replace(/\s*\n\s*/g, ' ')} | Workout Recap`)
}
