import { File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { CARD_FILE_NAME, CARD_SIZE } from '@/theme/card-size'

import type { View } from 'react-native'

/** The card is laid out at one device pixel per image pixel, so the capture is never rescaled. */
export const POINTS_PER_CARD_PIXEL: number = 1 / PixelRatio.get()

function cardFile(): File {
  return new File(Paths.cache, CARD_FILE_NAME)
}

/** Called at launch: removes the last shared card. */
export async function prepareCardImages(): Promise<void> {
  const file = cardFile()
  if (file.exists)
    file.delete()
}

export async function shareCardImage(card: View): Promise<'shared' | 'unavailable'> {
  if (!await isAvailableAsync())
    return 'unavailable'
  // view-shot takes a size in points on iOS and in pixels on Android.
  const scale = Platform.OS === 'ios' ? POINTS_PER_CARD_PIXEL : 1
  // Its own files land in folders that differ by platform, so the app writes the one file that it can later remove.
  const base64 = await captureRef(card, { format: 'png', result: 'base64', width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale })
  const file = cardFile()
  file.write(base64, { encoding: 'base64' })
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' })
  return 'shared'
}
