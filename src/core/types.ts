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

/** A source supplies `timeInBed` in place of `sleep` where none of its samples is asleep. */
export type SuppliedKind = DataKind | 'timeInBed'

export interface SeenSource extends Source {
  /** What it has written, in the order of `DATA_KINDS`. */
  supplies: SuppliedKind[]
}

export interface HealthAccess {
  store: 'available' | 'missing' | 'outdated'
  /** Only the refusals that the store reveals. HealthKit reveals none. */
  refused: DataKind[]
  /** Start of the first day that can be read with its night, or null when all history can. */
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

/** What a kept record can take from its copies. */
export const COPIED_FIGURES = ['distanceM', 'energyKcal'] as const
export type CopiedFigure = typeof COPIED_FIGURES[number]
export const WORKOUT_FIGURES = ['durationSec', ...COPIED_FIGURES] as const
export type WorkoutFigure = typeof WORKOUT_FIGURES[number]
export type WorkoutFigures = Record<WorkoutFigure, number | null>

/** The record that stands for a workout once its duplicates are merged, with the figures that count. */
export interface KeptWorkout extends Omit<HealthWorkout, 'durationSec'> {
  /** Null for a timer left running. */
  durationSec: number | null
  /** The duration that a timer left running recorded. Null for any other workout. */
  timerSec: number | null
  /** The type of another sport's workout at the same time, which counts too. */
  overlapsType: string | null
  mergedFrom: string[]
  duplicates: HealthWorkout[]
  /** For a figure that came from its copies, the names of their sources. */
  takenFrom: Partial<Record<CopiedFigure, string[]>>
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

/** Steps or active energy over the days of a window that can be read. */
export interface Coverage {
  days: number
  daysWithData: number
  total: number
  /** Some days have data, but so many lack it that the daily average mostly measures the gaps. */
  patchy: boolean
}

/** As much of one sleep as a night counts. */
export interface CountedSleep extends Span {
  asleepSec: number
}

/** The figures from one source's samples. */
export type SleepSource = Source & Pick<Totals, 'avgSleepSec' | 'nightsRecorded'>

export interface RecapSummary extends Totals {
  window: CountedWindow
  byType: TypeTotals[]
  /** How many of the workouts are timers left running. */
  timerCount: number
  coverage: Record<QuantityKind, Coverage>
  status: Record<FigureKey | 'byType', FigureStatus>
}

export interface RecapResult extends RecapSummary {
  period: Period
  /** Newest first. */
  workouts: KeptWorkout[]
  daily: DayFigures[]
  onlyInBed: boolean
  /** Oldest first. */
  sleeps: CountedSleep[]
  sleepSources: SleepSource[]
  excludedCount: number
  someUnreadable: boolean
  access: HealthAccess
  previous: RecapSummary
}

export interface Units {
  distanceUnit: 'km' | 'mi'
  energyUnit: 'kcal' | 'kJ'
}

/** How the user likes figures, times and weeks written. */
export interface DisplaySettings extends Units {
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
