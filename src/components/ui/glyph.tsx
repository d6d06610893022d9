import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { useColors } from '@/hooks/use-colors'

import type { Colors } from '@/theme/palette'
import type { ComponentProps, ReactElement } from 'react'
import type { StyleProp, TextStyle } from 'react-native'

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface GlyphProps {
  name: GlyphName
  size?: number
  tone?: keyof Colors
  style?: StyleProp<TextStyle>
}

/** Decoration: the text or control beside it carries the meaning. */
export function Glyph({ name, size = 22, tone = 'ink', style }: GlyphProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} style={style} />
}
