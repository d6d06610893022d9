import { Panel } from '@/components/ui/panel'
import { SwitchRow } from '@/components/ui/switch-row'
import { useSingleColumn } from '@/hooks/use-single-column'
import { SECTIONS } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { GAP } from '@/theme/metrics'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

export function SectionSwitches({ recap, locked }: { recap?: RecapResult, locked: boolean }): ReactElement {
  const options = useCardOptions()
  const singleColumn = useSingleColumn()
  return (
    <Panel style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: GAP.xs, paddingHorizontal: GAP.xs }}>
      {SECTIONS.map(({ title, option, emptyLine }) => (
        <SwitchRow
          key={option}
          compact
          label={title}
          detail={recap && emptyLine(recap) !== null ? 'No data' : undefined}
          on={options[option]}
          disabled={locked}
          onChange={on => useCardOptions.setState({ [option]: on })}
          style={{ width: singleColumn ? '100%' : '50%', paddingHorizontal: GAP.s }}
        />
      ))}
    </Panel>
  )
}
