import compact from 'lodash/compact'

import { withoutSlightSports } from '@/core/main-sport'
import { totalsByType } from '@/core/type-totals'

import { comparedLine, historyLine, periodTitle } from '../format/period-text'
import { SECTIONS } from '../sections'
import { barsSection } from './bars'
import { daySection } from './day'
import { typesSection } from './type-breakdown'
import { workoutsSection } from './workouts'

import type { CardOptions, Section } from '../sections'
import type { BarsSection } from './bars'
import type { DaySection } from './day'
import type { CardInput } from './figures'
import type { TypesSection } from './type-breakdown'
import type { WorkoutsSection } from './workouts'
import type { DisplaySettings, RecapResult, Scheme } from '@/core/types'

export type CardSection = WorkoutsSection | DaySection | TypesSection | BarsSection

/** All that the card is drawn from. What the user has hidden never gets in. */
export interface CardContent {
  theme: Scheme
  title: string
  inProgress: boolean
  /** The first leads the card. */
  sections: CardSection[]
  /** Says that the store withholds older data. */
  historyNote: string | null
  /** Names the compared window, for a card that shows a delta. */
  comparedWith: string | null
}

function sectionOf(input: CardInput, section: Section): CardSection | null {
  const { recap, options, byType } = input
  const day = recap.period.kind === 'day'
  switch (section.id) {
    case 'workouts': return day ? daySection(input) : workoutsSection(input)
    // Workouts names a lone sport itself, and each of a day's.
    case 'types': return options.showWorkouts && (day || byType.length === 1) ? null : typesSection(input)
    default: return barsSection(input, section)
  }
}

/** An empty section is left off, exactly as if it were hidden. With no section left there is no card. */
export function cardContentOf(recap: RecapResult, options: CardOptions, display: DisplaySettings): CardContent | null {
  const shown = SECTIONS.filter(section => options[section.option] && section.hasData(recap))
  const showsBoth = options.showWorkouts && options.showTypes
  const workouts = showsBoth ? withoutSlightSports(recap.workouts) : recap.workouts
  const input = { recap, options, display, workouts, byType: showsBoth ? totalsByType(workouts) : recap.byType }
  const sections = compact(shown.map(section => sectionOf(input, section)))
  if (sections.length === 0)
    return null
  return {
    theme: options.theme,
    title: periodTitle(recap.period, null),
    inProgress: recap.period.inProgress && recap.period.kind !== 'day',
    sections,
    historyNote: historyLine(recap, options.showComparison ? recap.previous.window : recap.window),
    comparedWith: options.showComparison ? comparedLine(recap.period, null, display) : null,
  }
}
