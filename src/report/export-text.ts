import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { isoDate, shiftDays } from '@/core/calendar'
import { isBlankNote } from '@/core/notes'

import { amountText, countOf, formatWithUnit, withNoun } from './amounts'
import { deltaInWords } from './deltas'
import { FIGURE_KINDS, figureOf, hasAmount, lapsedTypes, typeFiguresOf } from './figures'
import { cutoffClock, historyLine, periodTitle } from './period-text'
import {
  activityRemarks,
  exclusionRemark,
  overlapRemark,
  previousTimerRemark,
  timerRemark,
  unreadableRemark,
} from './remarks'
import { chartedKeys, emptyLineOf, isUnused, SECTIONS } from './sections'
import { bySlot, dateSlots, monthSlots } from './slots'
import { sportOf } from './sports'
import { timeAndDistance, totalsLine } from './workout-text'

import type { ChartedKey, Figure } from './figures'
import type { Section } from './sections'
import type { CountedWindow, DayFigures, ExportOptions, RecapResult, Units } from '@/core/types'

export const QUESTIONS = [
  { id: 'compare', text: 'How did my training go compared with last period?' },
  { id: 'patterns', text: 'What patterns do you see in these figures?' },
  { id: 'balance', text: 'How balanced was my mix of workout types?' },
  { id: 'goal', text: 'What would be a realistic training goal for next period?' },
]

interface ExportInput {
  recap: RecapResult
  note: string
  options: ExportOptions
  units: Units
  timeZone: string
}

const NO_DATA = 'no data'

function windowText(window: CountedWindow): string {
  const last = shiftDays(window.start, window.days - 1)
  const cutoff = cutoffClock(window, { hour12: false })
  const dates = window.days === 1 ? isoDate(last) : `${isoDate(window.start)} to ${isoDate(last)}`
  return `${dates}${cutoff ? `, up to ${cutoff}` : ''} (${countOf(window.days, 'day')})`
}

function periodPart({ recap, timeZone }: ExportInput): string[] {
  const history = historyLine(recap)
  return [
    `${periodTitle(recap.period, null)}${recap.period.inProgress ? ' (in progress)' : ''}`,
    `Dates: ${windowText(recap.window)}`,
    `Compared with: ${windowText(recap.previous.window)}`,
    `Time zone: ${timeZone}`,
    ...history ? [`${history}, so nothing is compared.`] : [],
  ]
}

/** Every line of a note is indented, whichever character breaks it, so that none can pose as a heading. */
function notePart({ note, options }: ExportInput): string[] {
  const lines = options.includeNote && !isBlankNote(note) ? note.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/) : []
  return lines.map(line => `    ${line}`)
}

function comparisonText({ noun, previous, delta, raw, comparable }: Figure): string {
  if (!comparable)
    return 'cannot be compared with the previous period'
  const before = `previous: ${raw.previous === null ? NO_DATA : amountText(withNoun(previous, noun))}`
  const counted = 'amount' in delta ? { ...delta, amount: withNoun(delta.amount, noun) } : delta
  return delta.kind === 'none' ? before : `${before}; ${deltaInWords(counted, { inFull: true })}`
}

function figureLine(figure: Figure): string {
  const { label, noun, current, raw } = figure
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
  const figures = isUnused(recap, section) ? [] : section.figures.map(key => figureLine(figureOf(recap, key, units)))
  return [compact([`${section.title}:`, emptyLineOf(recap, section.id)]).join(' '), ...figures]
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

function resultsPart(input: ExportInput): string[] {
  return [
    'Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.',
    ...SECTIONS.flatMap(section => sectionLines(input, section)),
    ...basisLines(input),
  ]
}

const DAILY_NAMES: Record<ChartedKey, string> = {
  avgStepsPerDay: 'steps',
  avgEnergyPerDay: 'active energy',
  avgSleepSec: 'sleep',
}

function dailyFigure(day: DayFigures, key: ChartedKey, units: Units): string {
  const { dimension, daily: { metric } } = FIGURE_KINDS[key]
  return `${DAILY_NAMES[key]} ${day[metric] === null ? NO_DATA : formatWithUnit(day[metric], dimension, units)}`
}

/** A figure that no day has is left out of the lines. The results say that it is missing. */
function dailyPart({ recap, options, units }: ExportInput): string[] {
  if (!options.includeDaily)
    return []
  const keys = SECTIONS.flatMap(section => chartedKeys(recap, section))
  const workouts = bySlot(recap.daily, [...recap.workouts].reverse(), workout => workout.start)
  const slots = dateSlots(recap)
  const weekdays = recap.daily.slice(0, 7).map(day => format(day.date, 'EEE'))
  return recap.daily.map((day, index) => {
    const partial = recap.period.inProgress && index === recap.daily.length - 1 ? ' (today, partial)' : ''
    const trained = workouts[index].map(one => `${sportOf(one.activityType).name} ${timeAndDistance([one], units)}`)
    const readable = slots[index].counted
    const facts = compact([
      ...readable ? keys.map(key => dailyFigure(day, key, units)) : ['unavailable'],
      trained.length > 0 && `workouts ${trained.join(' + ')}`,
    ])
    return `${isoDate(day.date)} ${weekdays[index % 7]}${partial}: ${facts.join('; ') || 'nothing recorded'}`
  })
}

function questionPart({ options }: ExportInput): string[] {
  return QUESTIONS.filter(question => question.id === options.questionId).map(question => question.text)
}

export function exportText(input: ExportInput): string {
  const parts = {
    'Period': periodPart(input),
    'Notes': notePart(input),
    'Retrospective results': resultsPart(input),
    'Daily data': dailyPart(input),
    'Question': questionPart(input),
  }
  return Object.entries(parts)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => [heading, ...lines].join('\n'))
    .join('\n\n')
}
