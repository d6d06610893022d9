import { Notice } from '@/components/ui/notice'
import { Page } from '@/components/ui/page'
import { ScrollBody } from '@/components/ui/scroll-body'

import type { NoticeProps } from '@/components/ui/notice'
import type { ReactElement } from 'react'

/** Stands in for a screen that cannot be shown. */
export function FaultPage(props: NoticeProps): ReactElement {
  return (
    <Page outsideTabs>
      <ScrollBody><Notice icon="alert-circle-outline" {...props} /></ScrollBody>
    </Page>
  )
}
