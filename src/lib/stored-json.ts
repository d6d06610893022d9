import { keyValue } from './key-value'

import type * as z from 'zod/mini'

/** Raise this, and migrate, before changing the meaning of anything stored. */
const FORMAT_VERSION = '1'
const FORMAT_KEY = 'format-version'

export interface Fallbacks<Value> {
  missing: Value
  /** For a value that is there but unreadable. It defaults to `missing`. */
  damaged?: Value
}

export function readJson<Value>(key: string, schema: z.ZodMiniType<Value>, { missing, damaged = missing }: Fallbacks<Value>): Value {
  const text = keyValue.get(key)
  if (text === undefined)
    return missing
  try {
    return schema.parse(JSON.parse(text))
  }
  catch {
    return damaged
  }
}

/** Writing null removes the key. Returns whether it worked. */
export function writeJson(key: string, value: unknown): boolean {
  try {
    if (keyValue.get(FORMAT_KEY) === undefined)
      keyValue.set(FORMAT_KEY, FORMAT_VERSION)
    if (value === null)
      keyValue.delete(key)
    else
      keyValue.set(key, JSON.stringify(value))
    return true
  }
  catch {
    return false
  }
}
