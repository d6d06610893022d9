import { isCharted } from './figures'
import { activityRemarks, sleepRemarks, workoutRemarks } from './remarks'

import type { ChartedKey } from './figures'
import type { FigureKey, FigureStatus, RecapResult, Scheme } from '@/core/types'

interface SectionEntry {
  title: string
  icon: string
  /** The stored option that shows it on the card. */
  option: `show${string}`
  /** On a card, the first that has something to show leads. */
  figures: readonly FigureKey[]
  /** A day's card takes these in their place. */
  dayFigures?: readonly FigureKey[]
  /** The training calendar, the mix of types, or a bar for each day of a figure. */
  chart: 'calendar' | 'mix' | 'bars'
  /** Why it has nothing to show, or null when it has. It reads that section's own fields alone. */
  emptyLine: (recap: RecapResult) => string | null
  remarks?: (recap: RecapResult) => string[]
}

function explain(statuses: FigureStatus[], subject: string, missing = subject): string {
  if (statuses.every(status => status === 'refused'))
    return `No access to ${subject}`
  return statuses.includes('beyondHistory') ? 'Older data is unavailable' : `No ${missing} in this period`
}

const TABLE = {
  workouts: {
    title: 'Workouts',
    icon: 'lightning-bolt',
    option: 'showWorkouts',
    figures: ['workoutCount', 'totalDurationSec', 'totalDistanceM', 'totalEnergyKcal'],
    dayFigures: ['totalDistanceM', 'totalDurationSec', 'workoutCount', 'totalEnergyKcal'],
    chart: 'calendar',
    emptyLine: ({ workoutCount, status }) => workoutCount > 0 ? null : explain([status.workoutCount], 'workouts'),
    remarks: workoutRemarks,
  },
  types: {
    title: 'Type breakdown',
    icon: 'chart-donut',
    option: 'showTypes',
    figures: [],
    chart: 'mix',
    emptyLine: ({ byType, status }) => byType.length > 0 ? null : explain([status.byType], 'workouts'),
  },
  daily: {
    title: 'Daily activity',
    icon: 'shoe-print',
    option: 'showDaily',
    figures: ['avgStepsPerDay', 'avgEnergyPerDay'],
    chart: 'bars',
    emptyLine: ({ avgStepsPerDay, avgEnergyPerDay, status }) =>
      avgStepsPerDay + avgEnergyPerDay > 0 ? null : explain([status.avgStepsPerDay, status.avgEnergyPerDay], 'daily activity', 'activity recorded'),
    remarks: activityRemarks,
  },
  sleep: {
    title: 'Sleep',
    icon: 'weather-night',
    option: 'showSleep',
    figures: ['avgSleepSec', 'nightsRecorded'],
    dayFigures: ['avgSleepSec'],
    chart: 'bars',
    emptyLine: ({ nightsRecorded, onlyInBed, status }) => {
      if (nightsRecorded > 0)
        return null
      return onlyInBed ? 'Only time in bed was recorded' : explain([status.nightsRecorded], 'sleep', 'sleep recorded')
    },
    remarks: sleepRemarks,
  },
} as const satisfies Record<string, SectionEntry>

export type SectionId = keyof typeof TABLE
export type Section = SectionEntry & Pick<typeof TABLE[SectionId], 'icon' | 'option'> & { id: SectionId }
export type CardOptions = Record<Section['option'], boolean> & { theme: Scheme }

/** In the order of Recap, the card and the export, which all derive from it. */
export const SECTIONS = Object.entries(TABLE).map(([id, entry]) => ({ id, ...entry })) as Section[]

export function emptyLineOf(recap: RecapResult, id: SectionId): string | null {
  return TABLE[id].emptyLine(recap)
}

export function isBlank(recap: RecapResult): boolean {
  return SECTIONS.every(section => section.emptyLine(recap) !== null)
}

/** The section's figures that have bars to draw. */
export function chartedKeys(recap: RecapResult, { figures }: Section): ChartedKey[] {
  return figures.filter(isCharted).filter(key => recap[key] > 0)
}
