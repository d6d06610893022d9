import lowerCase from 'lodash/lowerCase'
import upperFirst from 'lodash/upperFirst'

import type { Source, SuppliedKind } from '@/core/types'

export function kindsText(kinds: readonly SuppliedKind[]): string {
  return kinds.map(kind => lowerCase(kind)).join(', ')
}

/** `supplies` is null until the store has answered. */
export function suppliesText(supplies: readonly SuppliedKind[] | null): string {
  return supplies === null ? 'Not read yet' : upperFirst(kindsText(supplies)) || 'No recent data found'
}

const SHORT_ID_LENGTH = 12

/** What tells a source from others of its name: its id, or of a long one the shortest ending that is its own. */
export function distinctName({ id, name }: Source, sources: readonly Source[]): string {
  const namesakes = sources.filter(other => other.name === name && other.id !== id)
  let length = id.length > SHORT_ID_LENGTH ? SHORT_ID_LENGTH / 2 : id.length
  while (length < id.length && namesakes.some(other => other.id.endsWith(id.slice(-length))))
    length++
  return namesakes.length === 0 ? name : `${name} (${length < id.length ? '…' : ''}${id.slice(-length)})`
}
