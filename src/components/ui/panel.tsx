import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Glyph } from './glyph'
import { Label } from './label'
import { Row } from './row'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface PanelProps extends ViewProps {
  title?: string
  glyph?: GlyphName
}

export function Panel({ title, glyph, style, children, ...props }: PanelProps): ReactElement {
  const colors = useColors()
  return (
    <View
      role={title ? 'region' : undefined}
      aria-label={title}
      style={[{ gap: GAP.m, padding: GAP.l, borderRadius: CORNER.panel, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }, style]}
      {...props}
    >
      {title && (
        <Row>
          {glyph && <Glyph name={glyph} size={20} tone="accent" />}
          <Label role="heading" look="heading">{title}</Label>
        </Row>
      )}
      {children}
    </View>
  )
}
