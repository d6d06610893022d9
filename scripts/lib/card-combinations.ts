import range from 'lodash/range'

import { SECTIONS } from '@/report/sections'

export const SECTION_IDS = SECTIONS.map(section => section.id)

/** Every set of sections that a card can show, the fullest first. */
export const CARD_COMBINATIONS = range(2 ** SECTIONS.length - 1, 0).map(bits =>
  SECTION_IDS.filter((_, place) => (bits >> (SECTIONS.length - 1 - place)) & 1),
)
