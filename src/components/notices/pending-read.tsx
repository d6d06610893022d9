import { ActivityIndicator, View } from 'react-native'

import { Label } from '@/components/ui/label'
import { Notice } from '@/components/ui/notice'
import { useAnnouncement } from '@/hooks/use-announcement'
import { GAP } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import type { ReadState } from '@/hooks/queries/use-health-query'
import type { ReactElement } from 'react'

const BUSY_TEXT = 'Reading Health data'
const FAILED_TITLE = 'Couldn\'t read Health data'
const FAILED_TEXT = 'The health store failed or took too long. Nothing was changed.'
const QUOTA_TEXT = 'Health Connect limits how much an app can read. Retry in a few minutes to go on from here.'

const useStyles = schemeStyles(() => ({
  busy: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.m, padding: GAP.xxl },
}))

/** What stands in for data that is not there: a spinner, or the failure with Retry. */
export function PendingRead({ state }: { state: ReadState<unknown> }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  // A Retry that fails at once would otherwise change nothing on screen.
  const again = state.status === 'failed' && state.failures > 1 ? `Failed ${state.failures} times. ` : ''
  useAnnouncement(state.status === 'failed' ? again + FAILED_TITLE : null)
  if (state.status === 'failed') {
    const text = again + (state.overQuota ? QUOTA_TEXT : FAILED_TEXT)
    return (
      <View role="alert">
        <Notice title={FAILED_TITLE} text={text} icon="alert-circle-outline" action="Retry" onAction={state.retry} />
      </View>
    )
  }
  return (
    <View style={styles.busy}>
      <ActivityIndicator aria-label={BUSY_TEXT} size="large" color={colors.bar} />
      <Label variant="small" tone="muted" centered>{`${BUSY_TEXT}…`}</Label>
    </View>
  )
}
