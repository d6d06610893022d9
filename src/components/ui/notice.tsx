import { Label } from './label'
import { Panel } from './panel'
import { PillAction } from './pill-action'

import type { GlyphName } from './glyph'
import type { ReactElement } from 'react'

interface NoticeProps {
  title: string
  text: string
  glyph?: GlyphName
  action: string
  onAction: () => void
}

/** Says what is wrong and offers the next step. */
export function Notice({ title, text, glyph = 'information-outline', action, onAction }: NoticeProps): ReactElement {
  return (
    <Panel title={title} glyph={glyph}>
      <Label look="small" tone="muted">{text}</Label>
      <PillAction label={action} onPress={onAction} />
    </Panel>
  )
}
