import { Modal, View } from 'react-native'

import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { useColors } from '@/hooks/use-colors'
import { GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'

interface ConfirmDialogProps {
  title: string
  text: string
  action: string
  onClose: (confirmed: boolean) => void
}

/** React Native's Alert does nothing in a browser. */
export function ConfirmDialog({ title, text, action, onClose }: ConfirmDialogProps): ReactElement {
  const colors = useColors()
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={() => onClose(false)}>
      <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.xl, backgroundColor: colors.scrim }}>
        <Panel title={title} style={{ width: '100%', maxWidth: 360 }}>
          <Label look="small" tone="muted" maxScale={1.5}>{text}</Label>
          <PillButton primary label={action} onPress={() => onClose(true)} />
          <PillButton label="Cancel" onPress={() => onClose(false)} />
        </Panel>
      </View>
    </Modal>
  )
}
