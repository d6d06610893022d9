import Svg, { Rect } from 'react-native-svg'

import type { ReactElement } from 'react'

interface LevelBarProps {
  /** From 0 to 1. */
  length: number
  height: number
  color: string
  track: string
}

const SHORTEST_PERCENT = 2.5

/** One horizontal bar on its track. */
export function LevelBar({ length, height, color, track }: LevelBarProps): ReactElement {
  return (
    <Svg width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={track} />
      {length > 0 && <Rect width={`${Math.max(length * 100, SHORTEST_PERCENT)}%`} height={height} rx={height / 2} fill={color} />}
    </Svg>
  )
}
