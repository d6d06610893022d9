import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { PillButton } from '@/components/ui/pill-button'
import { ScrollBody } from '@/components/ui/scroll-body'
import { useSelectedRecap } from '@/hooks/queries/use-recap'
import { cardContentOf, visibleSections } from '@/report/card-content'
import { useCardOptions } from '@/stores/card-options'
import { useUnits } from '@/stores/settings'

import { CardPreview } from './card-preview'
import { SectionSwitches } from './section-switches'
import { useCardSharing } from './use-card-sharing'

import type { ReactElement } from 'react'
import type { LayoutRectangle } from 'react-native'

export function ShareScreen(): ReactElement {
  const { state } = useSelectedRecap()
  const options = useCardOptions()
  const units = useUnits()
  const [room, setRoom] = useState<LayoutRectangle>()
  const allHidden = visibleSections(options).length === 0
  const { cardRef, shown, sharing, share } = useCardSharing(state.data && !allHidden ? cardContentOf(state.data, options, units) : null)

  return (
    <Page title="Share" footer={<PillButton primary label="Share" icon="export-variant" disabled={allHidden || sharing || state.status !== 'ready'} onPress={share} />}>
      <ScrollBody contentContainerStyle={{ paddingBottom: 0 }}>
        <View testID="card-room" style={{ flexGrow: 1, minHeight: 240, justifyContent: 'center' }} onLayout={event => setRoom(event.nativeEvent.layout)}>
          {shown && room && (
            <View style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}>
              <CardPreview content={shown} room={room} cardRef={cardRef} />
            </View>
          )}
          {allHidden && <Label role="status" tone="muted" centered>Turn on at least one section to share a card.</Label>}
          {!shown && !allHidden && <PendingRead state={state} />}
        </View>
        <SectionSwitches locked={sharing} />
        <ChoiceBar label="Card theme" names={{ light: 'Light', dark: 'Dark' }} value={options.theme} disabled={sharing} onChange={theme => useCardOptions.setState({ theme })} />
      </ScrollBody>
    </Page>
  )
}
