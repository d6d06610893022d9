import { countOf } from '@/report/format/amounts'

import { after, below, labelIn, muted } from '../shapes'
import { drawTrainingBars } from '../training-bars'
import { drawCalendar, weeksIn } from '../training-calendar'
import { headlineBlock, stripBlock } from './figures'
import { FINE } from './text'

import type { Box, Shape } from '../shapes'
import type { Block } from './stack'
import type { CardCalendar, WorkoutsSection } from '@/report/card/workouts'

export const PICTURE_HEIGHT = { bars: 300, dots: 560, weekOfDiscs: 84, max: 720 }
/** Of the headline, where it stands to the left of a month's discs. */
const COLUMN = { width: 420, maxHeight: 560 }
const CALENDAR_GAP = 12

function drawCardCalendar(calendar: CardCalendar, box: Box): Shape[] {
  const { form, caption } = calendar
  if (form === 'bars')
    return drawTrainingBars(calendar, { box, textSize: FINE }, caption).shapes
  // A sixth week has two days at most, so the caption fits beside them.
  const height = box.height - (caption && weeksIn(calendar) !== 6 ? FINE : 0)
  const { shapes } = drawCalendar(calendar, { box: { ...box, height }, textSize: FINE })
  return [...shapes, labelIn(below(box, box.height - FINE + CALENDAR_GAP), muted(caption, FINE), 'right')]
}

function calendarBlock(calendar: CardCalendar): Block {
  const text = `Training calendar: workouts on ${countOf(calendar.trainedDays, 'day')}`
  const draw = (box: Box): Shape[] => [{ kind: 'alt', ...box, text }, ...drawCardCalendar(calendar, box)]
  const { form } = calendar
  const minHeight = form === 'discs' ? weeksIn(calendar) * PICTURE_HEIGHT.weekOfDiscs : PICTURE_HEIGHT[form]
  return { minHeight, maxHeight: PICTURE_HEIGHT.max, shrinks: true, draw }
}

/** For a month of several sports whose discs would be too small under the headline. */
export function sideBySideBlock({ calendar, figures: [hero, ...under] }: WorkoutsSection): Block {
  const { width, maxHeight } = COLUMN
  const headline = headlineBlock({ hero, under }, width)
  const draw = (box: Box): Shape[] => [
    ...headline.draw({ ...box, width, height: Math.min(box.height, headline.maxHeight) }),
    ...calendarBlock(calendar).draw(after(box, width + CALENDAR_GAP)),
  ]
  return { minHeight: headline.minHeight, maxHeight, draw }
}

/** The figures stand beside the hero. With nothing else on the card, two or more get a strip under the calendar. */
export function workoutsGroups(section: WorkoutsSection, alone: boolean, width: number): Block[][] {
  const { sport, longest, calendar, figures: [hero, ...others] } = section
  const hasStrip = alone && others.length > 1
  const inOneLine = longest ? [{ value: longest.value, unit: `${longest.unit} ${longest.note}` }] : []
  const beside = hasStrip ? longest && [longest] : [...others, ...inOneLine]
  const top = [headlineBlock({ hero, sport, beside }, width), calendarBlock(calendar)]
  return hasStrip ? [top, [stripBlock(others)]] : [top]
}
