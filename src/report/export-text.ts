import union from 'lodash/union'

import { typeLabel } from '@/core/activity-types'
import { isoDate, shiftDays } from '@/core/calendar'
import { isBlankNote } from '@/core/notes'

import { deltaInWords } from './deltas'
import { figureOf, typeFigureOf } from './figures'
import { amountText, formatWithUnit, withNoun } from './measures'
import { cutoffClock, historyLine, periodTitle } from './period-text'
import { emptyLineOf, SECTION_FIGURES, SECTION_TITLES } from './sections'

import type { Figure } from './figures'
import type { Measure } from './measures'
import type { FigureSectionId } from './sections'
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
  const cutoff = cutoffClock(window)
  const dates = window.days === 1 ? isoDate(last) : `${isoDate(window.start)} to ${isoDate(last)}`
  return `${dates}${cutoff ? `, up to ${cutoff}` : ''} (${amountText(withNoun({ value: String(window.days), unit: '' }, 'day'))})`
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

function sectionLines({ recap, units }: ExportInput, section: FigureSectionId): string[] {
  const emptyLine = emptyLineOf(recap, section)
  return [
    `${SECTION_TITLES[section]}:${emptyLine ? ` ${emptyLine}` : ''}`,
    ...SECTION_FIGURES[section].map(key => figureLine(figureOf(recap, key, units))),
  ]
}

/** Types that fell to zero are listed too. */
function typeLines({ recap, units }: ExportInput): string[] {
  const types = union(...[recap, recap.previous].map(summary => summary.byType.map(type => type.activityType)))
  return types.flatMap(type => [
    `By type, ${typeLabel(type)}:`,
    ...(['count', 'durationSec', 'distanceM', 'energyKcal'] as const)
      .map(key => typeFigureOf(recap, [type], key, units))
      .filter(({ raw }) => raw.current || raw.previous)
      .map(figureLine),
  ])
}

function resultsPart(input: ExportInput): string[] {
  return [
    'Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.',
    ...sectionLines(input, 'workouts'),
    ...typeLines(input),
    ...sectionLines(input, 'daily'),
    ...sectionLines(input, 'sleep'),
  ]
}

function dailyPart({ recap, options, units }: ExportInput): string[] {
  if (!options.includeDaily)
    return []
  const show = (raw: number | null, measure: Measure): string => raw === null ? NO_DATA : formatWithUnit(raw, measure, units)
  return recap.daily.map((day, index) => {
    const partial = recap.period.inProgress && index === recap.daily.length - 1 ? ' (today, partial)' : ''
    return `${isoDate(day.date)}${partial}: steps ${show(day.steps, 'count')}; active energy ${show(day.energyKcal, 'energy')}; sleep ${show(day.sleepSec, 'duration')}`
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
