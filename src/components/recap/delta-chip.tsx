import { Chip } from '@/components/ui/chip'
import { deltaInWords, deltaText, isRise } from '@/report/deltas'

import type { Delta } from '@/report/deltas'
import type { ReactElement } from 'react'

export function DeltaChip({ delta }: { delta: Delta }): ReactElement {
  return <Chip text={deltaText(delta)} label={deltaInWords(delta)} highlighted={isRise(delta)} />
}
