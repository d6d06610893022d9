import { schemeStyles } from '@/theme/scheme'

import { Dialog } from './dialog'
import { Label } from './label'
import { Panel } from './panel'

import type { ReactElement, ReactNode } from 'react'

interface PromptDialogProps {
  title: string
  text: string
  onClose: () => void
  /** Its buttons. */
  children: ReactNode
}

const useStyles = schemeStyles(() => ({ panel: { width: '86%', maxWidth: 360 } }))

/** React Native's Alert does nothing in a browser. */
export function PromptDialog({ title, text, onClose, children }: PromptDialogProps): ReactElement {
  return (
    <Dialog label={title} onClose={onClose}>
      <Panel title={title} style={useStyles().panel}>
        <Label variant="small" tone="muted" maxScale={1.5}>{text}</Label>
        {children}
      </Panel>
    </Dialog>
  )
}
