import Svg, { Path, Rect } from 'react-native-svg'

import { MARK_STROKES } from '@/theme/app-mark-shape'
import { BRAND } from '@/theme/palette'

import type { ReactElement } from 'react'

const PEN = { fill: 'none', stroke: BRAND.mark, strokeLinecap: 'round', strokeLinejoin: 'round' } as const

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND.ground} />
      {MARK_STROKES.map(({ path, width }) => <Path key={path} d={path} strokeWidth={width} {...PEN} />)}
    </Svg>
  )
}
