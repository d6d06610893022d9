import upperFirst from 'lodash/upperFirst'

import type { DataKind, SeenSource } from '@/core/types'

const KIND_NAMES: Record<DataKind, string> = { workouts: 'workouts', distance: 'distance', steps: 'steps', activeEnergy: 'active energy', sleep: 'sleep' }

export function kindsText(kinds: readonly DataKind[]): string {
  return kinds.map(kind => KIND_NAMES[kind]).join(', ')
}

export function suppliesText({ supplies }: SeenSource): string {
  return upperFirst(kindsText(supplies)) || 'No recent data'
}

const SHORT_ID_LENGTH = 12

/** What tells a source from others of its name: its id, or of a long one the shortest ending that is its own. */
export function distinctName({ id, name }: SeenSource, sources: readonly SeenSource[]): string {
  const namesakes = sources.filter(other => other.name === name && other.id !== id)
  let length = id.length > SHORT_ID_LENGTH ? SHORT_ID_LENGTH / 2 : id.length
  while (length < id.length && namesakes.some(other => other.id.endsWith(id.slice(-length))))
    length++
  return namesakes.length === 0 ? name : `${name} (${length < id.length ? '…' : ''}${id.slice(-length)})`
}
