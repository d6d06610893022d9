import { Remarks } from '@/components/ui/remarks'
import { useSources } from '@/hooks/queries/use-sources'

import type { ReactElement } from 'react'

/** Shown while the last year holds no workout, before exclusions. */
export function SyncHint({ text }: { text: string }): ReactElement | null {
  const hasNoWorkouts = useSources().data?.every(source => !source.supplies.includes('workouts'))
  return hasNoWorkouts ? <Remarks centered lines={[text]} /> : null
}
