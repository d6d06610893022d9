import clamp from 'lodash/clamp'
import sum from 'lodash/sum'

import { CAP_HEIGHT, iconIn, pill } from '@/components/charts/drawing'
import { shortened, widthOf } from '@/components/charts/text-fit'

import { deltaRuns, FINE } from './card-type'

import type { Box, Line, Run, Shape } from '@/components/charts/drawing'
import type { CardPicture, CardType } from '@/report/card-content'

export type Mix = Extract<CardPicture, { kind: 'mix' }>

const BAR_HEIGHT = 26
const BAR_ROOM = BAR_HEIGHT + 14
const ROW_PITCH = { least: 54, most: 104 }
const MOST_ROWS = 6
const GAP = 24

export function mixHeight(rows: number, pitch = ROW_PITCH.least): number {
  return BAR_ROOM + rows * pitch
}

/** The height past which its rows grow no further. */
export function fullMixHeight({ types }: Mix): number {
  return mixHeight(Math.min(types.length, MOST_ROWS), ROW_PITCH.most)
}

/** One stacked bar. A type with next to no time still gets a sliver. */
function drawBar({ types, delta }: Mix, box: Box): Shape[] {
  const note = deltaRuns(delta, '')
  const noteWidth = note.length > 0 ? widthOf(note) + GAP : 0
  const sliver = Math.min(14, box.width / types.length / 4)
  const room = box.width - noteWidth - sliver / 2 * (types.length - 1)
  const lengths = types.map(({ share }) => Math.max(sliver, room * share / 100))
  let x = box.x
  const parts = types.map(({ sport }, place) => {
    const width = room * lengths[place] / sum(lengths)
    x += width + sliver / 2
    return pill({ x: x - width - sliver / 2, y: box.y, width, height: BAR_HEIGHT }, sport.family)
  })
  const line: Line = { kind: 'line', runs: note, x: box.x + box.width - noteWidth, width: noteWidth, baseline: box.y + BAR_HEIGHT - 4, align: 'right' }
  return note.length > 0 ? [...parts, line] : parts
}

interface Cells {
  name: Run
  details: Run[]
  value: Run[]
  delta: Run[]
}

/** The fullest wording first. Figures too wide for a row cost it its delta, then its distance. */
const WORDINGS = [{ details: 2, delta: true }, { details: 2, delta: false }, { details: 1, delta: false }]

function cellsOf(type: CardType, size: number, wording: typeof WORDINGS[number]): Cells {
  return {
    name: { text: type.sport.name, size, paint: 'ink' },
    details: type.details.length > 0 ? [{ text: type.details.slice(0, wording.details).join(' · '), size: FINE, paint: 'muted' }] : [],
    value: [{ text: type.value, size, paint: 'ink', bold: true }],
    delta: wording.delta ? deltaRuns(type.delta, '') : [],
  }
}

function roomOf(runs: Run[]): number {
  return runs.length > 0 ? widthOf(runs) + GAP / 2 : 0
}

/** The largest text at which the fullest wording fits, with the widths of the two columns on the right. */
function tableOf(types: CardType[], most: number, width: number): { rows: Cells[], valueWidth: number, deltaWidth: number } {
  const sizes = [...new Set([most, (most + FINE) / 2, FINE].map(Math.round))]
  const tables = WORDINGS.flatMap(wording => sizes.map((size) => {
    const rows = types.map(type => cellsOf(type, size, wording))
    return { rows, valueWidth: Math.max(...rows.map(row => roomOf(row.value))), deltaWidth: Math.max(...rows.map(row => roomOf(row.delta))) }
  }))
  return tables.find(({ rows, valueWidth, deltaWidth }) => rows.every(row => widthOf([row.name]) + roomOf(row.details) + valueWidth + deltaWidth <= width)) ?? tables[tables.length - 1]
}

function drawRest(types: CardType[], row: Box, iconSize: number): Shape[] {
  const pitch = iconSize * 1.25
  const shown = types.slice(0, Math.floor((row.width - FINE * 6) / pitch))
  const x = row.x + shown.length * pitch + 4
  return [
    ...shown.map(({ sport }, place) => iconIn({ ...row, x: row.x + place * pitch, width: iconSize }, sport.icon, iconSize, sport.family)),
    { kind: 'line', runs: [{ text: `${types.length} more`, size: FINE, paint: 'muted' }], x, width: row.x + row.width - x, baseline: row.y + (row.height + FINE * CAP_HEIGHT) / 2 },
  ]
}

/** The bar, then as many rows as the box has room for, and the other types as icons. */
export function drawMix(mix: Mix, box: Box): Shape[] {
  const { types } = mix
  const count = Math.min(types.length, clamp(Math.floor((box.height - BAR_ROOM + 1) / ROW_PITCH.least), 2, MOST_ROWS))
  const pitch = Math.min(ROW_PITCH.most, (box.height - BAR_ROOM) / count)
  const named = types.slice(0, count < types.length ? count - 1 : count)
  const iconSize = Math.round(Math.min(pitch * 0.8, 64))
  const indent = iconSize + 16
  const { rows, valueWidth, deltaWidth } = tableOf(named, Math.min(pitch * 0.7, 52), box.width - indent)
  const rowAt = (place: number): Box => ({ ...box, y: box.y + BAR_ROOM + place * pitch + 8, height: pitch })

  const lines = rows.flatMap(({ name, details, value, delta }, place): Shape[] => {
    const row = rowAt(place)
    const baseline = row.y + (pitch + name.size * CAP_HEIGHT) / 2
    const nameWidth = box.width - indent - roomOf(details) - valueWidth - deltaWidth
    let x = box.x + indent
    const cells = ([[[shortened(name, nameWidth)], nameWidth], [details, roomOf(details)], [value, valueWidth], [delta, deltaWidth]] as const).map(([runs, width], column): Line => {
      x += width
      return { kind: 'line', runs: [...runs], x: x - width, width, baseline, align: column > 0 ? 'right' : undefined }
    })
    const { sport } = named[place]
    return [iconIn({ ...row, width: iconSize }, sport.icon, iconSize, sport.family), ...cells.filter(cell => cell.runs.length > 0)]
  })
  return [...drawBar(mix, box), ...lines, ...named.length < types.length ? drawRest(types.slice(named.length), rowAt(named.length), iconSize) : []]
}
