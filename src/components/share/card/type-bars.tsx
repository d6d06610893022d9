import clamp from 'lodash/clamp'
import { View } from 'react-native'

import { LevelBar } from '@/components/ui/level-bar'

import { px, useCardColors } from './card-context'
import { CardDelta } from './card-delta'
import { CardRow } from './card-row'
import { CardText } from './card-text'
import { FINE_TEXT, textWidth } from './text-fit'

import type { CardTypeRow } from '@/report/card-content'
import type { ReactElement } from 'react'

/** Room for the percentage alone, which keeps a row to two numbers. */
const DELTA_WIDTH = 190

export function TypeBars({ rows, height }: { rows: CardTypeRow[], height: number }): ReactElement {
  const colors = useCardColors()
  const pitch = height / rows.length
  const size = Math.round(clamp(pitch * 0.36, FINE_TEXT, 44))
  const thickness = Math.round(clamp(pitch * 0.3 - 8, 12, 36))
  const valueWidth = Math.max(...rows.map(row => textWidth(row.value, size)))

  return (
    <View style={{ flex: 1, justifyContent: 'center', gap: px(thickness) }}>
      {rows.map(row => (
        <View key={row.label} style={{ gap: px(Math.round(thickness * 0.4)) }}>
          <CardRow spread>
            <CardText size={size} tone="ink">{row.label}</CardText>
            <CardRow gap={12}>
              <CardDelta delta={row.delta} width={DELTA_WIDTH} />
              <CardRow style={{ width: px(valueWidth), justifyContent: 'flex-end' }}>
                <CardText bold size={size} tone="ink">{row.value}</CardText>
              </CardRow>
            </CardRow>
          </CardRow>
          <LevelBar length={row.share} height={px(thickness)} color={colors.bar} track={colors.inset} />
        </View>
      ))}
    </View>
  )
}
