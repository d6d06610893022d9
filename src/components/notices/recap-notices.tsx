import { router } from 'expo-router'
import compact from 'lodash/compact'

import { LinkRow } from '@/components/ui/link-row'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { isAllRefused } from '@/core/figure-status'
import { platformStore } from '@/health/platform-store'
import { useSources } from '@/hooks/queries/use-sources'
import { historyLine } from '@/report/format/period-text'
import { kindsText } from '@/report/format/source-text'
import { exclusionRemark, unreadableRemark } from '@/report/remarks'
import { isBlank } from '@/report/sections'

import { AccessNotice } from './access-notice'
import { PendingRead } from './pending-read'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const STORE_TITLES = { missing: 'Health Connect is missing', outdated: 'Health Connect needs an update' }
const STORE_TEXT = 'Workout Recap reads your data from it. Install its latest version, then come back.'
const NO_ACCESS_TEXT = 'Without access, Workout Recap has nothing to show.'
const HISTORY_TEXT = 'Without access to older data, the figures leave out those days and nothing is compared.'

const NOTHING_FOUND = 'Nothing was found in the last year, so access may be off.'

/** HealthKit answers a refusal with empty results, so a year with nothing in it is the only sign of one. */
function BlankYearHint({ recap, brief }: { recap: RecapResult, brief?: boolean }): ReactElement | null {
  const state = useSources()
  if (state.status === 'failed')
    return <PendingRead state={state} />
  if (state.data?.length !== 0 || platformStore.syncHint || recap.access.refused.length > 0)
    return null
  return <AccessNotice access={recap.access} brief={brief} title="Check Health access" text={NOTHING_FOUND} />
}

/** Shown while the last year holds no workout, before exclusions. */
function SyncHint({ text }: { text: string }): ReactElement | null {
  const hasNoWorkouts = useSources().data?.every(source => !source.supplies.includes('workouts'))
  return hasNoWorkouts ? <Remarks centered lines={[text]} /> : null
}

/** Where they may be why a period is blank, the line leads to their switches. */
function SourcesOff({ recap }: { recap: RecapResult }): ReactElement {
  const line = exclusionRemark(recap)
  if (!line || !isBlank(recap))
    return <Remarks centered lines={compact([line])} />
  const open = (): void => router.navigate('/settings')
  return <Panel ofRows><LinkRow compact icon="toggle-switch-off-outline" label={line} onPress={open} /></Panel>
}

/** Why figures may be absent or lower than expected. */
export function RecapNotices({ recap, brief }: { recap: RecapResult, brief?: boolean }): ReactElement {
  const { access } = recap
  const shared = { access, brief }
  if (access.store !== 'available')
    return <AccessNotice {...shared} title={STORE_TITLES[access.store]} text={STORE_TEXT} />
  if (isAllRefused(access))
    return <AccessNotice {...shared} title="Health access is off" text={NO_ACCESS_TEXT} />

  const refusedText = `Workout Recap is not allowed to read this data: ${kindsText(access.refused)}.`
  const history = historyLine(recap)
  const { syncHint } = platformStore
  const foundNoWorkouts = !access.refused.includes('workouts') && recap.workoutCount + recap.previous.workoutCount === 0
  return (
    <>
      {access.refused.length > 0 && <AccessNotice {...shared} title="Some access is off" text={refusedText} />}
      {history && <AccessNotice {...shared} title={history} text={HISTORY_TEXT} />}
      {isBlank(recap) && <BlankYearHint recap={recap} brief={brief} />}
      {syncHint && foundNoWorkouts && <SyncHint text={syncHint} />}
      <SourcesOff recap={recap} />
      <Remarks centered lines={compact([unreadableRemark(recap)])} />
    </>
  )
}
