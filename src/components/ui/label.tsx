import { Text } from 'react-native'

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

const useStyles = schemeStyles(colors => ({
  ...TEXT_LOOKS,
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onSolid: { color: colors.onSolid },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}))

export function Label(props: LabelProps): ReactElement {
  const { look = 'body', tone = 'ink', tabular, centered, maxScale = 2, style, ...others } = props
  const styles = useStyles()
  const scale = Math.min(MANUAL_TEXT_SCALE, maxScale)
  const { fontSize, lineHeight } = TEXT_LOOKS[look]
  const scaled = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale }
  const own = [styles.text, styles[look], styles[tone], scaled, tabular && styles.tabular, centered && styles.centered]
  return <Text maxFontSizeMultiplier={maxScale} style={[own, style]} {...others} />
}
