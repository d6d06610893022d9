import { useWindowDimensions } from 'react-native'

import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'

export function useTextScale(): number {
  return useWindowDimensions().fontScale * MANUAL_TEXT_SCALE
}

/** True when text is so large for the screen that two columns no longer fit. */
export function useSingleColumn(): boolean {
  const { width } = useWindowDimensions()
  const scale = useTextScale()
  return scale > 1.6 || width / scale < 300
}
