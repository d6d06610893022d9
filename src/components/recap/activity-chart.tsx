import { View } from 'react-native'

import { DayBars } from '@/components/ui/day-bars'
import { Label } from '@/components/ui/label'
import { PanelSection } from '@/components/ui/panel-section'
import { useColors } from '@/hooks/use-colors'
import { dayChartOf, leadingActivity } from '@/report/day-chart'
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
    <PanelSection caption={chart.caption}>
      <View style={{ height: 148, marginTop: GAP.s }}>
        <DayBars chart={chart} colors={colors} lineHeight={TEXT_LOOKS.fine.lineHeight} renderLabel={axisLabel} />
      </View>
    </PanelSection>
  )
}
