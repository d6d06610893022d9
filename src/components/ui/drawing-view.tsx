import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import groupBy from 'lodash/groupBy'
import isEqual from 'lodash/isEqual'
import sortBy from 'lodash/sortBy'
import { memo } from 'react'
import { Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { FONT } from '@/theme/fonts'
import { DIM_OPACITY } from '@/theme/palette'
import { schemeStyles } from '@/theme/scheme'

import type { Line, Mark, Piece, Shape, Size } from '@/drawing/shapes'
import type { Colors } from '@/theme/palette'
import type { ReactElement, ReactNode } from 'react'
import type { TextStyle } from 'react-native'

/** Inter's own, in ems. A tighter line would clip its letters on a phone. */
const LINE_HEIGHT = 1.21
const ASCENT = 0.969

const useStyles = schemeStyles(() => ({
  frame: { direction: 'ltr', pointerEvents: 'none' },
  placed: { position: 'absolute', userSelect: 'none', includeFontPadding: false, textAlign: 'center' },
}))

function pathOf({ x, y, width, height, radius, form }: Mark): string {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(side => Math.round(side * 100) / 100)
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`
  const right = `M${(x + radius).toFixed(2)} ${y.toFixed(2)}h${across}${turn(r, r)}v${down}${turn(-r, r)}`
  return form === 'rightHalf' ? `${right}z` : `${right}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`
}

/** One path for each colour keeps a year's 366 dots to a few native views. Halves come last, as they lie on top. */
function paths(shapes: readonly Shape[], colors: Colors): ReactElement[] {
  const groups = groupBy(shapes.filter(shape => shape.kind === 'mark'), mark => `${mark.form ?? ''} ${mark.paint}`)
  return sortBy(Object.keys(groups), key => key.startsWith('rightHalf')).map((key) => {
    const [{ form, paint, width }] = groups[key]
    const pen = form === 'outline'
      ? { fill: 'none', stroke: colors[paint], strokeWidth: Math.max(1, width / 10) }
      : { fill: colors[paint], fillOpacity: form === 'dim' ? DIM_OPACITY : 1 }
    return <Path key={key} d={groups[key].map(pathOf).join('')} {...pen} />
  })
}

interface Surface {
  colors: Colors
  /** Points for each unit of the drawing. */
  scale: number
}

function fontOf({ size, paint, bold }: Piece, { colors, scale }: Surface): TextStyle {
  const fontSize = size * scale
  const letterSpacing = bold ? fontSize * -0.03 : 0
  return { fontFamily: bold ? FONT.bold : FONT.medium, fontSize, letterSpacing, color: colors[paint] }
}

function placeOf({ pieces, x, width, baseline, align = 'left' }: Line, scale: number): TextStyle {
  const size = Math.max(...pieces.map(piece => piece.size))
  const top = (baseline - size * ASCENT) * scale
  return { left: x * scale, top, width: width * scale, lineHeight: size * LINE_HEIGHT * scale, textAlign: align }
}

/** Most labels are the same from one period to the next. */
const Overlay = memo(({ shape, ...surface }: Surface & { shape: Exclude<Shape, Mark> }): ReactElement => {
  const { placed } = useStyles()
  const { colors, scale } = surface
  if (shape.kind === 'line') {
    const [first, ...others] = shape.pieces
    const style = [placed, fontOf(first, surface), placeOf(shape, scale)]
    return (
      <Text aria-hidden={shape.decorative} allowFontScaling={false} numberOfLines={1} style={style}>
        {first.text}
        {others.map(piece => <Text key={piece.text} style={fontOf(piece, surface)}>{piece.text}</Text>)}
      </Text>
    )
  }
  const [left, top] = [shape.x * scale, shape.y * scale]
  if (shape.kind === 'alt') {
    const box = { left, top, width: shape.width * scale, height: shape.height * scale }
    return <View accessible role="img" aria-label={shape.text} style={[placed, box]} />
  }
  const size = shape.size * scale
  const style = [placed, { left: left - size, top: top - size / 2, width: size * 2, lineHeight: size }]
  return <MaterialCommunityIcons aria-hidden name={shape.name} size={size} color={colors[shape.paint]} style={style} />
}, isEqual)

interface DrawingViewProps extends Surface, Size {
  shapes: readonly Shape[]
  /** SVG that lies under the marks. */
  children?: ReactNode
}

export function DrawingView({ shapes, width, height, colors, scale, children }: DrawingViewProps): ReactElement {
  const overlays = groupBy(shapes.filter(shape => shape.kind !== 'mark'), shape => shape.kind)
  return (
    <View style={[useStyles().frame, { width: width * scale, height: height * scale }]}>
      {/* In percent, since react-native-svg truncates a fractional width. */}
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        {children}
        {paths(shapes, colors)}
      </Svg>
      {Object.values(overlays).flatMap(own => own.map((shape, place) => (
        // eslint-disable-next-line react/no-array-index-key -- A shape is known only by its place among its kind.
        <Overlay key={`${shape.kind} ${place}`} shape={shape} colors={colors} scale={scale} />
      )))}
    </View>
  )
}
