import { View } from 'react-native'

import { LevelBar } from '@/components/ui/level-bar'
import { amountText } from '@/report/measures'

import { px, useCardColors } from './card-context'
import { CardRow } from './card-row'
import { CardStat } from './card-stat'
import { CardText } from './card-text'

import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'

/** Each figure beside two bars: this period and the one before. */
export function Comparisons({ figures }: { figures: Figure[] }): ReactElement {
  const colors = useCardColors()
  return (
    <View style={{ flex: 1, justifyContent: 'space-around' }}>
      {figures.map((figure) => {
        const { current, previous } = figure.raw
        const longest = Math.max(current ?? 0, previous ?? 0)
        return (
          <CardRow key={figure.label} gap={24} style={{ alignItems: 'center' }}>
            <CardStat figure={figure} size={68} width={400} />
            {previous !== null && (
              <View style={{ flex: 1, gap: px(10) }}>
                <LevelBar length={(current ?? 0) / longest} height={px(36)} color={colors.bar} track={colors.inset} />
                <LevelBar length={previous / longest} height={px(16)} color={colors.faint} track={colors.inset} />
                <CardText>{`was ${amountText(figure.previous)}`}</CardText>
              </View>
            )}
          </CardRow>
        )
      })}
    </View>
  )
}
