import { placeInWeek } from '@/core/periods'
import { peakSlot } from '@/report/charts/training-calendar'
import { MONTH_NAMES, weekdayInitials } from '@/report/format/period-text'

import { after, below, bold, centeredIn, disc, gridOf, labelIn, muted, paintOf, pill, widthFor } from './shapes'
import { drawTrainingBars, idleMark, sportIcon } from './training-bars'

import type { Box, ChartDrawing, ChartFrame, Mark, Shape } from './shapes'
import type { CalendarSlot, Training, TrainingCalendar } from '@/report/charts/training-calendar'

/** Of a month's and a year's largest disc, the diameter of the smallest, which must still differ from a rest day. */
const MIN_DISC = { month: 0.3, year: 0.36 }

/** In rows lower than this many lines of text, discs around numbers would all be of one size. */
const MIN_ROW_FOR_DISCS = 1.9

function peakOf(slots: CalendarSlot[]): number {
  return peakSlot(slots).amount || 1
}

/** Grows with the square root of `share`, as the diameter of an area does. */
function diameterAt(share: number, min: number, max: number): number {
  return min + (max - min) * Math.sqrt(share)
}

/** A second sport takes the right half. */
function splitMark([first, second]: Training[], place: Box): Mark[] {
  const half = second ? [{ ...pill(place, paintOf(second.sport)), form: 'rightHalf' as const }] : []
  return [pill(place, paintOf(first.sport)), ...half]
}

export function weeksIn({ days, weekStart }: TrainingCalendar): number {
  return Math.ceil((placeInWeek(days[0].date, weekStart) + days.length) / 7)
}

/**
 * A disc for each day, as large as its amount. One that is too narrow for its number widens into a pill. In low rows
 * all are pills, as wide as their amounts.
 */
function drawMonth(calendar: TrainingCalendar, { box, textSize }: ChartFrame): ChartDrawing {
  const { days, weekStart, severalSports } = calendar
  const cellAt = gridOf(below(box, textSize * 1.4), 7, weeksIn(calendar))
  const blanks = placeInWeek(days[0].date, weekStart)
  const cells = days.map((_, index) => cellAt((blanks + index) % 7, Math.floor((blanks + index) / 7)))
  const isLow = !severalSports && cells[0].height < textSize * MIN_ROW_FOR_DISCS
  const maxDiameter = Math.min(cells[0].width, cells[0].height) * (isLow ? 0.84 : 0.94)
  const minDiameter = severalSports ? maxDiameter * MIN_DISC.month : Math.min(maxDiameter, textSize * 1.35)
  const peak = peakOf(days)

  function drawDay(day: CalendarSlot, cell: Box): Shape[] {
    const height = diameterAt(day.amount / peak, minDiameter, maxDiameter)
    const width = isLow ? height + (cell.width * 0.94 - height) * day.amount / peak : height
    const amount = bold(day.label, textSize, 'onMark')
    const labelled = !severalSports && day.label !== '' && widthFor(amount) <= cell.width * 0.96
    const place = centeredIn(cell, { width: Math.max(width, labelled ? widthFor(amount) : 0), height })
    const icon = severalSports ? sportIcon(day.trainings[0], place, textSize) : []
    return [...splitMark(day.trainings, place), ...labelled ? [labelIn(cell, amount)] : icon]
  }

  const names = weekdayInitials(weekStart).map(({ initial }, column) => (
    labelIn({ ...cellAt(column), y: box.y, height: textSize }, muted(initial, textSize))
  ))
  const marks = days.flatMap((day, index) => (
    day.trainings.length > 0 ? drawDay(day, cells[index]) : [idleMark(day, cells[index], textSize)]
  ))
  return { shapes: [...names, ...marks], cells }
}

/** A row for each month, with its name, a dot for each day and its total. The biggest month stands out. */
function drawYear({ days, months }: TrainingCalendar, { box, textSize }: ChartFrame): ChartDrawing {
  const rows = months.map((_, month) => gridOf(box, 1, months.length)(0, month))
  const nameWidth = widthFor(bold('May', textSize))
  const totalWidth = Math.max(...months.map(month => widthFor(bold(month.label, textSize))))
  const cellAt = gridOf({ ...after(box, nameWidth), width: box.width - nameWidth - totalWidth }, 31, months.length)
  const side = Math.min(cellAt(0).width, cellAt(0).height)
  const biggest = peakOf(months)
  const peak = peakOf(days)

  const labels = months.flatMap(({ amount, label }, month) => {
    const write = amount === biggest ? bold : muted
    const name = labelIn({ ...rows[month], width: nameWidth }, write(MONTH_NAMES[month], textSize), 'left')
    const total = labelIn(after(rows[month], box.width - totalWidth), write(label, textSize), 'right')
    return label === '' ? [name] : [name, total]
  })
  const dots = days.flatMap((day) => {
    const date = new Date(day.date)
    const cell = cellAt(date.getDate() - 1, date.getMonth())
    if (day.trainings.length === 0)
      return [disc(cell, side * 0.22, day.counted ? 'faint' : 'grid')]
    // The rows are taller than the days are wide, so a long day's dot goes on growing upwards.
    const height = diameterAt(day.amount / peak, side * MIN_DISC.year, cell.height * 0.8)
    return splitMark(day.trainings, centeredIn(cell, { width: Math.min(height, side * 0.86), height }))
  })
  return { shapes: [...labels, ...dots], cells: rows }
}

/** The training calendar, as Recap and the card both draw it. */
export function drawCalendar(calendar: TrainingCalendar, frame: ChartFrame): ChartDrawing {
  if (calendar.kind === 'year')
    return drawYear(calendar, frame)
  return calendar.kind === 'month' ? drawMonth(calendar, frame) : drawTrainingBars(calendar, frame)
}
