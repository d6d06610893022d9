import chunk from 'lodash/chunk'
import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'

import { barPaint } from '@/components/charts/draw-bars'
import { CAP_HEIGHT, pill } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'
import { CARD_SIZE } from '@/theme/card-size'

import { FINE, sizeToFit } from './card-type'
import { mixHeight } from './draw-mix'
import { drawLead, drawRow } from './draw-section'

import type { Box, Line, Run, Shape } from '@/components/charts/drawing'
import type { CardContent, CardSection } from '@/report/card-content'
import type { Paint } from '@/theme/palette'

const MARGIN = 68
const WIDTH = CARD_SIZE.width - 2 * MARGIN
const TITLE_SIZE = 88
const TITLE_BASELINE = MARGIN + TITLE_SIZE * CAP_HEIGHT
const FOOT_BASELINE = CARD_SIZE.height - 60
const FOOT_PITCH = 44
const ROW_GAP = 64
/** The later sections shrink before the first gets less. */
const LEAST_LEAD_SHARE = 0.4

/** Sections side by side under the first. */
interface Row {
  sections: CardSection[]
  height: number
}

function rightLine(run: Run, baseline: number): Line {
  const width = widthOf([run]) + 16
  return { kind: 'line', runs: [run], x: MARGIN + WIDTH - width, width, baseline, align: 'right' }
}

function drawTitle({ title, inProgress }: CardContent): Line[] {
  const badge = inProgress ? [rightLine({ text: 'in progress', size: FINE, paint: 'ink' }, TITLE_BASELINE)] : []
  const width = WIDTH - sumBy(badge, line => line.width)
  const runsAt = (size: number): Run[] => [{ text: title, size, paint: 'ink', bold: true }]
  return [{ kind: 'line', runs: runsAt(sizeToFit(runsAt, TITLE_SIZE, width)), x: MARGIN, width, baseline: TITLE_BASELINE }, ...badge]
}

/** A comparison too long to stand beside the app's name breaks at its comma, or moves up a line. */
function drawFoot({ footnote }: CardContent): Line[] {
  const brand = rightLine({ text: 'Workout Recap', size: FINE, paint: 'muted', bold: true }, FOOT_BASELINE)
  const beside = WIDTH - brand.width
  const [first, second = ''] = footnote.split(/(?<=,) /)
  const texts = widthOf([{ text: footnote, size: FINE }]) <= beside ? ['', footnote] : [first, second]
  const lines = texts.map((text, row): Line => (
    { kind: 'line', runs: [{ text, size: FINE, paint: 'muted' }], x: MARGIN, width: row === 0 ? WIDTH : beside, baseline: FOOT_BASELINE - (1 - row) * FOOT_PITCH }
  ))
  return [...lines.filter(line => line.runs[0].text !== ''), brand]
}

/** The mix has a row to itself, and the other sections go in pairs. */
function rowsOf([lead, ...later]: CardSection[], room: number): Row[] {
  const [mixes, others] = partition(later, section => section.picture.kind === 'mix')
  const groups = [...mixes.map(section => [section]), ...chunk(others, 2)]
  const crowded = groups.length > 1
  const wide = lead.picture.kind === 'calendar' && lead.picture.calendar.kind === 'year'
  const heights = groups.map(([{ picture }]) => {
    if (picture.kind !== 'mix')
      return crowded ? 184 : 300
    const rows = Math.min(picture.types.length, (crowded ? 4 : 5) - Number(wide))
    return mixHeight(rows, crowded && rows > 2 ? undefined : 64)
  })
  const squeeze = Math.min(1, (room * (1 - LEAST_LEAD_SHARE) - groups.length * ROW_GAP) / sumBy(heights))
  return groups.map((sections, index) => ({ sections, height: heights[index] * squeeze }))
}

function drawSections(sections: CardSection[], body: Box): Shape[] {
  const rows = rowsOf(sections, body.height)
  const leadHeight = body.height - sumBy(rows, row => row.height + ROW_GAP)
  let y = body.y + leadHeight
  return [...drawLead(sections[0], { ...body, height: leadHeight }), ...rows.flatMap(({ sections: own, height }) => {
    const rule = pill({ ...body, y: y + ROW_GAP / 2 - 1, height: 2 }, 'line')
    y += ROW_GAP + height
    return [rule, ...drawRow(own, { ...body, y: y - height, height })]
  })]
}

/** The colour of the light in the card's corner: the top sport's where sports are told, and otherwise the first picture's. */
export function glowOf({ sections }: CardContent): Paint {
  const pictures = sections.map(section => section.picture)
  const mix = pictures.find(picture => picture.kind === 'mix')
  return mix?.types[0].sport.family ?? (pictures[0]?.kind === 'bars' ? barPaint(pictures[0].chart) : 'bar')
}

/** Every shape of the card, in the order in which a screen reader takes them. */
export function layOutCard(content: CardContent): Shape[] {
  const foot = drawFoot(content)
  const top = TITLE_BASELINE + 56
  const body = { x: MARGIN, y: top, width: WIDTH, height: foot[0].baseline - FINE * CAP_HEIGHT - 44 - top }
  const calm: Line = { kind: 'line', runs: [{ text: content.emptyLine, size: 56, paint: 'muted' }], x: MARGIN, width: WIDTH, baseline: CARD_SIZE.height / 2 + 20 }
  return [...drawTitle(content), ...content.sections.length > 0 ? drawSections(content.sections, body) : [calm], ...foot]
}
