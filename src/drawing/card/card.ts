import sumBy from 'lodash/sumBy'

import { CARD_SIZE } from '@/theme/metrics'

import { barPaint } from '../bar-chart'
import { after, bold, CAP_HEIGHT, muted, paintOf, widthFor } from '../shapes'
import { widthOf } from '../text-fit'
import { groupsOf } from './bars'
import { drawStack } from './stack'
import { FINE, lineOf, sizeToFit } from './text'

import type { Box, Line, Run, Shape } from '../shapes'
import type { CardContent, CardSection } from '@/report/card/card'
import type { Paint } from '@/theme/palette'

const MARGIN = 68
const PAGE: Box = { x: MARGIN, y: 0, width: CARD_SIZE.width - 2 * MARGIN, height: CARD_SIZE.height }
const TITLE_SIZE = 88
const TITLE_BASELINE = MARGIN + TITLE_SIZE * CAP_HEIGHT
const FOOT_BASELINE = CARD_SIZE.height - 60
const FOOT_PITCH = 44

function rightLine(runs: Run[], baseline: number): Line {
  return lineOf(runs, after(PAGE, PAGE.width - widthFor(runs)), baseline, 'right')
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

function paintOfLead(section: CardSection): Paint {
  switch (section.kind) {
    case 'calendar': return paintOf(section.sport)
    case 'day': return paintOf(section.workouts[0].sport)
    case 'mix': return section.rows[0].sport.family
    case 'bars': return barPaint(section.key)
  }
}

/** The colour of the light in the card's corner: the top sport's where sports are shown, or the first section's. */
export function glowOf({ sections }: CardContent): Paint {
  return paintOfLead(sections.find(section => section.kind === 'mix') ?? sections[0])
}

/** Every shape of the card, in the order in which a screen reader takes them. */
export function layOutCard(content: CardContent): Shape[] {
  const footnote = drawFootnote(content.historyNote ?? content.comparedWith ?? '')
  const top = TITLE_BASELINE + 52
  const bottom = footnote[0].baseline - FINE * CAP_HEIGHT - 48
  const room = { ...PAGE, y: top, height: bottom - top }
  const body = drawStack(groupsOf(content.sections, room), room)
  const hasDelta = body.some(shape => shape.kind === 'line' && shape.runs.some(run => run.isDelta))
  const footer = hasDelta || content.historyNote ? [...footnote, WORDMARK] : [WORDMARK]
  const shapes = [...drawTitle(content), ...body, ...footer]
  return shapes.filter(shape => shape.kind !== 'line' || shape.runs.some(run => run.text !== ''))
}
