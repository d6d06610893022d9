import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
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

const useStyles = schemeStyles(colors => ({
  panel: { gap: GAP.m, padding: GAP.l, borderRadius: CORNER.panel, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
}))

export function Panel({ title, glyph, style, children, ...props }: PanelProps): ReactElement {
  const styles = useStyles()
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={[styles.panel, style]} {...props}>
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
