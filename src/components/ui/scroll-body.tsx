import { ScrollView } from 'react-native'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement, Ref } from 'react'
import type { ScrollViewProps } from 'react-native'

type ScrollBodyProps = ScrollViewProps & { ref?: Ref<ScrollView> }

const useStyles = schemeStyles(() => ({
  content: { flexGrow: 1, gap: GAP.m, paddingHorizontal: GAP.l, paddingVertical: GAP.m },
}))

export function ScrollBody({ contentContainerStyle, ...props }: ScrollBodyProps): ReactElement {
  const style = [useStyles().content, contentContainerStyle]
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={style} {...props} />
}
