import { platformStore } from '@/health/platform-store'
import { useSources } from '@/hooks/queries/use-sources'

import { AccessNotice } from './access-notice'
import { PendingRead } from './pending-read'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const NOTHING_FOUND = 'Nothing was found in the last year, so access may be off.'

/** HealthKit answers a refusal with empty results, so a year with nothing in it is the only sign of one. */
export function BlankYearHint({ recap, brief }: { recap: RecapResult, brief?: boolean }): ReactElement | null {
  const state = useSources()
  if (state.status === 'failed')
    return <PendingRead state={state} />
  if (state.data?.length !== 0 || platformStore.syncHint || recap.access.refused.length > 0)
    return null
  return <AccessNotice access={recap.access} brief={brief} title="Check Health access" text={NOTHING_FOUND} />
}
