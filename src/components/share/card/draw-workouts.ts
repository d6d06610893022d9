import { centredIn, disc, gridOf, iconIn, labelIn, paintOf } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'

import { FINE } from './card-type'

import type { Box, Shape } from '@/components/charts/drawing'
import type { CardWorkout } from '@/report/card-content'

const CAPTION_PITCH = 48
const LARGEST_DISC = 560

/** A day's workouts as large discs, the longest first. A lone one needs no caption: its figures are the headline. */
export function drawWorkouts(workouts: CardWorkout[], box: Box): Shape[] {
  const widest = Math.max(FINE * 4.6, ...workouts.flatMap(({ captions }) => captions.map(text => widthOf([{ text, size: FINE }]))))
  const columns = Math.min(workouts.length, Math.floor(box.width / (widest + 12)))
  const shown = workouts.slice(0, columns < workouts.length ? columns - 1 : columns)
  const captionRoom = workouts.length > 1 ? 12 + CAPTION_PITCH * Math.max(...shown.map(({ captions }) => captions.length)) : 0
  const largest = Math.min(box.width / columns * 0.9, box.height - captionRoom, LARGEST_DISC)
  const cellAt = gridOf({ ...centredIn(box, { width: box.width, height: largest + captionRoom }), height: largest }, columns)

  const discs = shown.flatMap(({ sport, durationSec, captions }, column): Shape[] => {
    const cell = cellAt(column)
    const diameter = largest * Math.max(0.6, Math.sqrt(durationSec / workouts[0].durationSec) || 0)
    const lines = captions.map((text, row): Shape => ({
      kind: 'line',
      runs: [{ text, size: FINE, paint: row === 0 ? 'ink' : 'muted', bold: row === 0 }],
      x: cell.x,
      width: cell.width,
      baseline: cell.y + largest + 4 + (row + 1) * CAPTION_PITCH,
      align: 'center',
    }))
    return [disc(cell, diameter, paintOf(sport)), iconIn(cell, sport?.icon ?? 'lightning-bolt', Math.max(FINE, Math.round(diameter * 0.6))), ...captionRoom > 0 ? lines : []]
  })
  const rest = workouts.length - shown.length
  return rest > 0 ? [...discs, labelIn(cellAt(shown.length), { text: `+${rest}`, size: 52, paint: 'muted', bold: true })] : discs
}
