import { useColors } from '@/hooks/use-colors'
import { CORNER } from '@/theme/metrics'

import { Glyph } from './glyph'
import { Tappable } from './tappable'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'

interface GlyphActionProps {
  label: string
  glyph: GlyphName
  onPress: () => void
  disabled?: boolean
}

export function GlyphAction({ glyph, ...props }: GlyphActionProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable {...props} style={{ alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }}>
      <Glyph name={glyph} size={26} />
    </Tappable>
  )
}
