import { useState } from 'react'
import { View } from 'react-native'

import { drawBars } from '@/components/charts/draw-bars'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { periodKey } from '@/core/periods'
import { useUnits } from '@/hooks/use-units'
import { barChartOf, readBar } from '@/report/bar-chart'
import { FIGURE_KINDS } from '@/report/figures'
import { chartedKeys } from '@/report/sections'
import { TEXT_LOOKS } from '@/theme/fonts'
import { GAP } from '@/theme/metrics'

import { ChartInspector } from './chart-inspector'
import { PanelSection } from './panel-section'

import type { SectionProps } from './section-panel'
import type { ReactElement } from 'react'

/** Bars for one of the section's figures, with a choice where several were recorded. */
export function DailyChart({ recap, section, onOpen }: SectionProps): ReactElement {
  const units = useUnits()
  const keys = chartedKeys(recap, section)
  const [wanted, setWanted] = useState<string>()
  const key = keys.find(charted => charted === wanted) ?? keys[0]
  const chart = barChartOf(recap, key, units)
  return (
    <PanelSection>
      <ChartInspector
        periodKey={periodKey(recap.period)}
        caption={chart.caption}
        slots={chart.bars}
        height={() => chart.kind === 'day' ? 88 : 132}
        draw={box => drawBars(chart, { box, textSize: TEXT_LOOKS.fine.fontSize, labels: 'datesAndAxis' })}
        read={index => readBar(chart, index, units)}
        onOpen={onOpen}
      />
      {keys.length > 1 && (
        <View style={{ marginTop: GAP.m }}>
          <ChoiceBar<string> label="Charted figure" names={Object.fromEntries(keys.map(charted => [charted, FIGURE_KINDS[charted].daily.label]))} value={key} onChange={setWanted} />
        </View>
      )}
    </PanelSection>
  )
}
