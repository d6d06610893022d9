import { SECTIONS } from '@/report/sections'

export { CARD_COMBINATIONS as COMBINATIONS, SECTION_IDS } from '../scripts/lib/card-combinations'

export function cardOptions(shown, showComparison = true) {
  const switches = SECTIONS.map(({ id, option }) => [option, shown.includes(id)])
  return { ...Object.fromEntries(switches), showComparison, theme: 'light' }
}
