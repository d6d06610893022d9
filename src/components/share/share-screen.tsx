import { useIsFocused } from 'expo-router'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { RecapNotices } from '@/components/notices/recap-notices'
import { CompactPeriodPicker } from '@/components/period/period-picker'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { refreshHint } from '@/hooks/queries/read-state'
import { useRecap } from '@/hooks/queries/use-recap'
import { useUnits } from '@/hooks/use-units'
import { cardContentOf } from '@/report/card-content'
import { periodTitle } from '@/report/period-text'
import { SECTIONS } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { changePeriod, useSelection } from '@/stores/selection'
import { GAP } from '@/theme/metrics'

import { PreviewArea } from './preview-area'
import { SectionSwitches } from './section-switches'
import { useCardSharing } from './use-card-sharing'

import type { ReactElement } from 'react'

export function ShareScreen(): ReactElement {
  const focused = useIsFocused()
  const { period, state } = useRecap(useSelection(selection => selection.choice), focused)
  const options = useCardOptions()
  const units = useUnits()
  const allHidden = SECTIONS.every(section => !options[section.option])
  const recap = focused ? state.data : undefined
  const { cardRef, shown, sharing, share } = useCardSharing(recap && !allHidden ? cardContentOf(recap, options, units) : null)
  const hint = allHidden ? 'Turn on at least one section to share a card.' : refreshHint(state)

  const footer = (
    <Row wrap gap={GAP.m} style={{ rowGap: GAP.s }}>
      <View style={{ flexGrow: 1 }}>
        <ChoiceBar label="Card theme" names={{ light: 'Light', dark: 'Dark' }} value={options.theme} disabled={sharing} onChange={theme => useCardOptions.setState({ theme })} />
      </View>
      <PillButton grow primary label="Share" icon="export-variant" disabled={allHidden || sharing || state.status !== 'ready'} onPress={share} />
    </Row>
  )
  return (
    <Page footer={footer} hint={hint}>
      <ScrollBody persistentScrollbar contentContainerStyle={{ paddingBottom: 0 }}>
        <CompactPeriodPicker period={period} onChange={changePeriod} />
        {recap && <RecapNotices recap={recap} />}
        <PreviewArea content={shown} cardRef={cardRef}>
          <Label role="heading" look="heading" centered style={{ marginBottom: GAP.s }}>{periodTitle(period, null)}</Label>
          {allHidden ? <Label tone="muted" centered>Every section is hidden.</Label> : focused && <PendingRead state={state} />}
        </PreviewArea>
        <SectionSwitches recap={state.data} locked={sharing} />
      </ScrollBody>
    </Page>
  )
}
