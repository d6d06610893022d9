import Svg, { Rect } from 'react-native-svg'

import { useColors } from '@/hooks/use-colors'

import type { ReactElement } from 'react'

const HEIGHT = 6
const SHORTEST_PERCENT = 2.5

/** One horizontal bar on its track. `length` is from 0 to 1. */
export function LevelBar({ length, color }: { length: number, color: string }): ReactElement {
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={useColors().inset} />
      <Rect width={`${Math.max(length * 100, SHORTEST_PERCENT)}%`} height={HEIGHT} rx={HEIGHT / 2} fill={color} />
    </Svg>
  )
}
