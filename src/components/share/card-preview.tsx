import { View } from 'react-native'

import { useColors } from '@/hooks/use-colors'
import { CARD_SIZE } from '@/theme/card-size'
import { CORNER } from '@/theme/metrics'

import { px } from './card/card-context'
import { RecapCard } from './card/recap-card'

import type { CardContent } from '@/report/card-content'
import type { ReactElement, Ref } from 'react'

interface CardPreviewProps {
  content: CardContent
  room: { width: number, height: number }
  cardRef: Ref<View>
}

/** The card keeps its full size. Only its parent is scaled to fit, so the capture stays sharp. */
export function CardPreview({ content, room, cardRef }: CardPreviewProps): ReactElement {
  const colors = useColors()
  const full = { width: px(CARD_SIZE.width), height: px(CARD_SIZE.height) }
  const scale = Math.min((room.width - 2) / full.width, (room.height - 2) / full.height)
  return (
    <View role="group" aria-label="Card preview" style={{ alignSelf: 'center', overflow: 'hidden', borderRadius: CORNER.inner, borderWidth: 1, borderColor: colors.line }}>
      <View style={{ direction: 'ltr', width: full.width * scale, height: full.height * scale }}>
        <View style={{ position: 'absolute', ...full, transformOrigin: 'top left', transform: [{ scale }] }}>
          <RecapCard ref={cardRef} content={content} />
        </View>
      </View>
    </View>
  )
}
