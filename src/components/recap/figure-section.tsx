import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { useSingleColumn } from '@/hooks/use-single-column'
import { figureOf } from '@/report/figures'
import { emptyLineOf, SECTION_FIGURES, SECTION_TITLES } from '@/report/sections'
import { useUnits } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import { FigureTile } from './figure-tile'

import type { IconName } from '@/components/ui/icon'
import type { RecapResult } from '@/core/types'
import type { FigureSectionId } from '@/report/sections'
import type { ReactElement, ReactNode } from 'react'

const ICONS: Record<FigureSectionId, IconName> = { workouts: 'lightning-bolt', daily: 'shoe-print', sleep: 'weather-night' }

interface FigureSectionProps {
  recap: RecapResult
  section: FigureSectionId
  /** Shown under the figures, unless the section is empty. */
  children?: ReactNode
}

export function FigureSection({ recap, section, children }: FigureSectionProps): ReactElement {
  const units = useUnits()
  const singleColumn = useSingleColumn()
  const emptyLine = emptyLineOf(recap, section)

  return (
    <Panel title={SECTION_TITLES[section]} icon={ICONS[section]}>
      {emptyLine && <Label look="small" tone="muted">{emptyLine}</Label>}
      <Row wrap spread gap={0} style={{ rowGap: GAP.l, alignItems: 'stretch' }}>
        {SECTION_FIGURES[section].map(key => <FigureTile key={key} testID={key} figure={figureOf(recap, key, units)} wide={singleColumn} />)}
      </Row>
      {emptyLine === null && children}
    </Panel>
  )
}
