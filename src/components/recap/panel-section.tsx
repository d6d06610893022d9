import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

const useStyles = schemeStyles(colors => ({
  part: { paddingTop: GAP.s, borderTopWidth: 1, borderColor: colors.line },
}))

/** A lower part of a panel, under a rule. */
export function PanelSection(props: ViewProps): ReactElement {
  return <View style={useStyles().part} {...props} />
}
