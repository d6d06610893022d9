import { create } from 'zustand'

import { keyValue } from '@/lib/key-value'

import { showToast } from './toast'

import type * as z from 'zod/mini'
import type { StoreApi, UseBoundStore } from 'zustand'

/** Raise this, and migrate, before changing the meaning of anything stored. */
const FORMAT_VERSION = '1'
const FORMAT_KEY = 'format-version'

interface Fallbacks<Value> {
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

/** A store that is read before the first frame, and written whole on each change. */
export function createStoredChoices<Value extends object>(key: string, schema: z.ZodMiniType<Value>, fallbacks: Fallbacks<Value>): UseBoundStore<StoreApi<Value>> {
  const useStore = create<Value>(() => readJson(key, schema, fallbacks))
  useStore.subscribe((value) => {
    if (!writeJson(key, value))
      showToast('Couldn’t save that choice. It holds until the app closes.')
  })
  return useStore
}
