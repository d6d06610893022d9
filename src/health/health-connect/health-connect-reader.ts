import intersectionBy from 'lodash/intersectionBy'

import { shiftDays } from '@/core/calendar'

import { QuotaError } from '../health-reader'
import { NO_GUARD } from '../read-guard'
import { seenSources } from '../sources'
import { checkAccess, requestAccess } from './access'
import { cutsWholeDayRecord, readDailyTotals } from './daily-totals'
import { guardedApi, originOf, RECORD_TYPES } from './native-api'
import { sourceOf } from './origins'
import { readOrigins } from './queries'
import { createReadCaches } from './read-caches'
import { readSessions } from './sessions'
import { toSleepSamples } from './sleep-sessions'
import { toWorkouts } from './workouts'

import type { HealthReader, ReadContext } from '../health-reader'
import type { SourceRow } from '../sources'
import type { HealthConnectHost } from './access'
import type { HealthConnectApi, NativeRecord } from './native-api'
import type { RecordQuery } from './queries'
import type { DataKind, HealthAccess, Span } from '@/core/types'

export function createHealthConnectReader(host: HealthConnectHost): HealthReader {
  const { cacheFor, forget, onReadEnd } = createReadCaches(host.now)
  const accessChecks = new WeakMap<ReadContext, Promise<HealthAccess>>()
  let request: Promise<void> | undefined

  function apiFor({ call }: ReadContext): HealthConnectApi {
    return guardedApi(host.api, send => call(send).catch((error: Error) => {
      // Its code differs between versions of Android, and only the message tells.
      throw /quota/i.test(error.message) ? new QuotaError(error.message) : error
    }))
  }

  /** The queries of one read share a check. The next read checks again, since grants change in the settings. */
  function getAccess(context: ReadContext): Promise<HealthAccess> {
    const check = accessChecks.get(context) ?? checkAccess({ ...host, api: apiFor(context) })
    accessChecks.set(context, check)
    return check
  }

  /** Null for a refused type. Its query would reject, where the app needs an empty list. */
  async function queryFor<Kind extends DataKind>(
    kind: Kind,
    context: ReadContext,
  ): Promise<RecordQuery<typeof RECORD_TYPES[Kind]> | null> {
    const { refused } = await getAccess(context)
    return refused.includes(kind) ? null : { api: apiFor(context), recordType: RECORD_TYPES[kind] }
  }

  async function sessionsOf<Kind extends 'workouts' | 'sleep'>(
    kind: Kind,
    span: Span,
    excluded: readonly string[],
    context: ReadContext,
  ): Promise<NativeRecord<typeof RECORD_TYPES[Kind]>[]> {
    const query = await queryFor(kind, context)
    if (!query)
      return []
    const { records, lost } = await readSessions({ ...query, span, excluded, searches: cacheFor(span).searches })
    lost.forEach(span => context.noteUnreadable?.(span))
    return records
  }

  async function writersOf(kind: DataKind, span: Span, context: ReadContext): Promise<SourceRow[]> {
    const query = await queryFor(kind, context)
    return query ? (await readOrigins(query, span)).map(sourceOf) : []
  }

  return {
    getAccess,
    forget,
    onReadEnd,

    requestRead() {
      // The library handles one request at a time.
      request ??= requestAccess(apiFor(NO_GUARD)).finally(() => {
        request = undefined
      })
      return request
    },

    async getWorkouts(start, end, excluded, context) {
      const records = await sessionsOf('workouts', { start, end }, excluded, context)
      const { refused } = await getAccess(context)
      const cache = cacheFor({ start, end }).totals
      return toWorkouts(records, { ...context, api: apiFor(context), cache, refused, excluded })
    },

    getSleepSamples: async (start, end, excluded, context) =>
      toSleepSamples(await sessionsOf('sleep', { start, end }, excluded, context), excluded),

    async getDailyQuantity(kind, start, end, ...[excluded, context]) {
      const query = await queryFor(kind, context)
      // An empty range would reject too.
      return query && end > start ? readDailyTotals({ ...query, excluded }, { start, end }) : []
    },

    async cutsWholeDayRecord(kind, cutoff, excluded, context) {
      const query = await queryFor(kind, context)
      return query !== null && cutsWholeDayRecord({ ...query, excluded }, cutoff)
    },

    async listSources(since, context) {
      // Up to midnight, the range stays the same all day, and so does its search for malformed records.
      const span = { start: since, end: shiftDays(host.now(), 1) }
      const [exerciseSessions, sleepSessions, anyDistance, steps, activeEnergy] = await Promise.all([
        // Sessions are read whole, because an aggregate skips apps that the user took off the store's priority list.
        sessionsOf('workouts', span, [], context),
        sessionsOf('sleep', span, [], context),
        writersOf('distance', span, context),
        writersOf('steps', span, context),
        writersOf('activeEnergy', span, context),
      ])
      const workouts = exerciseSessions.map(originOf).map(sourceOf)
      // Each by itself, so that a source supplies sleep even where another's stages replace its nights.
      const sleep = sleepSessions.flatMap(session => toSleepSamples([session], []))
      // Distance counts only through the same app's workouts.
      const distance = intersectionBy(anyDistance, workouts, source => source.sourceId)
      return seenSources({ workouts, distance, steps, activeEnergy, sleep })
    },
  }
}
