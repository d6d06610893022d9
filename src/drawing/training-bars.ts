import sumBy from 'lodash/sumBy'

import { peakSlot, slotsOf } from '@/report/charts/training-calendar'
import { MONTH_NAMES, WEEKDAY_INITIALS } from '@/report/format/period-text'

import { bold, calloutPieces, disc, gridOf, iconIn, labelOver, labelUnder, muted, paintOf, pill } from './shapes'
import { widthOf } from './text-fit'

import type { Box, ChartDrawing, ChartFrame, Mark, Shape } from './shapes'
import type { CalendarSlot, Training, TrainingCalendar } from '@/report/charts/training-calendar'

const ICON_SHARE = 0.7

/** A rest day is a dot, and a date still to come is a ring. */
export function idleMark({ counted }: CalendarSlot, cell: Box, textSize: number): Mark {
  return counted ? disc(cell, textSize * 0.36, 'faint') : { ...disc(cell, textSize * 0.7, 'grid'), form: 'outline' }
}

/** A mark keeps its size, and goes without the icon where that is too small for one. */
export function sportIcon({ sport }: Training, mark: Box, textSize: number): Shape[] {
  const side = Math.min(mark.width, mark.height)
  const icon = sport && iconIn({ ...mark, height: side }, sport.icon, Math.round(side * ICON_SHARE))
  return icon && side >= textSize ? [icon] : []
}

/**
 * A bar for each day of a week or month of a year, as tall as its amount, with a part for each sport. `caption`
 * follows the tallest bar's amount.
 */
export function drawTrainingBars(calendar: TrainingCalendar, frame: ChartFrame, caption = ''): ChartDrawing {
  const { box, textSize } = frame
  const isYear = calendar.kind === 'year'
  const slots = slotsOf(calendar)
  const tallest = peakSlot(slots)
  const cells = slots.map((_, column) => gridOf(box, slots.length)(column))
  const floor = box.y + box.height - textSize * 1.7
  const headroom = textSize * (caption ? 1.9 : 1.4)
  const scale = (floor - box.y - headroom) / (tallest.amount || 1)
  const width = Math.min(cells[0].width * (isYear ? 0.84 : 0.72), textSize * 2.6)
  const cornerRadius = textSize * (isYear ? 0.35 : 0.7)
  const sliver = textSize / 4
  const callout = calloutPieces(tallest.label, caption, textSize)
  const labelRoom = Math.min(cells[0].width, 2 * cells[0].width - widthOf(callout))
  const labelsAll = !isYear && slots.every(slot => widthOf(bold(slot.label, textSize)) <= labelRoom)

  function drawBar(slot: CalendarSlot, x: number): Shape[] {
    const height = Math.max(sliver, slot.amount * scale)
    const total = sumBy(slot.trainings, 'amount')
    let top = floor
    const parts = slot.trainings.flatMap((training, place) => {
      const own = total > 0 ? height * training.amount / total : height / slot.trainings.length
      const gap = place > 0 ? Math.min(sliver / 2, own / 2) : 0
      top -= own
      const part = pill({ x, y: top, width, height: own - gap }, paintOf(training.sport), cornerRadius)
      return [part, ...calendar.severalSports && !isYear ? sportIcon(training, part, textSize) : []]
    })
    const label = slot === tallest ? callout : bold(slot.label, textSize)
    const labelled = slot.label !== '' && (labelsAll || slot === tallest)
    return labelled ? [...parts, labelOver({ x, y: top, width, height }, label, box)] : parts
  }

  const shapes = slots.flatMap((slot, column): Shape[] => {
    const cell = cells[column]
    const initial = isYear ? MONTH_NAMES[column][0] : WEEKDAY_INITIALS[new Date(slot.date).getDay()]
    const write = isYear && slot === tallest && slot.label !== '' ? bold : muted
    const marks = slot.trainings.length > 0
      ? drawBar(slot, cell.x + (cell.width - width) / 2)
      : [idleMark(slot, { ...cell, y: floor - textSize * 0.7, height: textSize * 0.7 }, textSize)]
    return [labelUnder(cell, write(initial, textSize)), ...marks]
  })
  return { shapes, cells }
}
