import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { isoDate } from '@/core/calendar'

import { formatWithUnit } from './amounts'
import { NO_DATA, NOT_READ, nothingWasRead } from './export-input'
import { FIGURE_KINDS } from './figures'
import { chartedKeys, SECTIONS } from './sections'
import { bySlot, dateSlots } from './slots'
import { kindsText } from './source-text'
import { sportOf } from './sports'
import { timeAndDistance } from './workout-text'

import type { ExportInput } from './export-input'
import type { ChartedKey } from './figures'
import type { DayFigures, KeptWorkout, RecapResult, Units } from '@/core/types'

const DAILY_NAMES: Record<ChartedKey, string> = {
  avgStepsPerDay: 'steps',
  avgEnergyPerDay: 'active energy',
  avgSleepSec: 'sleep',
}

function dailyFigure(day: DayFigures, key: ChartedKey, units: Units): string {
  const { dimension, daily: { metric } } = FIGURE_KINDS[key]
  return `${DAILY_NAMES[key]} ${day[metric] === null ? NO_DATA : formatWithUnit(day[metric], dimension, units)}`
}

function workoutText(workout: KeptWorkout, units: Units): string {
  const overlap = workout.overlapsType === null ? '' : ` (overlaps ${sportOf(workout.overlapsType).name})`
  return `${sportOf(workout.activityType).name} ${timeAndDistance([workout], units)}${overlap}`
}

/** A line without workouts reads as a rest day, so it says when they, or all else that it could list, went unread. */
function factsText(facts: string[], { access: { refused }, someUnreadable }: RecapResult): string {
  if (refused.includes('workouts') || (facts.length === 0 && refused.length > 0))
    return [...facts, `${kindsText(refused)} ${NOT_READ}`].join('; ')
  return facts.join('; ') || (someUnreadable ? `nothing found, but some records ${NOT_READ}` : 'nothing recorded')
}

/** A figure that no day has is left out of the lines. The results say that it is missing. */
export function dailyPart(input: ExportInput): string[] {
  const { recap, options, units } = input
  if (!options.includeDaily)
    return []
  const keys = SECTIONS.flatMap(section => chartedKeys(recap, section))
  const workouts = bySlot(recap.daily, [...recap.workouts].reverse(), workout => workout.start)
  const slots = dateSlots(recap)
  const weekdays = recap.daily.slice(0, 7).map(day => format(day.date, 'EEE'))
  return recap.daily.map((day, index) => {
    const partial = recap.period.inProgress && index === recap.daily.length - 1 ? ' (today, partial)' : ''
    const trained = workouts[index].map(workout => workoutText(workout, units))
    const facts = compact([
      ...slots[index].counted ? keys.map(key => dailyFigure(day, key, units)) : ['unavailable'],
      trained.length > 0 && `workouts ${trained.join(' + ')}`,
    ])
    const text = nothingWasRead(input) ? NOT_READ : factsText(facts, recap)
    return `${isoDate(day.date)} ${weekdays[index % 7]}${partial}: ${text}`
  })
}
