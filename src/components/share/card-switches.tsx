import { useState } from 'react'

import { Panel } from '@/components/ui/panel'
import { SwitchRow } from '@/components/ui/switch-row'
import { useTextScale } from '@/hooks/use-text-scale'
import { SECTIONS } from '@/report/sections'
import { useCardOptions } from '@/stores/card-options'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const SWITCHES = [...SECTIONS, { title: 'Comparison', option: 'showComparison', hasData: () => true } as const]

const PADDING = 6
/** Of the labels' longest word, at the default text size. */
const LONGEST_WORD_WIDTH = 81

const useStyles = schemeStyles(() => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0, paddingHorizontal: PADDING },
  half: { width: '50%', flexGrow: 1, paddingHorizontal: PADDING },
}))

interface CardSwitchesProps {
  /** Left out where the screen says why there is nothing at all. */
  recap?: RecapResult
  locked: boolean
}

function CardSwitch({ entry, recap, locked }: CardSwitchesProps & { entry: typeof SWITCHES[number] }): ReactElement {
  const styles = useStyles()
  // A switch is from 40 to 65 points wide, by platform. Where a word would break beside it, each takes a whole row.
  const [switchWidth, setSwitchWidth] = useState(0)
  const minWidth = LONGEST_WORD_WIDTH * Math.min(useTextScale(), 2) + GAP.xs + switchWidth + 2 * PADDING
  return (
    <SwitchRow
      compact
      label={entry.title}
      detail={recap && !entry.hasData(recap) ? 'No data' : undefined}
      on={useCardOptions(options => options[entry.option])}
      disabled={locked}
      onChange={on => useCardOptions.setState({ [entry.option]: on })}
      onSwitchLayout={event => setSwitchWidth(event.nativeEvent.layout.width)}
      style={[styles.half, { minWidth }]}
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
