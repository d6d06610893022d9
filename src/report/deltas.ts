import { amountText, DASH, formatAmount, formatCount, inShownUnits, roundMagnitude } from './measures'

import type { Amount, Measure } from './measures'
import type { FigureStatus, Units } from '@/core/types'

/** One figure in one window. */
export interface Reading {
  value: number
  status: FigureStatus
}

export type Delta
  = | { kind: 'none' | 'new' | 'same', estimated?: boolean }
    | { kind: 'up' | 'down', estimated: boolean, amount: Amount, percent: number }

const COMPARABLE: FigureStatus[] = ['known', 'estimated', 'notRecorded']

export function deltaOf(current: Reading, previous: Reading, measure: Measure, units: Units): Delta {
  if (current.status !== 'known' || !COMPARABLE.includes(previous.status))
    return { kind: 'none' }
  if (previous.value === 0)
    return { kind: current.value > 0 ? 'new' : 'none' }
  const diff = current.value - previous.value
  const estimated = previous.status === 'estimated'
  if (inShownUnits(diff, measure, units) === 0)
    return { kind: 'same', estimated }
  return {
    kind: diff > 0 ? 'up' : 'down',
    estimated,
    amount: formatAmount(Math.abs(diff), measure, units),
    percent: roundMagnitude(diff / previous.value * 100),
  }
}

/** A rise is highlighted. A drop is no failure, so it stays neutral and nothing is red. */
export function isRise({ kind }: Delta): boolean {
  return kind === 'up' || kind === 'new'
}

const SIGNS = { none: DASH, new: 'new', same: 'no change', up: '▲', down: '▼' }

function signOf({ kind, estimated }: Delta): string {
  return `${estimated ? '≈ ' : ''}${SIGNS[kind]}`
}

/** "▲ 5 (29%)", without the unit that the figure beside it already shows. */
export function deltaText(delta: Delta): string {
  return 'amount' in delta ? `${signOf(delta)} ${delta.amount.value} (${formatCount(delta.percent)}%)` : signOf(delta)
}

/** "▲ 29%", or the amount where that would read 0%. */
export function briefDeltaText(delta: Delta): string {
  return 'amount' in delta ? `${signOf(delta)} ${delta.percent > 0 ? `${formatCount(delta.percent)}%` : delta.amount.value}` : signOf(delta)
}

/** For screen readers and the export. */
export function deltaInWords(delta: Delta): string {
  if (delta.kind === 'none')
    return 'no comparison'
  const words = 'amount' in delta ? `${delta.kind} ${amountText(delta.amount)}, ${formatCount(delta.percent)}%` : SIGNS[delta.kind]
  return delta.estimated ? `${words}, estimated` : words
}
