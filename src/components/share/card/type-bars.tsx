import clamp from 'lodash/clamp'
import { View } from 'react-native'

import { LevelBar } from '@/components/ui/level-bar'

import { px, useCardColors } from './card-context'
import { CardDelta } from './card-delta'
import { INNER_WIDTH } from './card-layout'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { FINE_TEXT, textWidth } from './text-fit'

import type { CardTypeRow } from '@/core/card-content'
import type { ReactElement } from 'react'

export function TypeBars({ rows, height }: { rows: CardTypeRow[], height: number }): ReactElement {
  const colors = useCardColors()
  const pitch = height / rows.length
  const size = Math.round(clamp(pitch * 0.36, FINE_TEXT, 44))
  const thickness = Math.round(clamp(pitch * 0.3 - 8, 12, 36))
  // One width for every delta, so that all are written in the same form where they can be.
  const deltaWidth = Math.min(...rows.map(row => INNER_WIDTH - textWidth(row.label + row.value, size) - 48))

  return (
    <View style={{ flex: 1, justifyContent: 'center', gap: px(thickness) }}>
      {rows.map(row => (
        <View key={row.label} style={{ gap: px(Math.round(thickness * 0.4)) }}>
          <CardRow spread>
            <CardText size={size} tone="ink">{row.label}</CardText>
            <CardRow gap={24}>
              <CardDelta delta={row.delta} width={deltaWidth} />
              <CardText bold size={size} tone="ink">{row.value}</CardText>
            </CardRow>
          </CardRow>
          <LevelBar length={row.length} height={px(thickness)} color={colors.bar} track={colors.inset} />
        </View>
      ))}
    </View>
  )
}
