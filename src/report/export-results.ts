import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { amountText, withNoun } from './amounts'
import { deltaInWords } from './deltas'
import { NO_DATA, NOT_READ, nothingWasRead } from './export-input'
import { figureOf, hasAmount, lapsedTypes, typeFiguresOf } from './figures'
import {
  activityRemarks,
  exclusionRemark,
  overlapRemark,
  previousTimerRemark,
  timerRemark,
  unreadableRemark,
} from './remarks'
import { emptyLineOf, isUnused, SECTIONS } from './sections'
import { bySlot, monthSlots } from './slots'
import { sportOf } from './sports'
import { totalsLine } from './workout-text'

import type { ExportInput } from './export-input'
import type { Figure } from './figures'
import type { Section } from './sections'

const METHOD = [
  'Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.',
  'Steps and energy divide by all days, and sleep by the nights recorded. Differences come from unrounded values.',
]

function comparisonText({ noun, previous, delta, raw, comparable }: Figure): string {
  if (!comparable)
    return 'cannot be compared with the previous period'
  const before = `previous: ${raw.previous === null ? NO_DATA : amountText(withNoun(previous, noun))}`
  const counted = 'amount' in delta ? { ...delta, amount: withNoun(delta.amount, noun) } : delta
  return delta.kind === 'none' ? before : `${before}; ${deltaInWords(counted, { inFull: true })}`
}

function figureLine(figure: Figure): string {
  const { label, noun, current, raw } = figure
  if (figure.refused)
    return `- ${label}: ${NOT_READ}`
  if (raw.current === null)
    return `- ${label}: ${NO_DATA}${raw.previous ? ` (${comparisonText(figure)})` : ''}`
  return `- ${label}: ${amountText(withNoun(current, noun))} (${comparisonText(figure)})`
}

function typeLines({ recap, units }: ExportInput): string[] {
  return [...recap.byType.map(type => type.activityType), ...lapsedTypes(recap)].flatMap(type => [
    `By type, ${sportOf(type).name}:`,
    ...Object.values(typeFiguresOf(recap, type, units)).filter(hasAmount).map(figureLine),
  ])
}

function monthLines({ recap, units }: ExportInput): string[] {
  if (recap.period.kind !== 'year' || recap.workoutCount === 0)
    return []
  const slots = monthSlots(recap)
  const workouts = bySlot(slots, recap.workouts, workout => workout.start)
  const running = recap.period.inProgress ? new Date(recap.period.elapsedEnd).getMonth() : null
  const lines = slots.map(({ date, counted }, month) => {
    const name = `${format(date, 'MMMM')}${month === running ? ' (so far)' : ''}`
    return (counted || workouts[month].length > 0) && `- ${name}: ${totalsLine(workouts[month], units)}`
  })
  return ['Workouts by month:', ...compact(lines)]
}

function sectionLines(input: ExportInput, section: Section): string[] {
  const { recap, units } = input
  if (section.id === 'types')
    return [...typeLines(input), ...monthLines(input)]
  const figures = section.figures.map(key => figureOf(recap, key, units))
  const lines = figures.filter(figure => figure.refused || !isUnused(recap, section)).map(figureLine)
  return [compact([`${section.title}:`, emptyLineOf(recap, section.id)]).join(' '), ...lines]
}

/** Of Recap's remarks, those that name no source. */
function basisLines({ recap, units }: ExportInput): string[] {
  const lines = compact([
    timerRemark(recap),
    previousTimerRemark(recap),
    overlapRemark(recap),
    ...activityRemarks(recap, units),
    exclusionRemark(recap),
    unreadableRemark(recap),
  ])
  return lines.length > 0 ? ['About the data:', ...lines.map(line => `- ${line}`)] : []
}

export function resultsPart(input: ExportInput): string[] {
  if (nothingWasRead(input))
    return [`Health data ${NOT_READ}, because ${input.everySourceOff ? 'every source' : 'access'} is off.`]
  return [...METHOD, ...SECTIONS.flatMap(section => sectionLines(input, section)), ...basisLines(input)]
}
