import { useIsFocused } from 'expo-router'
import { View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { RecapNotices } from '@/components/notices/recap-notices'
import { EndedPeriodLink } from '@/components/period/ended-period-link'
import { CompactPeriodPicker } from '@/components/period/period-picker'
import { AnnouncedLabel } from '@/components/ui/announced-label'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { Page } from '@/components/ui/page'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { isAllRefused } from '@/core/figure-status'
import { refreshHint } from '@/hooks/queries/use-health-query'
import { useRecap } from '@/hooks/queries/use-recap'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { cardContentOf } from '@/report/card/card'
import { historyLine } from '@/report/format/period-text'
import { isBlank } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { changePeriod, useSelection } from '@/stores/selection'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { CardSwitches } from './card-switches'
import { PreviewArea } from './preview-area'
import { useCardSharing } from './use-card-sharing'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const THEME_NAMES = { light: 'Light', dark: 'Dark' }

const useStyles = schemeStyles(() => ({
  body: { gap: GAP.s, paddingTop: GAP.s, paddingBottom: 0 },
  footer: { rowGap: GAP.s },
  theme: { flexGrow: 1 },
}))

function blankReason(recap: RecapResult): string {
  if (recap.access.refused.length > 0)
    return isAllRefused(recap.access) ? 'Health data cannot be read' : 'Some access is off'
  return historyLine(recap, recap.window) ?? `Nothing was found for this ${recap.period.kind}`
}

function NoCardHint({ recap }: { recap: RecapResult }): ReactElement {
  const hint = isBlank(recap)
    ? `${blankReason(recap)}, so there is no card to share.`
    : 'Turn on at least one section that has data to share a card.'
  return <AnnouncedLabel role="status" tone="muted" centered maxScale={1.5}>{hint}</AnnouncedLabel>
}

export function ShareScreen(): ReactElement {
  const styles = useStyles()
  const focused = useIsFocused()
  const { period, state } = useRecap(useSelection(selection => selection.choice), focused)
  const options = useCardOptions()
  const display = useDisplaySettings()
  const recap = focused ? state.data : undefined
  const { cardRef, shown, sharing, share } = useCardSharing(recap ? cardContentOf(recap, options, display) : null)
  const blank = recap && isBlank(recap)

  const footer = (
    <Row wrap style={styles.footer}>
      <View style={styles.theme}>
        <ChoiceBar
          label="Card theme"
          names={THEME_NAMES}
          value={options.theme}
          disabled={sharing}
          onChange={theme => useCardOptions.setState({ theme })}
        />
      </View>
      <PillButton
        grow
        primary
        label="Share"
        icon="export-variant"
        disabled={!shown || sharing || state.status !== 'ready'}
        onPress={share}
      />
    </Row>
  )
  return (
    <Page footer={footer} hint={refreshHint(state)}>
      <ScrollBody persistentScrollbar contentContainerStyle={styles.body}>
        <CompactPeriodPicker period={period} onChange={changePeriod} />
        {recap && <RecapNotices brief recap={recap} />}
        {blank && <EndedPeriodLink recap={recap} />}
        <PreviewArea content={shown} cardRef={cardRef}>
          {recap ? <NoCardHint recap={recap} /> : focused && <PendingRead state={state} />}
        </PreviewArea>
        <CardSwitches recap={blank ? undefined : state.data} locked={sharing} />
      </ScrollBody>
    </Page>
  )
}
