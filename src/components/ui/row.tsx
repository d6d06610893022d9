import { View } from 'react-native'

import { GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface RowProps extends ViewProps {
  gap?: number
  /** Pushes the children to both ends. */
  spread?: boolean
  wrap?: boolean
}

export function Row({ gap = GAP.s, spread, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: 'center', columnGap: gap, flexWrap: wrap ? 'wrap' : 'nowrap', justifyContent: spread ? 'space-between' : 'flex-start' }, style]}
      {...props}
    />
  )
}
