import { SwitchRow } from '@/components/ui/switch-row'
import { useColors } from '@/hooks/use-colors'
import { suppliesText } from '@/report/source-text'
import { setExcluded, useExclusions } from '@/stores/exclusions'
import { CORNER, GAP } from '@/theme/metrics'

import type { SeenSource } from '@/core/types'
import type { ReactElement } from 'react'

export function SourceSwitch({ source, name }: { source: SeenSource, name: string }): ReactElement {
  const colors = useColors()
  const excluded = useExclusions(({ sources }) => sources.some(({ id }) => id === source.id))
  return (
    <SwitchRow
      label={name}
      detail={suppliesText(source)}
      on={!excluded}
      onChange={on => setExcluded(source, !on)}
      style={{ minHeight: 56, marginTop: GAP.s, paddingHorizontal: GAP.l, borderRadius: CORNER.panel, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }}
    />
  )
}
