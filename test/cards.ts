import range from 'lodash/range'

import { SECTIONS } from '@/report/sections'

export const SECTION_IDS = SECTIONS.map(section => section.id)
export const COMBINATIONS = range(1, 2 ** SECTIONS.length).map(bits => SECTION_IDS.filter((_, bit) => bits & (1 << bit)))

export function cardOptions(shown) {
  return { ...Object.fromEntries(SECTIONS.map(({ id, option }) => [option, shown.includes(id)])), theme: 'light' }
}
