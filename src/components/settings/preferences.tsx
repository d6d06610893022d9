import { router } from 'expo-router'
import { View } from 'react-native'

import { ChoiceBar } from '@/components/ui/choice-bar'
import { Label } from '@/components/ui/label'
import { LinkRow } from '@/components/ui/link-row'
import { Panel } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { changeWeekStart } from '@/stores/selection'
import { useSettings } from '@/stores/settings'
import { schemeStyles } from '@/theme/scheme'

import { ResetNotes } from './reset-notes'

import type { ChoiceBarProps } from '@/components/ui/choice-bar'
import type { ReactElement } from 'react'

const NAMES = {
  weekStart: { mon: 'Monday', sun: 'Sunday' },
  distanceUnit: { km: 'km', mi: 'mi' },
  energyUnit: { kcal: 'kcal', kJ: 'kJ' },
}

const useStyles = schemeStyles(() => ({
  row: { paddingVertical: 2 },
  name: { flexGrow: 1 },
  bar: { minWidth: 152 },
}))

function ChoiceRow<Value extends string>(props: ChoiceBarProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <Row wrap style={styles.row}>
      <Label variant="strong" style={styles.name}>{props.label}</Label>
      <View style={styles.bar}><ChoiceBar {...props} /></View>
    </Row>
  )
}

/** Everything in Settings but the sources. It is short, so that the first of them is in view on any phone. */
export function Preferences(): ReactElement {
  const settings = useSettings()
  return (
    <Panel ofRows>
      <ChoiceRow label="Week start" names={NAMES.weekStart} value={settings.weekStart} onChange={changeWeekStart} />
      <ChoiceRow
        label="Distance"
        names={NAMES.distanceUnit}
        value={settings.distanceUnit}
        onChange={distanceUnit => useSettings.setState({ distanceUnit })}
      />
      <ChoiceRow
        label="Energy"
        names={NAMES.energyUnit}
        value={settings.energyUnit}
        onChange={energyUnit => useSettings.setState({ energyUnit })}
      />
      <ResetNotes />
      <LinkRow label="About and privacy" onPress={() => router.push('/privacy')} />
    </Panel>
  )
}
