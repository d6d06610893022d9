import { View } from 'react-native'

import { CARD_SIZE } from '@/theme/card-size'
import { SCHEME_COLORS } from '@/theme/palette'

import { CardBand } from './card-band'
import { CardColorsContext, px } from './card-context'
import { BLOCK_PADDING, CARD_MARGIN, layOutCard } from './card-layout'
import { CardPanels } from './card-panels'
import { CardRow } from './card-row'
import { CardText } from './card-text'

import type { CardContent } from '@/report/card-content'
import type { ReactElement, Ref } from 'react'

/** The view that is previewed and captured. It reads no store: `content` is all that it can show. */
export function RecapCard({ content, ref }: { content: CardContent, ref: Ref<View> }): ReactElement {
  const colors = SCHEME_COLORS[content.theme]
  const layout = layOutCard(content)
  return (
    <CardColorsContext value={colors}>
      <View ref={ref} collapsable={false} testID="card" style={{ width: px(CARD_SIZE.width), height: px(CARD_SIZE.height), backgroundColor: colors.page }}>
        <CardBand content={content} layout={layout} />
        {layout.blocks.map(block => <CardPanels key={block.sections[0].id} block={block} />)}
        <CardRow spread style={{ flex: 1, alignItems: 'center', paddingHorizontal: px(CARD_MARGIN + BLOCK_PADDING) }}>
          <CardText>{content.footnote}</CardText>
          <CardText bold>Workout Recap</CardText>
        </CardRow>
      </View>
    </CardColorsContext>
  )
}
