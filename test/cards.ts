import { SECTIONS } from '@/report/sections'

export { CARD_COMBINATIONS as COMBINATIONS, SECTION_IDS } from '../scripts/lib/card-combinations'

export function cardOptions(shown) {
  return { ...Object.fromEntries(SECTIONS.map(({ id, option }) => [option, shown.includes(id)])), theme: 'light' }
}
