import uniqBy from 'lodash/uniqBy'

import { checkAccess, requestAccess } from './access'
import { readDailyTotals } from './daily-totals'
import { originOf, readAllPages, readOrigins, RECORD_TYPES } from './native-api'
import { sourceOf } from './origins'
import { toSleepSamples } from './sleep-sessions'
import { readWorkouts } from './workouts'

import type { HealthReader } from '../health-reader'
import type { HealthConnectHost } from './access'
import type { DataKind, HealthAccess, Span } from '@/core/types'

export function createHealthConnectReader(host: HealthConnectHost): HealthReader {
  const { api } = host
  let request: Promise<void> | undefined
  let check: Promise<HealthAccess> | undefined

  /** Reads that start together share one check. Later ones check again, since grants change in Settings. */
  function getAccess(): Promise<HealthAccess> {
    if (!check) {
      check = checkAccess(host)
      queueMicrotask(() => check = undefined)
    }
    return check
  }

  /** A refused type and an empty range would both reject, where the app needs an empty list. */
  async function ifReadable<Row>(kind: DataKind, span: Span, read: (span: Span, access: HealthAccess) => Promise<Row[]>): Promise<Row[]> {
    const access = await getAccess()
    return access.refused.includes(kind) || span.end <= span.start ? [] : read(span, access)
  }

  return {
    getAccess,
    // The library handles one request at a time.
    requestRead: () => request ??= requestAccess(host).finally(() => request = undefined),
    getWorkouts: (start, end) => ifReadable('workouts', { start, end }, (span, { refused }) => readWorkouts(api, span, refused)),
    getDailyQuantity: (kind, start, end, excluded) => ifReadable(kind, { start, end }, span => readDailyTotals(api, RECORD_TYPES[kind], span, excluded)),
    getSleepSamples: (start, end, excluded) => ifReadable('sleep', { start, end }, async span => toSleepSamples(await readAllPages(api, RECORD_TYPES.sleep, span), excluded)),

    async listSources(since) {
      const year = { start: since, end: host.now() }
      // Sessions are read whole, because an aggregate skips apps that the user took off the store's priority list.
      const origins = await Promise.all([
        ...(['workouts', 'sleep'] as const).map(kind => ifReadable(kind, year, async span => (await readAllPages(api, RECORD_TYPES[kind], span)).map(originOf))),
        ...(['steps', 'activeEnergy'] as const).map(kind => ifReadable(kind, year, span => readOrigins(api, RECORD_TYPES[kind], span))),
      ])
      return uniqBy(origins.flat().map(sourceOf), source => source.id)
    },
  }
}
