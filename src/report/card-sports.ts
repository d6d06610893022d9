import sumBy from 'lodash/sumBy'

import { amountText, roundMagnitude } from './amounts'
import { rowCountOf } from './card-calendar'
import { cardFigures } from './card-figures'
import { leadingWorkouts } from './card-workouts'
import { typeFiguresOf } from './figures'
import { sportOf } from './sports'

import type { CardInput, Change } from './card-figures'
import type { Sport } from './sports'

export interface SportRow {
  sport: Sport
  /** Of all workout time, as a whole percentage. */
  share: number
  /** Its count and distance. */
  details: string[]
  /** Its time or its share, and empty where it has no time. */
  value: string
  change?: Change
}

export interface MixSection {
  kind: 'mix'
  rows: SportRow[]
  /** The sports that are only named. */
  others: SportRow[]
  hasBar: boolean
}

type RowText = Pick<SportRow, 'details' | 'value' | 'change'>

/** Among several sports, none has all of the time or none of it. */
function shareText(share: number): string {
  return { 0: '<1%', 100: '>99%' }[share] ?? `${share}%`
}

/** The distance of the sport that `leads` is the card's headline. */
function rowText(type: string, leads: boolean, input: CardInput): RowText {
  const { count, distanceM, durationSec } = typeFiguresOf(input.recap, type, input.display)
  const distance = leads ? [] : cardFigures([{ ...distanceM, ofOneWorkout: count.raw.current === 1 }], input)
  const time = cardFigures([durationSec], input).at(0)
  return {
    details: [`${count.current.value}×`, ...distance.map(amountText)],
    value: time ? amountText(time) : '',
    // After a period without workouts, the headline has said "new" for them all.
    change: input.recap.previous.byType.length > 0 ? time?.change : undefined,
  }
}

export function mixSection(input: CardInput): MixSection {
  const { recap: { byType, period, workouts }, options: { showWorkouts } } = input
  const allTime = sumBy(byType, type => type.durationSec)
  const rowCount = rowCountOf(input)
  // A year's month bars show the mix themselves, with the other sports as one grey part.
  const hasBar = !showWorkouts || period.kind !== 'year'
  const all = byType.map(({ activityType, durationSec }, place): SportRow => {
    const sport = sportOf(activityType)
    const share = roundMagnitude(durationSec / (allTime || 1) * 100)
    // Hours and counts would add up to the hidden totals, so without Workouts a type has its share and nothing else.
    const text = showWorkouts
      ? rowText(activityType, place === 0 && leadingWorkouts(workouts, input).length > 0, input)
      : { details: [], value: durationSec > 0 ? shareText(share) : '' }
    return { sport: hasBar || place < rowCount ? sport : { ...sport, family: 'other' }, share, ...text }
  })
  return { kind: 'mix', rows: all.slice(0, rowCount), others: all.slice(rowCount), hasBar }
}
