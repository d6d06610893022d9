import { Text } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { TEXT_LOOKS } from '@/theme/fonts'

import type { ReactElement } from 'react'
import type { TextProps, TextStyle } from 'react-native'

interface LabelProps extends TextProps {
  look?: keyof typeof TEXT_LOOKS
  tone?: 'ink' | 'muted' | 'accent' | 'onSolid'
  /** Digits of equal width, for figures. */
  tabular?: boolean
  centered?: boolean
  /** Limits system text scaling where the room is fixed. */
  maxScale?: number
}

export function Label({ look = 'body', tone = 'ink', tabular, centered, maxScale = 2, style, ...props }: LabelProps): ReactElement {
  const colors = useColors()
  const { fontFamily, fontSize, lineHeight } = TEXT_LOOKS[look]
  const scale = Math.min(MANUAL_TEXT_SCALE, maxScale)
  const text: TextStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: colors[tone],
    flexShrink: 1,
    minWidth: 0,
    textAlign: centered ? 'center' : 'left',
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  }
  return <Text maxFontSizeMultiplier={maxScale} style={[text, style]} {...props} />
}
