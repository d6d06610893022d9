import compact from 'lodash/compact'

import { shiftDays } from '@/core/calendar'
import { mainSportWorkouts, withoutSlightSports } from '@/core/main-sport'

import { comparedLine, historyLine, periodTitle } from '../format/period-text'
import { sportOf } from '../format/sports'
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
  /** A later date of the period is still to come. */
  inProgress: boolean
  /** The first leads the card. */
  sections: CardSection[]
  /** Says that the store withholds older data. */
  historyNote: string | null
  /** Names the compared window, for a card that shows a delta. */
  comparedWith: string | null
}

/** The only sport that is not slight, or the main one of more than a day. Workouts of no named sport have none. */
function leadingType({ byType, workouts, period }: RecapResult): string | null {
  const sports = withoutSlightSports(byType)
  const lead = sports.length === 1 ? sports[0] : period.kind !== 'day' && mainSportWorkouts(workouts).at(0)
  return lead && sportOf(lead.activityType).word ? lead.activityType : null
}

function sectionOf(input: CardInput, section: Section): CardSection | null {
  const { recap, options } = input
  const day = recap.period.kind === 'day'
  switch (section.id) {
    case 'workouts': return day ? daySection(input) : workoutsSection(input)
    // Workouts names each of a day's sports itself, and needs no row for an only one.
    case 'types': return options.showWorkouts && (day || recap.byType.length === 1) ? null : typesSection(input)
    default: return barsSection(input, section)
  }
}

/** An empty section is left off, exactly as if it were hidden. With no section left there is no card. */
export function cardContentOf(recap: RecapResult, options: CardOptions, display: DisplaySettings): CardContent | null {
  const shown = SECTIONS.filter(section => options[section.option] && section.hasData(recap))
  const type = options.showWorkouts && options.showTypes ? leadingType(recap) : null
  const workouts = recap.workouts.filter(workout => type === null || workout.activityType === type)
  const input = { recap, options, display, type, workouts }
  const sections = compact(shown.map(section => sectionOf(input, section)))
  if (sections.length === 0)
    return null
  return {
    theme: options.theme,
    title: periodTitle(recap.period, null),
    inProgress: shiftDays(recap.period.elapsedEnd, 1) < recap.period.end,
    sections,
    historyNote: historyLine(recap, options.showComparison ? recap.previous.window : recap.window),
    comparedWith: options.showComparison ? comparedLine(recap.period, null, display) : null,
  }
}
