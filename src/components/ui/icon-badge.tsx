import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { CORNER } from '@/theme/metrics'

import { Icon } from './icon'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  badge: { width: 40, height: 40, borderRadius: CORNER.inner, backgroundColor: colors.accentWash, alignItems: 'center', justifyContent: 'center' },
}))

export function IconBadge({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Icon name={name} tone="accent" />
    </View>
  )
}
