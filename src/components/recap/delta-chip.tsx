import { Chip } from '@/components/ui/chip'
import { deltaForms, deltaInWords, isRise } from '@/core/deltas'

import type { Delta } from '@/core/deltas'
import type { ReactElement } from 'react'

export function DeltaChip({ delta }: { delta: Delta }): ReactElement {
  return <Chip text={deltaForms(delta)[0]} label={deltaInWords(delta)} highlighted={isRise(delta)} />
}
