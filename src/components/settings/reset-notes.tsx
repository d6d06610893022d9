import { useState } from 'react'

import { PillButton } from '@/components/ui/pill-button'
import { resetNotes } from '@/stores/notes'

import { ConfirmDialog } from './confirm-dialog'

import type { ReactElement } from 'react'

export function ResetNotes(): ReactElement {
  const [asking, setAsking] = useState(false)

  function close(confirmed: boolean): void {
    setAsking(false)
    if (confirmed)
      resetNotes()
  }

  return (
    <>
      <PillButton label="Reset notes" onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog title="Delete all notes?" text="The note of every period will be gone for good. Your settings stay." action="Delete notes" onClose={close} />}
    </>
  )
}
