import { useState } from 'react'
import { ActivityIndicator, RefreshControl } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { PeriodPicker } from '@/components/period/period-picker'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { periodKey } from '@/core/periods'
import { useSelectedRecap } from '@/hooks/queries/use-recap'
import { useColors } from '@/hooks/use-colors'
import { comparedLine } from '@/report/period-text'
import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod } from '@/stores/selection'

import { NotePanel } from './note-panel'
import { RecapSections } from './recap-sections'
import { useEndAboveKeyboard } from './use-end-above-keyboard'
import { useWithoutFlash } from './use-without-flash'

import type { ReactElement } from 'react'

export function RecapScreen(): ReactElement {
  const colors = useColors()
  const { now, serial } = useMoment()
  const { period, state } = useWithoutFlash(useSelectedRecap())
  const scrolling = useEndAboveKeyboard()
  const [pulledSerial, setPulledSerial] = useState<number>()
  const refreshing = state.status === 'refreshing'
  const pulled = pulledSerial === serial

  function pull(): void {
    setPulledSerial(serial + 1)
    renewMoment()
  }

  return (
    <Page>
      <ScrollBody {...scrolling} refreshControl={<RefreshControl refreshing={refreshing && pulled} onRefresh={pull} tintColor={colors.muted} />}>
        <PeriodPicker period={period} onChange={changePeriod} />
        <Row style={{ justifyContent: 'center' }}>
          <Label testID="compared-line" look="small" tone="muted" centered>{comparedLine(period, now)}</Label>
          {refreshing && !pulled && <ActivityIndicator aria-label="Refreshing" color={colors.muted} />}
        </Row>
        {state.data ? <RecapSections recap={state.data} /> : <PendingRead state={state} />}
        <NotePanel periodKey={periodKey(period)} />
      </ScrollBody>
    </Page>
  )
}
