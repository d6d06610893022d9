import compact from 'lodash/compact'

import { isCharted, TOTAL_KEYS } from './figures'
import { estimateRemark, patchyRemarks, previousTimerRemark, sleepRemarks } from './remarks'

import type { ChartedKey } from './figures'
import type { FigureKey, FigureStatus, RecapResult, RecapSummary, Scheme, Units } from '@/core/types'

interface SectionEntry {
  title: string
  icon: string
  /** The stored option that shows it on the card. */
  option: `show${string}`
  figures: readonly FigureKey[]
  /** It reads that section's own fields alone. */
  hasData: (summary: RecapSummary) => boolean
  /** Why it has no data. */
  emptyLine: (recap: RecapResult) => string
  remarks?: (recap: RecapResult, units: Units) => (string | null)[]
}

function explain(statuses: FigureStatus[], subject: string, missing = subject): string {
  if (statuses.every(status => status === 'refused'))
    return `No access to ${subject}`
  return statuses.includes('beyondHistory') ? 'Older data is unavailable' : `No ${missing} in this period`
}

export const SECTION_TABLE = {
  workouts: {
    title: 'Workouts',
    icon: 'lightning-bolt',
    option: 'showWorkouts',
    figures: Object.values(TOTAL_KEYS),
    hasData: ({ workoutCount }) => workoutCount > 0,
    emptyLine: ({ status }) => explain([status.workoutCount], 'workouts'),
    remarks: recap => [previousTimerRemark(recap)],
  },
  types: {
    title: 'Type breakdown',
    icon: 'chart-donut',
    option: 'showTypes',
    figures: [],
    hasData: ({ byType }) => byType.length > 0,
    emptyLine: ({ status }) => explain([status.byType], 'workouts'),
  },
  daily: {
    title: 'Daily activity',
    icon: 'shoe-print',
    option: 'showDaily',
    figures: ['avgStepsPerDay', 'avgEnergyPerDay'],
    hasData: ({ avgStepsPerDay, avgEnergyPerDay }) => avgStepsPerDay + avgEnergyPerDay > 0,
    emptyLine: ({ status }) =>
      explain([status.avgStepsPerDay, status.avgEnergyPerDay], 'daily activity', 'steps or daily energy found'),
    remarks: recap => [estimateRemark(recap)],
  },
  sleep: {
    title: 'Sleep',
    icon: 'weather-night',
    option: 'showSleep',
    figures: ['avgSleepSec', 'nightsRecorded'],
    hasData: ({ nightsRecorded }) => nightsRecorded > 0,
    emptyLine: ({ onlyInBed, status }) =>
      onlyInBed ? 'Only time in bed was recorded' : explain([status.nightsRecorded], 'sleep', 'sleep recorded'),
    remarks: sleepRemarks,
  },
} as const satisfies Record<string, SectionEntry>

export type SectionId = keyof typeof SECTION_TABLE
export type Section = SectionEntry & Pick<typeof SECTION_TABLE[SectionId], 'icon' | 'option'> & { id: SectionId }
export type CardOptions = Record<Section['option'] | 'showComparison', boolean> & { theme: Scheme }

/** In the order of Recap, the card and the export, which all derive from it. */
export const SECTIONS = Object.entries(SECTION_TABLE).map(([id, entry]) => ({ id, ...entry })) as Section[]

/** Why a section has nothing to show, or null when it has. */
export function emptyLineOf(recap: RecapResult, id: SectionId): string | null {
  return SECTION_TABLE[id].hasData(recap) ? null : SECTION_TABLE[id].emptyLine(recap)
}

export function remarksOf(recap: RecapResult, { figures, remarks }: Section, units: Units): string[] {
  return compact([...figures.flatMap(key => patchyRemarks(recap, key, units)), ...remarks?.(recap, units) ?? []])
}

export function isBlank(summary: RecapSummary): boolean {
  return !SECTIONS.some(section => section.hasData(summary))
}

/** Whether a section has nothing in either period. */
export function isUnused(recap: RecapResult, { hasData }: Section): boolean {
  return !hasData(recap) && !hasData(recap.previous)
}

/** The section's figures that have bars to draw. */
export function chartedKeys(recap: RecapResult, { figures }: Section): ChartedKey[] {
  return figures.filter(isCharted).filter(key => recap[key] > 0)
}
