import { amountText, DASH, formatAmount, formatCount, inShownUnits, roundMagnitude } from './format/amounts'

import type { Amount, Dimension } from './format/amounts'
import type { FigureStatus, Units } from '@/core/types'

/** One figure in one window. */
export interface FigureValue {
  value: number
  status: FigureStatus
}

export type Delta
  = | { kind: 'none' | 'new' | 'same', estimated?: boolean }
    | { kind: 'up' | 'down', estimated: boolean, amount: Amount, percent: number }

const LARGEST_CHIP_PERCENT = 999
const SIGNS = { none: DASH, new: 'new', same: 'no change', up: '▲', down: '▼' }

export function canCompare(current: FigureValue, previous: FigureValue): boolean {
  return [current, previous].every(({ status }) => ['known', 'estimated', 'notRecorded'].includes(status))
}

export function deltaOf(current: FigureValue, previous: FigureValue, dimension: Dimension, units: Units): Delta {
  if (current.status !== 'known' || !canCompare(current, previous))
    return { kind: 'none' }
  const diff = current.value - previous.value
  const estimated = previous.status === 'estimated'
  if (previous.value > 0 && inShownUnits(diff, dimension, units) === 0)
    return { kind: 'same', estimated }
  // A percentage of a value that is shown as zero, such as a 12-metre walk, would mean nothing.
  if (inShownUnits(previous.value, dimension, units) === 0)
    return { kind: current.value > 0 ? 'new' : 'none' }
  return {
    kind: diff > 0 ? 'up' : 'down',
    estimated,
    amount: formatAmount(Math.abs(diff), dimension, units),
    percent: roundMagnitude(diff / previous.value * 100),
  }
}

/** A rise is highlighted. A drop is no failure, so it stays neutral and nothing is red. */
export function isRise({ kind }: Delta): boolean {
  return kind === 'up' || kind === 'new'
}

function signOf({ kind, estimated }: Delta): string {
  return `${estimated ? '≈ ' : ''}${SIGNS[kind]}`
}

function chipPercent(percent: number): string {
  return percent > LARGEST_CHIP_PERCENT ? `>${LARGEST_CHIP_PERCENT}` : String(percent)
}

/** "▲ 5 (29%)", without the unit that the figure beside it already shows. */
export function deltaText(delta: Delta): string {
  return 'amount' in delta ? `${signOf(delta)} ${delta.amount.value} (${chipPercent(delta.percent)}%)` : signOf(delta)
}

/** "▲ 29%", for the card. Nothing where there is no such plain percentage. */
export function percentText(delta: Delta): string | undefined {
  const isPlain = 'percent' in delta && !delta.estimated && delta.percent > 0 && delta.percent <= LARGEST_CHIP_PERCENT
  return isPlain ? `${signOf(delta)} ${delta.percent}%` : undefined
}

/** For screen readers, and with the percentage `inFull` for the export. */
export function deltaInWords(delta: Delta, { inFull = false } = {}): string {
  if (delta.kind === 'none')
    return 'no comparison'
  const words = 'amount' in delta
    ? `${delta.kind} ${amountText(delta.amount)}, ${(inFull ? formatCount : chipPercent)(delta.percent)}%`
    : SIGNS[delta.kind]
  return delta.estimated ? `${words}, estimated` : words
}
