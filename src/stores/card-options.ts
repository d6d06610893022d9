import * as z from 'zod/mini'

import { createStoredChoices } from './stored-choices'

import type { CardOptions } from '@/core/types'

const schema = z.object({
  showWorkouts: z.boolean(),
  showTypes: z.boolean(),
  showDaily: z.boolean(),
  showSleep: z.boolean(),
  theme: z.catch(z.enum(['light', 'dark']), 'light'),
})

function everySection(shown: boolean): CardOptions {
  return { showWorkouts: shown, showTypes: shown, showDaily: shown, showSleep: shown, theme: 'light' }
}

/** Damage hides everything, since the app can no longer tell what the user hid. */
export const useCardOptions = createStoredChoices<CardOptions>('card-options', schema, { missing: everySection(true), damaged: everySection(false) })
