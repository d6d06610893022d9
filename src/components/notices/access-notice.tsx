import noop from 'lodash/noop'
import { useState } from 'react'

import { Notice } from '@/components/ui/notice'
import { platformStore } from '@/health/platform-store'
import { withFailureLog } from '@/lib/failure-log'
import { renewMoment } from '@/stores/moment'
import { showError } from '@/stores/toast'

import type { NoticeProps } from '@/components/ui/notice'
import type { HealthAccess } from '@/core/types'
import type { ReactElement } from 'react'

interface AccessNoticeProps extends Pick<NoticeProps, 'title' | 'text' | 'brief'> {
  access: HealthAccess
}

/**
 * Offers the system's prompt first, and the settings if the notice is still there afterwards.
 * It never opens the settings by itself: a prompt that Android no longer shows ends just like one that the user
 * has left by its privacy link, and the settings would cover the policy.
 */
export function AccessNotice({ title, text, brief, access }: AccessNoticeProps): ReactElement {
  const [hasAsked, setHasAsked] = useState(false)

  async function ask(): Promise<void> {
    await platformStore.reader.requestRead().catch(noop)
    setHasAsked(true)
    renewMoment()
  }

  /** The app reads everything again on return from the settings, so the notice clears by itself. */
  async function openSettings(): Promise<void> {
    await withFailureLog('openAccessSettings', platformStore.openAccessSettings(access))
      .catch(() => showError('Couldn’t open the settings from here.'))
  }

  const notice = { title, text, brief, icon: 'lock-outline', onAction: openSettings } as const
  if (access.store !== 'available')
    return <Notice {...notice} action="Get Health Connect" />
  if (platformStore.canAskAgain && !hasAsked)
    return <Notice {...notice} action="Allow access" onAction={ask} />
  return <Notice {...notice} text={`${text} ${platformStore.accessDirections}`} action="Open Health settings" />
}
