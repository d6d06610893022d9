import mapValues from 'lodash/mapValues'
import memoize from 'lodash/memoize'
import { StyleSheet, Text } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { TEXT_LOOKS } from '@/theme/fonts'

import type { ReactElement } from 'react'
import type { TextProps } from 'react-native'

interface LabelProps extends TextProps {
  look?: keyof typeof TEXT_LOOKS
  tone?: 'ink' | 'muted' | 'accent' | 'onSolid'
  /** Digits of equal width, for figures. */
  tabular?: boolean
  centered?: boolean
  /** Limits system text scaling where the room is fixed. */
  maxScale?: number
}

const looksAtScale = memoize((scale: number) => StyleSheet.create(mapValues(TEXT_LOOKS, ({ fontFamily, fontSize, lineHeight }) => (
  { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, flexShrink: 1, minWidth: 0, textAlign: 'left' as const }
))))

const useStyles = schemeStyles(colors => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onSolid: { color: colors.onSolid },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}))

export function Label({ look = 'body', tone = 'ink', tabular, centered, maxScale = 2, style, ...props }: LabelProps): ReactElement {
  const styles = useStyles()
  const looks = looksAtScale(Math.min(MANUAL_TEXT_SCALE, maxScale))
  return <Text maxFontSizeMultiplier={maxScale} style={[looks[look], styles[tone], tabular && styles.tabular, centered && styles.centered, style]} {...props} />
}
