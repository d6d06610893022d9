import { layOutCard } from '@/components/share/card/card-layout'
import { cardContentOf } from '@/report/card-content'

import { METRIC, recapOf } from './builders'
import { cardOptions, SECTION_IDS } from './cards'

export async function contentOf(records, { shown = SECTION_IDS, comparison = true, ...ask } = {}) {
  const recap = await recapOf(records, { now: '2026-06-01T12:00', ...ask })
  return cardContentOf(recap, cardOptions(shown, comparison), METRIC)
}

export const cardOf = async (...args) => layOutCard(await contentOf(...args))
export const textOf = line => line.runs.map(run => run.text).join('').replace(/\s/g, ' ')
export const linesOf = shapes => shapes.filter(shape => shape.kind === 'line')
export const iconsOf = shapes => shapes.filter(shape => shape.kind === 'icon').map(icon => icon.name)
