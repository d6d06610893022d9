import Constants from 'expo-constants'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { ChoiceBar } from '@/components/ui/choice-bar'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { changeWeekStart } from '@/stores/selection'
import { useSettings } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import { DISCLAIMER } from './privacy-statement'
import { ResetNotes } from './reset-notes'

import type { ChoiceBarProps } from '@/components/ui/choice-bar'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  bar: { minWidth: 160 },
})

function ChoiceRow<Value extends string>(props: ChoiceBarProps<Value>): ReactElement {
  return (
    <Row wrap>
      <Label look="strong" style={styles.name}>{props.label}</Label>
      <View style={styles.bar}><ChoiceBar {...props} /></View>
    </Row>
  )
}

/** Everything in Settings but the sources. */
export function Preferences(): ReactElement {
  const settings = useSettings()
  return (
    <>
      <Panel style={{ gap: GAP.s }}>
        <ChoiceRow label="Week start" names={{ mon: 'Monday', sun: 'Sunday' }} value={settings.weekStart} onChange={changeWeekStart} />
        <ChoiceRow label="Distance" names={{ km: 'km', mi: 'mi' }} value={settings.distanceUnit} onChange={distanceUnit => useSettings.setState({ distanceUnit })} />
        <ChoiceRow label="Energy" names={{ kcal: 'kcal', kJ: 'kJ' }} value={settings.energyUnit} onChange={energyUnit => useSettings.setState({ energyUnit })} />
        <ResetNotes />
      </Panel>
      <Panel title="About" icon="information-outline">
        <Label look="small" tone="muted">{`Version ${Constants.expoConfig?.version}. ${DISCLAIMER}`}</Label>
        <PillButton label="Privacy" onPress={() => router.push('/privacy')} />
      </Panel>
    </>
  )
}
