import { AnnouncedLabel } from '@/components/ui/announced-label'
import { isAllRefused } from '@/core/figure-status'
import { historyLine } from '@/report/format/period-text'
import { isBlank } from '@/report/sections'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

function blankReason(recap: RecapResult): string {
  if (recap.access.refused.length > 0)
    return isAllRefused(recap.access) ? 'Health data cannot be read' : 'Some access is off'
  return historyLine(recap, recap.window) ?? `Nothing was found for this ${recap.period.kind}`
}

export function NoCardHint({ recap }: { recap: RecapResult }): ReactElement {
  const hint = isBlank(recap)
    ? `${blankReason(recap)}, so there is no card to share.`
    : 'Turn on at least one section that has data to share a card.'
  return <AnnouncedLabel role="status" tone="muted" centered maxScale={1.5}>{hint}</AnnouncedLabel>
}
