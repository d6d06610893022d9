import { createContext, use } from 'react'

import { POINTS_PER_CARD_PIXEL } from '@/lib/card-image'
import { SCHEME_COLORS } from '@/theme/palette'

import type { Colors } from '@/theme/palette'

/** The card's own colours, which do not follow the app's. */
export const CardColorsContext = createContext(SCHEME_COLORS.light)

export function useCardColors(): Colors {
  return use(CardColorsContext)
}

/** From pixels of the image to points of layout. */
export function px(pixels: number): number {
  return pixels * POINTS_PER_CARD_PIXEL
}
