import { forAnyRecap } from '@test/card-arbitraries'
import { linesOf, textOf } from '@test/card-shapes'
import { cardOptions, COMBINATIONS } from '@test/cards'

import { cardContentOf } from '@/report/card/card'
import { CARD_SIZE } from '@/theme/metrics'

import { CAP_HEIGHT } from '../shapes'
import { widthOf } from '../text-fit'
import { layOutCard } from './card'

/** The endless name, and what follows the unit of a corrupt figure. */
const MAY_BE_CUT = /ww…|^[\d,.]{10,} /

function inkOf(line) {
  const width = widthOf(line.pieces)
  const size = Math.max(...line.pieces.map(piece => piece.size))
  const left = line.x + (line.width - width) * ({ center: 0.5, right: 1 }[line.align] ?? 0)
  return {
    text: textOf(line),
    left,
    right: left + width,
    top: line.baseline - size * CAP_HEIGHT,
    bottom: line.baseline,
  }
}

function crosses(a, b) {
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left)
  return across > 1 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > -4
}

function faultsOf(content) {
  const lines = linesOf(layOutCard(content))
  const inks = lines.map(inkOf)
  const texts = inks.map(ink => ink.text)
  const [lead] = content.sections
  const leadSport = lead.kind === 'types' ? lead.rows[0].sports[0] : lead.sport
  const names = lines.filter(line => line.pieces[0].text === leadSport?.name)
  const leaves = ink => !(ink.left >= 20 && ink.right <= CARD_SIZE.width - 20 && ink.bottom < CARD_SIZE.height - 20)
  const compares = lines.some(line => line.pieces.some(piece => piece.isDelta))
  return Object.entries({
    'repeats its headline': names.slice(lead.kind === 'types' ? 1 : 0).map(textOf),
    'zero': texts.filter(text => /(?:^|\s)0(?:[.:]0+)?(?:[\s%×]|$)/.test(text)),
    'huge percentage': texts.filter(text => Number(text.match(/([\d,]+)%/)?.[1].replaceAll(',', '')) > 999),
    'odd delta': texts.filter(text => /was|new|[≈±]|[▲▼] </.test(text)),
    'deltas': texts.filter(text => /[▲▼]/.test(text)).slice(content.sections.length),
    'no number': texts.filter(text => /NaN|Infinity|undefined/.test(text)),
    'cut short': texts.filter(text => text.includes('…') && !MAY_BE_CUT.test(text)),
    'small': lines.filter(line => line.pieces.some(piece => piece.size < 34)).map(textOf),
    'wider than its box': lines.filter(line => widthOf(line.pieces) > line.width + 0.1).map(textOf),
    'leaves the card': inks.filter(leaves).map(ink => ink.text),
    'overlaps': inks.flatMap((a, place) =>
      inks
        .slice(0, place)
        .filter(b => crosses(a, b))
        .map(b => [a.text, b.text]),
    ),
    'footer': texts.some(text => text.startsWith('vs ')) === compares ? [] : texts,
  }).filter(([, found]) => found.length > 0)
}

it('no card of a sparse or lopsided history repeats itself, misleads, overlaps or overflows', async () => {
  await forAnyRecap(200, (recap, display, comparison) => {
    for (const shown of COMBINATIONS) {
      const content = cardContentOf(recap, cardOptions(shown, comparison), display)
      expect([shown, content ? faultsOf(content) : []]).toEqual([shown, []])
    }
  })
})
