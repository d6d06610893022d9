import { View } from 'react-native'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface RowProps extends ViewProps {
  /** Pushes the children to both ends. */
  spread?: boolean
  wrap?: boolean
}

const useStyles = schemeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP.s },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
}))

export function Row({ spread, wrap, style, ...props }: RowProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
}
