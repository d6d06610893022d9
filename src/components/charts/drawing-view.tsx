import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import groupBy from 'lodash/groupBy'
import isEqual from 'lodash/isEqual'
import memoize from 'lodash/memoize'
import sortBy from 'lodash/sortBy'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { FONT } from '@/theme/fonts'

import type { Line, Mark, Run, Shape, Size } from './drawing'
import type { Colors } from '@/theme/palette'
import type { ReactElement, ReactNode } from 'react'
import type { TextStyle } from 'react-native'

/** Inter's own, in ems. A tighter line would clip its letters on a phone. */
const LINE_HEIGHT = 1.21
const ASCENT = 0.969

const styles = StyleSheet.create({
  frame: { direction: 'ltr', pointerEvents: 'none' },
  placed: { position: 'absolute', userSelect: 'none' },
})

const fontOf = memoize((size: number, color: string, bold: boolean): TextStyle => StyleSheet.create({
  font: { fontFamily: bold ? FONT.bold : FONT.medium, fontSize: size, letterSpacing: bold ? size * -0.03 : 0, color, includeFontPadding: false },
}).font, (...key) => key.join())

function pathOf({ x, y, width, height, radius, form }: Mark): string {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(length => Math.round(length * 100) / 100)
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`
  const right = `M${(x + radius).toFixed(2)} ${y.toFixed(2)}h${across}${turn(r, r)}v${down}${turn(-r, r)}`
  return form === 'rightHalf' ? `${right}z` : `${right}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`
}

/** One path for each colour keeps a year's 366 dots to a few native views. Halves come last, since they lie on top. */
function paths(shapes: readonly Shape[], colors: Colors): ReactElement[] {
  const groups = groupBy(shapes.filter(shape => shape.kind === 'mark'), mark => `${mark.form ?? ''} ${mark.paint}`)
  return sortBy(Object.keys(groups), key => key.startsWith('rightHalf')).map((key) => {
    const [{ form, paint, width }] = groups[key]
    const look = form === 'outline' ? { fill: 'none', stroke: colors[paint], strokeWidth: Math.max(1, Math.sqrt(width) / 2.6) } : { fill: colors[paint] }
    return <Path key={key} d={groups[key].map(pathOf).join('')} {...look} />
  })
}

interface Surface {
  colors: Colors
  /** Points for each unit of the drawing. */
  scale: number
}

function lineView({ runs, x, width, baseline, align, decorative }: Line, { colors, scale }: Surface): ReactElement {
  const font = ({ size, paint, bold = false }: Run): TextStyle => fontOf(size * scale, colors[paint], bold)
  const size = Math.max(...runs.map(run => run.size))
  const box = { left: x * scale, top: (baseline - size * ASCENT) * scale, width: width * scale, lineHeight: size * LINE_HEIGHT * scale, textAlign: align ?? 'left' as const }
  return (
    <Text aria-hidden={decorative} allowFontScaling={false} numberOfLines={1} style={[styles.placed, font(runs[0]), box]}>
      {runs[0].text}
      {runs.slice(1).map(run => <Text key={run.text} style={font(run)}>{run.text}</Text>)}
    </Text>
  )
}

/** Most labels are the same from one period to the next. */
const Overlay = memo(({ shape, colors, scale }: Surface & { shape: Exclude<Shape, Mark> }): ReactElement => {
  switch (shape.kind) {
    case 'line': return lineView(shape, { colors, scale })
    case 'alt': return <View accessible role="img" aria-label={shape.text} style={[styles.placed, { left: shape.x * scale, top: shape.y * scale, width: shape.width * scale, height: shape.height * scale }]} />
    case 'icon': {
      const size = shape.size * scale
      const box = { left: shape.x * scale - size, top: shape.y * scale - size / 2, width: size * 2, lineHeight: size, textAlign: 'center' as const }
      return <MaterialCommunityIcons aria-hidden name={shape.name} size={size} color={colors[shape.paint]} style={[styles.placed, box]} />
    }
  }
}, isEqual)

interface DrawingViewProps extends Surface, Size {
  shapes: readonly Shape[]
  /** SVG that lies under the marks. */
  children?: ReactNode
}

export function DrawingView({ shapes, width, height, colors, scale, children }: DrawingViewProps): ReactElement {
  const overlays = groupBy(shapes.filter(shape => shape.kind !== 'mark'), shape => shape.kind)
  return (
    <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
      {/* In percent, since react-native-svg truncates a fractional width. */}
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        {children}
        {paths(shapes, colors)}
      </Svg>
      {/* eslint-disable-next-line react/no-array-index-key -- A shape is known only by its place among those of its kind. */}
      {Object.values(overlays).flatMap(own => own.map((shape, place) => <Overlay key={`${shape.kind} ${place}`} shape={shape} colors={colors} scale={scale} />))}
    </View>
  )
}
