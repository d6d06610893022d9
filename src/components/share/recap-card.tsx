import { View } from 'react-native'
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { DrawingView } from '@/components/ui/drawing-view'
import { glowOf, layOutCard } from '@/drawing/card/card'
import { POINTS_PER_CARD_PIXEL } from '@/lib/card-image'
import { CARD_SIZE } from '@/theme/metrics'
import { DAY_GLOW, GLOW_OPACITY, SCHEME_COLORS } from '@/theme/palette'
import { schemeStyles } from '@/theme/scheme'

import type { CardContent } from '@/report/card/card'
import type { ReactElement, Ref } from 'react'

/** How much of its strength the glow has left at each distance from the corner. */
const GLOW_FADE = [[0, 1], [0.35, 0.5], [0.7, 0.12], [1, 0]]

const useStyles = schemeStyles(() => ({
  card: { width: CARD_SIZE.width * POINTS_PER_CARD_PIXEL, height: CARD_SIZE.height * POINTS_PER_CARD_PIXEL },
}))

/** The view that is previewed and captured. It reads no store: `content` is all that it can show. */
export function RecapCard({ content, ref }: { content: CardContent, ref?: Ref<View> }): ReactElement {
  const colors = SCHEME_COLORS[content.theme]
  const { card } = useStyles()
  const glow = glowOf(content)
  const id = `glow-${content.theme}-${glow}`
  const strength = GLOW_OPACITY[content.theme] * (content.sections[0].kind === 'day' ? DAY_GLOW : 1)
  return (
    <View ref={ref} collapsable={false} testID="card" style={[card, { backgroundColor: colors.poster }]}>
      <DrawingView shapes={layOutCard(content)} {...CARD_SIZE} colors={colors} scale={POINTS_PER_CARD_PIXEL}>
        <Defs>
          <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={CARD_SIZE.width} cy={0} r={CARD_SIZE.width}>
            {GLOW_FADE.map(([offset, left]) => (
              <Stop key={offset} offset={offset} stopColor={colors[glow]} stopOpacity={strength * left} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect {...CARD_SIZE} fill={`url(#${id})`} />
      </DrawingView>
    </View>
  )
}
