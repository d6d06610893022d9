import { View } from 'react-native'

import { CORNER } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import { Icon } from './icon'

import type { IconName } from './icon'
import type { Paint } from '@/theme/palette'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(() => ({
  badge: { width: 36, height: 36, borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
}))

export function IconBadge({ name, paint = 'bar' }: { name: IconName, paint?: Paint }): ReactElement {
  return (
    <View style={[useStyles().badge, { backgroundColor: useColors()[paint] }]}>
      <Icon name={name} tone="onMark" />
    </View>
  )
}
