import { File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { CARD_SIZE } from '@/theme/metrics'

import { CARD_FILE_PREFIX, newCardFileName } from './card-file-name'

import type { View } from 'react-native'

/** The card is laid out at one device pixel per image pixel, so the capture is never rescaled. */
export const POINTS_PER_CARD_PIXEL: number = 1 / PixelRatio.get()

/** A phone captures with the fonts that are on screen. */
export function preloadCardFonts(): void {}

export async function removeCardFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(CARD_FILE_PREFIX))
      entry.delete()
  }
}

export async function shareCardImage(card: View): Promise<'shared' | 'unavailable'> {
  if (!await isAvailableAsync())
    return 'unavailable'
  // view-shot takes a size in points on iOS and in pixels on Android.
  const scale = Platform.OS === 'ios' ? POINTS_PER_CARD_PIXEL : 1
  const size = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }
  // Its own files land in folders that differ by platform, so the app writes the one file that it can later remove.
  const base64 = await captureRef(card, { format: 'png', result: 'base64', ...size })
  await removeCardFiles()
  const file = new File(Paths.cache, newCardFileName())
  file.write(base64, { encoding: 'base64' })
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' })
  return 'shared'
}
