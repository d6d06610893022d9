import { Panel } from '@/components/ui/panel'
import { SwitchRow } from '@/components/ui/switch-row'
import { CARD_SWITCHES } from '@/core/card-content'
import { SECTION_TITLES } from '@/core/sections'
import { useCramped } from '@/hooks/use-cramped'
import { useCardOptions } from '@/stores/card-options'
import { GAP } from '@/theme/metrics'

import type { SectionId } from '@/core/sections'
import type { ReactElement } from 'react'

export function SectionSwitches({ locked }: { locked: boolean }): ReactElement {
  const options = useCardOptions()
  const cramped = useCramped()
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
          style={{ width: cramped ? '100%' : '50%', paddingHorizontal: GAP.s }}
        />
      ))}
    </Panel>
  )
}
