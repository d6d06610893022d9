import { useScrollToTop } from 'expo-router'
import { useEffect, useRef } from 'react'
import { RefreshControl } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { RecapNotices } from '@/components/notices/recap-notices'
import { EndedPeriodLink } from '@/components/period/ended-period-link'
import { PeriodPicker } from '@/components/period/period-picker'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { periodKey } from '@/core/periods'
import { useRecap } from '@/hooks/queries/use-recap'
import { SECTIONS } from '@/report/sections'
import { renewMoment, useMoment } from '@/stores/moment'
import { changePeriod, openPeriod, useSelection } from '@/stores/selection'
import { lapseTypeFilter } from '@/stores/type-filter'
import { useColors } from '@/theme/scheme'

import { NotePanel } from './note-panel'
import { SectionPanel } from './section-panel'
import { useEndAboveKeyboard } from './use-end-above-keyboard'
import { useWithoutFlash } from './use-without-flash'

import type { PeriodKind } from '@/core/types'
import type { ReactElement } from 'react'
import type { ScrollView, TextInput } from 'react-native'

export function RecapScreen(): ReactElement {
  const { muted } = useColors()
  const pulled = useMoment(moment => moment.pulled)
  const selected = useRecap(useSelection(selection => selection.choice))
  const { period, state } = useWithoutFlash(selected)
  const scrollRef = useRef<ScrollView>(null)
  const fieldRef = useRef<TextInput>(null)
  const scrolling = useEndAboveKeyboard(scrollRef, fieldRef)
  const recap = state.data
  const refreshing = state.status === 'refreshing'
  useScrollToTop(scrollRef)
  useEffect(() => recap && lapseTypeFilter(recap), [recap])

  function open(kind: PeriodKind, date: number): void {
    openPeriod(kind, date)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  const pull = (): void => renewMoment({ pulled: true })
  const refreshControl = <RefreshControl refreshing={refreshing && pulled} onRefresh={pull} tintColor={muted} />
  return (
    <Page>
      <ScrollBody ref={scrollRef} {...scrolling} refreshControl={refreshControl}>
        <PeriodPicker
          period={period}
          kind={selected.period.kind}
          isCurrent={selected.period.inProgress}
          onChange={changePeriod}
          refreshing={refreshing && !pulled}
        />
        {recap ? <RecapNotices recap={recap} /> : <PendingRead state={state} />}
        {recap && <EndedPeriodLink recap={recap} />}
        {recap && SECTIONS.map(one => <SectionPanel key={one.id} recap={recap} section={one} onOpen={open} />)}
        <NotePanel key={periodKey(period)} period={period} fieldRef={fieldRef} />
      </ScrollBody>
    </Page>
  )
}
