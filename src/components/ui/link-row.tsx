import { View } from 'react-native'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Icon } from './icon'
import { Label } from './label'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

interface LinkRowProps {
  label: string
  /** A quiet second line. */
  detail?: string
  icon?: IconName
  compact?: boolean
  onPress: () => void
}

const useStyles = schemeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.s },
  text: { flex: 1 },
}))

/** A row that opens a screen or a dialog. */
export function LinkRow({ label, detail, icon, compact, onPress }: LinkRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable preventDoubleTap label={detail ? `${label}, ${detail}` : label} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} size={20} tone="accent" />}
      <View style={styles.text}>
        <Label variant={compact ? 'smallStrong' : 'strong'} maxScale={compact ? 1.25 : 2}>{label}</Label>
        {detail && <Label variant="fine" tone="muted" maxScale={1.25}>{detail}</Label>}
      </View>
      <Icon name="chevron-right" size={20} tone="muted" />
    </Tappable>
  )
}
