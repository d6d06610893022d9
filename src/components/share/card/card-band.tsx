import { View } from 'react-native'

import { BandBackdrop } from './band-backdrop'
import { CardAmount } from './card-amount'
import { px, useCardColors } from './card-context'
import { CardDelta } from './card-delta'
import { BLOCK_PADDING, CARD_MARGIN, INNER_WIDTH } from './card-layout'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { HeroNumber } from './hero-number'

import type { CardLayout } from './card-layout'
import type { CardContent } from '@/report/card-content'
import type { ReactElement } from 'react'

const TOP = 48
const BOTTOM = 40
const TITLE_HEIGHT = 64
const FIGURES_HEIGHT = 112
const COLUMN_GAP = 20

/** The coloured top of the card: the period, the hero number and its supporting figures. */
export function CardBand({ content, layout }: { content: CardContent, layout: CardLayout }): ReactElement {
  const colors = useCardColors()
  const [hero] = content.sections
  const heroHeight = layout.bandHeight - TOP - TITLE_HEIGHT - BOTTOM - (layout.bandFigures ? FIGURES_HEIGHT : 0)
  const columns = Math.max(hero.supporting.length, 2)
  const columnWidth = (INNER_WIDTH - (columns - 1) * COLUMN_GAP) / columns

  return (
    <View testID="card-band" style={{ height: px(layout.bandHeight), overflow: 'hidden', borderBottomLeftRadius: px(56), borderBottomRightRadius: px(56) }}>
      <BandBackdrop height={layout.bandHeight} />
      <View style={{ paddingTop: px(TOP), paddingHorizontal: px(CARD_MARGIN + BLOCK_PADDING) }}>
        <CardRow spread style={{ height: px(TITLE_HEIGHT), alignItems: 'center' }}>
          <CardText bold size={52} tone="onBand">{content.title}</CardText>
          {content.inProgress && (
            <View style={{ paddingHorizontal: px(22), paddingVertical: px(6), borderRadius: px(40), borderWidth: px(2), borderColor: colors.onBandMuted }}>
              <CardText tone="onBand">in progress</CardText>
            </View>
          )}
        </CardRow>
        <View style={{ height: px(heroHeight), justifyContent: 'center', paddingTop: px(20) }}>
          {hero.lead
            ? <HeroNumber figure={{ ...hero.lead, label: hero.emptyLine ?? hero.lead.label }} height={heroHeight} />
            : <CardText bold lines={3} size={heroHeight > 440 ? 104 : 68} tone="onBand">{hero.emptyLine}</CardText>}
        </View>
        {layout.bandFigures && (
          <CardRow gap={COLUMN_GAP} style={{ alignItems: 'flex-start' }}>
            {hero.supporting.map(({ label, brief, delta }) => (
              <View key={label} style={{ width: px(columnWidth), alignItems: 'flex-start' }}>
                <CardAmount onBand amount={brief} size={58} width={columnWidth} />
                <CardDelta onBand delta={delta} width={columnWidth} />
              </View>
            ))}
          </CardRow>
        )}
      </View>
    </View>
  )
}
