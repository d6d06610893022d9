import * as z from 'zod/mini'

import { SECTIONS } from '@/report/sections'

import { createStoredChoices } from './stored-choices'

import type { CardOptions } from '@/report/sections'

type Switch = Exclude<keyof CardOptions, 'theme'>

const SWITCHES: Switch[] = [...SECTIONS.map(section => section.option), 'showComparison']

function forEverySwitch<Value>(value: Value): Record<Switch, Value> {
  return Object.fromEntries(SWITCHES.map(name => [name, value])) as Record<Switch, Value>
}

/** A switch that is newer than the stored value is on. A damaged one is off, since the user may have hidden it. */
const schema = z.object({
  ...forEverySwitch(z.catch(z.prefault(z.boolean(), true), false)),
  theme: z.catch(z.enum(['light', 'dark']), 'light'),
})

export const useCardOptions = createStoredChoices<CardOptions>('card-options', schema, {
  missing: schema.parse({}),
  damaged: { ...forEverySwitch(false), theme: 'light' },
})
