import * as z from 'zod/mini'

import { createStoredChoices } from './stored-choices'

const schema = z.object({
  weekStart: z.catch(z.enum(['mon', 'sun']), 'mon'),
  distanceUnit: z.catch(z.enum(['km', 'mi']), 'km'),
  energyUnit: z.catch(z.enum(['kcal', 'kJ']), 'kcal'),
  onboarded: z.catch(z.boolean(), false),
})

export const useSettings = createStoredChoices('settings', schema, { missing: schema.parse({}) })
