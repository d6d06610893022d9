import { format } from 'date-fns/format'
import difference from 'lodash/difference'
import sumBy from 'lodash/sumBy'

import { peakSlot, slotsOf, trainingCalendarOf } from '../charts/training-calendar'
import { unitOf } from '../format/amounts'
import { sportOf } from '../format/sports'
import { rowCountOf } from './type-breakdown'

import type { CalendarSlot, TrainingCalendar } from '../charts/training-calendar'
import type { Sport } from '../format/sports'
import type { CardInput } from './figures'

export interface CardCalendar extends TrainingCalendar {
  form: 'bars' | 'discs' | 'dots'
  /** Gives the unit of the picture's numbers. On bars it follows the tallest one's amount. */
  caption: string
}

/** With workouts in fewer months, a year's dots would be mostly rest days. */
const MIN_MONTHS_FOR_DOTS = 6

/** Every month has its parts in the order of the rows, and the other sports as one part on top. */
function stacked(month: CalendarSlot, sports: Sport[]): CalendarSlot {
  const listed = sports.flatMap(sport => month.trainings.filter(training => training.sport === sport))
  const others = difference(month.trainings, listed)
  const rest = others.length > 0 ? [{ sport: sportOf('other'), amount: sumBy(others, 'amount') }] : []
  return { ...month, trainings: [...listed, ...rest] }
}

export function cardCalendarOf(input: CardInput): CardCalendar {
  const { recap, options, display, workouts, byType } = input
  const shown = { workouts: recap.workouts, marked: workouts, showsSports: options.showTypes }
  const calendar = trainingCalendarOf(recap, shown, display)
  const { kind, measure, months, severalSports } = calendar
  const peak = peakSlot(slotsOf(calendar))
  const unit = unitOf(measure, display)
  const captionBy = (slot: string): string => peak.label && `${measure === 'duration' ? 'hours' : unit} by ${slot}`

  if (kind === 'week')
    return { ...calendar, form: 'bars', caption: unit }
  if (kind === 'month')
    return { ...calendar, form: 'discs', caption: severalSports ? '' : captionBy('day') }
  if (!severalSports && months.filter(month => month.trainings.length > 0).length >= MIN_MONTHS_FOR_DOTS)
    return { ...calendar, form: 'dots', caption: captionBy('month') }
  const sports = byType.slice(0, rowCountOf(input)).map(type => sportOf(type.activityType))
  return {
    ...calendar,
    form: 'bars',
    caption: `${unit} in ${format(peak.date, 'MMMM')}`,
    months: severalSports ? months.map(month => stacked(month, sports)) : months,
  }
}
