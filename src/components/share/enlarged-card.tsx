import { useWindowDimensions, View } from 'react-native'

import { Dialog } from '@/components/ui/dialog'
import { PillButton } from '@/components/ui/pill-button'
import { GAP } from '@/theme/metrics'

import { CardPreview } from './card-preview'

import type { CardContent } from '@/report/card-content'
import type { ReactElement } from 'react'

const WIDEST = 540

/** As wide as the screen. The dialog scrolls where that makes it taller. */
export function EnlargedCard({ content, onClose }: { content: CardContent, onClose: () => void }): ReactElement {
  const width = Math.min(useWindowDimensions().width, WIDEST)
  return (
    <Dialog label="Enlarged card" onClose={onClose}>
      <View style={{ marginBottom: GAP.m }}><CardPreview content={content} room={{ width, height: Infinity }} /></View>
      <PillButton label="Close" icon="close" onPress={onClose} />
    </Dialog>
  )
}
