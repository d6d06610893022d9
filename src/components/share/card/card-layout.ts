import sumBy from 'lodash/sumBy'

import { CARD_SIZE } from '@/theme/card-size'

import type { CardContent, CardSection } from '@/report/card-content'

// All in pixels of the image.
export const CARD_MARGIN = 40
export const BLOCK_GAP = 20
export const BLOCK_PADDING = 28
export const FOOTER_HEIGHT = 92
export const BLOCK_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN
export const INNER_WIDTH = BLOCK_WIDTH - 2 * BLOCK_PADDING
export const HALF_INNER_WIDTH = (BLOCK_WIDTH - BLOCK_GAP) / 2 - 2 * BLOCK_PADDING

/** A panel under the band. A `pair` holds two sections side by side. */
export interface CardBlock {
  kind: 'comparisons' | 'types' | 'chart' | 'trend' | 'pair' | 'empty'
  sections: CardSection[]
  height: number
}

export interface CardLayout {
  bandHeight: number
  /** Whether the first section's supporting figures stand in the band. */
  bandFigures: boolean
  blocks: CardBlock[]
}

/** The least height that a part needs, and its share of what is left over. */
interface Need {
  least: number
  growth: number
}

type Part = Omit<CardBlock, 'height'> & Need

function partOf(section: CardSection, isHero: boolean, alone: boolean): Part[] {
  const sections = [section]
  if (section.rows.length > 0)
    return [{ kind: 'types', sections, least: 40 + 74 * section.rows.length, growth: 0.22 * section.rows.length }]
  if (section.chart)
    return [isHero ? { kind: 'chart', sections, least: 300, growth: 1.4 } : { kind: 'trend', sections, least: 330, growth: 1 }]
  if (!isHero)
    return [{ kind: 'empty', sections, least: 160, growth: 0.15 }]
  return alone && section.supporting.length > 0
    ? [{ kind: 'comparisons', sections, least: 40 + 170 * section.supporting.length, growth: 0.15 * section.supporting.length }]
    : []
}

/** Three panels do not fit one above the other, so Daily activity and Sleep then share a row. */
function pairUp(parts: Part[]): Part[] {
  if (parts.length < 3)
    return parts
  const [types, daily, sleep] = parts
  const filled = daily.kind === 'trend' || sleep.kind === 'trend'
  return [types, { kind: 'pair', sections: [...daily.sections, ...sleep.sections], least: filled ? 420 : 220, growth: filled ? 1 : 0.15 }]
}

/** Shares the card's height among the visible sections, so that they grow into the room that hidden ones leave. */
export function layOutCard({ sections }: CardContent): CardLayout {
  const parts = pairUp(sections.flatMap((section, index) => partOf(section, index === 0, sections.length === 1)))
  const [hero] = sections
  const bandFigures = hero.supporting.length > 0 && parts[0]?.kind !== 'comparisons'
  const band: Need = { least: bandFigures ? 516 : 380, growth: 0.8 }

  const needs = [band, ...parts]
  const spare = CARD_SIZE.height - FOOTER_HEIGHT - parts.length * BLOCK_GAP - sumBy(needs, need => need.least)
  const heightOf = ({ least, growth }: Need): number => Math.floor(least + spare * growth / sumBy(needs, need => need.growth))
  return { bandHeight: heightOf(band), bandFigures, blocks: parts.map(part => ({ kind: part.kind, sections: part.sections, height: heightOf(part) })) }
}
