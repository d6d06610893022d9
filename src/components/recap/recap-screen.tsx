import { useRef } from 'react'
import { RefreshControl } from 'react-native'

import { PeriodPicker } from '@/components/period/period-picker'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'
import { choiceAt } from '@/core/periods'
import { useRecap } from '@/hooks/queries/use-recap'
import { useColors } from '@/hooks/use-colors'
import { usePeriodContext } from '@/hooks/use-period-context'
import { renewMoment } from '@/stores/moment'
import { changePeriod, useSelection } from '@/stores/selection'

import { RecapBody } from './recap-body'
import { useEndAboveKeyboard } from './use-end-above-keyboard'
import { useWithoutFlash } from './use-without-flash'

import type { PeriodKind } from '@/core/types'
import type { ReactElement } from 'react'
import type { ScrollView } from 'react-native'

export function RecapScreen(): ReactElement {
  const colors = useColors()
  const context = usePeriodContext()
  const read = useWithoutFlash(useRecap(useSelection(selection => selection.choice)))
  const scrollRef = useRef<ScrollView>(null)
  const scrolling = useEndAboveKeyboard(scrollRef)
  const refreshing = read.state.status === 'refreshing'

  function open(kind: PeriodKind, date: number): void {
    changePeriod(() => choiceAt(kind, date, context))
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }

  return (
    <Page>
      <ScrollBody ref={scrollRef} {...scrolling} refreshControl={<RefreshControl refreshing={refreshing && context.pulled} onRefresh={() => renewMoment({ pulled: true })} tintColor={colors.muted} />}>
        <PeriodPicker period={read.period} onChange={changePeriod} refreshing={refreshing && !context.pulled} />
        <RecapBody read={read} onOpen={open} />
      </ScrollBody>
    </Page>
  )
}
