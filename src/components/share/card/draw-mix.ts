import clamp from 'lodash/clamp'
import sum from 'lodash/sum'

import { after, below, bold, CAP_HEIGHT, iconIn, muted, pill } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'

import { changeRuns, FINE, lineOf } from './card-text'

import type { Block } from './stack'
import type { Box, Run, Shape } from '@/components/charts/drawing'
import type { SportRow } from '@/report/card-workouts'

const BAR_HEIGHT = 26
const BAR_ROOM = BAR_HEIGHT + 16
const ROW_PITCH = { least: 52, most: 84 }
const MOST_ROWS = 6
const GAP = 16

/** One stacked bar. A sport with next to no time still gets a sliver. */
function drawBar(rows: SportRow[], box: Box): Shape[] {
  const sliver = Math.min(14, box.width / rows.length / 4)
  const gap = sliver / 2
  const room = box.width - gap * (rows.length - 1)
  const lengths = rows.map(({ share }) => Math.max(sliver, room * share / 100))
  const widths = lengths.map(length => room * length / sum(lengths))
  return rows.map(({ sport }, place) => {
    const x = box.x + sum(widths.slice(0, place)) + place * gap
    return pill({ x, y: box.y, width: widths[place], height: BAR_HEIGHT }, sport.family)
  })
}

type Cells = Record<'name' | 'details' | 'value' | 'change', Run[]>

/** The fullest wording first. Figures too wide for a row cost it its delta, then its distance. */
const WORDINGS = [{ details: 2, change: true }, { details: 2, change: false }, { details: 1, change: false }]

function cellsOf(row: SportRow, size: number, wording: typeof WORDINGS[number]): Cells {
  return {
    name: [{ text: row.sport.name, size, paint: 'ink' }],
    details: row.details.length > 0 ? muted(row.details.slice(0, wording.details).join(' · '), FINE) : [],
    value: bold(row.value, size),
    change: wording.change ? changeRuns(row.change, '') : [],
  }
}

function roomOf(runs: Run[]): number {
  return runs.length > 0 ? widthOf(runs) + GAP : 0
}

function columnOf(table: Cells[], name: keyof Cells): number {
  return Math.max(...table.map(cells => roomOf(cells[name])))
}

/** The largest text at which the fullest wording fits. */
function tableOf(rows: SportRow[], most: number, width: number): Cells[] {
  const sizes = [most, (most + FINE) / 2, FINE].map(Math.round)
  const tables = WORDINGS.flatMap(wording => sizes.map(size => rows.map(row => cellsOf(row, size, wording))))
  const fits = (table: Cells[]): boolean => {
    const room = width - columnOf(table, 'value') - columnOf(table, 'change')
    return table.every(({ name, details }) => widthOf(name) + roomOf(details) <= room)
  }
  return tables.find(fits) ?? tables[tables.length - 1]
}

function baselineIn(row: Box, size: number): number {
  return row.y + (row.height + size * CAP_HEIGHT) / 2
}

function iconOf({ sport }: SportRow, row: Box, size: number): Shape {
  return iconIn({ ...row, width: size }, sport.icon, size, sport.family)
}

/** The sports without a row of their own: by name if that fits, else as icons, and past those as a count. */
function drawRest(rows: SportRow[], row: Box, iconSize: number): Shape[] {
  const pitch = iconSize + GAP
  const names = rows.map(({ sport }) => muted(sport.name, FINE))
  const widths = names.map(name => pitch + widthOf(name) + GAP * 1.5)
  if (sum(widths) <= row.width) {
    return rows.flatMap((own, place) => {
      const cell = { ...after(row, sum(widths.slice(0, place))), width: widths[place] }
      return [iconOf(own, cell, iconSize), lineOf(names[place], after(cell, pitch), baselineIn(row, FINE))]
    })
  }
  const shown = rows.length * pitch <= row.width ? rows : rows.slice(0, Math.floor((row.width - FINE * 6) / pitch))
  const more = shown.length < rows.length ? muted(`+${rows.length - shown.length} more`, FINE) : []
  return [
    ...shown.map((own, place) => iconOf(own, after(row, place * pitch), iconSize)),
    lineOf(more, after(row, shown.length * pitch), baselineIn(row, FINE)),
  ]
}

function drawRows(rows: SportRow[], box: Box): Shape[] {
  const count = Math.min(rows.length, clamp(Math.floor((box.height + 1) / ROW_PITCH.least), 2, MOST_ROWS))
  const pitch = box.height / count
  const named = rows.slice(0, count < rows.length ? count - 1 : count)
  const iconSize = Math.round(Math.min(pitch * 0.8, 60))
  const text = after(box, iconSize + GAP)
  const table = tableOf(named, Math.min(pitch * 0.7, 50), text.width)
  const rowAt = (place: number): Box => ({ ...below(box, place * pitch + 6), height: pitch })
  const changeAt = text.width - columnOf(table, 'change')
  const valueAt = changeAt - columnOf(table, 'value')

  const lines = table.flatMap(({ name, details, value, change }, place): Shape[] => {
    const baseline = baselineIn(rowAt(place), name[0].size)
    const detailsAt = valueAt - roomOf(details)
    const between = (from: number, to: number): Box => ({ ...after(text, from), width: to - from })
    return [
      iconOf(named[place], rowAt(place), iconSize),
      lineOf(name, between(0, detailsAt), baseline),
      lineOf(details, between(detailsAt, valueAt), baseline, 'right'),
      lineOf(value, between(valueAt, changeAt), baseline, 'right'),
      lineOf(change, between(changeAt, text.width), baseline, 'right'),
    ]
  })
  return [...lines, ...drawRest(rows.slice(named.length), rowAt(named.length), iconSize)]
}

/** The bar of all sports, then a row for as many of the `listed` as there is room for. */
export function mixBlock(rows: SportRow[], listed = rows): Block {
  return {
    least: BAR_ROOM + Math.min(listed.length, 2) * ROW_PITCH.least,
    most: BAR_ROOM + Math.min(listed.length * ROW_PITCH.most, MOST_ROWS * ROW_PITCH.least + 30),
    draw: box => [...drawBar(rows, box), ...drawRows(listed, below(box, BAR_ROOM))],
  }
}
