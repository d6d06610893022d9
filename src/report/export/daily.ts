import { format } from 'date-fns/format'
import compact from 'lodash/compact'
import lowerFirst from 'lodash/lowerFirst'
import without from 'lodash/without'

import { isoDate } from '@/core/calendar'

import { bySlot, dateSlots } from '../charts/slots'
import { FIGURE_KINDS } from '../figures'
import { formatWithUnit, WORKOUT_DECIMALS } from '../format/amounts'
import { kindsText } from '../format/source-text'
import { sportOf } from '../format/sports'
import { longerCopyRemark, timeAndDistance } from '../format/workout-text'
import { chartedKeys, isBlank, SECTIONS } from '../sections'
import { NO_DATA, NOT_READ } from './input'

import type { ChartedKey } from '../figures'
import type { ExportInput } from './input'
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
  const overlap = workout.overlapsType !== null && `Overlaps ${sportOf(workout.overlapsType).name}`
  const remarks = compact([longerCopyRemark(workout, units), overlap]).map(remark => `(${lowerFirst(remark)})`)
  return [sportOf(workout.activityType).name, timeAndDistance([workout], units, WORKOUT_DECIMALS), ...remarks].join(' ')
}

/** A line without workouts reads as a rest day, so it says when they, or all else that it could list, went unread. */
function factsText(facts: string[], { access, someUnreadable }: RecapResult): string {
  // Distance belongs to workouts, so a rest day has none to miss.
  const refused = without(access.refused, 'distance')
  if (refused.includes('workouts') || (facts.length === 0 && refused.length > 0))
    return [...facts, `${kindsText(refused)} ${NOT_READ}`].join('; ')
  return facts.join('; ') || (someUnreadable ? `nothing found, but some records ${NOT_READ}` : 'nothing recorded')
}

/** A figure that no day has is left out, and a blank period has no lines. The results say what is missing. */
export function dailyPart({ recap, options, units }: ExportInput): string[] {
  if (!options.includeDaily || isBlank(recap))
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
    return `${isoDate(day.date)} ${weekdays[index % 7]}${partial}: ${factsText(facts, recap)}`
  })
}
