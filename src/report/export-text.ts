import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { isoDate, shiftDays } from '@/core/calendar'
import { isBlankNote } from '@/core/notes'
import { QUANTITY_KINDS } from '@/core/types'

import { deltaInWords } from './deltas'
import { figureOf, hasAmount, listedTypes, typeFiguresOf } from './figures'
import { amountText, countOf, formatWithUnit, withNoun } from './measures'
import { cutoffClock, historyLine, periodTitle } from './period-text'
import { coverageLine, estimateRemark, exclusionRemark, unreadableRemark } from './remarks'
import { SECTIONS } from './sections'
import { sportOf } from './sports'
import { workoutsByDate } from './training-calendar'

import type { Figure } from './figures'
import type { Measure } from './measures'
import type { Section } from './sections'
import type { CountedWindow, ExportOptions, RecapResult, Units } from '@/core/types'

export const QUESTIONS = [
  { id: 'compare', text: 'How did my training go compared with last period?' },
  { id: 'patterns', text: 'What patterns do you see in these figures?' },
  { id: 'balance', text: 'How balanced was my mix of workout types?' },
  { id: 'goal', text: 'What would be a realistic training goal for next period?' },
]

export interface ExportInput {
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
  return options.includeNote && !isBlankNote(note) ? note.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/).map(line => `    ${line}`) : []
}

function figureLine({ label, noun, current, previous, delta, raw }: Figure): string {
  const now = raw.current === null ? NO_DATA : amountText(withNoun(current, noun))
  const before = raw.previous === null ? NO_DATA : amountText(withNoun(previous, noun))
  const counted = 'amount' in delta ? { ...delta, amount: withNoun(delta.amount, noun) } : delta
  return `- ${label}: ${now} (previous: ${before}${delta.kind === 'none' ? '' : `; ${deltaInWords(counted)}`})`
}

function typeLines({ recap, units }: ExportInput): string[] {
  return listedTypes(recap).flatMap(type => [
    `By type, ${sportOf(type).name}:`,
    ...Object.values(typeFiguresOf(recap, type, units)).filter(hasAmount).map(figureLine),
  ])
}

function sectionLines({ recap, units }: ExportInput, section: Section): string[] {
  const emptyLine = section.emptyLine(recap)
  return [`${section.title}:${emptyLine ? ` ${emptyLine}` : ''}`, ...section.figures.map(key => figureLine(figureOf(recap, key, units)))]
}

/** Of Recap's remarks, those that name no source. */
function basisLines({ recap }: ExportInput): string[] {
  const lines = [...QUANTITY_KINDS.map(kind => coverageLine(recap, kind)), estimateRemark(recap), exclusionRemark(recap), unreadableRemark(recap)]
  return ['About the data:', ...compact(lines).map(line => `- ${line}`)]
}

function resultsPart(input: ExportInput): string[] {
  return [
    'Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.',
    ...SECTIONS.flatMap(section => section.chart === 'mix' ? typeLines(input) : sectionLines(input, section)),
    ...basisLines(input),
  ]
}

function dailyPart({ recap, options, units }: ExportInput): string[] {
  if (!options.includeDaily)
    return []
  const show = (raw: number | null, measure: Measure): string => raw === null ? NO_DATA : formatWithUnit(raw, measure, units)
  const workouts = workoutsByDate(recap.daily, recap.workouts)
  const weekdays = recap.daily.slice(0, 7).map(day => format(day.date, 'EEE'))
  return recap.daily.map((day, index) => {
    const partial = recap.period.inProgress && index === recap.daily.length - 1 ? ' (today, partial)' : ''
    const trained = workouts[index].map(workout => `${sportOf(workout.activityType).name} ${show(workout.durationSec, 'duration')}`).join(', ')
    const figures = `steps ${show(day.steps, 'count')}; active energy ${show(day.energyKcal, 'energy')}; sleep ${show(day.sleepSec, 'duration')}`
    return `${isoDate(day.date)} ${weekdays[index % 7]}${partial}: ${figures}${trained && `; workouts ${trained}`}`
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
