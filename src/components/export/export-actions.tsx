import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { copyText } from '@/lib/clipboard'
import { withFailureLog } from '@/lib/failure-log'
import { shareText } from '@/lib/share-text'
import { showError, showToast } from '@/stores/toast'

import type { ReactElement } from 'react'

function copy(text: string): Promise<void> {
  return withFailureLog('copyText', copyText(text))
    .then(() => showToast('Copied'), () => showError('Couldn’t copy. Try Share instead.'))
}

function share(text: string): Promise<void> {
  return withFailureLog('shareText', shareText(text))
    .catch(() => showError('Sharing isn’t available here. Use Copy instead.'))
}

/** `text` is the previewed string, or null while there is none to send. */
export function ExportActions({ text }: { text: string | null }): ReactElement {
  const off = text === null
  return (
    <Row>
      <PillButton grow primary label="Copy" icon="content-copy" disabled={off} onPress={() => text && copy(text)} />
      <PillButton grow label="Share" icon="export-variant" disabled={off} onPress={() => text && share(text)} />
    </Row>
  )
}
