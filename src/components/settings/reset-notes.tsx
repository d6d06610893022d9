import { useState } from 'react'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Panel } from '@/components/ui/panel'
import { PillAction } from '@/components/ui/pill-action'
import { resetNotes } from '@/stores/notes'

import type { ReactElement } from 'react'

export function ResetNotes(): ReactElement {
  const [asking, setAsking] = useState(false)

  function close(confirmed: boolean): void {
    setAsking(false)
    if (confirmed)
      resetNotes()
  }

  return (
    <Panel title="Notes" glyph="pencil-outline">
      <PillAction label="Reset notes" onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog title="Delete all notes?" text="The note of every period will be gone for good. Your settings stay." action="Delete notes" onClose={close} />}
    </Panel>
  )
}
