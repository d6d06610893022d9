import { format } from 'date-fns/format'

import { FactRow } from '@/components/ui/fact-row'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { LinkRow } from '@/components/ui/link-row'
import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { Row } from '@/components/ui/row'
import { openWorkoutList } from '@/components/workouts/routes'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { figureOf, hasAmount } from '@/report/figures'
import { formatWithUnit } from '@/report/format/amounts'
import { formatClock } from '@/report/format/period-text'
import { emptyLineOf, isBlank, isUnused, remarksOf } from '@/report/sections'
import { SUBSET_IDS, subsetOf } from '@/report/workout-subsets'
import { useFilteredWorkouts } from '@/stores/type-filter'

import { DailyChart } from './daily-chart'
import { FigureGrid } from './figure-grid'
import { LatestWorkouts } from './latest-workouts'
import { TrainingChart } from './training-chart'
import { TypeBreakdown } from './type-breakdown'

import type { SectionProps } from './section-props'
import type { RecapResult } from '@/core/types'
import type { ReactElement, ReactNode } from 'react'

const SUBSET_ICONS = { merged: 'call-merge', timers: 'timer-alert-outline' } as const

/** The lines that count merged duplicates and timers left running. Each opens those workouts. */
function SubsetLinks({ recap }: { recap: RecapResult }): ReactNode {
  const filtered = useFilteredWorkouts(recap)
  return SUBSET_IDS.map((id) => {
    const { name, workouts } = subsetOf(filtered, id)
    const open = (): void => openWorkoutList(recap.period, id)
    return workouts.length > 0 && <LinkRow key={id} compact icon={SUBSET_ICONS[id]} label={name} onPress={open} />
  })
}

/** Each sleep of a day, so that a nap can be told from the night. A time on the day before has its weekday. */
function DaySleeps({ recap: { sleeps, period } }: { recap: RecapResult }): ReactElement[] {
  const display = useDisplaySettings()
  const clock = (time: number): string => (time < period.start ? format(time, 'EEE ') : '') + formatClock(time, display)
  return sleeps.map(({ start, end, asleepSec }) => (
    <FactRow
      key={start}
      name={`${clock(start)} – ${clock(end)}`}
      value={`${formatWithUnit(asleepSec, 'duration', display)} asleep`}
    />
  ))
}

function FiguresPanel(props: SectionProps): ReactElement {
  const { recap, section } = props
  const display = useDisplaySettings()
  const emptyLine = emptyLineOf(recap, section.id)
  const empty = emptyLine && <Label variant="small" tone="muted">{emptyLine}</Label>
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
      {!isUnused(recap, section) && <TypeBreakdown {...props} />}
      {recap.workoutCount > 0 && <LatestWorkouts recap={recap} />}
    </>
  )
}
