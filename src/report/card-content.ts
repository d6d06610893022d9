import sumBy from 'lodash/sumBy'

import { typeLabel } from '@/core/activity-types'

import { dayChartOf, leadingActivity } from './day-chart'
import { figureOf, typeFigureOf } from './figures'
import { amountText, roundMagnitude, withNoun } from './measures'
import { comparedLine, historyLine, periodTitle } from './period-text'
import { emptyLineOf } from './sections'

import type { DayChart } from './day-chart'
import type { Delta } from './deltas'
import type { Figure } from './figures'
import type { Amount } from './measures'
import type { SectionId } from './sections'
import type { CardOptions, FigureKey, RecapResult, Scheme, TypeTotals, Units } from '@/core/types'

export const CARD_SWITCHES = {
  workouts: 'showWorkouts',
  types: 'showTypes',
  daily: 'showDaily',
  sleep: 'showSleep',
} as const satisfies Record<SectionId, keyof CardOptions>

export interface CardFigure {
  label: string
  current: Amount
  delta: Delta
}

export interface SupportingFigure extends Figure {
  /** The number with a unit that needs no label, such as "412 kcal/day" or "7 nights". */
  brief: Amount
}

export interface CardTypeRow {
  label: string
  value: string
  delta: Delta
  /** Of all workout time, from 0 to 1. */
  share: number
}

export interface CardSection {
  id: SectionId
  /** Null when there is no number to lead with. The section then has an empty line. */
  lead: CardFigure | null
  supporting: SupportingFigure[]
  rows: CardTypeRow[]
  chart: DayChart | null
  emptyLine: string | null
}

/** All that the card is drawn from. What the user has hidden never gets in. */
export interface CardContent {
  theme: Scheme
  title: string
  inProgress: boolean
  footnote: string
  /** The first one gives the hero number. */
  sections: CardSection[]
}

interface CardInput {
  recap: RecapResult
  options: CardOptions
  units: Units
}

type SectionBody = Partial<Omit<CardSection, 'id' | 'emptyLine'>>

const NO_DELTA: Delta = { kind: 'none' }

export function visibleSections(options: CardOptions): SectionId[] {
  return (Object.keys(CARD_SWITCHES) as SectionId[]).filter(id => options[CARD_SWITCHES[id]])
}

/** A card has no room for dashes: it shows the figures that were recorded, and the zeros that are a drop. */
function figuresBody({ recap, units }: CardInput, keys: FigureKey[], empty: boolean): SectionBody {
  const [lead = null, ...supporting] = keys
    .map((key): SupportingFigure => {
      const figure = figureOf(recap, key, units)
      const { value, unit } = withNoun(figure.current, figure.noun)
      return { ...figure, brief: { value, unit: key === 'avgEnergyPerDay' ? `${unit}/day` : unit } }
    })
    .filter(({ raw }) => raw.current !== null && (raw.current > 0 || raw.previous))
  // The empty line takes the place of the lead's label, so the number has to explain itself.
  return { lead: lead && empty ? { ...lead, current: lead.brief } : lead, supporting }
}

function typesBody({ recap, options, units }: CardInput): SectionBody {
  const { byType } = recap
  if (byType.length === 0)
    return {}
  const maxRows = visibleSections(options).length === 4 ? 3 : 4
  const named = byType.length > maxRows ? maxRows - 1 : maxRows
  const groups = [...byType.slice(0, named).map(type => [type]), byType.slice(named)].filter(group => group.length > 0)
  const timeOf = (group: TypeTotals[]): number => sumBy(group, type => type.durationSec)
  const shares = groups.map(group => roundMagnitude(timeOf(group) / (timeOf(byType) || 1) * 100))

  const rows = groups.map((group, index): CardTypeRow => {
    const label = group.length === 1 ? typeLabel(group[0].activityType) : `${group.length} more types`
    const share = shares[index] / 100
    // Hours would add up to the hidden total, so without Workouts a row holds its share and nothing else.
    if (!options.showWorkouts)
      return { label, share, value: shares[index] === 0 && timeOf(group) > 0 ? '<1%' : `${shares[index]}%`, delta: NO_DELTA }
    const { current, delta } = typeFigureOf(recap, group.map(type => type.activityType), 'durationSec', units)
    return { label, share, value: amountText(current), delta }
  })
  return { rows, lead: { label: `${rows[0].label}, share of time`, current: { value: String(shares[0]), unit: '%' }, delta: NO_DELTA } }
}

function bodyOf(input: CardInput, id: SectionId, empty: boolean): SectionBody {
  const { recap, units } = input
  switch (id) {
    case 'workouts':
      return figuresBody(input, ['totalDurationSec', 'workoutCount', 'totalDistanceM', 'totalEnergyKcal'], empty)
    case 'types':
      return typesBody(input)
    case 'daily':
      return { ...figuresBody(input, ['avgStepsPerDay', 'avgEnergyPerDay'], empty), chart: empty ? null : dayChartOf(recap, leadingActivity(recap), units) }
    case 'sleep':
      return { ...figuresBody(input, ['avgSleepSec', 'nightsRecorded'], empty), chart: empty ? null : dayChartOf(recap, 'sleepSec', units) }
  }
}

export function cardContentOf(recap: RecapResult, options: CardOptions, units: Units): CardContent {
  return {
    theme: options.theme,
    title: periodTitle(recap.period, null),
    inProgress: recap.period.inProgress,
    footnote: historyLine(recap) ?? comparedLine(recap.period, null),
    sections: visibleSections(options).map((id) => {
      const emptyLine = emptyLineOf(recap, id)
      return { id, emptyLine, lead: null, supporting: [], rows: [], chart: null, ...bodyOf({ recap, options, units }, id, emptyLine !== null) }
    }),
  }
}
