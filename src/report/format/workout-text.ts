import compact from 'lodash/compact'
import maxBy from 'lodash/maxBy'
import uniqBy from 'lodash/uniqBy'

import { isRecordedSum } from '@/core/figure-status'
import { sumIn } from '@/core/measure'
import { isTimerLeftRunning } from '@/core/timers'
import { COPIED_FIGURES } from '@/core/types'

import { countOf, formatUnlessZero, formatWithUnit, WORKOUT_DECIMALS } from './amounts'
import { formatClock, formatDate } from './period-text'
import { sportOf } from './sports'

import type { DisplaySettings, HealthWorkout, KeptWorkout, Units, WorkoutFigures } from '@/core/types'

/** A dropped record this many times as long suggests that the kept one stopped early. */
const MUCH_LONGER = 2
const FIGURE_NAMES = { durationSec: 'Duration', distanceM: 'Distance', energyKcal: 'Active energy' }

/** By their names. */
export function workoutFigures(workout: WorkoutFigures, units: Units): Record<string, string> {
  return {
    [FIGURE_NAMES.durationSec]: formatWithUnit(workout.durationSec, 'duration', units),
    [FIGURE_NAMES.distanceM]: formatWithUnit(workout.distanceM, 'distance', units, WORKOUT_DECIMALS),
    [FIGURE_NAMES.energyKcal]: formatWithUnit(workout.energyKcal, 'energy', units),
  }
}

export function timeText(timed: readonly WorkoutFigures[], units: Units): string {
  const seconds = sumIn(timed, 'duration')
  return isRecordedSum(seconds, timed.length) ? formatWithUnit(seconds, 'duration', units) : 'time unknown'
}

/** "12:40 h, 118.2 km", without a distance that would read as zero. */
export function timeAndDistance(workouts: readonly WorkoutFigures[], units: Units, decimals?: number): string {
  const distance = formatUnlessZero(sumIn(workouts, 'distance'), 'distance', units, decimals)
  return compact([timeText(workouts, units), distance]).join(', ')
}

/** "14 workouts, 12:40 h, 118.2 km". */
export function totalsLine(workouts: readonly KeptWorkout[], units: Units): string {
  return `${countOf(workouts.length, 'workout')}, ${timeAndDistance(workouts, units)}`
}

export function dateAndClock(instant: number, display: DisplaySettings): string {
  return `${formatDate(instant, 'EEE d MMM', null)}, ${formatClock(instant, display)}`
}

export function mergedLine({ duplicates }: KeptWorkout): string {
  const sources = uniqBy(duplicates, duplicate => duplicate.sourceId)
  return `Merged duplicate from: ${sources.map(source => source.sourceName).join(', ')}`
}

/** Why a workout's figures are not those of its own record. */
export function detailRemarks({ timerSec, takenFrom }: KeptWorkout, units: Units): string[] {
  const timer = `The timer was left running and recorded ${formatWithUnit(timerSec, 'duration', units)}`
  const taken = COPIED_FIGURES.map((figure) => {
    const sources = takenFrom[figure]?.join(' and ')
    return sources && `The ${FIGURE_NAMES[figure].toLowerCase()} is from the copy by ${sources}`
  })
  return compact([timerSec !== null && `${timer}, which is not counted`, ...taken])
}

/** Why even a watch's record was dropped. */
export function droppedRemarks(record: HealthWorkout): string[] {
  return isTimerLeftRunning(record) ? ['The timer was left running. Such a record gives way to a sound copy'] : []
}

/** Names a sound dropped record that lasted much longer than the kept one, which may have stopped early. */
export function longerCopyRemark({ duplicates, durationSec }: KeptWorkout, units: Units): string | null {
  const copy = maxBy(duplicates.filter(duplicate => !isTimerLeftRunning(duplicate)), 'durationSec')
  const isMuchLonger = copy && copy.durationSec > MUCH_LONGER * (durationSec ?? Infinity)
  return isMuchLonger ? `A dropped record lasted ${timeAndDistance([copy], units, WORKOUT_DECIMALS)}` : null
}

/** What a row says where a workout's figures may surprise. */
export function rowRemarks(workout: KeptWorkout, units: Units): string[] {
  const { timerSec, overlapsType } = workout
  return compact([
    timerSec !== null && 'Timer left running, time not counted',
    longerCopyRemark(workout, units),
    overlapsType !== null && `Overlaps ${sportOf(overlapsType).name}, counted too`,
  ])
}
