/** Every instant is in epoch milliseconds. A span holds its start and not its end. */
export interface Span {
  start: number
  end: number
}

export interface Source {
  id: string
  name: string
}

export interface HealthWorkout extends Span {
  id: string
  activityType: string
  /** Active time: the span less its pauses. */
  durationSec: number
  distanceM: number | null
  energyKcal: number | null
  sourceId: string
  sourceName: string
  isFromWatch: boolean
}

export const QUANTITY_KINDS = ['steps', 'activeEnergy'] as const
export type QuantityKind = typeof QUANTITY_KINDS[number]

export interface QuantitySample extends Span {
  kind: QuantityKind
  value: number
  sourceId: string
}

/** The store's own merged total for the local day that starts at `date`. */
export interface DailyQuantity {
  date: number
  value: number
}

export const SLEEP_STAGES = ['inBed', 'awake', 'asleepCore', 'asleepDeep', 'asleepREM', 'asleepUnspecified'] as const
export type SleepStage = typeof SLEEP_STAGES[number]

export interface SleepSample extends Span {
  stage: SleepStage
  sourceId: string
  /** A reader always gives it. A data file's row takes it from `sources`. */
  sourceName?: string
}

export const DATA_KINDS = ['workouts', 'distance', 'steps', 'activeEnergy', 'sleep'] as const
export type DataKind = typeof DATA_KINDS[number]

export interface SeenSource extends Source {
  /** What it has written, in the order of `DATA_KINDS`. */
  supplies: DataKind[]
}

export interface HealthAccess {
  store: 'available' | 'missing' | 'outdated'
  /** Only the refusals that the store reveals. HealthKit reveals none. */
  refused: DataKind[]
  /** Start of the first day that can be read, or null when all history can. */
  readableFrom: number | null
}

export const PERIOD_KINDS = ['day', 'week', 'month', 'year'] as const
export type PeriodKind = typeof PERIOD_KINDS[number]
export type WeekStart = 'mon' | 'sun'

export interface Period extends Span {
  kind: PeriodKind
  inProgress: boolean
  elapsedEnd: number
}

/** The part of a period that is counted: it ends at the cutoff and touches `days` dates. */
export interface CountedWindow extends Span {
  days: number
}

export type OptionalFigure = 'distanceM' | 'energyKcal'

export interface KeptWorkout extends HealthWorkout {
  mergedFrom: string[]
  duplicates: HealthWorkout[]
  /** For a figure that the record itself lacked, the names of the sources whose copies gave it. */
  takenFrom: Partial<Record<OptionalFigure, string[]>>
}

export interface TypeTotals {
  activityType: string
  count: number
  durationSec: number
  distanceM: number
  energyKcal: number
}

export interface DayFigures {
  date: number
  steps: number | null
  energyKcal: number | null
  sleepSec: number | null
}

export interface Totals {
  workoutCount: number
  totalDurationSec: number
  totalDistanceM: number
  totalEnergyKcal: number
  avgStepsPerDay: number
  avgEnergyPerDay: number
  avgSleepSec: number
  nightsRecorded: number
}

export type FigureKey = keyof Totals
/** `estimated` holds a day that was cut out of a whole-day record, and `wholeDayOnly` is nothing but such a day. */
export type FigureStatus = 'known' | 'estimated' | 'wholeDayOnly' | 'notRecorded' | 'refused' | 'beyondHistory'

export interface RecapSummary extends Totals {
  window: CountedWindow
  byType: TypeTotals[]
  /** How many workouts ran for over 24 hours, as a timer left running does. They count like any other. */
  overlongCount: number
  /** How many of the window's days can be read, and on how many of those steps and energy were recorded. */
  coverage: Record<'days' | QuantityKind, number>
  status: Record<FigureKey | 'byType', FigureStatus>
}

export interface RecapResult extends RecapSummary {
  period: Period
  /** Newest first. */
  workouts: KeptWorkout[]
  daily: DayFigures[]
  onlyInBed: boolean
  sleepSources: string[]
  excludedCount: number
  someUnreadable: boolean
  access: HealthAccess
  previous: RecapSummary
}

/** How the user likes figures and dates written. */
export interface Units {
  distanceUnit: 'km' | 'mi'
  energyUnit: 'kcal' | 'kJ'
  /** The phone's own setting for clock times. */
  hour12: boolean
  weekStart: WeekStart
}

export type Scheme = 'light' | 'dark'

export interface ExportOptions {
  includeNote: boolean
  includeDaily: boolean
  questionId: string | null
}
