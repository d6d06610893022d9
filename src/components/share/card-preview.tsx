import { View } from 'react-native'

import { POINTS_PER_CARD_PIXEL } from '@/lib/card-image'
import { CARD_SIZE, CORNER } from '@/theme/metrics'
import { outlined, schemeStyles } from '@/theme/scheme'

import { RecapCard } from './recap-card'

import type { Size } from '@/drawing/shapes'
import type { CardContent } from '@/report/card/card'
import type { ReactElement, Ref } from 'react'

export interface CardPreviewProps {
  content: CardContent
  room: Size
  cardRef?: Ref<View>
}

const FULL = { width: CARD_SIZE.width * POINTS_PER_CARD_PIXEL, height: CARD_SIZE.height * POINTS_PER_CARD_PIXEL }

const useStyles = schemeStyles(colors => ({
  frame: { ...outlined(colors, CORNER.inner), alignSelf: 'center', overflow: 'hidden', borderColor: colors.grid },
  room: { direction: 'ltr' },
  scaled: { position: 'absolute', ...FULL, transformOrigin: 'top left' },
}))

/** The card keeps its full size. Only its parent is scaled to fit, so the capture stays sharp. */
export function CardPreview({ content, room, cardRef }: CardPreviewProps): ReactElement {
  const styles = useStyles()
  const { width, height } = FULL
  const scale = Math.min((room.width - 2) / width, (room.height - 2) / height)
  return (
    <View role="group" aria-label="Card preview" style={styles.frame}>
      <View style={[styles.room, { width: width * scale, height: height * scale }]}>
        <View style={[styles.scaled, { transform: [{ scale }] }]}>
          <RecapCard ref={cardRef} content={content} />
        </View>
      </View>
    </View>
  )
}
