import Constants from 'expo-constants'

import { goBack } from '@/components/shell/navigation'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { Panel } from '@/components/ui/panel'
import { ScrollBody } from '@/components/ui/scroll-body'

import { DISCLAIMER, PRIVACY_TEXT } from './privacy-statement'

import type { ReactElement } from 'react'

/** Where Settings and the privacy link in Health Connect lead, the link before onboarding too. */
export function PrivacyScreen(): ReactElement {
  return (
    <Page onBack={goBack} title="Privacy policy">
      <ScrollBody>
        <Panel title={`Workout Recap ${Constants.expoConfig?.version}`}>
          {PRIVACY_TEXT.map(paragraph => <Label key={paragraph} variant="small" tone="muted">{paragraph}</Label>)}
          <Label variant="smallStrong">{DISCLAIMER}</Label>
        </Panel>
      </ScrollBody>
    </Page>
  )
}
