import differenceBy from 'lodash/differenceBy'

import { LinkRow } from '@/components/ui/link-row'
import { Panel } from '@/components/ui/panel'
import { isAllRefused } from '@/core/figure-status'
import { useSources } from '@/hooks/queries/use-sources'
import { usePeriodContext } from '@/hooks/use-period-context'
import { endedPeriodLink } from '@/report/ended-period'
import { isBlank } from '@/report/sections'
import { useExclusions } from '@/stores/exclusions'
import { openPeriod } from '@/stores/selection'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

/** It needs no read of its own: a blank recap's notices ask for the same sources. */
export function EndedPeriodLink({ recap }: { recap: RecapResult }): ReactElement | null {
  const link = endedPeriodLink(usePeriodContext())
  const sources = useSources({ enabled: isBlank(recap) && !isAllRefused(recap.access) }).data
  const included = differenceBy(sources, useExclusions(exclusions => exclusions.sources), 'id')
  const storeHasData = !isBlank(recap) || !isBlank(recap.previous) || included.length > 0
  if (!link || !recap.period.inProgress || !storeHasData)
    return null
  return (
    <Panel ofRows>
      <LinkRow icon="history" label={link.label} onPress={() => openPeriod(link.kind, link.date)} />
    </Panel>
  )
}
