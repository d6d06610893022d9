import sum from 'lodash/sum'

import { after, bold, CAP_HEIGHT, iconIn } from '../shapes'
import { widthOf } from '../text-fit'
import { columnsOf } from './stack'
import { deltaPieces, figureLines, lineOf, sizeToFit, widest } from './text'

import type { Box, Line, Piece, Shape } from '../shapes'
import type { Block } from './stack'
import type { CardFigure } from '@/report/card/figures'
import type { Sport } from '@/report/format/sports'

interface Headline {
  hero: CardFigure
  /** Its icon stands before the hero's unit. */
  sport?: Sport | null
  /** Figures in a column to the hero's right. */
  beside?: CardFigure[]
  /** Figures under the hero's unit. */
  under?: CardFigure[]
}

const HERO_SIZE = { min: 170, max: 300 }
const UNIT_SIZE = 46
const UNIT_ROOM = 62
const ICON_ROOM = 58
const SUPPORT_SIZE = { min: 42, max: 52 }
const SUPPORT_PITCH = 60
const COLUMN_GAP = 36

/** A number's height in ems. A comma hangs under the baseline. */
export function heroEms({ value }: CardFigure): number {
  return CAP_HEIGHT + (value.includes(',') ? 0.15 : 0.03)
}

function unitPieces({ unit, longUnit = unit, delta }: CardFigure, size = UNIT_SIZE): Piece[] {
  return [{ text: longUnit, size, paint: 'ink' }, ...deltaPieces(delta)]
}

/** One line above the other, up from the last baseline. */
export function drawColumn(figures: CardFigure[], box: Box, align?: 'right'): Line[] {
  const size = sizeToFit(trial => figureLines(figures, trial), SUPPORT_SIZE.max, box.width)
  const lines = figureLines(figures, size)
  const firstBaseline = box.y + box.height - (lines.length - 1) * SUPPORT_PITCH
  return lines.map((pieces, place) => lineOf(pieces, box, firstBaseline + place * SUPPORT_PITCH, align))
}

/** The column beside the hero ends level with the unit, unless that is so long that it must pass underneath. */
function besideColumn({ hero, sport, beside = [] }: Headline, width: number): { level: boolean, width: number } {
  const afterUnit = width - (sport ? ICON_ROOM : 0) - widthOf(unitPieces(hero, SUPPORT_SIZE.min)) - COLUMN_GAP
  const level = beside.length > 1 && afterUnit >= widest(figureLines(beside, SUPPORT_SIZE.min))
  const maxWidth = level ? afterUnit : width * 0.55
  return { level, width: Math.min(widest(figureLines(beside, SUPPORT_SIZE.max)), maxWidth) }
}

/** The card's one large number, its unit, and the figures that go with it. */
export function headlineBlock(headline: Headline, width: number): Block {
  const { hero, sport, beside = [], under = [] } = headline
  const column = besideColumn(headline, width)
  const columnHeight = beside.length * SUPPORT_PITCH - 20 + (column.level ? 0 : UNIT_ROOM)
  const heroWidth = width - (column.width && column.width + COLUMN_GAP)
  const maxSize = sizeToFit(size => [bold(hero.value, size)], HERO_SIZE.max, heroWidth)
  const underHero = UNIT_ROOM + under.length * SUPPORT_PITCH
  const heightAt = (size: number): number => Math.max(size * heroEms(hero) + underHero, columnHeight)

  function draw(box: Box): Shape[] {
    const heroRoom = box.height - underHero
    const size = Math.min(maxSize, Math.floor(heroRoom / heroEms(hero)))
    const heroBaseline = box.y + heroRoom - size * (heroEms(hero) - CAP_HEIGHT)
    const unitBaseline = box.y + heroRoom + UNIT_ROOM
    const left = { ...box, width: heroWidth }
    const right = { ...after(box, width - column.width), height: (column.level ? unitBaseline : heroBaseline) - box.y }
    const iconPlace = { x: box.x, y: unitBaseline - UNIT_SIZE * CAP_HEIGHT / 2, width: UNIT_SIZE, height: 0 }
    const unitPlace = after(column.level ? left : box, sport ? ICON_ROOM : 0)
    const unitSize = sizeToFit(trial => [unitPieces(hero, trial)], UNIT_SIZE, unitPlace.width)
    return [
      lineOf(bold(hero.value, size), left, heroBaseline),
      ...sport ? [iconIn(iconPlace, sport.icon, UNIT_SIZE + 4, sport.family)] : [],
      lineOf(unitPieces(hero, unitSize), unitPlace, unitBaseline),
      ...drawColumn(beside, right, beside.length === 1 ? 'right' : undefined),
      ...drawColumn(under, box),
    ]
  }
  return { minHeight: heightAt(Math.min(HERO_SIZE.min, maxSize)), maxHeight: heightAt(maxSize), draw }
}

/** Figures side by side. */
export function stripBlock(figures: CardFigure[], maxSize = 64): Block {
  const height = maxSize * CAP_HEIGHT

  function draw(box: Box): Shape[] {
    const room = box.width - COLUMN_GAP * (figures.length - 1)
    const size = sizeToFit(trial => [figureLines(figures, trial).flat()], maxSize, room - 1)
    const lines = figureLines(figures, size)
    // Only the first can hold a sport's name, so it is the one to give way.
    const [first, ...later] = lines.map(widthOf)
    const cells = columnsOf([Math.min(first, room - 1 - sum(later)), ...later], box, COLUMN_GAP)
    return lines.map((pieces, column) => lineOf(pieces, cells[column], box.y + height))
  }
  return { minHeight: height, maxHeight: height, draw }
}
