import clamp from 'lodash/clamp'

import { after, below, bold, CAP_HEIGHT, disc, iconIn, paintOf, pill } from '../shapes'
import { drawColumn, heroEms, stripBlock } from './figures'
import { figureLines, figurePieces, lineOf, sizeToFit, widest } from './text'

import type { Box, Piece, Shape } from '../shapes'
import type { Block } from './stack'
import type { DaySection, DayWorkout } from '@/report/card/day'
import type { Sport } from '@/report/format/sports'

const WORKOUT_HEIGHT = { min: 164, max: 310, alone: 440 }
const WORKOUT_GAP = 72
const MORE_ROOM = 76

/** A sport's icon on its disc, and its name. Both are as large as the box is tall. */
export function drawSportName(sport: Sport | null, box: Box): Shape[] {
  const badge = { ...box, width: box.height }
  const place = after(box, box.height * 1.22)
  const piecesAt = (size: number): Piece[] => bold(sport?.word ? sport.name : 'Workout', size)
  const size = sizeToFit(trial => [piecesAt(trial)], Math.max(44, box.height * 0.62), place.width)
  return [
    disc(badge, box.height, paintOf(sport)),
    iconIn(badge, sport?.icon ?? 'lightning-bolt', Math.round(box.height * 0.64)),
    lineOf(piecesAt(size), place, box.y + (box.height + size * CAP_HEIGHT) / 2),
  ]
}

/** The sport's name over its first figure, with the others to the right. */
function drawWorkout({ sport, figures: [hero, ...others] }: DayWorkout, box: Box): Shape[] {
  const nameHeight = clamp(box.height * 0.3, 60, 120)
  const room = below(box, nameHeight * 1.35)
  const besideWidth = Math.min(widest(figureLines(others, 52)), box.width / 2)
  const left = { ...room, width: room.width - besideWidth - (others.length > 0 ? 24 : 0) }
  const size = sizeToFit(trial => [figurePieces(hero, trial)], room.height / heroEms(hero), left.width)
  const baseline = box.y + box.height - size * (heroEms(hero) - CAP_HEIGHT)
  const column = { ...after(room, room.width - besideWidth), height: baseline - room.y }
  return [
    ...drawSportName(sport, { ...box, height: nameHeight }),
    lineOf(figurePieces(hero, size), left, baseline),
    ...drawColumn(others, column, 'right'),
  ]
}

/** As many workouts as fit, and the count of the rest. */
function drawWorkouts({ workouts, count }: DaySection, box: Box): Shape[] {
  const fitIn = (height: number): number => Math.floor((height + WORKOUT_GAP) / (WORKOUT_HEIGHT.min + WORKOUT_GAP))
  const allFit = Math.min(fitIn(box.height), workouts.length) === count
  const room = box.height - (allFit ? 0 : MORE_ROOM)
  const shown = workouts.slice(0, fitIn(room))
  const pitch = (room + WORKOUT_GAP) / shown.length
  const shapes = shown.flatMap((workout, row) => {
    const y = box.y + row * pitch
    const rule = pill({ ...box, y: y - WORKOUT_GAP / 2 - 1, height: 2 }, 'line')
    return [...row > 0 ? [rule] : [], ...drawWorkout(workout, { ...box, y, height: pitch - WORKOUT_GAP })]
  })
  const more = bold(`+${count - shown.length} more`, 44, 'muted')
  return allFit ? shapes : [...shapes, lineOf(more, box, box.y + box.height)]
}

/** A day's only workout has its other figures under its first, and larger. */
function loneWorkoutGroup({ sport, figures: [hero, ...others] }: DayWorkout): Block[] {
  const draw = (box: Box): Shape[] => drawWorkout({ sport, figures: [hero] }, box)
  const lead = { minHeight: WORKOUT_HEIGHT.max, maxHeight: WORKOUT_HEIGHT.alone, draw }
  const spacer = { minHeight: 0, maxHeight: 0, draw: () => [] }
  return others.length > 0 ? [lead, spacer, stripBlock(others, 116)] : [lead]
}

export function dayGroups(section: DaySection): Block[][] {
  const { workouts, count, totals } = section
  if (totals.length === 0)
    return [loneWorkoutGroup(workouts[0])]
  const moreRoom = count > workouts.length ? MORE_ROOM : 0
  const heightAt = (each: number): number => workouts.length * (each + WORKOUT_GAP) - WORKOUT_GAP + moreRoom
  const list: Block = {
    minHeight: heightAt(WORKOUT_HEIGHT.min + 1),
    maxHeight: heightAt(WORKOUT_HEIGHT.max),
    shrinks: true,
    draw: box => drawWorkouts(section, box),
  }
  return [[list], [stripBlock(totals)]]
}
