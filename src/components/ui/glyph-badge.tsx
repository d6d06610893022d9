import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CORNER } from '@/theme/metrics'

import { Glyph } from './glyph'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'

export function GlyphBadge({ name, size = 40 }: { name: GlyphName, size?: number }): ReactElement {
  const colors = useColors()
  return (
    <View style={{ width: size, height: size, borderRadius: CORNER.inner, backgroundColor: colors.accentWash, alignItems: 'center', justifyContent: 'center' }}>
      <Glyph name={name} size={size * 0.55} tone="accent" />
    </View>
  )
}
