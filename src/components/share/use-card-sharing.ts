import { useRef, useState } from 'react'

import { shareCardImage } from '@/lib/card-image'
import { withFailureLog } from '@/lib/failure-log'
import { showError } from '@/stores/toast'

import type { CardContent } from '@/report/card/card'
import type { RefObject } from 'react'
import type { View } from 'react-native'

interface CardSharing {
  cardRef: RefObject<View | null>
  /** What to draw. While sharing, it is what the user saw at the tap, even if the recap has been read again. */
  shown: CardContent | null
  sharing: boolean
  share: () => void
}

async function shareOrExplain(card: View): Promise<void> {
  const outcome = await withFailureLog('shareCardImage', shareCardImage(card)).catch(() => 'failed' as const)
  if (outcome !== 'shared')
    showError(outcome === 'failed' ? 'Couldn’t share the card. Try again.' : 'Sharing isn’t available on this device.')
}

export function useCardSharing(content: CardContent | null): CardSharing {
  const cardRef = useRef<View>(null)
  const [captured, setCaptured] = useState<CardContent | null>(null)

  function share(): void {
    if (cardRef.current) {
      setCaptured(content)
      void shareOrExplain(cardRef.current).then(() => setCaptured(null))
    }
  }
  return { cardRef, shown: captured ?? content, sharing: captured !== null, share }
}
