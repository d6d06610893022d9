import { Text } from 'react-native'

import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { TEXT_VARIANTS } from '@/theme/fonts'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement } from 'react'
import type { TextProps } from 'react-native'

interface LabelProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS
  tone?: 'ink' | 'muted' | 'accent' | 'onSolid'
  /** Digits of equal width, for figures. */
  tabular?: boolean
  centered?: boolean
  /** Limits system text scaling where the room is fixed. */
  maxScale?: number
}

const useStyles = schemeStyles(colors => ({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onSolid: { color: colors.onSolid },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}))

export function Label(props: LabelProps): ReactElement {
  const { variant = 'body', tone = 'ink', tabular, centered, maxScale = 2, style, ...others } = props
  const styles = useStyles()
  const scale = Math.min(MANUAL_TEXT_SCALE, maxScale)
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant]
  const scaled = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale }
  const font = [styles[variant], styles[tone], scaled, tabular && styles.tabular]
  const own = [styles.text, font, centered && styles.centered]
  return <Text maxFontSizeMultiplier={maxScale} style={[own, style]} {...others} />
}
