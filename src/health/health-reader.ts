import type { DailyQuantity, HealthAccess, HealthWorkout, QuantityKind, SleepSample, Source } from '@/core/types'

/** Read-only access to a health store. A failed query rejects, and a refused type reads as empty. */
export interface HealthReader {
  /** Shows the system's prompt. Resolving does not mean that anything was allowed. */
  requestRead: () => Promise<void>
  getAccess: () => Promise<HealthAccess>
  /** The workouts that start in the range, from every source, in any order. */
  getWorkouts: (start: number, end: number) => Promise<HealthWorkout[]>
  /** The store's merged total for each day that has one, oldest first. `start` is the start of a day. */
  getDailyQuantity: (kind: QuantityKind, start: number, end: number, excluded: readonly string[]) => Promise<DailyQuantity[]>
  /** The samples of kept sources that start in the range, in any order. */
  getSleepSamples: (start: number, end: number, excluded: readonly string[]) => Promise<SleepSample[]>
  /** Every source that has written something from `since` on. */
  listSources: (since: number) => Promise<Source[]>
}

/** The health store of the platform that the app runs on. */
export interface PlatformStore {
  reader: HealthReader
  /** Where the user finds this app's read access. */
  accessDirections: string
  openAccessSettings: (access: HealthAccess) => Promise<void>
}

/** What a store that reveals no limits reports. */
export const OPEN_ACCESS: HealthAccess = { store: 'available', refused: [], readableFrom: null }
