import { StyleSheet } from 'react-native'

import { GAP } from '@/theme/metrics'

import { Icon } from './icon'
import { Label } from './label'
import { Tappable } from './tappable'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP.xs, paddingLeft: GAP.s },
})

/** A quiet way to another period. */
export function TextButton({ label, icon, onPress }: { label: string, icon: IconName, onPress: () => void }): ReactElement {
  return (
    <Tappable once label={label} onPress={onPress} style={styles.button}>
      <Label look="smallStrong" tone="accent" maxScale={1.25}>{label}</Label>
      <Icon name={icon} size={18} tone="accent" />
    </Tappable>
  )
}
