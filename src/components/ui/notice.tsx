import { Label } from './label'
import { Panel } from './panel'
import { PillButton } from './pill-button'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

export interface NoticeProps {
  title: string
  text: string
  icon?: IconName
  action: string
  onAction: () => void
}

/** Says what is wrong and offers the next step. */
export function Notice({ title, text, icon = 'information-outline', action, onAction }: NoticeProps): ReactElement {
  return (
    <Panel title={title} icon={icon}>
      <Label look="small" tone="muted">{text}</Label>
      <PillButton label={action} onPress={onAction} />
    </Panel>
  )
}
