import { shiftDays } from '@/core/calendar'
import { calculateRecap, spansToRead } from '@/core/recap'

import type { HealthReader } from './health-reader'
import type { DailyReplies, RecapRequest, StoreReplies } from '@/core/recap'
import type { RecapResult, Source, Span } from '@/core/types'

/** A store that has not answered by then is treated as having failed. */
export const READ_TIMEOUT_MS = 20_000
const SOURCE_DAYS = 365

function withinTimeout<T>(reading: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The health store did not answer')), READ_TIMEOUT_MS)
    reading.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export async function readReplies(reader: HealthReader, { period, excluded }: RecapRequest): Promise<StoreReplies> {
  async function readDays({ start, end }: Span): Promise<DailyReplies> {
    const [steps, activeEnergy] = await Promise.all([
      reader.getDailyQuantity('steps', start, end, excluded),
      reader.getDailyQuantity('activeEnergy', start, end, excluded),
    ])
    return { steps, activeEnergy }
  }

  const spans = spansToRead(period)
  const [access, workouts, sleep, currentDays, previousDays] = await Promise.all([
    reader.getAccess(),
    reader.getWorkouts(spans.workouts.start, spans.workouts.end),
    reader.getSleepSamples(spans.sleep.start, spans.sleep.end, excluded),
    readDays(spans.currentDays),
    readDays(spans.previousDays),
  ])
  return { access, workouts, sleep, currentDays, previousDays, prorated: [], someUnreadable: false }
}

/** The one way to a RecapResult. If any read fails or hangs, so does the recap. */
export async function loadRecap(reader: HealthReader, request: RecapRequest): Promise<RecapResult> {
  return calculateRecap(request, await withinTimeout(readReplies(reader, request)))
}

/** The sources of the last year, before exclusions. */
export async function loadSources(reader: HealthReader, now: number): Promise<Source[]> {
  return withinTimeout(reader.listSources(shiftDays(now, -SOURCE_DAYS)))
}
