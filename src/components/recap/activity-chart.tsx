import { View } from 'react-native'

import { DayBars } from '@/components/ui/day-bars'
import { Label } from '@/components/ui/label'
import { dayChartOf, leadingActivity } from '@/core/day-chart'
import { useColors } from '@/hooks/use-colors'
import { useUnits } from '@/stores/settings'
import { TEXT_LOOKS } from '@/theme/fonts'
import { GAP } from '@/theme/metrics'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

function axisLabel(text: string): ReactElement {
  return <Label look="fine" tone="muted" maxScale={1}>{text}</Label>
}

export function ActivityChart({ recap }: { recap: RecapResult }): ReactElement {
  const colors = useColors()
  const chart = dayChartOf(recap, leadingActivity(recap), useUnits())
  return (
    <View style={{ gap: GAP.s, marginTop: GAP.xs, paddingTop: GAP.m, borderTopWidth: 1, borderColor: colors.line }}>
      <Label look="fine" tone="muted">{chart.caption}</Label>
      <View style={{ height: 148 }}>
        <DayBars chart={chart} colors={colors} lineHeight={TEXT_LOOKS.fine.lineHeight} renderLabel={axisLabel} />
      </View>
    </View>
  )
}
