import * as z from 'zod/mini'

import { createStoredChoices } from './stored-choices'

const schema = z.object({
  includeNote: z.catch(z.boolean(), true),
  includeDaily: z.catch(z.boolean(), true),
  questionId: z.catch(z.nullable(z.string()), null),
})

export const useExportOptions = createStoredChoices('export-options', schema, { missing: schema.parse({}) })
