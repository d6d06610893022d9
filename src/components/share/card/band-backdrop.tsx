import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { CARD_SIZE } from '@/theme/card-size'

import { px, useCardColors } from './card-context'

import type { ReactElement } from 'react'

const RING_RADII = [190, 330, 470, 610]

/** Decoration that depends on nothing but the band's height. */
export function BandBackdrop({ height }: { height: number }): ReactElement {
  const colors = useCardColors()
  const { width } = CARD_SIZE
  return (
    <Svg width={px(width)} height={px(height)} viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="band" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.bandFrom} />
          <Stop offset="1" stopColor={colors.bandTo} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#band)" />
      {RING_RADII.map((radius, index) => (
        <Circle key={radius} cx={width - 20} cy={height * 0.52} r={radius} fill="none" stroke={colors.onBand} strokeWidth={70} strokeOpacity={0.075 - index * 0.018} />
      ))}
    </Svg>
  )
}
