import * as z from 'zod/mini'

import { readJson, writeJson } from './stored-json'

const KEY = 'first-grant'

/** When the app first saw Health Connect access without past data. The limit on history counts from then. */
export const firstGrant = {
  read: (): number | null => readJson<number | null>(KEY, z.number(), { missing: null }),
  write: (instant: number | null): void => void writeJson(KEY, instant),
}
