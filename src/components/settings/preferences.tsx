import Constants from 'expo-constants'
import { View } from 'react-native'

import { ChoiceBar } from '@/components/ui/choice-bar'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { useSettings } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import { PrivacyText } from './privacy-text'
import { ResetNotes } from './reset-notes'

import type { ReactElement } from 'react'

/** Everything in Settings below the sources. */
export function Preferences(): ReactElement {
  const settings = useSettings()
  return (
    <View style={{ gap: GAP.m, paddingTop: GAP.m }}>
      <Panel title="Week starts on" icon="calendar-blank-outline">
        <ChoiceBar label="Week start" names={{ mon: 'Monday', sun: 'Sunday' }} value={settings.weekStart} onChange={weekStart => useSettings.setState({ weekStart })} />
        <Label look="small" tone="muted">Week notes belong to the start day they were written under. They return when you switch back.</Label>
      </Panel>
      <Panel title="Units" icon="ruler">
        <ChoiceBar label="Distance unit" names={{ km: 'km', mi: 'mi' }} value={settings.distanceUnit} onChange={distanceUnit => useSettings.setState({ distanceUnit })} />
        <ChoiceBar label="Energy unit" names={{ kcal: 'kcal', kJ: 'kJ' }} value={settings.energyUnit} onChange={energyUnit => useSettings.setState({ energyUnit })} />
      </Panel>
      <ResetNotes />
      <Panel title="About" icon="information-outline">
        <Label look="smallStrong">{`Workout Recap ${Constants.expoConfig?.version}`}</Label>
        <PrivacyText />
      </Panel>
    </View>
  )
}
