import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { CORNER } from '@/theme/metrics'

import { CardPreview } from './card-preview'
import { EnlargedCard } from './enlarged-card'

import type { Size } from '@/components/charts/drawing'
import type { CardContent } from '@/report/card-content'
import type { ReactElement, ReactNode, Ref } from 'react'

interface PreviewAreaProps {
  content: CardContent | null
  cardRef: Ref<View>
  /** Stands in while there is no card. */
  children: ReactNode
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200, justifyContent: 'center' },
  centred: { justifyContent: 'center' },
  // Over the card and not around it, so that a screen reader can still go through the card's text.
  enlarge: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end', borderRadius: CORNER.inner },
})

/** Takes the height that the controls leave. */
export function PreviewArea({ content, cardRef, children }: PreviewAreaProps): ReactElement {
  const [room, setRoom] = useState<Size>()
  const [enlarged, setEnlarged] = useState(false)
  return (
    <View testID="card-room" style={styles.area} onLayout={event => setRoom(event.nativeEvent.layout)}>
      {content && room && (
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <CardPreview content={content} room={room} cardRef={cardRef} />
          <Tappable label="Enlarge the card" onPress={() => setEnlarged(true)} style={styles.enlarge}>
            {room.width > room.height * 0.8 + 56 && <Icon name="magnify-plus-outline" tone="muted" />}
          </Tappable>
        </View>
      )}
      {content && enlarged && <EnlargedCard content={content} onClose={() => setEnlarged(false)} />}
      {!content && children}
    </View>
  )
}
