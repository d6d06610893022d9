import { router } from 'expo-router'

import { Notice } from '@/components/ui/notice'
import { platformStore } from '@/health/platform-store'
import { useBlankCause } from '@/hooks/queries/use-blank-cause'
import { useSources } from '@/hooks/queries/use-sources'

import { AccessNotice } from './access-notice'
import { PendingRead } from './pending-read'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const NOTHING_FOUND = 'Nothing was found in the last year, so access may be off.'

/** HealthKit answers a refusal with empty results, so a year with nothing in it is the only sign of one. */
export function BlankYearHint({ recap, brief }: { recap: RecapResult, brief?: boolean }): ReactElement | null {
  const state = useSources()
  const cause = useBlankCause(recap)
  if (state.status === 'failed')
    return <PendingRead state={state} />
  if (cause === 'emptyStore' && !platformStore.syncHint && recap.access.refused.length === 0)
    return <AccessNotice access={recap.access} brief={brief} title="Check Health access" text={NOTHING_FOUND} />
  if (cause !== 'everySourceOff')
    return null
  return (
    <Notice
      brief={brief}
      title="Every source is excluded"
      text="Switch a source back on to see its data."
      action="Choose sources"
      onAction={() => router.navigate('/settings')}
    />
  )
}
