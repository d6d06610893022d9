import once from 'lodash/once'
import { createMMKV } from 'react-native-mmkv'

import { logFailure } from './failure-log'

import type * as z from 'zod/mini'

/** The app's only storage, for choices and notes. It is opened on first use, where a failure can be caught. */
const mmkv = once(() => createMMKV({ id: 'workout-recap' }))

/** Raise this, and migrate, before changing the meaning of anything stored. */
const FORMAT_VERSION = 1
const FORMAT_KEY = 'format-version'

export type StorageProblem = 'unreadable' | 'newerFormat'

function readEverything(): { entries: Map<string, string | undefined>, problem: StorageProblem | null } {
  try {
    const entries = new Map(mmkv().getAllKeys().map(key => [key, mmkv().getString(key)]))
    const newer = Number(entries.get(FORMAT_KEY)) > FORMAT_VERSION
    return newer ? { entries: new Map(), problem: 'newerFormat' } : { entries, problem: null }
  }
  catch (error) {
    logFailure('Opening the storage')(error)
    return { entries: new Map(), problem: 'unreadable' }
  }
}

const { entries, problem } = readEverything()

/** Why what is stored could not be opened at launch. Nothing is written then. */
export const storageProblem = problem

export interface Fallbacks<Value> {
  missing: Value
  /** For a value that is there but unreadable. It defaults to `missing`. */
  damaged?: Value
}

export function storedKeys(): string[] {
  return [...entries.keys()]
}

export function readJson<Value>(key: string, schema: z.ZodMiniType<Value>, fallbacks: Fallbacks<Value>): Value {
  const { missing, damaged = missing } = fallbacks
  const text = entries.get(key)
  if (text === undefined)
    return missing
  try {
    return schema.parse(JSON.parse(text))
  }
  catch {
    return damaged
  }
}

function write(key: string, value: unknown): void {
  if (value === null) {
    mmkv().remove(key)
    entries.delete(key)
  }
  else {
    const text = JSON.stringify(value)
    mmkv().set(key, text)
    entries.set(key, text)
  }
}

/** Writing null removes the key. Returns whether it worked. */
export function writeJson(key: string, value: unknown): boolean {
  if (problem)
    return false
  try {
    if (!entries.has(FORMAT_KEY))
      write(FORMAT_KEY, FORMAT_VERSION)
    write(key, value)
    return true
  }
  catch {
    return false
  }
}
