import clamp from 'lodash/clamp'
import sum from 'lodash/sum'

import { drawBars } from '@/components/charts/draw-bars'
import { drawCalendar } from '@/components/charts/draw-calendar'
import { CAP_HEIGHT, disc, iconIn } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'
import { countOf } from '@/report/measures'
import { trainedDays } from '@/report/training-calendar'

import { figureRuns, FINE, sizeToFit } from './card-type'
import { columnWidths, drawHeadlineColumn, drawHeadlineRow } from './draw-headline'
import { drawMix, fullMixHeight } from './draw-mix'
import { drawWorkouts } from './draw-workouts'

import type { Mix } from './draw-mix'
import type { Box, Line, Shape } from '@/components/charts/drawing'
import type { CardFigure, CardPicture, CardSection } from '@/report/card-content'

/** A section lower than this has its picture beside the headline, if that leaves the picture room. */
const STACKED_HEIGHT = 700
const COLUMN = { least: 370, most: 480 }
const GAP = 48
const LINE_PITCH = 50
/** Of a leading percentage. "100%" still leaves room for the sport beside it. */
const SHARE_SIZE = 220

function drawPicture(picture: CardPicture, box: Box): Shape[] {
  switch (picture.kind) {
    case 'mix': return drawMix(picture, box)
    case 'workouts': return drawWorkouts(picture.workouts, box)
    case 'calendar':
      return [{ kind: 'alt', ...box, text: `Training calendar: workouts on ${countOf(trainedDays(picture.calendar), 'day')}` }, ...drawCalendar(picture.calendar, { box, textSize: FINE }).shapes]
    case 'bars':
      return [{ kind: 'alt', ...box, text: picture.chart.caption }, ...drawBars(picture.chart, { box, textSize: FINE, labels: box.height > 150 ? 'dates' : 'none' }).shapes]
  }
}

function suitsColumn(picture: CardPicture): boolean {
  return (picture.kind === 'calendar' && picture.calendar.kind !== 'year') || (picture.kind === 'workouts' && picture.workouts.length <= 2)
}

function below(box: Box, height: number): Box {
  return { ...box, y: box.y + height, height: box.height - height }
}

/** The top sport, large: in the room that a short list of types leaves, or else beside the hero. */
function drawLeadingMix(figures: CardFigure[], mix: Mix, box: Box): Shape[] {
  const { height } = drawHeadlineRow(figures, box, SHARE_SIZE)
  const spare = Math.max(0, box.height - height - GAP - fullMixHeight(mix))
  const large = spare > height + GAP
  const head = large ? box : below(box, spare / 2)
  const cell = large ? { ...below(box, height + GAP), height: spare - GAP } : { x: box.x + box.width - height, y: head.y, width: height, height }
  const { sport } = mix.types[0]
  return [
    ...drawHeadlineRow(figures, head, SHARE_SIZE).lines,
    disc(cell, cell.height, sport.family),
    iconIn(cell, sport.icon, Math.round(cell.height * 0.6)),
    ...drawMix(mix, below(box, height + GAP + spare)),
  ]
}

/** The first section: the hero, the other figures and the card's one large picture. */
export function drawLead({ figures, picture }: CardSection, box: Box): Shape[] {
  if (picture.kind === 'mix')
    return drawLeadingMix(figures, picture, box)
  const [full, least] = columnWidths(figures)
  if (suitsColumn(picture) && box.height < STACKED_HEIGHT && least <= COLUMN.most) {
    const width = clamp(full, COLUMN.least, COLUMN.most)
    return [...drawHeadlineColumn(figures, { ...box, width }), ...drawPicture(picture, { ...box, x: box.x + width + GAP / 3, width: box.width - width - GAP / 3 })]
  }
  const { lines, height } = drawHeadlineRow(figures, box, Math.min(box.height * 0.3, 250))
  return [...lines, ...drawPicture(picture, below(box, height + GAP))]
}

/** A delta gives way before any text would shrink under the smallest size. */
function fitted(figure: CardFigure, width: number): CardFigure {
  return widthOf(figureRuns(figure, FINE)) <= width ? figure : { ...figure, delta: { kind: 'none' } }
}

/** Equal columns, unless a section's first figure would then have to be small. */
function columnsOf(sections: CardSection[], box: Box): Box[] {
  const room = box.width - GAP * (sections.length - 1)
  const needs = sections.map(({ figures }) => widthOf(figureRuns(figures[0], FINE * 1.3)))
  const shares = needs.every(need => need <= room / sections.length) ? needs.map(() => 1) : needs
  const widths = shares.map(share => room * share / sum(shares))
  return widths.map((width, column) => ({ ...box, x: box.x + sum(widths.slice(0, column)) + column * GAP, width }))
}

/** Later sections side by side, each with its figures over a small picture, all level. The mix needs no figures. */
export function drawRow(sections: CardSection[], box: Box): Shape[] {
  if (sections[0].picture.kind === 'mix')
    return drawMix(sections[0].picture, box)
  const columns = columnsOf(sections, box)
  const shown = sections.map(({ figures }, column) => figures.map(figure => fitted(figure, columns[column].width)))
  const size = Math.min(...shown.map(([first], column) => sizeToFit(trial => figureRuns(first, trial), box.height > 220 ? 80 : 56, columns[column].width)))
  const top = size * CAP_HEIGHT
  const linesHeight = top + (Math.max(...shown.map(figures => figures.length)) - 1) * LINE_PITCH

  return columns.flatMap((cell, column) => [
    ...shown[column].map((figure, place): Line => (
      { kind: 'line', x: cell.x, width: cell.width, baseline: box.y + top + place * LINE_PITCH, runs: figureRuns(figure, place === 0 ? size : FINE) }
    )),
    ...drawPicture(sections[column].picture, below(cell, linesHeight + GAP * 0.55)),
  ])
}
