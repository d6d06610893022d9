import compact from 'lodash/compact'
import * as z from 'zod/mini'

import { createStoredChoices } from './stored-choices'

import type { Source } from '@/core/types'

const entry = z.pipe(
  z.object({ id: z.string(), name: z.catch(z.optional(z.string()), undefined) }),
  z.transform(({ id, name = id }): Source => ({ id, name })),
)
const schema = z.object({
  sources: z.pipe(z.array(z.catch(z.nullable(entry), null)), z.transform(entries => compact(entries))),
})

/** Names are stored so that a source can be switched back on after its data has aged out. */
export const useExclusions = createStoredChoices('excluded-sources', schema, { missing: { sources: [] } })

export function setExcluded({ id, name }: Source, excluded: boolean): void {
  const others = useExclusions.getState().sources.filter(source => source.id !== id)
  useExclusions.setState({ sources: excluded ? [...others, { id, name }] : others })
}
