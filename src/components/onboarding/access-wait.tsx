import { ActivityIndicator } from 'react-native'

import { Label } from '@/components/ui/label'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { schemeStyles, useColors } from '@/hooks/use-colors'

import type { ReactElement } from 'react'

const WAITING = 'Waiting for Health access'

const useStyles = schemeStyles(() => ({ centered: { justifyContent: 'center' } }))

/** The system's prompt has no time limit, and a store that hangs looks the same, so the user can go on without it. */
export function AccessWait({ onSkip }: { onSkip: () => void }): ReactElement {
  const colors = useColors()
  return (
    <>
      <Row style={useStyles().centered}>
        <ActivityIndicator aria-label={WAITING} color={colors.bar} />
        <Label look="small" tone="muted">{`${WAITING}…`}</Label>
      </Row>
      <PillButton label="Continue to Recap" onPress={onSkip} />
    </>
  )
}
