import { useState } from 'react'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Label } from './label'
import { LinkRow } from './link-row'
import { Panel } from './panel'
import { PillButton } from './pill-button'
import { PromptDialog } from './prompt-dialog'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

export interface NoticeProps {
  title: string
  text: string
  icon?: IconName
  action: string
  onAction: () => void
  /** One line that opens the rest, for a screen whose own content must stay in view. */
  brief?: boolean
}

const useStyles = schemeStyles(() => ({
  line: { paddingVertical: 0, paddingHorizontal: GAP.s },
}))

/** Says what is wrong and offers the next step. */
export function Notice(props: NoticeProps): ReactElement {
  const { title, text, icon = 'information-outline', action, onAction, brief } = props
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const explanation = <Label variant="small" tone="muted">{text}</Label>
  const close = (): void => setOpen(false)

  function act(): void {
    close()
    onAction()
  }

  if (!brief)
    return <Panel title={title} icon={icon}>{explanation}<PillButton label={action} onPress={onAction} /></Panel>
  return (
    <Panel style={styles.line}>
      <LinkRow compact label={title} icon={icon} onPress={() => setOpen(true)} />
      {open && (
        <PromptDialog title={title} text={text} onClose={close}>
          <PillButton primary label={action} onPress={act} />
          <PillButton label="Close" onPress={close} />
        </PromptDialog>
      )}
    </Panel>
  )
}
