import { FlashList } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import chunk from 'lodash/chunk'
import { Platform, View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { RecapNotices } from '@/components/notices/recap-notices'
import { CompactPeriodPicker } from '@/components/period/period-picker'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { SwitchRow } from '@/components/ui/switch-row'
import { refreshHint } from '@/hooks/queries/use-health-query'
import { useRecap } from '@/hooks/queries/use-recap'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { copyText } from '@/lib/clipboard'
import { withFailureLog } from '@/lib/failure-log'
import { shareText } from '@/lib/share-text'
import { exportText } from '@/report/export/text'
import { useExportOptions } from '@/stores/export-options'
import { useMoment } from '@/stores/moment'
import { useNote, useNoteKey } from '@/stores/notes'
import { changeExportPeriod, exportChoiceOf, useSelection } from '@/stores/selection'
import { showError, showToast } from '@/stores/toast'
import { CORNER, GAP } from '@/theme/metrics'
import { outlined, schemeStyles } from '@/theme/scheme'

import { QuestionPicker } from './question-picker'

import type { ReactElement } from 'react'

/** iOS draws a text as one bitmap, and may leave one as tall as a year's blank. */
const LINES_PER_CHUNK = 40
/** On a phone, a long press would copy one chunk as if it were the whole text. */
const IS_SELECTABLE = Platform.OS === 'web'

const useStyles = schemeStyles(colors => ({
  list: { paddingHorizontal: GAP.l, paddingTop: GAP.s },
  head: { gap: GAP.s, marginBottom: GAP.s },
  // The chunks join into one panel.
  chunk: { ...outlined(colors, 0), borderTopWidth: 0, borderBottomWidth: 0, paddingHorizontal: GAP.l },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
    paddingTop: GAP.m,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.panel,
    borderBottomRightRadius: CORNER.panel,
    paddingBottom: GAP.m,
  },
  // Inter would draw "->" in a note as an arrow.
  text: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
}))

const { setState } = useExportOptions

function ExportChoices(): ReactElement {
  const options = useExportOptions()
  return (
    <Panel ofRows>
      <SwitchRow label="Include note" on={options.includeNote} onChange={on => setState({ includeNote: on })} />
      <SwitchRow label="Include daily data" on={options.includeDaily} onChange={on => setState({ includeDaily: on })} />
      <QuestionPicker />
    </Panel>
  )
}

function copy(text: string): Promise<void> {
  return withFailureLog('copyText', copyText(text))
    .then(() => showToast('Copied'), () => showError('Couldn’t copy. Try Share instead.'))
}

function share(text: string): Promise<void> {
  return withFailureLog('shareText', shareText(text))
    .catch(() => showError('Sharing isn’t available here. Use Copy instead.'))
}

/** `text` is the previewed string, or null while there is none to send. */
function ExportActions({ text }: { text: string | null }): ReactElement {
  const off = text === null
  return (
    <Row>
      <PillButton grow primary label="Copy" icon="content-copy" disabled={off} onPress={() => text && copy(text)} />
      <PillButton grow label="Share" icon="export-variant" disabled={off} onPress={() => text && share(text)} />
    </Row>
  )
}

export function ExportScreen(): ReactElement {
  const styles = useStyles()
  const { period, state } = useRecap(useSelection(exportChoiceOf), useIsFocused())
  const options = useExportOptions()
  const display = useDisplaySettings()
  const timeZone = useMoment(moment => moment.timeZone)
  const note = useNote(useNoteKey(period))
  const text = state.data ? exportText({ recap: state.data, note, options, units: display, timeZone }) : null
  // A blank line goes with the one after it, since a text does not show one at its end.
  const chunks = chunk(text?.split(/(?<!\n)\n/), LINES_PER_CHUNK).map(lines => lines.join('\n'))

  const head = (
    <View style={styles.head}>
      <CompactPeriodPicker period={period} onChange={changeExportPeriod} />
      {state.data && <RecapNotices brief recap={state.data} />}
      <ExportChoices />
      {!state.data && <PendingRead state={state} />}
    </View>
  )
  return (
    <Page hint={refreshHint(state)} footer={<ExportActions text={state.status === 'ready' ? text : null} />}>
      <FlashList
        testID="export"
        data={chunks}
        renderItem={({ item, index }) => (
          <View style={[styles.chunk, index === 0 && styles.first, index === chunks.length - 1 && styles.last]}>
            <Label testID={`export-text-${index}`} selectable={IS_SELECTABLE} variant="fine" style={styles.text}>
              {item}
            </Label>
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={head}
      />
    </Page>
  )
}
