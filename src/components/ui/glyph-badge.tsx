import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { CORNER } from '@/theme/metrics'

import { Glyph } from './glyph'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  badge: { width: 40, height: 40, borderRadius: CORNER.inner, backgroundColor: colors.accentWash, alignItems: 'center', justifyContent: 'center' },
}))

export function GlyphBadge({ name }: { name: GlyphName }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Glyph name={name} tone="accent" />
    </View>
  )
}
