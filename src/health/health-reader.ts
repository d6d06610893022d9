import type { ReadGuard } from './read-guard'
import type {
  DailyQuantity,
  HealthAccess,
  HealthWorkout,
  QuantityKind,
  SeenSource,
  SleepSample,
  Span,
} from '@/core/types'

/** What the reader's methods share during one read. */
export interface ReadContext extends ReadGuard {
  /** A malformed record hides something in `span`: a workout, its distance or energy, or sleep. */
  noteUnreadable?: (span: Span) => void
}

/** The last arguments of a query: the ids of the excluded sources, and its read. */
type Filter = [excluded: readonly string[], context: ReadContext]

/** Read-only access to a health store. A failed query rejects, and a refused type reads as empty. */
export interface HealthReader {
  /** Shows the system's prompt. Resolving does not mean that anything was allowed. */
  requestRead: () => Promise<void>
  getAccess: (context: ReadContext) => Promise<HealthAccess>
  /** Every source's workouts that start in the range, in any order. Excluded ones may lack distance and energy. */
  getWorkouts: (start: number, end: number, ...filter: Filter) => Promise<HealthWorkout[]>
  /** The store's merged total for each day that has one, oldest first. `start` is the start of a day. */
  getDailyQuantity: (kind: QuantityKind, start: number, end: number, ...filter: Filter) => Promise<DailyQuantity[]>
  /** Whether `cutoff` falls inside an included source's whole-day record. */
  cutsWholeDayRecord: (kind: QuantityKind, cutoff: number, ...filter: Filter) => Promise<boolean>
  /** The samples of included sources that start in the range, in any order. */
  getSleepSamples: (start: number, end: number, ...filter: Filter) => Promise<SleepSample[]>
  /** Every source that has written something from `since` on. */
  listSources: (since: number, context: ReadContext) => Promise<SeenSource[]>
  /** For a reader that caches answers. `recent` spares what a store is no longer likely to change. */
  forget?: (scope: 'recent' | 'everything') => void
  /** Tells such a reader how a recap's read has ended. `span` is the range of its workouts and sleep. */
  onReadEnd?: (span: Span, error?: Error) => void
}

/** What a query rejects with when the store has had too many calls, and will answer again in a few minutes. */
export class QuotaError extends Error {}

/** The health store of the platform that the app runs on. */
export interface PlatformStore {
  reader: HealthReader
  /** Whether `requestRead` can show its prompt a second time. */
  canAskAgain: boolean
  /** Where the user finds this app's read access. */
  accessDirections: string
  /** What it means for a Year, on a store that offers to share recent data only. App Review rejects advice. */
  historyHint?: string
  /** Why a year can hold no workouts, on a store that tells the app that access is on. */
  syncHint?: string
  openAccessSettings: (access: HealthAccess) => Promise<void>
}

/** What a store that reveals no limits reports. */
export const OPEN_ACCESS: HealthAccess = { store: 'available', refused: [], readableFrom: null }
