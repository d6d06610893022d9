import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { isAllRefused, startsBeforeHistory } from '@/core/figure-status'

import { bySlot, monthSlots } from '../charts/slots'
import { deltaInWords } from '../deltas'
import { figureOf, hasAmount, lapsedTypes, typeFiguresOf } from '../figures'
import { amountText, countOf, withNoun } from '../format/amounts'
import { sportOf } from '../format/sports'
import { totalsLine } from '../format/workout-text'
import {
  estimateRemark,
  exclusionRemark,
  overlapRemark,
  patchyRemarks,
  previousTimerRemark,
  timerRemark,
  unreadableRemark,
} from '../remarks'
import { emptyLineOf, isBlank, isUnused, SECTION_TABLE, SECTIONS } from '../sections'
import { NO_DATA, NOT_READ } from './input'

import type { Figure } from '../figures'
import type { Section } from '../sections'
import type { ExportInput } from './input'
import type { RecapResult } from '@/core/types'

/** An iPhone answers a refusal with no records, so a blank period that nothing else explains is not called rest. */
function blankLine({ previous, excludedCount, someUnreadable, window, access }: RecapResult): string {
  const isExplained = !isBlank(previous) || excludedCount > 0 || someUnreadable || startsBeforeHistory(window, access)
  return `Nothing was found in this period.${isExplained ? '' : ' Health access may be off.'}`
}

function methodLines(recap: RecapResult): string[] {
  const days = countOf(recap.coverage.steps.days, 'day')
  const divisor = SECTION_TABLE.daily.hasData(recap) ? `This period’s steps and energy divide by ${days}. ` : ''
  return [
    'Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.',
    `${divisor}Sleep divides by the nights recorded. Differences come from unrounded values.`,
  ]
}

function comparisonText({ noun, previous, delta, raw, comparable }: Figure): string {
  if (!comparable)
    return 'cannot be compared with the previous period'
  const before = `previous: ${raw.previous === null ? NO_DATA : amountText(withNoun(previous, noun))}`
  const counted = 'amount' in delta ? { ...delta, amount: withNoun(delta.amount, noun) } : delta
  // Two rounded values can differ where their difference rounds to nothing.
  const change = deltaInWords(counted, { inFull: true })
  return compact([delta.kind !== 'same' && before, delta.kind !== 'none' && change]).join('; ')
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
  const lines = figures
    .filter(figure => figure.refused || !isUnused(recap, section))
    .map(figure => [figureLine(figure), ...patchyRemarks(recap, figure.key, units)].join('. '))
  return [compact([`${section.title}:`, emptyLineOf(recap, section.id)]).join(' '), ...lines]
}

/** Of Recap's remarks, those that name no source. */
function basisLines(recap: RecapResult): string[] {
  const lines = compact([
    timerRemark(recap),
    previousTimerRemark(recap),
    overlapRemark(recap),
    estimateRemark(recap),
    exclusionRemark(recap),
    unreadableRemark(recap),
  ])
  return lines.length > 0 ? ['About the data:', ...lines.map(line => `- ${line}`)] : []
}

export function resultsPart(input: ExportInput): string[] {
  const { recap } = input
  if (isAllRefused(recap.access))
    return [`Health data ${NOT_READ}, because access is off.`]
  const figures = [...methodLines(recap), ...SECTIONS.flatMap(section => sectionLines(input, section))]
  if (!isBlank(recap) || recap.onlyInBed)
    return [...figures, ...basisLines(recap)]
  return [blankLine(recap), ...isBlank(recap.previous) ? [] : figures, ...basisLines(recap)]
}
