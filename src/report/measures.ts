import { KJ_PER_KCAL, METRES_PER_MILE } from '@/core/units'

import type { Units } from '@/core/types'

/** Shown where nothing was recorded. */
export const DASH = '—'

/** A `route` is one workout's distance, which is shown more finely than a total. */
export type Measure = 'count' | 'duration' | 'distance' | 'route' | 'energy'

export interface Amount {
  value: string
  unit: string
}

const DECIMALS: Record<Measure, number> = { count: 0, duration: 0, distance: 1, route: 2, energy: 0 }
const NUMBER_FORMATS = [0, 1, 2].map(digits => new Intl.NumberFormat('en-US', { minimumFractionDigits: digits, maximumFractionDigits: digits }))

export function formatCount(count: number): string {
  return NUMBER_FORMATS[0].format(count)
}

/** Rounds a magnitude, half away from zero. The nudge keeps an exact half from falling to float error. */
export function roundMagnitude(value: number): number {
  return Math.round(Math.abs(value) + 1e-9)
}

/** From seconds, metres or kcal to hours or the user's unit. */
export function inUserUnit(raw: number, measure: Measure, units: Units): number {
  switch (measure) {
    case 'count': return raw
    case 'duration': return raw / 3600
    case 'energy': return units.energyUnit === 'kJ' ? raw * KJ_PER_KCAL : raw
    default: return raw / (units.distanceUnit === 'mi' ? METRES_PER_MILE : 1000)
  }
}

/** The magnitude as a whole number of the smallest unit that is shown, such as minutes or tenths of a km. */
export function inShownUnits(raw: number, measure: Measure, units: Units): number {
  return roundMagnitude(inUserUnit(raw, measure, units) * (measure === 'duration' ? 60 : 10 ** DECIMALS[measure]))
}

export function unitOf(measure: Measure, units: Units): string {
  return { count: '', duration: 'h', distance: units.distanceUnit, route: units.distanceUnit, energy: units.energyUnit }[measure]
}

export function formatAmount(raw: number | null, measure: Measure, units: Units): Amount {
  if (raw === null)
    return { value: DASH, unit: '' }
  const shown = inShownUnits(raw, measure, units)
  const decimals = DECIMALS[measure]
  const value = measure === 'duration'
    ? `${formatCount(Math.floor(shown / 60))}:${String(shown % 60).padStart(2, '0')}`
    : NUMBER_FORMATS[decimals].format(shown / 10 ** decimals)
  return { value, unit: unitOf(measure, units) }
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

export function formatWithUnit(raw: number | null, measure: Measure, units: Units): string {
  return amountText(formatAmount(raw, measure, units))
}
