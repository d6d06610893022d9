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

interface CardSwitchesProps {
  recap?: RecapResult
  locked: boolean
}

function CardSwitch({ entry, recap, locked }: CardSwitchesProps & { entry: typeof SWITCHES[number] }): ReactElement {
  const styles = useStyles()
  return (
    <SwitchRow
      compact
      label={entry.title}
      detail={recap && !entry.hasData(recap) ? 'No data' : undefined}
      on={useCardOptions(options => options[entry.option])}
      disabled={locked}
      onChange={on => useCardOptions.setState({ [entry.option]: on })}
      style={useSingleColumn() ? styles.whole : styles.half}
    />
  )
}

export function CardSwitches(props: CardSwitchesProps): ReactElement {
  return (
    <Panel style={useStyles().panel}>
      {SWITCHES.map(entry => <CardSwitch key={entry.option} entry={entry} {...props} />)}
    </Panel>
  )
}
