import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_700Bold }
export const FONT = { regular: 'Inter_400Regular', medium: 'Inter_500Medium', bold: 'Inter_700Bold' } as const

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  fine: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
} as const
