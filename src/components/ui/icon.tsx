import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { useColors } from '@/theme/scheme'

import type { Colors } from '@/theme/palette'
import type { ComponentProps, ReactElement } from 'react'
import type { StyleProp, TextStyle } from 'react-native'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface IconProps {
  name: IconName
  size?: number
  tone?: keyof Colors
  style?: StyleProp<TextStyle>
}

/** Decoration: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'ink', style }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} style={style} />
}
