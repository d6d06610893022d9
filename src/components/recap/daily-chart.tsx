import { useState } from 'react'

import { ChoiceBar } from '@/components/ui/choice-bar'
import { drawBars } from '@/drawing/bar-chart'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { barChartOf, barReadout, totalLine } from '@/report/charts/bar-chart'
import { FIGURE_KINDS } from '@/report/figures'
import { chartedKeys } from '@/report/sections'

import { ChartInspector } from './chart-inspector'

import type { SectionProps } from './section-props'
import type { ReactElement } from 'react'

/** Bars for one of the section's figures, with a choice where several have any. */
export function DailyChart({ recap, section, onOpen }: SectionProps): ReactElement | null {
  const display = useDisplaySettings()
  const [wanted, setWanted] = useState<string>()
  const charts = chartedKeys(recap, section).flatMap(key => barChartOf(recap, key, display) ?? [])
  const chart = charts.find(({ key }) => key === wanted) ?? charts.at(0)
  if (!chart)
    return null
  const names = Object.fromEntries(charts.map(({ key }) => [key, FIGURE_KINDS[key].daily.label]))
  return (
    <>
      <ChartInspector
        period={recap.period}
        summary={{ name: chart.caption, value: totalLine(chart, display) }}
        slots={chart.bars}
        height={() => chart.kind === 'day' ? 88 : 132}
        draw={frame => drawBars(chart, { ...frame, labels: 'axis' })}
        readoutAt={index => barReadout(chart, index, display)}
        onOpen={onOpen}
      />
      {charts.length > 1 && (
        <ChoiceBar<string> label="Charted figure" names={names} value={chart.key} onChange={setWanted} />
      )}
    </>
  )
}
