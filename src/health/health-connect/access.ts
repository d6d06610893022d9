import partition from 'lodash/partition'

import { shiftDays } from '@/core/calendar'
import { DATA_KINDS } from '@/core/types'

import { QuotaError } from '../health-reader'
import { between, RECORD_TYPES } from './native-api'

import type { HealthConnectApi } from './native-api'
import type { DataKind, HealthAccess } from '@/core/types'

export interface HealthConnectHost {
  api: HealthConnectApi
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
  const options = { timeRangeFilter: between({ start: 0, end }), pageSize: 1 }
  // A look that fails proves nothing. If the store is really failing, the recap's own queries say so.
  const looks = await Promise.all(granted.map(kind => api.readRecords(RECORD_TYPES[kind], options).then(
    page => page.records.length > 0,
    error => error instanceof QuotaError && Promise.reject(error),
  )))
  return looks.includes(true)
}

async function readableFrom(host: HealthConnectHost, granted: DataKind[]): Promise<number | null> {
  const stored = host.firstGrant.read()
  // Health Connect starts its count again once every permission has been taken away.
  const firstGrant = granted.length > 0 ? stored ?? host.now() : null
  if (firstGrant !== stored)
    host.firstGrant.write(firstGrant)
  if (firstGrant === null || await host.api.hasHistoryPermission())
    return null
  const limit = shiftDays(firstGrant, -HISTORY_LIMIT_DAYS)
  const proven = await findsRecordBefore(host.api, granted, shiftDays(limit, -PROOF_MARGIN_DAYS))
  // The limit falls inside a day, so the first whole day is the next one.
  return proven ? null : shiftDays(limit, 1)
}

export async function checkAccess(host: HealthConnectHost): Promise<HealthAccess> {
  const store = await connect(host.api)
  if (store !== 'available')
    return { store, refused: [...DATA_KINDS], readableFrom: null }
  const permissions = await host.api.getGrantedPermissions()
  const readable = permissions.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType)
  const [granted, refused] = partition(DATA_KINDS, kind => readable.includes(RECORD_TYPES[kind]))
  return { store, refused, readableFrom: await readableFrom(host, granted) }
}

export async function requestAccess(api: HealthConnectApi): Promise<void> {
  if (await connect(api) !== 'available')
    return
  await api.requestPermission([
    ...DATA_KINDS.map(kind => ({ accessType: 'read' as const, recordType: RECORD_TYPES[kind] })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ])
}
