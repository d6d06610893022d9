import * as z from 'zod/mini'

import { SECTIONS } from '@/report/sections'

import { createStoredChoices, storedSwitch } from './stored-choices'

import type { CardOptions } from '@/report/sections'

type Switch = Exclude<keyof CardOptions, 'theme'>

const SWITCHES: Switch[] = [...SECTIONS.map(section => section.option), 'showComparison']

function forEverySwitch<Value>(value: Value): Record<Switch, Value> {
  return Object.fromEntries(SWITCHES.map(name => [name, value])) as Record<Switch, Value>
}

const schema = z.object({
  ...forEverySwitch(storedSwitch),
  theme: z.catch(z.enum(['light', 'dark']), 'light'),
})

export const useCardOptions = createStoredChoices<CardOptions>('card-options', schema, {
  missing: schema.parse({}),
  damaged: { ...forEverySwitch(false), theme: 'light' },
})
