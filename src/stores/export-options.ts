import * as z from 'zod/mini'

import { createStoredChoices, storedSwitch } from './stored-choices'

const schema = z.object({
  includeNote: storedSwitch,
  includeDaily: storedSwitch,
  questionId: z.catch(z.nullable(z.string()), null),
})

export const useExportOptions = createStoredChoices('export-options', schema, {
  missing: schema.parse({}),
  damaged: { includeNote: false, includeDaily: false, questionId: null },
})
