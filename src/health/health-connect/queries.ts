import { between } from './native-api'

import type { HealthConnectApi, NativeRecord, ReadableType } from './native-api'
import type { Span } from '@/core/types'

export interface RecordQuery<Type extends ReadableType> {
  api: HealthConnectApi
  recordType: Type
  /** The packages to read, or undefined for all. */
  origins?: string[]
}

export interface Page<Type extends ReadableType> {
  records: NativeRecord<Type>[]
  /** On the last page it is null on some versions and empty on others. */
  pageToken?: string
  /** The last reply held no records, which is also how the store answers as the app goes to the background. */
  endsEmpty: boolean
}

/** Null when the reply was lost to a malformed record: its constructor throws, and takes the whole page with it. */
export function unlessMalformed<Reply>(reply: Promise<Reply>): Promise<Reply | null> {
  return reply.catch((error: { code?: string }) => {
    return error.code === 'ARGUMENT_VALIDATION_ERROR' ? null : Promise.reject(error)
  })
}

/** The packages that wrote the type in `span`. Only an ungrouped aggregate lists them reliably. */
export async function readOrigins({ api, recordType }: RecordQuery<ReadableType>, span: Span): Promise<string[]> {
  return (await api.aggregateRecord({ recordType, timeRangeFilter: between(span) })).dataOrigins
}

/** One page of the records that start in `span`, or null if one of them is malformed. */
export async function readPage<Type extends ReadableType>(
  { api, recordType, origins }: RecordQuery<Type>,
  span: Span,
  options: { pageSize?: number, ascendingOrder?: boolean, pageToken?: string } = {},
): Promise<Page<Type> | null> {
  const filters = { timeRangeFilter: between(span), ...origins && { dataOriginFilter: origins } }
  const reply = await unlessMalformed(api.readRecords(recordType, { ...filters, ...options }))
  return reply && { ...reply, endsEmpty: reply.records.length === 0 }
}

/** All the pages as one. */
export async function readAllPages<Type extends ReadableType>(
  query: RecordQuery<Type>,
  span: Span,
): Promise<Page<Type> | null> {
  let all = await readPage(query, span)
  while (all?.pageToken) {
    const next = await readPage(query, span, { pageToken: all.pageToken })
    all = next && { ...next, records: all.records.concat(next.records) }
  }
  return all
}
