import { shiftDays } from '@/core/calendar'
import { DATA_KINDS } from '@/core/types'

import { READ_STOPPED } from '../reading'
import { between, RECORD_TYPES } from './native-api'

import type { HealthConnectApi } from './native-api'
import type { DataKind, HealthAccess } from '@/core/types'

export interface HealthConnectHost {
  api: HealthConnectApi
  /** The library never reports this grant, and Android does only from version 14. */
  hasHistoryPermission: () => Promise<boolean>
  firstGrant: { read: () => number | null, write: (instant: number | null) => void }
  now: () => number
}

const SDK_AVAILABLE = 3
const SDK_NEEDS_UPDATE = 2
/** Without the history permission, data from further before the first grant is left out without an error. */
const HISTORY_LIMIT_DAYS = 30
/** Access given in Settings can be older than the app's record of it, so proof must be clearly older than the limit. */
const PROOF_MARGIN_DAYS = 7

async function connect(api: HealthConnectApi): Promise<HealthAccess['store']> {
  const status = await api.getSdkStatus()
  if (status !== SDK_AVAILABLE)
    return status === SDK_NEEDS_UPDATE ? 'outdated' : 'missing'
  await api.initialize()
  return 'available'
}

async function findsRecordBefore(api: HealthConnectApi, granted: DataKind[], end: number): Promise<boolean> {
  const timeRangeFilter = between({ start: 0, end })
  // A look that fails proves nothing. If the store is really failing, the recap's own reads say so.
  const looks = await Promise.all(granted.map(kind => api.readRecords(RECORD_TYPES[kind], { timeRangeFilter, pageSize: 1 }).then(
    page => page.records.length > 0,
    error => error === READ_STOPPED && Promise.reject(error),
  )))
  return looks.includes(true)
}

async function readableFrom(host: HealthConnectHost, granted: DataKind[]): Promise<number | null> {
  const stored = host.firstGrant.read()
  // Health Connect starts its count again once every permission has been taken away.
  const firstGrant = granted.length > 0 ? stored ?? host.now() : null
  if (firstGrant !== stored)
    host.firstGrant.write(firstGrant)
  if (firstGrant === null || await host.hasHistoryPermission())
    return null
  const proven = await findsRecordBefore(host.api, granted, shiftDays(firstGrant, -HISTORY_LIMIT_DAYS - PROOF_MARGIN_DAYS))
  // The limit falls inside a day, so the first whole day is the next one.
  return proven ? null : shiftDays(firstGrant, 1 - HISTORY_LIMIT_DAYS)
}

export async function checkAccess(host: HealthConnectHost): Promise<HealthAccess> {
  const store = await connect(host.api)
  if (store !== 'available')
    return { store, refused: [...DATA_KINDS], readableFrom: null }
  const permissions = await host.api.getGrantedPermissions()
  const granted = DATA_KINDS.filter(kind => permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[kind]))
  return { store, refused: DATA_KINDS.filter(kind => !granted.includes(kind)), readableFrom: await readableFrom(host, granted) }
}

export async function requestAccess(host: HealthConnectHost): Promise<void> {
  if (await connect(host.api) !== 'available')
    return
  await host.api.requestPermission([
    ...DATA_KINDS.map(kind => ({ accessType: 'read' as const, recordType: RECORD_TYPES[kind] })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ])
}
