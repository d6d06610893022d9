import { router } from 'expo-router'

import { Notice } from '@/components/ui/notice'
import { Remarks } from '@/components/ui/remarks'
import { platformStore } from '@/health/platform-store'
import { useSources } from '@/hooks/queries/use-sources'
import { useExclusions } from '@/stores/exclusions'

import { AccessNotice } from './access-notice'
import { PendingRead } from './pending-read'

import type { HealthAccess } from '@/core/types'
import type { ReactElement } from 'react'

const NOTHING_FOUND = 'Nothing was found in the last year, so access may be off.'

/** Shown while the last year holds no workout, before exclusions. */
export function SyncHint({ text }: { text: string }): ReactElement | null {
  const sources = useSources().data
  const hasNoWorkouts = sources?.every(source => !source.supplies.includes('workouts'))
  return hasNoWorkouts ? <Remarks centered lines={[text]} /> : null
}

/** HealthKit answers a refusal with empty results, so a year with nothing in it is the only sign of one. */
export function BlankYearHint({ access, brief }: { access: HealthAccess, brief?: boolean }): ReactElement | null {
  const state = useSources()
  const sources = state.data
  const excluded = useExclusions(exclusions => exclusions.sources)

  if (state.status === 'failed')
    return <PendingRead state={state} />
  if (sources?.length === 0) {
    return platformStore.syncHint
      ? null
      : <AccessNotice access={access} brief={brief} title="Check Health access" text={NOTHING_FOUND} />
  }
  if (!sources?.every(source => excluded.some(({ id }) => id === source.id)))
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
