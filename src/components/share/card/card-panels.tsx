import { View } from 'react-native'

import { CardChart } from './card-chart'
import { px, useCardColors } from './card-context'
import { BLOCK_GAP, BLOCK_PADDING, CARD_MARGIN } from './card-layout'
import { Comparisons } from './comparisons'
import { Trend } from './trend'
import { TypeBars } from './type-bars'

import type { CardBlock } from './card-layout'
import type { CardSection } from '@/report/card-content'
import type { ReactElement } from 'react'

const BORDER = 2

function contentOf(kind: CardBlock['kind'], section: CardSection, height: number): ReactElement | null {
  switch (kind) {
    case 'comparisons': return <Comparisons figures={section.supporting} />
    case 'types': return <TypeBars rows={section.rows} height={height} />
    case 'chart': return section.chart && <CardChart captioned chart={section.chart} />
    default: return <Trend section={section} height={height} half={kind === 'pair'} />
  }
}

/** One row of the card under the band. */
export function CardPanels({ block: { kind, sections, height } }: { block: CardBlock }): ReactElement {
  const colors = useCardColors()
  return (
    <View style={{ height: px(height), marginTop: px(BLOCK_GAP), marginHorizontal: px(CARD_MARGIN), flexDirection: 'row', gap: px(BLOCK_GAP) }}>
      {sections.map(section => (
        <View
          key={section.id}
          testID={`card-panel-${section.id}`}
          style={{ flex: 1, padding: px(BLOCK_PADDING - BORDER), borderRadius: px(36), borderWidth: px(BORDER), borderColor: colors.line, backgroundColor: colors.panel }}
        >
          {contentOf(kind, section, height - 2 * BLOCK_PADDING)}
        </View>
      ))}
    </View>
  )
}
