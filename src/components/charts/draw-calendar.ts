import sumBy from 'lodash/sumBy'

import { placeInWeek } from '@/core/periods'
import { MONTH_INITIALS, WEEKDAY_INITIALS, weekdayInitials } from '@/report/period-text'

import { centredIn, disc, gridOf, iconIn, labelIn, paintOf, pill } from './drawing'

import type { Box, ChartDrawing, Line, Shape } from './drawing'
import type { CalendarDay, Training, TrainingCalendar } from '@/report/training-calendar'

export interface CalendarFrame {
  box: Box
  /** Of its labels. No icon is smaller, and the other sizes follow from it. */
  textSize: number
}

const ICON_SHARE = 0.62

function timeOf({ trainings }: CalendarDay): number {
  return sumBy(trainings, training => training.durationSec)
}

function label(box: Box, text: string, size: number): Line {
  return labelIn(box, { text, size, paint: 'muted' })
}

/** A rest day is a dot, and a date still to come is a ring. */
function idleMark({ counted }: CalendarDay, cell: Box, dot: number, ring: number): Shape {
  return counted ? disc(cell, dot, 'faint') : { ...disc(cell, ring, 'grid'), form: 'outline' }
}

/** A second sport takes the right half. */
function splitDisc([first, second]: Training[], cell: Box, diameter: number): Shape[] {
  return [disc(cell, diameter, paintOf(first.sport)), ...second ? [{ ...disc(cell, diameter, paintOf(second.sport)), form: 'rightHalf' as const }] : []]
}

function sportIcon({ sport }: Training, box: Box, textSize: number): Shape[] {
  return sport ? [iconIn(box, sport.icon, Math.max(textSize, Math.round(box.width * ICON_SHARE)))] : []
}

/** A bar for each day, as tall as its time, with a part for each sport. A part is never too short for its icon. */
function drawWeek({ days }: TrainingCalendar, { box, textSize }: CalendarFrame): ChartDrawing {
  const cells = days.map((_, column) => gridOf(box, days.length)(column))
  const room = box.height - textSize * 1.7
  const width = Math.min(cells[0].width * 0.76, textSize * 2.7)
  const gap = textSize / 6
  const peak = Math.max(1, ...days.map(timeOf))

  const shapes = days.flatMap((day, column): Shape[] => {
    const { x } = centredIn(cells[column], { width, height: 0 })
    const name = label({ ...cells[column], y: box.y + box.height - textSize, height: textSize }, WEEKDAY_INITIALS[new Date(day.date).getDay()], textSize)
    const parts = day.trainings.slice(0, Math.floor((room + gap) / (width + gap)))
    if (parts.length === 0)
      return [name, idleMark(day, { x, y: box.y + room - width, width, height: width }, textSize * 0.36, width * 0.62)]

    const least = parts.length * (width + gap) - gap
    const spare = Math.max(0, timeOf(day) / peak * room - least)
    let y = box.y + room + gap
    return [name, ...parts.flatMap((part) => {
      const height = width + spare * part.durationSec / (sumBy(parts, 'durationSec') || 1)
      y -= height + gap
      return [pill({ x, y, width, height }, paintOf(part.sport)), ...sportIcon(part, { x, y, width, height: width }, textSize)]
    })]
  })
  return { shapes, cells }
}

function drawMonthDay(day: CalendarDay, cell: Box, textSize: number): Shape[] {
  const side = Math.min(cell.width, cell.height)
  const diameter = side * 0.88
  const roomy = diameter >= textSize * 2.3
  const date = String(new Date(day.date).getDate())
  const [first, second] = day.trainings
  if (!first) {
    const mark = roomy && day.counted ? disc(cell, diameter, 'inset') : idleMark(day, cell, textSize * 0.36, roomy ? diameter : diameter * 0.62)
    return [mark, ...roomy ? [label(cell, date, textSize)] : []]
  }
  if (!first.sport)
    return [disc(cell, diameter, 'bar'), labelIn(cell, { text: date, size: Math.max(textSize, Math.round(diameter * 0.38)), paint: 'onMark', bold: true })]
  if (!second || !roomy)
    return [...splitDisc(day.trainings, cell, diameter), ...sportIcon(first, disc(cell, diameter, 'bar'), textSize)]

  // Two discs that touch on the diagonal.
  const square = centredIn(cell, { width: side * 0.96, height: side * 0.96 })
  const small = square.width * 0.58
  return [first, second].flatMap((training, place) => {
    const at = { x: square.x + place * (square.width - small), y: square.y + place * (square.width - small), width: small, height: small }
    return [pill(at, paintOf(training.sport)), ...sportIcon(training, at, textSize)]
  })
}

export function weeksIn({ days, weekStart }: TrainingCalendar): number {
  return Math.ceil((placeInWeek(days[0].date, weekStart) + days.length) / 7)
}

function drawMonth(calendar: TrainingCalendar, { box, textSize }: CalendarFrame): ChartDrawing {
  const { days, weekStart } = calendar
  const head = textSize * 1.4
  // Rows much taller than the columns are wide would no longer read as a calendar.
  const { y, height } = centredIn(box, { width: box.width, height: Math.min(box.height, head + weeksIn(calendar) * box.width / 7 * 1.15) })
  const cellAt = gridOf({ ...box, y: y + head, height: height - head }, 7, weeksIn(calendar))
  const blanks = placeInWeek(days[0].date, weekStart)
  const cells = days.map((_, index) => cellAt((blanks + index) % 7, Math.floor((blanks + index) / 7)))
  const names = weekdayInitials(weekStart).map(({ initial }, column) => label({ ...cellAt(column), y, height: textSize }, initial, textSize))
  return { shapes: [...names, ...days.flatMap((day, index) => drawMonthDay(day, cells[index], textSize))], cells }
}

/** A row for each month and a dot for each day. A longer day has a larger dot. */
function drawYear({ days }: TrainingCalendar, { box, textSize }: CalendarFrame): ChartDrawing {
  const gutter = textSize * 1.3
  const cellAt = gridOf({ ...box, x: box.x + gutter, width: box.width - gutter }, 31, 12)
  const cells = days.map(({ date }) => cellAt(new Date(date).getDate() - 1, new Date(date).getMonth()))
  const side = Math.min(cells[0].width, cells[0].height)
  const trained = days.filter(day => day.trainings.length > 0)
  const usual = sumBy(trained, timeOf) / trained.length || 1
  const namedEvery = cells[0].height >= textSize * 0.95 ? 1 : 3

  const names = Array.from(MONTH_INITIALS).flatMap((name, month) => month % namedEvery ? [] : [label({ ...cellAt(0, month), x: box.x, width: textSize * 0.8 }, name, textSize)])
  const dots = days.flatMap((day, index) => day.trainings.length > 0
    ? splitDisc(day.trainings, cells[index], side * Math.min(0.96, 0.5 + 0.3 * Math.sqrt(timeOf(day) / usual)))
    : idleMark(day, cells[index], side * 0.2, side * 0.5))
  return { shapes: [...names, ...dots], cells }
}

/** The training calendar, as Recap and the card both draw it. */
export function drawCalendar(calendar: TrainingCalendar, frame: CalendarFrame): ChartDrawing {
  return { day: drawWeek, week: drawWeek, month: drawMonth, year: drawYear }[calendar.kind](calendar, frame)
}
