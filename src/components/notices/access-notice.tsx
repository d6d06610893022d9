import isEqual from 'lodash/isEqual'

import { Notice } from '@/components/ui/notice'
import { platformStore } from '@/health/platform-store'
import { NO_GUARD } from '@/health/read-guard'
import { useSingleFlight } from '@/hooks/use-single-flight'
import { renewMoment } from '@/stores/moment'
import { showError } from '@/stores/toast'

import type { HealthAccess } from '@/core/types'
import type { ReactElement } from 'react'

interface AccessNoticeProps {
  title: string
  text: string
  access: HealthAccess
}

/** Whether the system's prompt changed anything. After two refusals it no longer appears, and tells nobody. */
async function askAgain(before: HealthAccess): Promise<boolean> {
  const { reader } = platformStore
  await reader.requestRead()
  return !isEqual(await reader.getAccess({ ...NO_GUARD }), before)
}

/** The app reads everything again on return from the settings, so the notice clears by itself. */
async function openSettings(access: HealthAccess): Promise<void> {
  await platformStore.openAccessSettings(access).catch(() => showError('Couldn’t open the settings from here.'))
}

async function allowAccess(access: HealthAccess): Promise<void> {
  if (await askAgain(access).catch(() => false))
    renewMoment()
  else
    await openSettings(access)
}

function actionFor({ store, refused, readableFrom }: HealthAccess): { label: string, task: (access: HealthAccess) => Promise<void> } {
  if (store !== 'available')
    return { label: 'Get Health Connect', task: openSettings }
  return platformStore.canAskAgain && (refused.length > 0 || readableFrom !== null) ? { label: 'Allow access', task: allowAccess } : { label: 'Open Health settings', task: openSettings }
}

export function AccessNotice({ title, text, access }: AccessNoticeProps): ReactElement {
  const [, run] = useSingleFlight()
  const { label, task } = actionFor(access)
  return (
    <Notice
      title={title}
      text={access.store === 'available' ? `${text} ${platformStore.accessDirections}` : text}
      icon="lock-outline"
      action={label}
      onAction={() => run(() => task(access))}
    />
  )
}
