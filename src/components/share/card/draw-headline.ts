import { after, bold, CAP_HEIGHT, iconIn } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'

import { changeRuns, figureLines, figureRuns, FINE, lineOf, sizeToFit, widest } from './card-text'
import { columnsOf } from './stack'

import type { Block } from './stack'
import type { Box, Line, Run, Shape } from '@/components/charts/drawing'
import type { CardFigure } from '@/report/card-figures'
import type { Sport } from '@/report/sports'

interface Headline {
  hero: CardFigure
  /** Its icon stands before the hero's unit. */
  sport?: Sport | null
  /** Figures in a column to the hero's right. */
  beside?: CardFigure[]
  /** Figures under the hero's unit. */
  under?: CardFigure[]
}

const HERO_SIZE = { least: 150, most: 300 }
const UNIT_SIZE = 46
const UNIT_ROOM = 62
const ICON_ROOM = 58
const SUPPORT_SIZE = 52
const SUPPORT_PITCH = 64
const COLUMN_GAP = 36

/** A number's height in ems. A comma hangs under the baseline. */
export function heroEms({ value }: CardFigure): number {
  return CAP_HEIGHT + (value.includes(',') ? 0.15 : 0.03)
}

function unitRuns({ unit, change }: CardFigure): Run[] {
  // Alone on its line, "h" would leave "0:48" to read as a time of day.
  const text = unit.replace(/^h\b/, 'hours').replace('/day', ' a day')
  return [{ text, size: UNIT_SIZE, paint: 'ink' }, ...changeRuns(change)]
}

function linesUnder({ hero, under = [] }: Headline, size: number): Run[][] {
  return [...figureLines([hero], size).slice(1), ...figureLines(under, size)]
}

/** One line above the other, up from the last baseline. */
export function drawColumn(linesAt: (size: number) => Run[][], box: Box, align?: 'right'): Line[] {
  const lines = linesAt(sizeToFit(linesAt, SUPPORT_SIZE, box.width))
  const pitch = align === 'right' ? SUPPORT_PITCH - 8 : SUPPORT_PITCH
  const baselineOf = (place: number): number => box.y + box.height - (lines.length - 1 - place) * pitch
  return lines.map((runs, place) => lineOf(runs, box, baselineOf(place), align))
}

/** The width that a headline with nothing beside it needs. */
export function columnWidth(headline: Headline): number {
  return widest([unitRuns(headline.hero), ...linesUnder(headline, SUPPORT_SIZE)])
}

/** The column beside the hero ends level with the unit, unless that is so long that it must pass underneath. */
function besideColumn({ hero, sport, beside = [] }: Headline, width: number): { level: boolean, width: number } {
  const afterUnit = width - (sport ? ICON_ROOM : 0) - widthOf(unitRuns(hero)) - COLUMN_GAP
  const level = beside.length > 1 && afterUnit >= widest(figureLines(beside, UNIT_SIZE))
  return { level, width: Math.min(widest(figureLines(beside, SUPPORT_SIZE)), level ? afterUnit : width * 0.55) }
}

function drawHeadline(headline: Headline, box: Box): Shape[] {
  const { hero, sport, beside = [] } = headline
  const underRoom = linesUnder(headline, FINE).length * SUPPORT_PITCH
  const heroRoom = box.height - underRoom - UNIT_ROOM
  const unitBaseline = box.y + heroRoom + UNIT_ROOM
  const { level, width: besideWidth } = besideColumn(headline, box.width)
  const left = { ...box, width: box.width - (besideWidth && besideWidth + COLUMN_GAP) }
  const size = sizeToFit(trial => [bold(hero.value, trial)], heroRoom / heroEms(hero), left.width)
  const heroBaseline = box.y + heroRoom - size * (heroEms(hero) - CAP_HEIGHT)
  const column = { ...after(box, box.width - besideWidth), height: (level ? unitBaseline : heroBaseline) - box.y }

  const iconPlace = { x: box.x, y: unitBaseline - UNIT_SIZE * CAP_HEIGHT / 2, width: UNIT_SIZE, height: 0 }
  const unitPlace = after(level ? left : box, sport ? ICON_ROOM : 0)
  const unitSize = (trial: number): Run[] => unitRuns(hero).map(run => ({ ...run, size: Math.min(run.size, trial) }))
  return [
    lineOf(bold(hero.value, size), left, heroBaseline),
    ...sport ? [iconIn(iconPlace, sport.icon, UNIT_SIZE + 4, sport.family)] : [],
    lineOf(unitSize(sizeToFit(trial => [unitSize(trial)], UNIT_SIZE, unitPlace.width)), unitPlace, unitBaseline),
    ...drawColumn(trial => figureLines(beside, trial), column, beside.length === 1 ? 'right' : undefined),
    ...drawColumn(trial => linesUnder(headline, trial), box),
  ]
}

/** The card's one large number, its unit, and the figures that go with it. */
export function headlineBlock(headline: Headline, width: number): Block {
  const { hero, beside = [] } = headline
  const fixed = UNIT_ROOM + linesUnder(headline, FINE).length * SUPPORT_PITCH
  const column = besideColumn(headline, width)
  const columnHeight = beside.length * SUPPORT_PITCH - 20 + (column.level ? 0 : UNIT_ROOM)
  const heroWidth = width - (column.width && column.width + COLUMN_GAP)
  const largest = sizeToFit(size => [bold(hero.value, size)], HERO_SIZE.most, heroWidth)
  const heightAt = (size: number): number => Math.max(size * heroEms(hero) + fixed, columnHeight)
  return {
    least: heightAt(Math.min(HERO_SIZE.least, largest)),
    most: heightAt(largest),
    draw: box => drawHeadline(headline, box),
  }
}

/** Figures side by side, each over its delta. */
export function stripBlock(figures: CardFigure[], most = 64): Block {
  const changeRoom = figures.some(figure => figure.change) ? 52 : 0
  const height = most * CAP_HEIGHT + changeRoom

  function draw(box: Box): Shape[] {
    const runsAt = ({ value, unit }: CardFigure, size: number): Run[] => figureRuns({ value, unit }, size)
    const needs = figures.map(figure => widest([runsAt(figure, FINE), changeRuns(figure.change, '')]))
    const cells = columnsOf(needs, box, 24)
    const sizes = figures.map((figure, column) => sizeToFit(size => [runsAt(figure, size)], most, cells[column].width))
    const baseline = box.y + most * CAP_HEIGHT
    return figures.flatMap((figure, column) => [
      lineOf(runsAt(figure, Math.min(...sizes)), cells[column], baseline),
      lineOf(changeRuns(figure.change, ''), cells[column], baseline + changeRoom),
    ])
  }
  return { least: height, most: height, draw }
}
