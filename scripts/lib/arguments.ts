import { readFileSync } from 'node:fs'

import { isoDate } from '@/core/calendar'
import { parseIsoTime, readDataFile } from '@/health/fake/data-file'

import type { HealthHistory } from '@/health/fake/health-history'

function refuse(option: string, value: string | undefined, wanted: string): never {
  const fault = value === undefined ? 'is missing; it must be' : `is "${value}" but must be`
  throw new Error(`--${option} ${fault} ${wanted}`)
}

export function oneOf<Name extends string>(option: string, value: string | undefined, names: readonly Name[]): Name {
  return names.find(name => name === value) ?? refuse(option, value, `one of ${names.join(', ')}`)
}

/** JavaScript's Date reads the years 0 to 99 as 1900 to 1999, and no health store is older than 1970. */
export function instantOf(option: string, value: string | undefined, wanted: string, suffix = ''): number {
  const instant = parseIsoTime(`${value}${suffix}`)
  return instant >= 0 ? instant : refuse(option, value, `${wanted}, from 1970 on`)
}

export function dateOf(value: string | undefined): string {
  return isoDate(instantOf('date', value, 'a date such as 2025-03-03', 'T12:00'))
}

export function readHistory(file: string): HealthHistory {
  try {
    return readDataFile(JSON.parse(new TextDecoder().decode(readFileSync(file))))
  }
  catch (error) {
    throw new Error(`${file}: ${error instanceof SyntaxError ? 'not valid JSON: ' : ''}${(error as Error).message}`)
  }
}

/** Ends a command with its error in one line. */
export function exitWith(command: string): (error: Error) => void {
  return (error) => {
    console.error(`${command}: ${error.message.replace(/\s+/g, ' ')}`)
    process.exitCode = 1
  }
}
