import { CORNER } from './metrics'

import type { Colors } from './palette'
import type { ViewStyle } from 'react-native'

/** The ground and the line of a panel. */
export function outlined(colors: Colors, borderRadius: number = CORNER.panel): ViewStyle {
  return { borderRadius, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }
}
