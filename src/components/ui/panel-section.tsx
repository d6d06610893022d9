import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { GAP } from '@/theme/metrics'

import { Label } from './label'

import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

const useStyles = schemeStyles(colors => ({
  part: { marginTop: GAP.xs, paddingTop: GAP.m, borderTopWidth: 1, borderColor: colors.line },
}))

/** The lower part of a panel, under a rule and a caption. */
export function PanelSection({ caption, children, ...props }: ViewProps & { caption: string }): ReactElement {
  return (
    <View style={useStyles().part} {...props}>
      <Label look="fine" tone="muted">{caption}</Label>
      {children}
    </View>
  )
}
