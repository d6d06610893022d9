import { StyleSheet, View } from 'react-native'

import { GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface RowProps extends ViewProps {
  gap?: number
  /** Pushes the children to both ends. */
  spread?: boolean
  wrap?: boolean
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP.s },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})

export function Row({ gap, spread, wrap, style, ...props }: RowProps): ReactElement {
  return <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, gap !== undefined && { columnGap: gap }, style]} {...props} />
}
