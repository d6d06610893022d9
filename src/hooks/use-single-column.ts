import { useWindowDimensions } from 'react-native'

import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'

/** True when text is so large for the screen that two columns no longer fit. */
export function useSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions()
  const scale = fontScale * MANUAL_TEXT_SCALE
  return scale > 1.6 || width / scale < 300
}
