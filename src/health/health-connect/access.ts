import { DAY_MS } from '@/core/calendar'
import { firstReadableDay } from '@/core/sleep'
import { DATA_KINDS } from '@/core/types'

import { RECORD_TYPES } from './native-api'

import type { HealthConnectApi } from './native-api'
import type { HealthAccess } from '@/core/types'

export interface HealthConnectHost {
  api: HealthConnectApi
  firstGrant: { read: () => number | null, write: (instant: number | null) => void }
  now: () => number
}

const SDK_AVAILABLE = 3
const SDK_NEEDS_UPDATE = 2
/** Without the history permission, data from further before the first grant is left out without an error. */
const HISTORY_LIMIT_MS = 30 * DAY_MS
/** The library reports this grant only with our patch. */
const HISTORY_PERMISSION = 'ReadHealthDataHistory'
const RECHECK_DELAY_MS = 1000

async function connect(api: HealthConnectApi): Promise<HealthAccess['store']> {
  const status = await api.getSdkStatus()
  if (status !== SDK_AVAILABLE)
    return status === SDK_NEEDS_UPDATE ? 'outdated' : 'missing'
  await api.initialize()
  return 'available'
}

async function readableTypes(api: HealthConnectApi): Promise<string[]> {
  const permissions = await api.getGrantedPermissions()
  return permissions.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType)
}

/**
 * Health Connect starts its count again once every permission has been taken away, which the app may never see.
 * So the date is kept only while history is limited.
 */
function updateFirstGrant({ firstGrant, now }: HealthConnectHost, isLimited: boolean): number | null {
  const stored = firstGrant.read()
  const instant = isLimited ? stored ?? now() : null
  if (instant !== stored)
    firstGrant.write(instant)
  return instant
}

export async function checkAccess(host: HealthConnectHost): Promise<HealthAccess> {
  const store = await connect(host.api)
  if (store !== 'available')
    return { store, refused: [...DATA_KINDS], readableFrom: null }
  let readable = await readableTypes(host.api)
  // The first grant's date cannot be found again once it is dropped, so make sure that the app is not just leaving.
  if (readable.length === 0 && host.firstGrant.read() !== null) {
    await new Promise(resolve => setTimeout(resolve, RECHECK_DELAY_MS))
    readable = await readableTypes(host.api)
  }
  const refused = DATA_KINDS.filter(kind => !readable.includes(RECORD_TYPES[kind]))
  const since = updateFirstGrant(host, refused.length < DATA_KINDS.length && !readable.includes(HISTORY_PERMISSION))
  return { store, refused, readableFrom: since === null ? null : firstReadableDay(since - HISTORY_LIMIT_MS) }
}

export async function requestAccess(api: HealthConnectApi): Promise<void> {
  if (await connect(api) !== 'available')
    return
  await api.requestPermission([
    ...DATA_KINDS.map(kind => ({ accessType: 'read' as const, recordType: RECORD_TYPES[kind] })),
    { accessType: 'read', recordType: HISTORY_PERMISSION },
  ])
}
