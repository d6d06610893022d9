import { parseArgs } from 'node:util'

import { format } from 'date-fns/format'

import { isoDate } from '@/core/calendar'
import { isFuture, periodOf } from '@/core/periods'
import { PERIOD_KINDS } from '@/core/types'
import { FakeHealthReader } from '@/health/fake/fake-health-reader'
import { loadRecap } from '@/health/load-recap'

import { dateOf, exitWith, instantOf, oneOf, readHistory } from './lib/arguments'

import type { Period, RecapResult } from '@/core/types'

const USAGE = 'npm run -s recap -- FILE --kind week --date 2025-03-03 --now 2025-03-05T14:00:00+01:00 '
  + '[--week-start sun] [--exclude ID]...'

/** Writes the calculation's epoch milliseconds as local ISO dates and times. */
function toJson(recap: RecapResult): string {
  return JSON.stringify(recap, function (this: unknown, key, value) {
    if (!['start', 'end', 'elapsedEnd', 'date'].includes(key))
      return value
    const isDate = key === 'date' || (this === recap.period && key !== 'elapsedEnd')
    return isDate ? isoDate(value) : format(value, `yyyy-MM-dd'T'HH:mm:ss${value % 1000 ? '.SSS' : ''}xxx`)
  }, 2)
}

function readArguments(): { file: string, period: Period, now: number, excluded: string[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'kind': { type: 'string' },
      'date': { type: 'string' },
      'now': { type: 'string' },
      'week-start': { type: 'string', default: 'mon' },
      'exclude': { type: 'string', multiple: true, default: [] },
    },
  })
  if (positionals.length !== 1)
    throw new Error(`give one data file: ${USAGE}`)
  const choice = { kind: oneOf('kind', values.kind, PERIOD_KINDS), date: dateOf(values.date) }
  const now = instantOf('now', values.now, 'a time such as 2025-03-05T14:00:00+01:00')
  const context = { now, weekStart: oneOf('week-start', values['week-start'], ['mon', 'sun']) }
  if (isFuture(choice, context))
    throw new Error(`the ${choice.kind} of ${choice.date} is in the future: it starts after --now`)
  return { file: positionals[0], period: periodOf(choice, context), now, excluded: values.exclude }
}

async function main(): Promise<void> {
  // Node would fall back to UTC without a word.
  if (process.env.TZ && [undefined, 'Etc/Unknown'].includes(new Intl.DateTimeFormat().resolvedOptions().timeZone))
    throw new Error(`TZ is "${process.env.TZ}" but must be a time zone such as Europe/Berlin`)
  const { file, period, now, excluded } = readArguments()
  const history = readHistory(file)
  for (const id of excluded)
    oneOf('exclude', id, history.sources.map(source => source.id))
  console.log(toJson(await loadRecap(new FakeHealthReader(history, () => now), { period, excluded })))
}

main().catch(exitWith('recap'))
