import { Page } from '@/components/ui/page'
import { Panel } from '@/components/ui/panel'
import { ScrollBody } from '@/components/ui/scroll-body'

import { PrivacyText } from './privacy-text'

import type { ReactElement } from 'react'

/** Where the privacy link in Health Connect leads, before onboarding too. */
export function PrivacyScreen(): ReactElement {
  return (
    <Page back title="Privacy">
      <ScrollBody>
        <Panel><PrivacyText /></Panel>
      </ScrollBody>
    </Page>
  )
}
