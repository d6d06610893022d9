import sortBy from 'lodash/sortBy'
import unionBy from 'lodash/unionBy'
import { useState } from 'react'

import { periodOf } from '@/core/periods'
import { spansToRead } from '@/core/recap'
import { useSources } from '@/hooks/queries/use-sources'
import { usePeriodContext } from '@/hooks/use-period-context'
import { useExclusions } from '@/stores/exclusions'
import { exportChoiceOf, useSelection } from '@/stores/selection'

import type { PeriodChoice } from '@/core/periods'
import type { SeenSource, Source, SuppliedKind } from '@/core/types'
import type { ReadState } from '@/hooks/queries/use-health-query'

export interface ListedSource extends Source {
  /** Null until the store has answered. */
  supplies: SuppliedKind[] | null
}

/** The sources that count in the last year or in a period on show, and the excluded ones, however old. */
export function useSourceRows(): { rows: ListedSource[], state: ReadState<SeenSource[]> } {
  const context = usePeriodContext()
  const reachOf = (choice: PeriodChoice): number => spansToRead(periodOf(choice, context)).workouts.start
  const reach = useSelection(selection => Math.min(reachOf(selection.choice), reachOf(exportChoiceOf(selection))))
  const state = useSources({ reach })
  const excluded = useExclusions(exclusions => exclusions.sources)

  // A row never moves or leaves, since a finger may be on its way to it. Sources that are found later go underneath.
  const [listed, setListed] = useState<Source[]>([])
  const known = sortBy([...state.data ?? [], ...excluded], source => source.name.toLowerCase(), source => source.id)
  const all = unionBy(listed, known, source => source.id)
  if (all.length > listed.length)
    setListed(all)

  const rows = all.map(({ id, name }) => (
    state.data?.find(found => found.id === id) ?? { id, name, supplies: state.data ? [] : null }
  ))
  return { rows, state }
}
