import { SwitchRow } from '@/components/ui/switch-row'
import { schemeStyles } from '@/hooks/use-colors'
import { suppliesText } from '@/report/format/source-text'
import { setExcluded, useExclusions } from '@/stores/exclusions'
import { GAP } from '@/theme/metrics'
import { outlined } from '@/theme/outlined'

import type { ListedSource } from './use-source-rows'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  // Tall enough for two lines of detail, so that it does not grow when they arrive.
  row: { ...outlined(colors), minHeight: 62, marginTop: GAP.s, paddingHorizontal: GAP.l },
}))

export function SourceSwitch({ source, name }: { source: ListedSource, name: string }): ReactElement {
  const excluded = useExclusions(({ sources }) => sources.some(({ id }) => id === source.id))
  return (
    <SwitchRow
      label={name}
      detail={suppliesText(source.supplies)}
      on={!excluded}
      onChange={on => setExcluded(source, !on)}
      style={useStyles().row}
    />
  )
}
