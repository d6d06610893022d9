import mapValues from 'lodash/mapValues'

import { withFailureLog } from '@/lib/failure-log'

import type { ReadGuard } from '../read-guard'
import type { DataKind, Span } from '@/core/types'
import type * as Library from 'react-native-health-connect'

type SetupCalls = 'getSdkStatus' | 'initialize' | 'requestPermission' | 'getGrantedPermissions'
type DataCalls = 'readRecords' | 'aggregateRecord' | 'aggregateGroupByPeriod'

/** The calls that the reader makes. None of them writes. */
export type HealthConnectApi = Pick<typeof Library, SetupCalls | DataCalls>

/** A wrong name here would end the app: the library does not catch that exception. */
export const RECORD_TYPES = {
  workouts: 'ExerciseSession',
  distance: 'Distance',
  steps: 'Steps',
  activeEnergy: 'ActiveCaloriesBurned',
  sleep: 'SleepSession',
} as const satisfies Record<DataKind, Library.RecordType>

export type ReadableType = typeof RECORD_TYPES[DataKind]
export type NativeRecord<Type extends ReadableType> = Library.RecordResult<Type>
export type TotalType = 'Distance' | 'Steps' | 'ActiveCaloriesBurned'

/** The same calls, each made through `call`. */
export function guardedApi(api: HealthConnectApi, call: ReadGuard['call']): HealthConnectApi {
  type Method = (...args: never[]) => Promise<unknown>
  return mapValues(api, (method: Method, name): Method =>
    (...args) => call(() => withFailureLog(name, method(...args)))) as HealthConnectApi
}

export function between({ start, end }: Span): { operator: 'between', startTime: string, endTime: string } {
  return { operator: 'between', startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() }
}

export function spanOf({ startTime, endTime }: { startTime: string, endTime: string }): Span {
  return { start: Date.parse(startTime), end: Date.parse(endTime) }
}

export function originOf({ metadata }: { metadata?: { dataOrigin?: string } }): string {
  return metadata?.dataOrigin ?? 'unknown'
}

/** When the store last received the record, or 0 if it does not say. */
export function writtenAt({ metadata }: { metadata?: { lastModifiedTime?: string } }): number {
  return Date.parse(metadata?.lastModifiedTime ?? '') || 0
}
