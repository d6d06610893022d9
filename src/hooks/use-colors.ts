import { useColorScheme } from 'react-native'

import { SCHEME_COLORS } from '@/theme/palette'

import type { Colors } from '@/theme/palette'

export function useColors(): Colors {
  return SCHEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light']
}
