import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { POINTS_PER_CARD_PIXEL } from '@/lib/card-image'
import { CARD_SIZE } from '@/theme/card-size'
import { CORNER } from '@/theme/metrics'

import { RecapCard } from './card/recap-card'

import type { Size } from '@/components/charts/drawing'
import type { CardContent } from '@/report/card-content'
import type { ReactElement, Ref } from 'react'

interface CardPreviewProps {
  content: CardContent
  room: Size
  cardRef?: Ref<View>
}

const FULL = { width: CARD_SIZE.width * POINTS_PER_CARD_PIXEL, height: CARD_SIZE.height * POINTS_PER_CARD_PIXEL }

/** The card keeps its full size. Only its parent is scaled to fit, so the capture stays sharp. */
export function CardPreview({ content, room, cardRef }: CardPreviewProps): ReactElement {
  const colors = useColors()
  const scale = Math.min((room.width - 2) / FULL.width, (room.height - 2) / FULL.height)
  return (
    <View role="group" aria-label="Card preview" style={{ alignSelf: 'center', overflow: 'hidden', borderRadius: CORNER.inner, borderWidth: 1, borderColor: colors.grid }}>
      <View style={{ direction: 'ltr', width: FULL.width * scale, height: FULL.height * scale }}>
        <View style={{ position: 'absolute', ...FULL, transformOrigin: 'top left', transform: [{ scale }] }}>
          <RecapCard ref={cardRef} content={content} />
        </View>
      </View>
    </View>
  )
}
