import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { SwitchRow } from '@/components/ui/switch-row'
import { distinctName, suppliesText } from '@/report/format/source-text'
import { setExcluded, useExclusions } from '@/stores/exclusions'
import { GAP } from '@/theme/metrics'
import { outlined, schemeStyles } from '@/theme/scheme'

import { Preferences } from './preferences'
import { useSourceRows } from './use-source-rows'

import type { ListedSource } from './use-source-rows'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  list: { paddingHorizontal: GAP.l, paddingTop: GAP.xs, paddingBottom: GAP.m },
  apart: { marginTop: GAP.m },
  // Tall enough for two lines of detail, so that it does not grow when they arrive.
  row: { ...outlined(colors), minHeight: 62, marginTop: GAP.s, paddingHorizontal: GAP.l },
}))

function Head(): ReactElement {
  return (
    <>
      <Preferences />
      <Label role="heading" variant="heading" style={useStyles().apart}>Sources</Label>
      <Label variant="small" tone="muted">Switch one off to leave out its data.</Label>
    </>
  )
}

function SourceSwitch({ source, name }: { source: ListedSource, name: string }): ReactElement {
  const excluded = useExclusions(({ sources }) => sources.some(({ id }) => id === source.id))
  return (
    <SwitchRow
      label={name}
      detail={suppliesText(source.supplies)}
      on={!excluded}
      onChange={on => setExcluded(source, !on)}
      style={useStyles().row}
    />
  )
}

/** The sources come last, so that nothing moves when they arrive. */
export function SettingsScreen(): ReactElement {
  const styles = useStyles()
  const { rows, state } = useSourceRows()
  const footer = (
    <View style={styles.apart}>
      {!state.data && <PendingRead state={state} />}
      {state.data && rows.length === 0 && <Label variant="smallStrong">No source was found in the last year.</Label>}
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
