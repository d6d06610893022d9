import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { useUnits } from '@/hooks/use-units'
import { figureOf } from '@/report/figures'

import { DailyChart } from './daily-chart'
import { FigureGrid } from './figure-grid'
import { LatestWorkouts } from './latest-workouts'
import { TrainingChart } from './training-chart'
import { TypeChart } from './type-chart'

import type { OpenPeriod } from './chart-inspector'
import type { RecapResult } from '@/core/types'
import type { Section } from '@/report/sections'
import type { ReactElement } from 'react'

export interface SectionProps {
  recap: RecapResult
  section: Section
  onOpen: OpenPeriod
}

function FiguresPanel({ recap, section, onOpen }: SectionProps): ReactElement {
  const units = useUnits()
  const emptyLine = section.emptyLine(recap)
  const Chart = section.chart === 'calendar' ? TrainingChart : DailyChart
  return (
    <Panel title={section.title} icon={section.icon}>
      {emptyLine && <Label look="small" tone="muted">{emptyLine}</Label>}
      <FigureGrid figures={section.figures.map(key => figureOf(recap, key, units))} />
      <Remarks lines={section.remarks?.(recap) ?? []} />
      {emptyLine === null && <Chart recap={recap} section={section} onOpen={onOpen} />}
    </Panel>
  )
}

export function SectionPanel(props: SectionProps): ReactElement {
  const { recap, section } = props
  if (section.chart !== 'mix')
    return <FiguresPanel {...props} />
  return (
    <>
      <TypeChart {...props} />
      {recap.workoutCount > 0 && <LatestWorkouts recap={recap} />}
    </>
  )
}
