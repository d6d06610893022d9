import { ScrollView } from 'react-native'

import { GAP } from '@/theme/metrics'

import type { ReactElement, Ref } from 'react'
import type { ScrollViewProps } from 'react-native'

export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1, gap: GAP.m, paddingHorizontal: GAP.l, paddingVertical: GAP.m }, contentContainerStyle]}
      {...props}
    />
  )
}
