import { useEffect, useState } from 'react'

import { LinkRow } from '@/components/ui/link-row'
import { PillButton } from '@/components/ui/pill-button'
import { PromptDialog } from '@/components/ui/prompt-dialog'
import { resetNotes } from '@/stores/notes'

import type { ReactElement } from 'react'

const WARNING = 'The note of every period will be gone for good. Your settings stay.'
const DISABLED_MS = 1000

/** It can open under the finger that asked for it, so it is off at first. */
function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const [disabled, setDisabled] = useState(true)
  useEffect(() => {
    const timer = setTimeout(setDisabled, DISABLED_MS, false)
    return () => clearTimeout(timer)
  }, [])
  return <PillButton label="Delete notes" disabled={disabled} onPress={onPress} />
}

export function ResetNotes(): ReactElement {
  const [asking, setAsking] = useState(false)
  const close = (): void => setAsking(false)

  function confirm(): void {
    close()
    resetNotes()
  }

  return (
    <>
      <LinkRow label="Reset notes" onPress={() => setAsking(true)} />
      {asking && (
        <PromptDialog title="Delete all notes?" text={WARNING} onClose={close}>
          <PillButton primary label="Cancel" onPress={close} />
          <DeleteButton onPress={confirm} />
        </PromptDialog>
      )}
    </>
  )
}
