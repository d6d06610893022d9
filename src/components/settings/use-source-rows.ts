import isEqual from 'lodash/isEqual'
import sortBy from 'lodash/sortBy'
import unionBy from 'lodash/unionBy'
import { useState } from 'react'

import { periodOf } from '@/core/periods'
import { spansToRead } from '@/core/recap'
import { useSources } from '@/hooks/queries/use-sources'
import { usePeriodContext } from '@/hooks/use-period-context'
import { useExclusions } from '@/stores/exclusions'
import { exportChoiceOf, useSelection } from '@/stores/selection'

import type { SeenSource } from '@/core/types'
import type { ReadState } from '@/hooks/queries/read-state'

/** A row never moves or leaves, since a finger may be on its way to it. Sources that are found later go underneath. */
function extended(rows: SeenSource[], found: SeenSource[]): SeenSource[] {
  const updated = rows.map(row => found.find(({ id }) => id === row.id) ?? row)
  return unionBy(updated, sortBy(found, source => source.name.toLowerCase(), source => source.id), source => source.id)
}

/** The sources that count in the last year or in a period on show, and the excluded ones, however old. */
export function useSourceRows(): { rows: SeenSource[], state: ReadState<SeenSource[]> } {
  const context = usePeriodContext()
  const state = useSources(useSelection(selection => Math.min(...[selection.choice, exportChoiceOf(selection)].map(choice => spansToRead(periodOf(choice, context)).workouts.start))))
  const excluded = useExclusions(exclusions => exclusions.sources).map(source => ({ ...source, supplies: [] }))
  const [listed, setListed] = useState<SeenSource[]>([])
  const rows = state.status === 'loading' ? listed : extended(listed, unionBy(state.data, excluded, source => source.id))
  if (!isEqual(rows, listed))
    setListed(rows)
  return { rows: listed, state }
}
