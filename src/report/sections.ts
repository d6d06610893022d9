import type { FigureKey, FigureStatus, RecapResult } from '@/core/types'

export type SectionId = 'workouts' | 'types' | 'daily' | 'sleep'

export const SECTION_TITLES: Record<SectionId, string> = {
  workouts: 'Workouts',
  types: 'Type breakdown',
  daily: 'Daily activity',
  sleep: 'Sleep',
}

export const SECTION_FIGURES = {
  workouts: ['workoutCount', 'totalDurationSec', 'totalDistanceM', 'totalEnergyKcal'],
  daily: ['avgStepsPerDay', 'avgEnergyPerDay'],
  sleep: ['avgSleepSec', 'nightsRecorded'],
} satisfies Partial<Record<SectionId, FigureKey[]>>

export type FigureSectionId = keyof typeof SECTION_FIGURES

function explain(statuses: FigureStatus[], subject: string, missing = subject): string {
  if (statuses.every(status => status === 'refused'))
    return `No access to ${subject}`
  return statuses.includes('beyondHistory') ? 'Older data is unavailable' : `No ${missing} in this period`
}

/** Why a section has nothing to show, or null when it has. Each case reads that section's fields alone. */
export function emptyLineOf(recap: RecapResult, section: SectionId): string | null {
  const { status } = recap
  switch (section) {
    case 'workouts':
      return recap.workoutCount > 0 ? null : explain([status.workoutCount], 'workouts')
    case 'types':
      return recap.byType.length > 0 ? null : explain([status.byType], 'workouts')
    case 'daily':
      return recap.avgStepsPerDay + recap.avgEnergyPerDay > 0 ? null : explain([status.avgStepsPerDay, status.avgEnergyPerDay], 'daily activity', 'activity recorded')
    case 'sleep':
      if (recap.nightsRecorded > 0)
        return null
      return recap.onlyInBed ? 'Only time in bed was recorded' : explain([status.nightsRecorded], 'sleep', 'sleep recorded')
  }
}

export function isBlank(recap: RecapResult): boolean {
  return (['workouts', 'daily', 'sleep'] as const).every(section => emptyLineOf(recap, section) !== null)
}
