import type { Reading } from './reading'
import type { DailyQuantity, HealthAccess, HealthWorkout, QuantityKind, SeenSource, SleepSample } from '@/core/types'

/** `recent` spares what a store is no longer likely to change. */
export type Forgotten = 'recent' | 'everything'

/** Read-only access to a health store. A failed query rejects, and a refused type reads as empty. */
export interface HealthReader {
  /** Shows the system's prompt. Resolving does not mean that anything was allowed. */
  requestRead: () => Promise<void>
  getAccess: (reading?: Reading) => Promise<HealthAccess>
  /** The workouts that start in the range, from every source, in any order. Those of excluded sources may lack distance and energy. */
  getWorkouts: (start: number, end: number, excluded?: readonly string[], reading?: Reading) => Promise<HealthWorkout[]>
  /** The store's merged total for each day that has one, oldest first. `start` is the start of a day. */
  getDailyQuantity: (kind: QuantityKind, start: number, end: number, ...rest: Filtered) => Promise<DailyQuantity[]>
  /** Whether `cutoff` falls inside a kept source's whole-day record. */
  cutsWholeDayRecord: (kind: QuantityKind, cutoff: number, ...rest: Filtered) => Promise<boolean>
  /** The samples of kept sources that start in the range, in any order. */
  getSleepSamples: (start: number, end: number, ...rest: Filtered) => Promise<SleepSample[]>
  /** Every source that has written something from `since` on. */
  listSources: (since: number, reading?: Reading) => Promise<SeenSource[]>
  /** For a reader that keeps answers in memory. */
  forget?: (what: Forgotten) => void
}

type Filtered = [excluded: readonly string[], reading?: Reading]

/** The health store of the platform that the app runs on. */
export interface PlatformStore {
  reader: HealthReader
  /** Whether `requestRead` can show its prompt a second time. */
  canAskAgain: boolean
  /** Where the user finds this app's read access. */
  accessDirections: string
  /** What to choose, on a store that offers to share recent data only. */
  historyAdvice?: string
  openAccessSettings: (access: HealthAccess) => Promise<void>
}

/** What a store that reveals no limits reports. */
export const OPEN_ACCESS: HealthAccess = { store: 'available', refused: [], readableFrom: null }
