import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { format } from 'date-fns/format'

import { isoDate } from '@/core/calendar'
import { isFuture, periodOf } from '@/core/periods'
import { PERIOD_KINDS } from '@/core/types'
import { parseIsoTime, readDataFile } from '@/health/fake/data-file'
import { FakeHealthReader } from '@/health/fake/fake-health-reader'
import { loadRecap } from '@/health/load-recap'

import { oneOf, refuse } from './lib/arguments'

import type { Period, RecapResult } from '@/core/types'
import type { HealthHistory } from '@/health/fake/health-history'

const USAGE = 'npm run -s recap -- FILE --kind week --date 2025-03-03 --now 2025-03-05T14:00:00+01:00 [--week-start sun] [--exclude ID]...'

/** JavaScript's Date reads the years 0 to 99 as 1900 to 1999, and no health store is older than 1970. */
function instantOf(option: string, value: string | undefined, suffix: string, wanted: string): number {
  const instant = parseIsoTime(`${value}${suffix}`)
  return instant >= 0 ? instant : refuse(option, value, `${wanted}, from 1970 on`)
}

function readHistory(file: string): HealthHistory {
  try {
    return readDataFile(JSON.parse(new TextDecoder().decode(readFileSync(file))))
  }
  catch (error) {
    throw new Error(`${file}: ${error instanceof SyntaxError ? 'not valid JSON: ' : ''}${(error as Error).message}`)
  }
}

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
  const choice = { kind: oneOf('kind', values.kind, PERIOD_KINDS), date: isoDate(instantOf('date', values.date, 'T12:00', 'a date such as 2025-03-03')) }
  const now = instantOf('now', values.now, '', 'a time such as 2025-03-05T14:00:00+01:00')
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

main().catch((error: Error) => {
  console.error(`recap: ${error.message.replace(/\s+/g, ' ')}`)
  process.exitCode = 1
})
