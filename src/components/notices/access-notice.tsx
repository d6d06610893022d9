import { Notice } from '@/components/ui/notice'
import { platformStore } from '@/health/platform-store'
import { showToast } from '@/stores/toast'

import type { HealthAccess } from '@/core/types'
import type { ReactElement } from 'react'

interface AccessNoticeProps {
  title: string
  text: string
  access: HealthAccess
}

/** The app reads everything again on return from the settings, so the notice clears by itself. */
export function AccessNotice({ title, text, access }: AccessNoticeProps): ReactElement {
  const available = access.store === 'available'
  return (
    <Notice
      title={title}
      text={available ? `${text} ${platformStore.accessDirections}` : text}
      icon="lock-outline"
      action={available ? 'Open Health settings' : 'Get Health Connect'}
      onAction={() => platformStore.openAccessSettings(access).catch(() => showToast('Couldn’t open the settings from here.'))}
    />
  )
}
