import { getFontEmbedCSS, toCanvas } from 'html-to-image'
import once from 'lodash/once'

import { CARD_FILE_NAME, CARD_SIZE } from '@/theme/card-size'
import { FONT } from '@/theme/fonts'

import type { View } from 'react-native'

export const POINTS_PER_CARD_PIXEL = 1

/** Copying only the styles that the card uses makes a capture several times faster. */
const CARD_STYLES = [
  ...['display', 'position', 'box-sizing', 'inset', 'z-index', 'width', 'height', 'min-width', 'min-height', 'margin', 'padding', 'overflow'],
  ...['flex', 'flex-flow', 'align-items', 'align-self', 'align-content', 'justify-content', 'gap'],
  ...['background-color', 'border-width', 'border-style', 'border-color', 'border-radius', 'opacity'],
  ...['color', 'font-family', 'font-size', 'line-height', 'letter-spacing', 'text-align', 'white-space'],
]

const cardFontCss = once((): Promise<string> => {
  const probe = document.createElement('span')
  probe.style.fontFamily = `${FONT.medium}, ${FONT.bold}`
  return getFontEmbedCSS(probe)
})

/** Called at launch: reads the fonts now, so that Share still works once the browser is offline. */
export async function prepareCardImages(): Promise<void> {
  await cardFontCss()
}

/** Downloads the PNG. view-shot's web capture blurs, so this uses html-to-image. */
export async function shareCardImage(card: View): Promise<'shared' | 'unavailable'> {
  const canvas = await toCanvas(card as unknown as HTMLElement, {
    ...CARD_SIZE,
    pixelRatio: 1,
    fontEmbedCSS: await cardFontCss(),
    includeStyleProperties: CARD_STYLES,
  })
  Object.assign(document.createElement('a'), { href: canvas.toDataURL('image/png'), download: CARD_FILE_NAME }).click()
  return 'shared'
}
