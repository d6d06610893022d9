import { LinkRow } from '@/components/ui/link-row'
import { Panel } from '@/components/ui/panel'
import { useBlankCause } from '@/hooks/queries/use-blank-cause'
import { usePeriodContext } from '@/hooks/use-period-context'
import { endedPeriodLink } from '@/report/ended-period'
import { isBlank } from '@/report/sections'

import type { SectionProps } from './section-props'
import type { ReactElement } from 'react'

/** It needs no read of its own: a blank recap's notices ask for the same sources. */
export function EndedPeriodLink({ recap, onOpen }: Omit<SectionProps, 'section'>): ReactElement | null {
  const link = endedPeriodLink(usePeriodContext())
  const cause = useBlankCause(recap)
  const storeHasData = cause === null || cause === 'quietPeriod' || !isBlank(recap.previous)
  if (!link || !storeHasData)
    return null
  return (
    <Panel ofRows>
      <LinkRow icon="history" label={link.label} onPress={() => onOpen(link.kind, link.date)} />
    </Panel>
  )
}
