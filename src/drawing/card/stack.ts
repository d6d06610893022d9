import sum from 'lodash/sum'
import sumBy from 'lodash/sumBy'

import { after, pill } from '../shapes'

import type { Box, Shape } from '../shapes'

/** A part of the card that takes its full width. */
export interface Block {
  minHeight: number
  maxHeight: number
  /** It goes under its `minHeight` when the card is too short for every block's. */
  shrinks?: boolean
  draw: (box: Box) => Shape[]
}

const BLOCK_GAP = 36
const GROUP_GAP = 60

function gapsOf(groups: Block[][]): number {
  return (groups.length - 1) * GROUP_GAP + (groups.flat().length - groups.length) * BLOCK_GAP
}

export function minHeightOf(groups: Block[][]): number {
  return sumBy(groups.flat(), block => block.minHeight) + gapsOf(groups)
}

function heightsOf(blocks: Block[], room: number): number[] {
  const spare = room - sumBy(blocks, block => block.minHeight)
  if (spare < 0)
    return blocks.map(({ minHeight, shrinks }) => minHeight + (shrinks ? spare : 0))
  const range = sumBy(blocks, block => block.maxHeight - block.minHeight)
  const growth = spare < range ? spare / range : 1
  return blocks.map(({ minHeight, maxHeight }) => minHeight + (maxHeight - minHeight) * growth)
}

/**
 * Stacks groups of blocks with a rule between groups. Spare height goes to each block in step with how far it can
 * grow. What is left then lies above and below the first group.
 */
export function drawStack(groups: Block[][], body: Box): Shape[] {
  const blocks = groups.flat()
  const room = body.height - gapsOf(groups)
  const heights = heightsOf(blocks, room)
  const margin = (room - sum(heights)) / 2
  const shapes: Shape[] = []
  let y = body.y + margin

  for (const group of groups) {
    if (group !== groups[0])
      shapes.push(pill({ ...body, y: y - GROUP_GAP / 2 - 1, height: 2 }, 'line'))
    for (const block of group) {
      const height = heights[blocks.indexOf(block)]
      shapes.push(...block.draw({ ...body, y, height }))
      y += height + BLOCK_GAP
    }
    y += GROUP_GAP - BLOCK_GAP + (group === groups[0] ? margin : 0)
  }
  return shapes
}

/** Equal columns, unless one then gets less than it `needs`. */
export function columnsOf(needs: number[], box: Box, gap: number): Box[] {
  const room = box.width - gap * (needs.length - 1)
  const shares = needs.every(need => need <= room / needs.length) ? needs.map(() => 1) : needs
  const widths = shares.map(share => room * share / sum(shares))
  return widths.map((width, column) => ({ ...after(box, sum(widths.slice(0, column)) + column * gap), width }))
}
