import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { distinctName } from '@/report/source-text'
import { GAP } from '@/theme/metrics'

import { Preferences } from './preferences'
import { SourceSwitch } from './source-switch'
import { useSourceRows } from './use-source-rows'

import type { ReactElement } from 'react'

function Head(): ReactElement {
  return (
    <View style={{ gap: GAP.m }}>
      <Preferences />
      <View style={{ gap: GAP.xs, marginTop: GAP.xs }}>
        <Label role="heading" look="heading">Sources</Label>
        <Label look="small" tone="muted">Switch one off to leave it out of every recap, card and export.</Label>
      </View>
    </View>
  )
}

/** The sources come last, so that nothing moves when they arrive. */
export function SettingsScreen(): ReactElement {
  const { rows, state } = useSourceRows()
  return (
    <Page title="Settings">
      <FlashList
        testID="settings"
        data={rows}
        keyExtractor={source => source.id}
        renderItem={({ item }) => <SourceSwitch source={item} name={distinctName(item, rows)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GAP.l, paddingVertical: GAP.m }}
        ListHeaderComponent={Head}
        ListFooterComponent={(
          <View style={{ marginTop: GAP.s }}>
            {state.data?.length === 0 && <Label look="smallStrong">No source has written anything in the last year.</Label>}
            {!state.data && <PendingRead state={state} />}
          </View>
        )}
      />
    </Page>
  )
}
