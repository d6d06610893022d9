import * as z from 'zod/mini'
import { useShallow } from 'zustand/react/shallow'

import { createStoredChoices } from './stored-choices'

import type { Units } from '@/core/types'

const schema = z.object({
  weekStart: z.catch(z.enum(['mon', 'sun']), 'mon'),
  distanceUnit: z.catch(z.enum(['km', 'mi']), 'km'),
  energyUnit: z.catch(z.enum(['kcal', 'kJ']), 'kcal'),
  onboarded: z.catch(z.boolean(), false),
})

export const useSettings = createStoredChoices('settings', schema, { missing: schema.parse({}) })

export function useUnits(): Units {
  return useSettings(useShallow(({ distanceUnit, energyUnit }) => ({ distanceUnit, energyUnit })))
}
