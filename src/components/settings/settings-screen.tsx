import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { schemeStyles } from '@/hooks/use-colors'
import { distinctName } from '@/report/format/source-text'
import { GAP } from '@/theme/metrics'

import { Preferences } from './preferences'
import { SourceSwitch } from './source-switch'
import { useSourceRows } from './use-source-rows'

import type { ReactElement } from 'react'

const useStyles = schemeStyles(() => ({
  list: { paddingHorizontal: GAP.l, paddingTop: GAP.xs, paddingBottom: GAP.m },
  apart: { marginTop: GAP.m },
}))

function Head(): ReactElement {
  return (
    <>
      <Preferences />
      <Label role="heading" look="heading" style={useStyles().apart}>Sources</Label>
      <Label look="small" tone="muted">Switch one off to leave out its data.</Label>
    </>
  )
}

/** The sources come last, so that nothing moves when they arrive. */
export function SettingsScreen(): ReactElement {
  const styles = useStyles()
  const { rows, state } = useSourceRows()
  const footer = (
    <View style={styles.apart}>
      {!state.data && <PendingRead state={state} />}
      {state.data && rows.length === 0 && <Label look="smallStrong">No source was found in the last year.</Label>}
    </View>
  )
  return (
    <Page title="Settings">
      <FlashList
        testID="settings"
        data={rows}
        keyExtractor={source => source.id}
        renderItem={({ item }) => <SourceSwitch source={item} name={distinctName(item, rows)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={Head}
        ListFooterComponent={footer}
      />
    </Page>
  )
}
