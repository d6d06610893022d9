import { format } from 'date-fns/format'
import uniq from 'lodash/uniq'

import { DAY_MS, shiftDays } from '@/core/calendar'
import { mergeQuantities } from '@/health/fake/merge-quantities'

import { nativeTimes, toStoredRecords } from './health-connect-records'
import { recordsNear } from './health-connect-table'

import type { StoredRecord } from './health-connect-records'
import type { Span } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'
import type { HealthConnectHost } from '@/health/health-connect/access'
import type { HealthConnectApi, ReadableType } from '@/health/health-connect/native-api'

interface Request {
  recordType: ReadableType
  timeRangeFilter: { startTime: string, endTime: string }
  dataOriginFilter?: string[]
  pageSize?: number
  ascendingOrder?: boolean
  pageToken?: string
}

export interface Call {
  name: string
  request?: Request
  /** How many records the reply held. */
  records?: number
}

interface OpenCall {
  call: Call
  span: Span
  near: StoredRecord[]
  isVisible: (record: StoredRecord) => boolean
}

const TYPES: ReadableType[] = ['ExerciseSession', 'Distance', 'Steps', 'ActiveCaloriesBurned', 'SleepSession']

function fail(code: string, message: string): never {
  throw Object.assign(new Error(message), { code })
}

function resultOf(recordType: ReadableType, total: number, dataOrigins: string[]): object {
  if (recordType === 'Steps')
    return { dataOrigins, COUNT_TOTAL: total }
  if (recordType === 'Distance')
    return { dataOrigins, DISTANCE: { inMeters: total } }
  return { dataOrigins, ACTIVE_CALORIES_TOTAL: { inKilocalories: total, inCalories: total * 1000 } }
}

function replyOf(recordType: string, record: StoredRecord): object {
  const { count, distance, energy, ...fields } = record.fields
  const amount = { Steps: { count }, Distance: { distance }, ActiveCaloriesBurned: { energy } }[recordType]
  const lastModifiedTime = new Date(record.written ?? (record.end || 0)).toISOString()
  const metadata = { ...fields.metadata, dataOrigin: record.sourceId, lastModifiedTime }
  return { ...nativeTimes(record), ...fields, ...amount, metadata }
}

/** Replies as the patched react-native-health-connect does, going by its Kotlin and Health Connect's documentation. */
export class HealthConnectStandIn {
  calls: Call[] = []
  /** Runs before each reply with data or permissions. It can wait, or throw. */
  beforeReply: (call: Call) => Promise<void> | void = () => {}
  /** Runs while the permission dialog is up. */
  dialog: () => Promise<void> | void = () => {}
  sdkStatus = 3
  granted = [...TYPES]
  historyGranted = true
  lastPageToken: '' | null = null
  /** Apps that aggregates leave out. */
  offPriorityList: string[] = []
  inBackground = false
  /** Phones are reported to do either. An empty reply has no permissions in it too, which is the worst case. */
  backgroundReply: 'empty' | 'error' = 'empty'
  /** How many more calls for data or permissions are answered. */
  quota = Infinity
  /** Only the message tells, and it differs between versions. */
  quotaError = { code: 'SERVICE_UNAVAILABLE', message: 'API call quota exceeded' }
  /** How far the phone's clock times are ahead of those that the JavaScript engine calculates. */
  clockErrorMs = 0
  storedFirstGrant: number | null = null
  grantedAt: number
  now: number
  records: Record<ReadableType, StoredRecord[]>
  private initialized = false
  private readonly priority: string[]

  constructor(history: HealthHistory, now: number) {
    this.records = toStoredRecords(history)
    this.priority = history.sources.map(({ id }) => id)
    this.grantedAt = this.now = now
  }

  get host(): HealthConnectHost {
    const api = {
      getSdkStatus: async () => this.count('getSdkStatus', this.sdkStatus),
      initialize: async () => this.count('initialize', this.initialize()),
      requestPermission: async () => this.count('requestPermission', this.dialog()),
      getGrantedPermissions: () => this.grantedPermissions(),
      readRecords: (recordType: ReadableType, options: Request) => this.readPage({ ...options, recordType }),
      aggregateRecord: (request: Request) => this.aggregate(request),
      aggregateGroupByPeriod: (request: Request) => this.aggregateByDay(request),
    }
    return {
      api: api as unknown as HealthConnectApi,
      firstGrant: { read: () => this.storedFirstGrant, write: instant => this.storedFirstGrant = instant },
      now: () => this.now,
    }
  }

  private count<Reply>(name: string, reply: Reply): Reply {
    this.calls.push({ name })
    return reply
  }

  private initialize(): boolean {
    this.initialized = this.sdkStatus === 3
    return this.initialized || fail('SERVICE_UNAVAILABLE', 'Service not available')
  }

  private async admit(call: Call): Promise<void> {
    this.calls.push(call)
    await this.beforeReply(call)
    if (!this.initialized)
      fail('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized')
    if (this.quota-- <= 0)
      fail(this.quotaError.code, this.quotaError.message)
    if (this.inBackground && this.backgroundReply === 'error')
      fail('PERMISSION_ERROR', 'The caller must be in foreground')
  }

  private async grantedPermissions(): Promise<object[]> {
    await this.admit({ name: 'getGrantedPermissions' })
    const granted = this.historyGranted ? [...this.granted, 'ReadHealthDataHistory'] : this.granted
    return this.inBackground ? [] : granted.map(recordType => ({ accessType: 'read', recordType }))
  }

  private async open(name: string, request: Request): Promise<OpenCall> {
    const call = { name, request }
    await this.admit(call)
    const { recordType, timeRangeFilter, pageSize = 0, dataOriginFilter: origins = [] } = request
    const span = { start: Date.parse(timeRangeFilter.startTime), end: Date.parse(timeRangeFilter.endTime) }
    if (!this.granted.includes(recordType))
      fail('PERMISSION_ERROR', `Caller doesn't have permission to read ${recordType}`)
    if (!(span.end > span.start) || pageSize > 5000 || !Number.isInteger(pageSize))
      fail('ARGUMENT_VALIDATION_ERROR', 'The range is empty or the page size is bad')
    const oldest = this.historyGranted ? -Infinity : this.grantedAt - 30 * DAY_MS
    const hidden = name === 'readRecords' ? [] : this.offPriorityList
    const isVisible = ({ start, sourceId }: StoredRecord): boolean => start >= oldest && start < this.now
      && (origins.length === 0 || origins.includes(sourceId)) && !hidden.includes(sourceId)
    return { call, span, near: this.inBackground ? [] : recordsNear(this.records[recordType], span), isVisible }
  }

  private async readPage(request: Request): Promise<object> {
    const { call, span, near, isVisible } = await this.open('readRecords', request)
    const from = Number(request.pageToken ?? 0)
    const to = from + (request.pageSize ?? 1000)
    const matches: StoredRecord[] = []
    for (const record of request.ascendingOrder === false ? near.reverse() : near) {
      if (record.start >= span.start && isVisible(record))
        matches.push(record)
      if (matches.length > to)
        break
    }
    const page = matches.slice(from, to)
    if (page.some(record => record.malformed))
      fail('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime')
    call.records = page.length
    return {
      pageToken: to < matches.length ? String(to) : this.lastPageToken,
      records: page.map(record => replyOf(request.recordType, record)),
    }
  }

  /** Merges as the fake does, so that the two can be compared on one history. */
  private totals(records: StoredRecord[], buckets: Span[]): number[] {
    return mergeQuantities(records.map(record => ({ ...record, kind: 'steps' })), this.priority, buckets)
  }

  private async aggregate(request: Request): Promise<object> {
    const { span, near, isVisible } = await this.open('aggregateRecord', request)
    const inside = near.filter(record => isVisible(record) && (record.start >= span.start || record.end > span.start))
    const [total] = this.totals(inside, [span])
    return resultOf(request.recordType, total, uniq(inside.map(record => record.sourceId)))
  }

  /** Buckets repeat the start's local clock time. Their times carry no zone, and their origins are empty. */
  private async aggregateByDay(request: Request): Promise<object[]> {
    const { span, near, isVisible } = await this.open('aggregateGroupByPeriod', request)
    const edge = (day: number): number => Math.min(shiftDays(span.start, day, span.start), span.end)
    const buckets: Span[] = []
    for (let day = 0; edge(day) < span.end; day++)
      buckets.push({ start: edge(day), end: edge(day + 1) })
    const local = (instant: number): string => format(instant + this.clockErrorMs, 'yyyy-MM-dd\'T\'HH:mm')
    return this.totals(near.filter(isVisible), buckets).map((total, index) => ({
      startTime: local(buckets[index].start),
      endTime: local(buckets[index].end),
      result: resultOf(request.recordType, total, []),
    }))
  }
}
