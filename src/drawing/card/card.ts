import sumBy from 'lodash/sumBy'

import { CARD_SIZE } from '@/theme/metrics'

import { barPaint } from '../bar-chart'
import { after, bold, CAP_HEIGHT, muted, paintOf, widthFor } from '../shapes'
import { widthOf } from '../text-fit'
import { barsGroup, smallSectionsBlock } from './bars'
import { dayGroups } from './day'
import { drawStack, minHeightOf } from './stack'
import { FINE, lineOf, sizeToFit } from './text'
import { typesBlock, typesGroup } from './type-breakdown'
import { sideBySideBlock, workoutsGroups } from './workouts'

import type { Box, Line, Piece, Shape, Size } from '../shapes'
import type { Block } from './stack'
import type { CardContent, CardSection } from '@/report/card/card'
import type { WorkoutsSection } from '@/report/card/workouts'
import type { Paint } from '@/theme/palette'

const MARGIN = 68
const PAGE: Box = { x: MARGIN, y: 0, width: CARD_SIZE.width - 2 * MARGIN, height: CARD_SIZE.height }
const TITLE_SIZE = 88
const TITLE_BASELINE = MARGIN + TITLE_SIZE * CAP_HEIGHT
const FOOT_BASELINE = CARD_SIZE.height - 60
const FOOT_PITCH = 44

function rightLine(pieces: Piece[], baseline: number): Line {
  return lineOf(pieces, after(PAGE, PAGE.width - widthFor(pieces)), baseline, 'right')
}

function drawTitle({ title, inProgress }: CardContent): Line[] {
  const badge = inProgress ? [rightLine([{ text: 'in progress', size: FINE, paint: 'ink' }], TITLE_BASELINE)] : []
  const width = PAGE.width - sumBy(badge, line => line.width)
  const size = sizeToFit(trial => [bold(title, trial)], TITLE_SIZE, width)
  return [lineOf(bold(title, size), { ...PAGE, width }, TITLE_BASELINE), ...badge]
}

const WORDMARK = rightLine(bold('Workout Recap', FINE, 'muted'), FOOT_BASELINE)

/** A footnote too long to stand beside the app's name breaks at its comma, or moves up a line. */
function drawFootnote(text: string): Line[] {
  const beside = { ...PAGE, width: PAGE.width - WORDMARK.width }
  if (widthOf(muted(text, FINE)) <= beside.width)
    return [lineOf(muted(text, FINE), beside, FOOT_BASELINE)]
  const [first, second = ''] = text.split(/(?<=,) /)
  return [lineOf(muted(first, FINE), PAGE, FOOT_BASELINE - FOOT_PITCH), ...drawFootnote(second)]
}

function leadGroups(lead: CardSection, alone: boolean, width: number): Block[][] {
  switch (lead.kind) {
    case 'workouts': return workoutsGroups(lead, alone, width)
    case 'day': return dayGroups(lead)
    case 'types': return [typesGroup(lead, width)]
    case 'bars': return [barsGroup(lead, width)]
  }
}

/** Beside the headline there is room for a month's icons, but not for its numbers. */
function hasIconDiscs({ calendar }: WorkoutsSection): boolean {
  return calendar.form === 'discs' && calendar.severalSports
}

/** The first section has the hero and the large picture, which the sports' rows explain. The others share a row. */
function groupsOf([lead, ...later]: CardSection[], { width, height }: Size): Block[][] {
  const [first, ...rest] = leadGroups(lead, later.length === 0, width)
  const rows = later.filter(section => section.kind === 'types').map(types => typesBlock(types))
  const hasRows = rows.length > 0
  // The other sports are no part of one sport's picture, so they stand under a rule.
  const above = hasRows && 'sport' in lead && lead.sport ? [first, rows] : [[...first, ...rows], ...rest]
  const small = later.filter(section => section.kind === 'bars')
  if (small.length === 0)
    return above
  const plain = [smallSectionsBlock(small, false)]
  const fitsAbove = (last: Block[]): boolean => minHeightOf([...above, last]) <= height
  if (lead.kind === 'workouts' && hasIconDiscs(lead) && !fitsAbove(plain))
    return [[sideBySideBlock(lead), ...rows], plain]
  const withBars = [smallSectionsBlock(small, true)]
  const hasBars = !hasRows && small.some(({ chart }) => chart && chart.kind !== 'day')
  return [...above, hasBars && fitsAbove(withBars) ? withBars : plain]
}

/** The colour of the light in the card's corner: the top sport's where sports are shown, or the first section's. */
export function glowOf({ sections: [lead, next] }: CardContent): Paint {
  switch (lead.kind) {
    case 'workouts': return paintOf(lead.sport ?? (next?.kind === 'types' ? next.rows[0].sports[0] : null))
    case 'day': return paintOf(lead.workouts[0].sport)
    case 'types': return paintOf(lead.rows[0].sports[0])
    case 'bars': return barPaint(lead.key)
  }
}

/** Every shape of the card, in the order in which a screen reader takes them. */
export function layOutCard(content: CardContent): Shape[] {
  const footnote = drawFootnote(content.historyNote ?? content.comparedWith ?? '')
  const top = TITLE_BASELINE + 52
  const bottom = footnote[0].baseline - FINE * CAP_HEIGHT - 48
  const room = { ...PAGE, y: top, height: bottom - top }
  const body = drawStack(groupsOf(content.sections, room), room)
  const hasDelta = body.some(shape => shape.kind === 'line' && shape.pieces.some(piece => piece.isDelta))
  const footer = hasDelta || content.historyNote ? [...footnote, WORDMARK] : [WORDMARK]
  const shapes = [...drawTitle(content), ...body, ...footer]
  return shapes.filter(shape => shape.kind !== 'line' || shape.pieces.some(piece => piece.text !== ''))
}
