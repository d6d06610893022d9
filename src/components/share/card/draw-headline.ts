import { CAP_HEIGHT } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'

import { deltaRuns, figureRuns, FINE, sizeToFit } from './card-type'

import type { Box, Line, Run } from '@/components/charts/drawing'
import type { CardFigure } from '@/report/card-content'

/** Lines of text, and the height from the top of their box to the last baseline. */
export interface Headline {
  lines: Line[]
  height: number
}

const SUPPORT_SIZE = 52
const SUPPORT_PITCH = 66
const UNIT_SIZE = 44
const COLUMN_GAP = 32

function heroRuns({ value }: CardFigure, size: number): Run[] {
  return [{ text: value, size, paint: 'ink', bold: true }]
}

function unitRuns({ unit, delta }: CardFigure): Run[] {
  // Alone on its line, "h" would leave "0:48" to read as a time of day.
  return [{ text: unit.replace(/^h\b/, 'hours'), size: UNIT_SIZE, paint: 'ink' }, ...deltaRuns(delta)]
}

/** The width that a column of the figures needs, at their full size and at their smallest. */
export function columnWidths([hero, ...others]: CardFigure[]): [full: number, least: number] {
  const at = (size: number): number => Math.max(widthOf(unitRuns(hero)), ...others.map(figure => widthOf(figureRuns(figure, size))))
  return [at(SUPPORT_SIZE), at(FINE)]
}

function drawHero(hero: CardFigure, { x, y, width }: Box, most: number): Headline {
  const size = sizeToFit(trial => heroRuns(hero, trial), most, width)
  // A comma hangs under the baseline.
  const height = size * (CAP_HEIGHT + (hero.value.includes(',') ? 0.17 : 0.04)) + UNIT_SIZE * 1.3
  return {
    height,
    lines: [
      { kind: 'line', runs: heroRuns(hero, size), x, width, baseline: y + size * CAP_HEIGHT },
      { kind: 'line', runs: unitRuns(hero), x, width, baseline: y + height },
    ],
  }
}

/** One figure a line, up from the last baseline. */
function drawSupport(figures: CardFigure[], last: Pick<Line, 'x' | 'width' | 'baseline'>): Line[] {
  const size = Math.min(...figures.map(figure => sizeToFit(trial => figureRuns(figure, trial), SUPPORT_SIZE, last.width)))
  return figures.map((figure, place) => ({ kind: 'line', ...last, runs: figureRuns(figure, size), baseline: last.baseline - (figures.length - 1 - place) * SUPPORT_PITCH }))
}

/** The hero with the other figures under it, in the middle of a column. */
export function drawHeadlineColumn([hero, ...others]: CardFigure[], box: Box): Line[] {
  const support = others.length * SUPPORT_PITCH + 20
  const most = Math.min(300, (box.height - support - UNIT_SIZE * 1.3) / 0.82)
  const height = drawHero(hero, box, most).height + support
  const y = box.y + (box.height - height) / 2
  return [...drawHero(hero, { ...box, y }, most).lines, ...drawSupport(others, { x: box.x, width: box.width, baseline: y + height })]
}

/** The hero on the left, and the other figures beside it. */
export function drawHeadlineRow([hero, ...others]: CardFigure[], box: Box, heroSize: number): Headline {
  const wanted = Math.max(0, ...others.map(figure => widthOf(figureRuns(figure, SUPPORT_SIZE))))
  const width = Math.min(wanted, box.width - COLUMN_GAP - widthOf(unitRuns(hero)))
  const heroBox = { ...box, width: box.width - width - COLUMN_GAP }
  const own = drawHero(hero, heroBox, heroSize).height
  const height = Math.max(own, (others.length - 1) * SUPPORT_PITCH + SUPPORT_SIZE * CAP_HEIGHT)
  const { lines } = drawHero(hero, { ...heroBox, y: box.y + height - own }, heroSize)
  return { height, lines: [...lines, ...drawSupport(others, { x: box.x + box.width - width, width, baseline: box.y + height })] }
}
