import { useIsFocused } from 'expo-router'
import { Platform } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { PeriodPicker } from '@/components/period/period-picker'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { Panel } from '@/components/ui/panel'
import { ScrollBody } from '@/components/ui/scroll-body'
import { SwitchRow } from '@/components/ui/switch-row'
import { refreshHint } from '@/hooks/queries/read-state'
import { useRecap } from '@/hooks/queries/use-recap'
import { useUnits } from '@/hooks/use-units'
import { exportText } from '@/report/export-text'
import { useExportOptions } from '@/stores/export-options'
import { useMoment } from '@/stores/moment'
import { useNote, useNoteKey } from '@/stores/notes'
import { changeExportPeriod, exportChoiceOf, useSelection } from '@/stores/selection'
import { GAP } from '@/theme/metrics'

import { ExportActions } from './export-actions'
import { QuestionPicker } from './question-picker'

import type { ReactElement } from 'react'

/** Inter would draw "->" in a note as an arrow, and takes twice as long to lay out a year. */
const AS_TYPED = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' }

export function ExportScreen(): ReactElement {
  const { period, state } = useRecap(useSelection(exportChoiceOf), useIsFocused())
  const options = useExportOptions()
  const units = useUnits()
  const timeZone = useMoment(moment => moment.timeZone)
  const note = useNote(useNoteKey(period))
  const text = state.data ? exportText({ recap: state.data, note, options, units, timeZone }) : null

  return (
    <Page hint={refreshHint(state)} footer={<ExportActions text={state.status === 'ready' ? text : null} />}>
      <ScrollBody>
        <PeriodPicker period={period} onChange={changeExportPeriod} />
        <Panel style={{ gap: 0, paddingVertical: GAP.xs }}>
          <SwitchRow label="Include note" on={options.includeNote} onChange={includeNote => useExportOptions.setState({ includeNote })} />
          <SwitchRow label="Include daily data" on={options.includeDaily} onChange={includeDaily => useExportOptions.setState({ includeDaily })} />
          <QuestionPicker />
        </Panel>
        {text === null ? <PendingRead state={state} /> : <Panel title="Preview"><Label testID="export-text" selectable look="fine" style={AS_TYPED}>{text}</Label></Panel>}
      </ScrollBody>
    </Page>
  )
}
