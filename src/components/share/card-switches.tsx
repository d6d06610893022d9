import { Panel } from '@/components/ui/panel'
import { SwitchRow } from '@/components/ui/switch-row'
import { schemeStyles } from '@/hooks/use-colors'
import { useSingleColumn } from '@/hooks/use-text-scale'
import { SECTIONS } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { GAP } from '@/theme/metrics'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const SWITCHES = [...SECTIONS, { title: 'Comparison', option: 'showComparison', hasData: () => true } as const]

const useStyles = schemeStyles(() => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0, paddingHorizontal: GAP.xs },
  half: { width: '50%', flexGrow: 1, paddingHorizontal: GAP.s },
  whole: { width: '100%', paddingHorizontal: GAP.s },
}))

export function CardSwitches({ recap, locked }: { recap?: RecapResult, locked: boolean }): ReactElement {
  const styles = useStyles()
  const options = useCardOptions()
  const width = useSingleColumn() ? styles.whole : styles.half
  return (
    <Panel style={styles.panel}>
      {SWITCHES.map(({ title, option, hasData }) => (
        <SwitchRow
          key={option}
          compact
          label={title}
          detail={recap && !hasData(recap) ? 'No data' : undefined}
          on={options[option]}
          disabled={locked}
          onChange={on => useCardOptions.setState({ [option]: on })}
          style={width}
        />
      ))}
    </Panel>
  )
}
