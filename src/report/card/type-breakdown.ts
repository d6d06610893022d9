import compact from 'lodash/compact'
import sumBy from 'lodash/sumBy'

import { withoutSlightSports } from '@/core/main-sport'
import { addTypeTotals } from '@/core/type-totals'

import { formatCount, formatUnlessZero, roundMagnitude } from '../format/amounts'
import { sportOf } from '../format/sports'

import type { Sport } from '../format/sports'
import type { CardInput } from './figures'
import type { TypeTotals } from '@/core/types'

export interface TypeRow {
  /** One sport, or in the last row all that are left. */
  sports: Sport[]
  /** Their count and distance. */
  details: string[]
  /** Their time or their share, and empty where they have no time. */
  value: string
}

export interface TypesSection {
  kind: 'types'
  rows: TypeRow[]
  /** Each sport's whole percentage of the time. It is empty where the card has no bar. */
  bar: { sport: Sport, share: number }[]
}

const MAX_ROWS = { underWorkouts: 4, leading: 6 }

/** The sports of each row. A card of one sport has rows for the others that are not slight. */
export function typesByRow({ recap: { byType }, options, type }: CardInput): TypeTotals[][] {
  const types = type === null ? byType : withoutSlightSports(byType).filter(other => other.activityType !== type)
  const last = (options.showWorkouts ? MAX_ROWS.underWorkouts : MAX_ROWS.leading) - 1
  return [...types.slice(0, last).map(one => [one]), types.slice(last)].filter(row => row.length > 0)
}

export function typesSection(input: CardInput): TypesSection | null {
  const { recap: { period, byType }, options: { showWorkouts }, display, type } = input
  const shareOf = (seconds: number): number => roundMagnitude(seconds / sumBy(byType, 'durationSec') * 100)
  // A year's month bars show the shares themselves, with the sports of a shared row as one grey part.
  const isStacked = showWorkouts && type === null && period.kind === 'year'

  /** An only sport has all of the time. Among several, none has all of it or none of it. */
  function shareText(seconds: number): string {
    if (byType.length === 1)
      return '100%'
    return seconds > 0 ? { 0: '<1%', 100: '>99%' }[shareOf(seconds)] ?? `${shareOf(seconds)}%` : ''
  }

  const rows = typesByRow(input).map((types): TypeRow => {
    const { count, durationSec, distanceM } = addTypeTotals(types)
    const sports = types.map(one => sportOf(one.activityType))
      .map((sport): Sport => isStacked && types.length > 1 ? { ...sport, family: 'other' } : sport)
    // Hours and counts would add up to the hidden totals, so without Workouts a type has its share and nothing else.
    if (!showWorkouts)
      return { sports, details: [], value: shareText(durationSec) }
    const details = compact([`${formatCount(count)}×`, formatUnlessZero(distanceM, 'distance', display)])
    return { sports, details, value: formatUnlessZero(durationSec, 'duration', display) }
  })
  const timed = type === null && !isStacked ? byType.filter(one => one.durationSec > 0) : []
  const bar = timed.map(one => ({ sport: sportOf(one.activityType), share: shareOf(one.durationSec) }))
  return rows.length > 0 ? { kind: 'types', rows, bar } : null
}
