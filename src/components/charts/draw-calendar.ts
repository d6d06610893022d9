import maxBy from 'lodash/maxBy'

import { placeInWeek } from '@/core/periods'
import { MONTH_NAMES, WEEKDAY_INITIALS, weekdayInitials } from '@/report/period-text'

import {
  after,
  below,
  bold,
  centeredIn,
  disc,
  gridOf,
  iconIn,
  labelIn,
  labelOver,
  muted,
  paintOf,
  pill,
  widthFor,
} from './drawing'
import { widthOf } from './text-fit'

import type { Box, ChartDrawing, ChartFrame, Mark, Shape } from './drawing'
import type { CalendarSlot, Training, TrainingCalendar } from '@/report/training-calendar'

const ICON_SHARE = 0.7
/** Of a month's and a year's largest disc, the diameter of the smallest, which must still differ from a rest day. */
const LEAST_DISC = { month: 0.3, year: 0.36 }

function peakOf(slots: CalendarSlot[]): number {
  return Math.max(...slots.map(slot => slot.amount)) || 1
}

/** Grows with the square root of `share`, as the diameter of an area does. */
function diameterAt(share: number, least: number, most: number): number {
  return least + (most - least) * Math.sqrt(share)
}

/** A rest day is a dot, and a date still to come is a ring. */
function idleMark({ counted }: CalendarSlot, cell: Box, textSize: number): Mark {
  return counted ? disc(cell, textSize * 0.36, 'faint') : { ...disc(cell, textSize * 0.7, 'grid'), form: 'outline' }
}

/** A second sport takes the right half. */
function splitMark([first, second]: Training[], place: Box): Mark[] {
  const half = second ? [{ ...pill(place, paintOf(second.sport)), form: 'rightHalf' as const }] : []
  return [pill(place, paintOf(first.sport)), ...half]
}

/** A mark keeps its size, and goes without the icon where that is too small for one. */
function sportIcon({ sport }: Training, mark: Box, textSize: number): Shape[] {
  const side = Math.min(mark.width, mark.height)
  const icon = sport && iconIn({ ...mark, height: side }, sport.icon, Math.round(side * ICON_SHARE))
  return icon && side >= textSize ? [icon] : []
}

/** A bar for each day, as tall as its amount, with a part for each sport. */
function drawWeek({ days, severalSports }: TrainingCalendar, { box, textSize }: ChartFrame): ChartDrawing {
  const cells = days.map((_, column) => gridOf(box, days.length)(column))
  const floor = box.y + box.height - textSize * 1.7
  const scale = (floor - box.y - textSize * 1.4) / peakOf(days)
  const width = Math.min(cells[0].width * 0.72, textSize * 2.6)
  const sliver = textSize / 4
  const allLabelsFit = days.every(day => widthOf(bold(day.label, textSize)) <= cells[0].width)
  const tallest = maxBy(days, day => day.amount)

  function drawBar(day: CalendarSlot, x: number): Shape[] {
    const height = Math.max(sliver, day.amount * scale)
    let bottom = floor
    const parts = day.trainings.flatMap((training, place) => {
      const own = day.amount > 0 ? height * training.amount / day.amount : height / day.trainings.length
      const gap = place > 0 ? Math.min(sliver / 2, own / 2) : 0
      bottom -= own
      const part = pill({ x, y: bottom, width, height: own - gap }, paintOf(training.sport), textSize * 0.7)
      return [part, ...severalSports ? sportIcon(training, part, textSize) : []]
    })
    const labelled = day.label !== '' && (allLabelsFit || day === tallest)
    return labelled ? [...parts, labelOver({ x, y: bottom, width, height }, bold(day.label, textSize), box)] : parts
  }

  const shapes = days.flatMap((day, column): Shape[] => {
    const cell = cells[column]
    const initial = muted(WEEKDAY_INITIALS[new Date(day.date).getDay()], textSize)
    const marks = day.trainings.length > 0
      ? drawBar(day, cell.x + (cell.width - width) / 2)
      : [idleMark(day, { ...cell, y: floor - textSize * 0.7, height: textSize * 0.7 }, textSize)]
    return [labelIn(below(cell, box.height - textSize), initial), ...marks]
  })
  return { shapes, cells }
}

export function weeksIn({ days, weekStart }: TrainingCalendar): number {
  return Math.ceil((placeInWeek(days[0].date, weekStart) + days.length) / 7)
}

/** A disc for each day, as large as its amount. One that is too narrow for its number widens into a pill. */
function drawMonth(calendar: TrainingCalendar, { box, textSize }: ChartFrame): ChartDrawing {
  const { days, weekStart, severalSports } = calendar
  const cellAt = gridOf(below(box, textSize * 1.4), 7, weeksIn(calendar))
  const blanks = placeInWeek(days[0].date, weekStart)
  const cells = days.map((_, index) => cellAt((blanks + index) % 7, Math.floor((blanks + index) / 7)))
  const most = Math.min(cells[0].width, cells[0].height) * 0.94
  const least = severalSports ? most * LEAST_DISC.month : Math.min(most, textSize * 1.35)
  const peak = peakOf(days)

  function drawDay(day: CalendarSlot, cell: Box): Shape[] {
    const height = diameterAt(day.amount / peak, least, most)
    const amount = bold(day.label, textSize, 'onMark')
    const labelled = !severalSports && day.label !== '' && widthFor(amount) <= cell.width * 0.96
    const place = centeredIn(cell, { width: Math.max(height, labelled ? widthFor(amount) : 0), height })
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
  const roomy = rows[0].height >= textSize
  const nameWidth = widthFor(bold('May', textSize))
  const totalWidth = roomy ? Math.max(...months.map(month => widthFor(bold(month.label, textSize)))) : 0
  const cellAt = gridOf({ ...after(box, nameWidth), width: box.width - nameWidth - totalWidth }, 31, months.length)
  const side = Math.min(cellAt(0).width, cellAt(0).height)
  const [biggest, peak] = [peakOf(months), peakOf(days)]

  const labels = months.flatMap(({ amount, label }, month) => {
    const write = amount === biggest && roomy ? bold : muted
    const name = labelIn({ ...rows[month], width: nameWidth }, write(MONTH_NAMES[month], textSize), 'left')
    const total = labelIn(after(rows[month], box.width - totalWidth), write(label, textSize), 'right')
    return [...roomy || month % 3 === 0 ? [name] : [], ...roomy && label !== '' ? [total] : []]
  })
  const dots = days.flatMap((day) => {
    const date = new Date(day.date)
    const cell = cellAt(date.getDate() - 1, date.getMonth())
    if (day.trainings.length === 0)
      return [disc(cell, side * 0.22, day.counted ? 'faint' : 'grid')]
    // The rows are taller than the days are wide, so a long day's dot goes on growing upwards.
    const height = diameterAt(day.amount / peak, side * LEAST_DISC.year, cell.height * 0.8)
    return splitMark(day.trainings, centeredIn(cell, { width: Math.min(height, side * 0.86), height }))
  })
  return { shapes: [...labels, ...dots], cells: rows }
}

/** The training calendar, as Recap and the card both draw it. */
export function drawCalendar(calendar: TrainingCalendar, frame: ChartFrame): ChartDrawing {
  return { day: drawWeek, week: drawWeek, month: drawMonth, year: drawYear }[calendar.kind](calendar, frame)
}
