import * as z from 'zod/mini'
import { create } from 'zustand'

import { readJson, writeJson } from '@/lib/stored-json'

import { showError } from './toast'

import type { Fallbacks } from '@/lib/stored-json'
import type { StoreApi, UseBoundStore } from 'zustand'

/** Whether something is shared. A missing switch is on. A damaged one is off, since the user may have turned it off. */
export const storedSwitch = z.catch(z.prefault(z.boolean(), true), false)

/** A store that is read before the first frame, and written whole on each change. */
export function createStoredChoices<Value extends object>(
  key: string,
  schema: z.ZodMiniType<Value>,
  fallbacks: Fallbacks<Value>,
): UseBoundStore<StoreApi<Value>> {
  const useStore = create<Value>(() => readJson(key, schema, fallbacks))
  useStore.subscribe((value) => {
    if (!writeJson(key, value))
      showError('Couldn’t save that choice. It holds until the app closes.')
  })
  return useStore
}
