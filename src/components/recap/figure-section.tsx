import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { figureOf } from '@/core/figures'
import { emptyLineOf, SECTION_FIGURES, SECTION_TITLES } from '@/core/sections'
import { useCramped } from '@/hooks/use-cramped'
import { useUnits } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import { FigureTile } from './figure-tile'

import type { GlyphName } from '@/components/ui/glyph'
import type { FigureSectionId } from '@/core/sections'
import type { RecapResult } from '@/core/types'
import type { ReactElement, ReactNode } from 'react'

const GLYPHS: Record<FigureSectionId, GlyphName> = { workouts: 'lightning-bolt', daily: 'shoe-print', sleep: 'weather-night' }

interface FigureSectionProps {
  recap: RecapResult
  section: FigureSectionId
  /** Shown under the figures, unless the section is empty. */
  children?: ReactNode
}

export function FigureSection({ recap, section, children }: FigureSectionProps): ReactElement {
  const units = useUnits()
  const cramped = useCramped()
  const emptyLine = emptyLineOf(recap, section)

  return (
    <Panel title={SECTION_TITLES[section]} glyph={GLYPHS[section]}>
      {emptyLine && <Label look="small" tone="muted">{emptyLine}</Label>}
      <Row wrap spread gap={0} style={{ rowGap: GAP.l, alignItems: 'stretch' }}>
        {SECTION_FIGURES[section].map(key => <FigureTile key={key} testID={key} figure={figureOf(recap, key, units)} wide={cramped} />)}
      </Row>
      {emptyLine === null && children}
    </Panel>
  )
}
