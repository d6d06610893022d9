import { UNWATCHED } from '../reading'
import { seenSources } from '../seen-sources'
import { checkAccess, requestAccess } from './access'
import { cutsWholeDayRecord, readDailyTotals } from './daily-totals'
import { originOf, readOrigins, RECORD_TYPES, watchedApi } from './native-api'
import { sourceOf } from './origins'
import { readSessions } from './sessions'
import { toSleepSamples } from './sleep-sessions'
import { createTotalsMemory } from './totals-memory'
import { toWorkouts } from './workouts'

import type { HealthReader } from '../health-reader'
import type { Reading } from '../reading'
import type { Written } from '../seen-sources'
import type { HealthConnectHost } from './access'
import type { HealthConnectApi } from './native-api'
import type { DataKind, HealthAccess, Span } from '@/core/types'

function writtenBy(origin: string): Written {
  const { id, name } = sourceOf(origin)
  return { sourceId: id, sourceName: name }
}

export function createHealthConnectReader(host: HealthConnectHost): HealthReader {
  const memory = createTotalsMemory(host.now)
  const checks = new Map<Reading, Promise<HealthAccess>>()
  let request: Promise<void> | undefined

  /** Calls that start together for one read share a check. Later ones check again, since grants change in Settings. */
  function getAccess(reading = UNWATCHED): Promise<HealthAccess> {
    const check = checks.get(reading) ?? checkAccess({ ...host, api: watchedApi(host.api, reading), hasHistoryPermission: () => reading.call(host.hasHistoryPermission) })
    checks.set(reading, check)
    queueMicrotask(() => checks.delete(reading))
    return check
  }

  /** A refused type and an empty range would both reject, where the app needs an empty list. */
  async function ifReadable<Row>(kind: DataKind, span: Span, reading: Reading, read: (api: HealthConnectApi, span: Span, access: HealthAccess) => Promise<Row[]>): Promise<Row[]> {
    const access = await getAccess(reading)
    return access.refused.includes(kind) || span.end <= span.start ? [] : read(watchedApi(host.api, reading), span, access)
  }

  return {
    getAccess,
    forget: memory.forget,
    // The library handles one request at a time.
    requestRead: () => request ??= requestAccess(host).finally(() => request = undefined),

    getWorkouts: (start, end, excluded = [], reading = UNWATCHED) => ifReadable('workouts', { start, end }, reading, async (api, span, { refused }) => {
      const { records, lost } = await readSessions(api, RECORD_TYPES.workouts, span, excluded)
      lost.forEach(reading.noteUnreadable)
      return toWorkouts(records, { api, memory, refused, excluded })
    }),

    getSleepSamples: (start, end, excluded, reading = UNWATCHED) => ifReadable('sleep', { start, end }, reading, async (api, span) => {
      const { records, lost } = await readSessions(api, RECORD_TYPES.sleep, span, excluded)
      lost.forEach(reading.noteUnreadable)
      return toSleepSamples(records, excluded)
    }),

    getDailyQuantity: (kind, start, end, ...[excluded, reading = UNWATCHED]) =>
      ifReadable(kind, { start, end }, reading, (api, span) => readDailyTotals(api, RECORD_TYPES[kind], span, excluded)),

    cutsWholeDayRecord: async (kind, cutoff, excluded, reading = UNWATCHED) =>
      !(await getAccess(reading)).refused.includes(kind) && cutsWholeDayRecord(watchedApi(host.api, reading), RECORD_TYPES[kind], cutoff, excluded),

    async listSources(since, reading = UNWATCHED) {
      // Sessions are read whole, because an aggregate skips apps that the user took off the store's priority list.
      const writers = (kind: DataKind): Promise<Written[]> => ifReadable(kind, { start: since, end: host.now() }, reading, async (api, span) => (
        kind === 'workouts' || kind === 'sleep' ? (await readSessions(api, RECORD_TYPES[kind], span, [])).records.map(originOf) : await readOrigins(api, RECORD_TYPES[kind], span)
      ).map(writtenBy))
      const [workouts, distance, steps, activeEnergy, sleep] = await Promise.all([writers('workouts'), writers('distance'), writers('steps'), writers('activeEnergy'), writers('sleep')])
      // Distance counts only through the same app's workouts.
      const trains = new Set(workouts.map(row => row.sourceId))
      return seenSources({ workouts, distance: distance.filter(row => trains.has(row.sourceId)), steps, activeEnergy, sleep })
    },
  }
}
