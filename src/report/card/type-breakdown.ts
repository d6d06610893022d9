import sumBy from 'lodash/sumBy'

import { mainSportWorkouts } from '@/core/main-sport'

import { isWorthShowing, typeFiguresOf } from '../figures'
import { amountText, inShownUnits, roundMagnitude } from '../format/amounts'
import { sportOf } from '../format/sports'

import type { Sport } from '../format/sports'
import type { CardInput } from './figures'
import type { KeptWorkout } from '@/core/types'

export interface TypeRow {
  sport: Sport
  /** Of all workout time, as a whole percentage. */
  share: number
  /** Its count and distance. */
  details: string[]
  /** Its time or its share, and empty where it has no time. */
  value: string
}

export interface TypesSection {
  kind: 'types'
  rows: TypeRow[]
  /** The sports that are only named. */
  others: TypeRow[]
  hasBar: boolean
}

/** The main sport's workouts, where the card may name it and has a distance to lead with. */
export function leadingWorkouts({ workouts, options, display }: CardInput): KeptWorkout[] {
  const own = options.showTypes ? mainSportWorkouts(workouts) : []
  return own.some(({ distanceM }) => inShownUnits(distanceM ?? 0, 'distance', display) > 0) ? own : []
}

/** How many sports get a row. A line that named one other sport would take the room of its row. */
export function rowCountOf({ byType, options }: CardInput): number {
  const maxRows = options.showWorkouts ? 3 : 5
  return byType.length > maxRows + 1 ? maxRows : byType.length
}

/** An only sport has all of the time. Among several, none has all of it or none of it. */
function shareText(share: number, hasTime: boolean, { byType }: CardInput): string {
  if (byType.length === 1)
    return '100%'
  return hasTime ? { 0: '<1%', 100: '>99%' }[share] ?? `${share}%` : ''
}

/** The distance of the sport that `leads` is the card's headline. */
function rowText(type: string, leads: boolean, { recap, display }: CardInput): Pick<TypeRow, 'details' | 'value'> {
  const { count, distanceM, durationSec } = typeFiguresOf(recap, type, display)
  const distance = !leads && isWorthShowing(distanceM, display) ? [amountText(distanceM.current)] : []
  const value = isWorthShowing(durationSec, display) ? amountText(durationSec.current) : ''
  return { details: [`${count.current.value}×`, ...distance], value }
}

export function typesSection(input: CardInput): TypesSection {
  const { recap: { period }, options: { showWorkouts }, byType } = input
  const allTime = sumBy(byType, type => type.durationSec)
  const rowCount = rowCountOf(input)
  // A year's month bars show the shares themselves, with the other sports as one grey part.
  const hasBar = !showWorkouts || period.kind !== 'year'
  const all = byType.map(({ activityType, durationSec }, place): TypeRow => {
    const sport = sportOf(activityType)
    const share = roundMagnitude(durationSec / (allTime || 1) * 100)
    // Hours and counts would add up to the hidden totals, so without Workouts a type has its share and nothing else.
    const text = showWorkouts
      ? rowText(activityType, place === 0 && leadingWorkouts(input).length > 0, input)
      : { details: [], value: shareText(share, durationSec > 0, input) }
    return { sport: hasBar || place < rowCount ? sport : { ...sport, family: 'other' }, share, ...text }
  })
  return { kind: 'types', rows: all.slice(0, rowCount), others: all.slice(rowCount), hasBar }
}
