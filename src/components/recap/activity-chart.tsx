import { View } from 'react-native'

import { DayBars } from '@/components/ui/day-bars'
import { Divided } from '@/components/ui/divided'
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
    <Divided caption={chart.caption}>
      <View style={{ height: 148, marginTop: GAP.s }}>
        <DayBars chart={chart} colors={colors} lineHeight={TEXT_LOOKS.fine.lineHeight} renderLabel={axisLabel} />
      </View>
    </Divided>
  )
}
