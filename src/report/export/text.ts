import { isoDate, shiftDays } from '@/core/calendar'
import { isBlankNote } from '@/core/notes'

import { countOf } from '../format/amounts'
import { cutoffClock, historyLine, periodTitle } from '../format/period-text'
import { dailyPart } from './daily'
import { resultsPart } from './results'

import type { ExportInput } from './input'
import type { CountedWindow } from '@/core/types'

export const QUESTIONS = [
  { id: 'compare', text: 'How did my training go compared with last period?' },
  { id: 'patterns', text: 'What patterns do you see in these figures?' },
  { id: 'balance', text: 'How balanced was my mix of workout types?' },
  { id: 'goal', text: 'What would be a realistic training goal for next period?' },
]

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
