import memoize from 'lodash/memoize'
import { StyleSheet, Text } from 'react-native'

import { FONT } from '@/theme/fonts'

import { px, useCardColors } from './card-context'
import { FINE_TEXT, lineHeightOf } from './text-fit'

import type { Colors } from '@/theme/palette'
import type { ReactElement, ReactNode } from 'react'

interface CardTextProps {
  /** In pixels of the image. */
  size?: number
  tone?: keyof Colors
  bold?: boolean
  lines?: number
  children: ReactNode
}

const styleOf = memoize((size: number, bold: boolean, color: string) => StyleSheet.create({
  text: {
    fontFamily: bold ? FONT.bold : FONT.medium,
    fontSize: px(size),
    lineHeight: px(lineHeightOf(size)),
    letterSpacing: px(size * (bold ? -0.025 : -0.01)),
    color,
    includeFontPadding: false,
  },
}).text, (...key) => key.join())

export function CardText({ size = FINE_TEXT, tone = 'muted', bold = false, lines = 1, children }: CardTextProps): ReactElement {
  const colors = useCardColors()
  return <Text allowFontScaling={false} numberOfLines={lines} style={styleOf(size, bold, colors[tone])}>{children}</Text>
}
