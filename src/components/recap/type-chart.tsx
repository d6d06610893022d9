import { PanelSection } from '@/components/ui/panel-section'
import { useListedType } from '@/components/workouts/use-listed-workouts'
import { typeFigureOf } from '@/report/figures'
import { useUnits } from '@/stores/settings'

import { TypeRow } from './type-row'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

export function TypeChart({ recap }: { recap: RecapResult }): ReactElement {
  const units = useUnits()
  const listed = useListedType(recap)
  const longest = recap.byType[0].durationSec || 1

  return (
    <PanelSection role="group" aria-label="Time by type" caption="Time by type · tap one to filter the list">
      {recap.byType.map(({ activityType, durationSec }, place) => (
        // eslint-disable-next-line react/no-array-index-key -- A step refills the rows, which is quicker than rebuilding them.
        <TypeRow key={place} type={activityType} time={typeFigureOf(recap, [activityType], 'durationSec', units)} length={durationSec / longest} listed={listed} period={recap.period} />
      ))}
    </PanelSection>
  )
}
