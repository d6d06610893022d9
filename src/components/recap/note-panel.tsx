import { useState } from 'react'

import { Panel } from '@/components/ui/panel'

import { NoteField } from './note-field'

import type { ReactElement } from 'react'

/**
 * A field that was used is replaced when the period changes, so that neither a late keystroke nor Undo can carry
 * text into another period. An unused one is kept, since building a text field is a tenth of a step's time.
 */
export function NotePanel({ periodKey }: { periodKey: string }): ReactElement {
  const [usedFor, setUsedFor] = useState<string | null>(null)
  const [serial, setSerial] = useState(0)
  if (usedFor !== null && usedFor !== periodKey) {
    setUsedFor(null)
    setSerial(serial + 1)
  }

  return (
    <Panel title="Note" icon="pencil-outline">
      <NoteField key={serial} periodKey={periodKey} onUse={() => setUsedFor(periodKey)} />
    </Panel>
  )
}
