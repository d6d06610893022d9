import { Panel } from '@/components/ui/panel'
import { SwitchRow } from '@/components/ui/switch-row'
import { useSingleColumn } from '@/hooks/use-single-column'
import { CARD_SWITCHES } from '@/report/card-content'
import { SECTION_TITLES } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { GAP } from '@/theme/metrics'

import type { SectionId } from '@/report/sections'
import type { ReactElement } from 'react'

export function SectionSwitches({ locked }: { locked: boolean }): ReactElement {
  const options = useCardOptions()
  const singleColumn = useSingleColumn()
  return (
    <Panel style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: GAP.xs, paddingHorizontal: GAP.xs }}>
      {Object.entries(CARD_SWITCHES).map(([section, option]) => (
        <SwitchRow
          key={option}
          compact
          label={SECTION_TITLES[section as SectionId]}
          on={options[option]}
          disabled={locked}
          onChange={on => useCardOptions.setState({ [option]: on })}
          style={{ width: singleColumn ? '100%' : '50%', paddingHorizontal: GAP.s }}
        />
      ))}
    </Panel>
  )
}
