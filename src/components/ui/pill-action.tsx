import { useColors } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Glyph } from './glyph'
import { Label } from './label'
import { Tappable } from './tappable'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'

interface PillActionProps {
  label: string
  onPress: () => void
  glyph?: GlyphName
  /** The main action of its screen. */
  primary?: boolean
  /** Shares a row's width with its neighbours. */
  grow?: boolean
  disabled?: boolean
}

export function PillAction({ label, onPress, glyph, primary, grow, disabled }: PillActionProps): ReactElement {
  const colors = useColors()
  const tone = primary ? 'onSolid' : 'ink'
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={{
        flexGrow: grow ? 1 : 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP.s,
        minHeight: 48,
        paddingHorizontal: GAP.l,
        paddingVertical: GAP.s,
        borderRadius: CORNER.pill,
        backgroundColor: primary ? colors.solid : colors.track,
      }}
    >
      {glyph && <Glyph name={glyph} size={20} tone={tone} />}
      <Label look="strong" tone={tone} centered maxScale={1.5}>{label}</Label>
    </Tappable>
  )
}
