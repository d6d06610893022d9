import { reloadAppAsync } from 'expo'

import { FaultPage } from './fault-page'

import type { StorageProblem } from '@/lib/stored-json'
import type { ReactElement } from 'react'

const WORDS: Record<StorageProblem, { title: string, text: string }> = {
  unreadable: {
    title: 'Something went wrong',
    text: 'Your notes and settings could not be opened. Nothing was changed.',
  },
  newerFormat: {
    title: 'Update Workout Recap',
    text: 'Your notes and settings were stored by a newer version, which this one cannot read. Nothing was changed.',
  },
}

/** Takes the whole app's place. On default settings it would count excluded sources and show hidden sections. */
export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  return <FaultPage {...WORDS[problem]} action="Try again" onAction={() => reloadAppAsync('Storage did not open')} />
}
