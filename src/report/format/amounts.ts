import { KJ_PER_KCAL, METRES_PER_MILE } from '@/core/units'

import type { Units } from '@/core/types'

/** Shown where nothing was recorded. */
export const DASH = '—'

export type Dimension = 'count' | 'duration' | 'distance' | 'energy'

export interface Amount {
  value: string
  unit: string
}

const DECIMALS: Record<Dimension, number> = { count: 0, duration: 0, distance: 1, energy: 0 }
/** One workout's distance is shown more finely than a total. */
export const WORKOUT_DECIMALS = 2
const NUMBER_FORMATS = [0, 1, 2].map(digits => (
  new Intl.NumberFormat('en-US', { minimumFractionDigits: digits, maximumFractionDigits: digits })
))

export function formatCount(count: number): string {
  return NUMBER_FORMATS[0].format(count)
}

/** Rounds a magnitude, half away from zero. The nudge keeps an exact half from falling to float error. */
export function roundMagnitude(value: number): number {
  return Math.round(Math.abs(value) + 1e-9)
}

/** From seconds, metres or kcal to hours or the user's unit. */
export function inUserUnit(raw: number, dimension: Dimension, units: Units): number {
  switch (dimension) {
    case 'count': return raw
    case 'duration': return raw / 3600
    case 'energy': return units.energyUnit === 'kJ' ? raw * KJ_PER_KCAL : raw
    case 'distance': return raw / (units.distanceUnit === 'mi' ? METRES_PER_MILE : 1000)
  }
}

/** The magnitude as a whole number of the smallest unit that is shown, such as minutes or tenths of a km. */
export function inShownUnits(raw: number, dimension: Dimension, units: Units, decimals = DECIMALS[dimension]): number {
  return roundMagnitude(inUserUnit(raw, dimension, units) * (dimension === 'duration' ? 60 : 10 ** decimals))
}

export function unitOf(dimension: Dimension, units: Units): string {
  return { count: '', duration: 'h', distance: units.distanceUnit, energy: units.energyUnit }[dimension]
}

export function formatAmount(raw: number | null, dimension: Dimension, units: Units, decimals?: number): Amount {
  if (raw === null)
    return { value: DASH, unit: '' }
  const digits = decimals ?? DECIMALS[dimension]
  const shown = inShownUnits(raw, dimension, units, digits)
  const value = dimension === 'duration'
    ? `${formatCount(Math.floor(shown / 60))}:${String(shown % 60).padStart(2, '0')}`
    : NUMBER_FORMATS[digits].format(shown / 10 ** digits)
  return { value, unit: unitOf(dimension, units) }
}

/** Gives a count its noun as a unit: "1 night", "7 nights". */
export function withNoun(amount: Amount, noun?: string): Amount {
  return noun ? { value: amount.value, unit: amount.value === '1' ? noun : `${noun}s` } : amount
}

export function amountText({ value, unit }: Amount): string {
  return unit ? `${value} ${unit}` : value
}

export function countOf(count: number, noun: string): string {
  return amountText(withNoun({ value: formatCount(count), unit: '' }, noun))
}

export function formatWithUnit(...args: Parameters<typeof formatAmount>): string {
  return amountText(formatAmount(...args))
}

/** Empty where the amount would read as zero. */
export function formatUnlessZero(...args: Parameters<typeof inShownUnits>): string {
  return inShownUnits(...args) > 0 ? formatWithUnit(...args) : ''
}
