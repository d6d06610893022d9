import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { getFontEmbedCSS, toCanvas } from 'html-to-image'
import once from 'lodash/once'

import { FONT } from '@/theme/fonts'
import { CARD_SIZE } from '@/theme/metrics'

import { newCardFileName } from './card-file-name'

import type { View } from 'react-native'

export const POINTS_PER_CARD_PIXEL = 1

/** Copying only the styles that the card uses makes a capture several times faster. */
const CARD_STYLES = [
  ...['display', 'position', 'inset', 'width', 'height', 'background-color'],
  ...['color', 'font-family', 'font-size', 'line-height', 'letter-spacing', 'text-align', 'white-space'],
]

/** Called at launch too, so that Share still works once the browser is offline. */
export const preloadCardFonts = once((): Promise<string> => {
  const probe = document.createElement('span')
  probe.style.fontFamily = `${FONT.medium}, ${FONT.bold}, ${MaterialCommunityIcons.getFontFamily()}`
  return getFontEmbedCSS(probe)
})

/** A download leaves no file of the app's. */
export async function removeCardFiles(): Promise<void> {}

/** Downloads the PNG. view-shot's web capture blurs, so this uses html-to-image. */
export async function shareCardImage(card: View): Promise<'shared' | 'unavailable'> {
  const canvas = await toCanvas(card as unknown as HTMLElement, {
    ...CARD_SIZE,
    pixelRatio: 1,
    fontEmbedCSS: await preloadCardFonts(),
    includeStyleProperties: CARD_STYLES,
  })
  const link = { href: canvas.toDataURL('image/png'), download: newCardFileName() }
  Object.assign(document.createElement('a'), link).click()
  return 'shared'
}
