import { FlashList } from '@shopify/flash-list'
import sortBy from 'lodash/sortBy'
import unionBy from 'lodash/unionBy'
import { useState } from 'react'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { useSources } from '@/hooks/queries/use-sources'
import { useExclusions } from '@/stores/exclusions'
import { GAP } from '@/theme/metrics'

import { Preferences } from './preferences'
import { SourceSwitch } from './source-switch'

import type { ReactElement } from 'react'

export function SettingsScreen(): ReactElement {
  const state = useSources()
  // Taken on opening, so that an aged-out source does not vanish under the finger that switches it back on.
  const [excludedAtFirst] = useState(() => useExclusions.getState().sources)
  const sources = sortBy(unionBy(state.data, excludedAtFirst, source => source.id), source => source.name.toLowerCase(), source => source.id)

  return (
    <Page title="Settings">
      <FlashList
        data={sources}
        keyExtractor={source => source.id}
        renderItem={({ item }) => <SourceSwitch source={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GAP.l, paddingVertical: GAP.m }}
        ListHeaderComponent={(
          <View style={{ gap: GAP.xs }}>
            <Label role="heading" look="heading">Sources</Label>
            <Label look="small" tone="muted">
              {state.data?.length === 0 ? 'No source has written anything in the last year.' : 'Switch one off to leave it out of every recap, card and export.'}
            </Label>
            {!state.data && <PendingRead state={state} />}
          </View>
        )}
        ListFooterComponent={Preferences}
      />
    </Page>
  )
}
