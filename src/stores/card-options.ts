import * as z from 'zod/mini'

import { SECTIONS } from '@/report/sections'

import { createStoredChoices } from './stored-choices'

import type { CardOptions, Section } from '@/report/sections'

function forEverySection<Value>(value: Value): Record<Section['option'], Value> {
  return Object.fromEntries(SECTIONS.map(section => [section.option, value])) as Record<Section['option'], Value>
}

const schema = z.object({ ...forEverySection(z.boolean()), theme: z.catch(z.enum(['light', 'dark']), 'light') })

/** Damage hides everything, since the app can no longer tell what the user hid. */
export const useCardOptions = createStoredChoices<CardOptions>('card-options', schema, {
  missing: { ...forEverySection(true), theme: 'light' },
  damaged: { ...forEverySection(false), theme: 'light' },
})
