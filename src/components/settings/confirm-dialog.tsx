import { Dialog } from '@/components/ui/dialog'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'

import type { ReactElement } from 'react'

interface ConfirmDialogProps {
  title: string
  text: string
  action: string
  onClose: (confirmed: boolean) => void
}

/** Asks before something is lost, so Cancel is its main button. React Native's Alert does nothing in a browser. */
export function ConfirmDialog({ title, text, action, onClose }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog label={title} onClose={() => onClose(false)}>
      <Panel title={title} style={{ width: '86%', maxWidth: 360 }}>
        <Label look="small" tone="muted" maxScale={1.5}>{text}</Label>
        <PillButton primary label="Cancel" onPress={() => onClose(false)} />
        <PillButton label={action} onPress={() => onClose(true)} />
      </Panel>
    </Dialog>
  )
}
