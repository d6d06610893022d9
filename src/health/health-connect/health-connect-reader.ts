import intersectionBy from 'lodash/intersectionBy'

import { DATA_KINDS } from '@/core/types'

import { seenSources } from '../seen-sources'
import { checkAccess, requestAccess } from './access'
import { cutsWholeDayRecord, readDailyTotals } from './daily-totals'
import { guardedApi, originOf, readOrigins, RECORD_TYPES } from './native-api'
import { sourceOf } from './origins'
import { readSessions } from './sessions'
import { toSleepSamples } from './sleep-sessions'
import { createTotalsMemory } from './totals-memory'
import { toWorkouts } from './workouts'

import type { HealthReader, ReadContext } from '../health-reader'
import type { SourceRow } from '../seen-sources'
import type { HealthConnectHost } from './access'
import type { HealthConnectApi } from './native-api'
import type { DataKind, HealthAccess, Span } from '@/core/types'

type ReadRows<Row> = (api: HealthConnectApi, span: Span) => Promise<Row[]>

export function createHealthConnectReader(host: HealthConnectHost): HealthReader {
  const totals = createTotalsMemory(host.now)
  const accessChecks = new WeakMap<ReadContext, Promise<HealthAccess>>()
  let request: Promise<void> | undefined

  function apiFor({ call }: ReadContext): HealthConnectApi {
    return guardedApi(host.api, call)
  }

  /** The queries of one read share a check. The next read checks again, since grants change in the settings. */
  function getAccess(context: ReadContext): Promise<HealthAccess> {
    const check = accessChecks.get(context) ?? checkAccess({ ...host, api: apiFor(context) })
    accessChecks.set(context, check)
    return check
  }

  async function isGranted(kind: DataKind, context: ReadContext): Promise<boolean> {
    return !(await getAccess(context)).refused.includes(kind)
  }

  /** A refused type and an empty range would both reject, where the app needs an empty list. */
  async function ifReadable<Row>(kind: DataKind, span: Span, context: ReadContext, read: ReadRows<Row>): Promise<Row[]> {
    return await isGranted(kind, context) && span.end > span.start ? read(apiFor(context), span) : []
  }

  async function writersOf(kind: DataKind, since: number, context: ReadContext): Promise<SourceRow[]> {
    const origins = await ifReadable(kind, { start: since, end: host.now() }, context, async (api, span) => {
      // Sessions are read whole, because an aggregate skips apps that the user took off the store's priority list.
      return kind === 'workouts' || kind === 'sleep'
        ? (await readSessions(api, RECORD_TYPES[kind], span, [])).records.map(originOf)
        : readOrigins(api, RECORD_TYPES[kind], span)
    })
    return origins.map(sourceOf).map(({ id, name }) => ({ sourceId: id, sourceName: name }))
  }

  return {
    getAccess,
    forget: totals.forget,
    // The library handles one request at a time.
    requestRead: () => request ??= requestAccess(host.api).finally(() => request = undefined),

    getWorkouts: (start, end, excluded, context) => ifReadable('workouts', { start, end }, context, async (api, span) => {
      const { refused } = await getAccess(context)
      const { records, lost } = await readSessions(api, RECORD_TYPES.workouts, span, excluded)
      lost.forEach(span => context.noteUnreadable?.(span))
      return toWorkouts(records, { api, memory: totals, refused, excluded })
    }),

    getSleepSamples: (start, end, excluded, context) => ifReadable('sleep', { start, end }, context, async (api, span) => {
      const { records, lost } = await readSessions(api, RECORD_TYPES.sleep, span, excluded)
      lost.forEach(span => context.noteUnreadable?.(span))
      return toSleepSamples(records, excluded)
    }),

    getDailyQuantity: (kind, start, end, ...[excluded, context]) =>
      ifReadable(kind, { start, end }, context, (api, span) => readDailyTotals(api, RECORD_TYPES[kind], span, excluded)),

    cutsWholeDayRecord: async (kind, cutoff, excluded, context) =>
      await isGranted(kind, context) && cutsWholeDayRecord(apiFor(context), RECORD_TYPES[kind], cutoff, excluded),

    async listSources(since, context) {
      const [workouts, distance, steps, activeEnergy, sleep] = await Promise.all(
        DATA_KINDS.map(kind => writersOf(kind, since, context)),
      )
      // Distance counts only through the same app's workouts.
      const ofWorkouts = intersectionBy(distance, workouts, row => row.sourceId)
      return seenSources({ workouts, distance: ofWorkouts, steps, activeEnergy, sleep })
    },
  }
}
