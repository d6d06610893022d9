import { useEffect, useState } from 'react'

import { LinkRow } from '@/components/ui/link-row'
import { PillButton } from '@/components/ui/pill-button'
import { PromptDialog } from '@/components/ui/prompt-dialog'
import { resetNotes } from '@/stores/notes'

import type { ReactElement } from 'react'

const WARNING = 'The note of every period will be gone for good. Your settings stay.'
/** No stray tap can delete the notes, wherever it lands. */
const DELETE_WAITS_MS = 500

function DeleteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [armed, setArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(setArmed, DELETE_WAITS_MS, true)
    return () => clearTimeout(timer)
  }, [])

  function confirm(): void {
    onClose()
    resetNotes()
  }

  return (
    <PromptDialog title="Delete all notes?" text={WARNING} onClose={onClose}>
      <PillButton primary label="Cancel" onPress={onClose} />
      <PillButton label="Delete notes" disabled={!armed} onPress={confirm} />
    </PromptDialog>
  )
}

export function ResetNotes(): ReactElement {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <LinkRow label="Reset notes" onPress={() => setAsking(true)} />
      {asking && <DeleteDialog onClose={() => setAsking(false)} />}
    </>
  )
}
