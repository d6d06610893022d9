import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { Row } from '@/components/ui/row'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { figureOf, hasAmount } from '@/report/figures'
import { emptyLineOf, isBlank, isUnused, remarksOf } from '@/report/sections'

import { DailyChart } from './daily-chart'
import { DaySleeps } from './day-sleeps'
import { FigureGrid } from './figure-grid'
import { LatestWorkouts } from './latest-workouts'
import { SubsetLinks } from './subset-links'
import { TrainingChart } from './training-chart'
import { TypeChart } from './type-chart'

import type { SectionProps } from './section-props'
import type { ReactElement } from 'react'

function FiguresPanel(props: SectionProps): ReactElement {
  const { recap, section } = props
  const display = useDisplaySettings()
  const emptyLine = emptyLineOf(recap, section.id)
  const empty = emptyLine && <Label look="small" tone="muted">{emptyLine}</Label>
  const unused = isUnused(recap, section)
  // Zeros and dashes would only stand between the user and the sections that have something.
  if (unused && !isBlank(recap)) {
    return (
      <Panel role="region" aria-label={section.title}>
        <Row><Icon name={section.icon} size={20} tone="muted" />{empty}</Row>
      </Panel>
    )
  }
  const figures = section.figures.map(key => figureOf(recap, key, display))
  return (
    <Panel title={section.title} icon={section.icon}>
      {empty}
      <FigureGrid figures={figures.filter(figure => unused || hasAmount(figure) || figure.refused)} />
      {section.id === 'sleep' && recap.period.kind === 'day' && <DaySleeps recap={recap} />}
      <Remarks lines={remarksOf(recap, section, display)} />
      {section.id === 'workouts' ? <TrainingChart {...props} /> : <DailyChart {...props} />}
      {section.id === 'workouts' && <SubsetLinks recap={recap} />}
    </Panel>
  )
}

export function SectionPanel(props: SectionProps): ReactElement | null {
  const { recap, section } = props
  if (section.id !== 'types')
    return <FiguresPanel {...props} />
  return (
    <>
      {!isUnused(recap, section) && <TypeChart {...props} />}
      {recap.workoutCount > 0 && <LatestWorkouts recap={recap} />}
    </>
  )
}
