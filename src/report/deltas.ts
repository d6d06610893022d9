import { amountText, DASH, formatAmount, formatCount, inShownUnits, roundMagnitude } from './measures'

import type { Amount, Measure } from './measures'
import type { FigureStatus, Units } from '@/core/types'

/** One figure in one window. */
export interface Reading {
  value: number
  status: FigureStatus
}

export type Delta
  = | { kind: 'none' | 'new' | 'same' }
    | { kind: 'up' | 'down', amount: Amount, percent: number }

export function deltaOf(current: Reading, previous: Reading, measure: Measure, units: Units): Delta {
  if (current.status !== 'known' || previous.status === 'refused' || previous.status === 'beyondHistory')
    return { kind: 'none' }
  if (previous.value === 0)
    return { kind: current.value > 0 ? 'new' : 'none' }
  const diff = current.value - previous.value
  if (inShownUnits(diff, measure, units) === 0)
    return { kind: 'same' }
  return {
    kind: diff > 0 ? 'up' : 'down',
    amount: formatAmount(Math.abs(diff), measure, units),
    percent: roundMagnitude(diff / previous.value * 100),
  }
}

/** A rise is highlighted. A drop is no failure, so it stays neutral and nothing is red. */
export function isRise({ kind }: Delta): boolean {
  return kind === 'up' || kind === 'new'
}

const WORDS = { none: DASH, new: 'new', same: 'no change' }

/** Ways to write a delta, the fullest first, for places that may not have room for it. */
export function deltaForms(delta: Delta): string[] {
  if (!('amount' in delta))
    return [WORDS[delta.kind]]
  const arrow = delta.kind === 'up' ? '▲' : '▼'
  const percent = `${formatCount(delta.percent)}%`
  return [
    `${arrow} ${amountText(delta.amount)} · ${percent}`,
    `${arrow} ${delta.amount.value} · ${percent}`,
    `${arrow} ${percent}`,
    `${arrow} ${delta.amount.value}`,
  ]
}

/** Amount and percentage, without the unit that the figure beside it already shows. */
export function deltaText(delta: Delta): string {
  const [full, withoutUnit = full] = deltaForms(delta)
  return withoutUnit
}

/** For screen readers and the export. */
export function deltaInWords(delta: Delta): string {
  if (!('amount' in delta))
    return delta.kind === 'none' ? 'no comparison' : WORDS[delta.kind]
  return `${delta.kind} ${amountText(delta.amount)}, ${formatCount(delta.percent)}%`
}
