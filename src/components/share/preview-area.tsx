import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { PillButton } from '@/components/ui/pill-button'
import { Tappable } from '@/components/ui/tappable'
import { schemeStyles } from '@/theme/scheme'

import { CardPreview } from './card-preview'

import type { CardPreviewProps } from './card-preview'
import type { Size } from '@/drawing/shapes'
import type { CardContent } from '@/report/card/card'
import type { ReactElement, ReactNode, Ref } from 'react'

interface PreviewAreaProps {
  content: CardContent | null
  cardRef: Ref<View>
  /** Stands in while there is no card. */
  children: ReactNode
}

const WIDEST_ENLARGED = 540

const useStyles = schemeStyles(() => ({
  area: { flexGrow: 1, minHeight: 168, justifyContent: 'center' },
  filling: { position: 'absolute', inset: 0, justifyContent: 'center' },
  // Over the card and not around it, so that a screen reader can still go through the card's text.
  enlarge: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
}))

/** It is mounted only with a card, so a card that comes back after a failure is not enlarged. */
function EnlargeableCard(props: CardPreviewProps): ReactElement {
  const { content, room } = props
  const styles = useStyles()
  const width = Math.min(useWindowDimensions().width, WIDEST_ENLARGED)
  const [enlarged, setEnlarged] = useState(false)
  const hasRoomBeside = room.width > room.height * 0.8 + 56
  return (
    <View style={styles.filling}>
      <CardPreview {...props} />
      <Tappable preventDoubleTap label="Enlarge the card" onPress={() => setEnlarged(true)} style={styles.enlarge}>
        {hasRoomBeside && <Icon name="magnify-plus-outline" tone="muted" />}
      </Tappable>
      {enlarged && (
        <Dialog label="Enlarged card" onClose={() => setEnlarged(false)}>
          <CardPreview content={content} room={{ width, height: Infinity }} />
          <PillButton label="Close" icon="close" onPress={() => setEnlarged(false)} />
        </Dialog>
      )}
    </View>
  )
}

/** Takes the height that the controls leave. */
export function PreviewArea({ content, cardRef, children }: PreviewAreaProps): ReactElement {
  const [room, setRoom] = useState<Size>()
  return (
    <View testID="card-room" style={useStyles().area} onLayout={event => setRoom(event.nativeEvent.layout)}>
      {content ? room && <EnlargeableCard content={content} room={room} cardRef={cardRef} /> : children}
    </View>
  )
}
