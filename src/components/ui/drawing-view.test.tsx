import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'

import { bold, labelIn, pill } from '@/drawing/shapes'
import { SCHEME_COLORS } from '@/theme/palette'

import { DrawingView } from './drawing-view'

const colors = SCHEME_COLORS.light
const bar = (x, paint) => pill({ x, y: 20, width: 10, height: 30 }, paint, 2)

it('draws every mark in its place and colour, with halves on top', () => {
  const shapes = [{ ...bar(0, 'water'), form: 'rightHalf' }, bar(0, 'running'), bar(40, 'running')]
  render(<DrawingView shapes={shapes} width={100} height={50} colors={colors} scale={1} />)
  const right = x => `M${x + 2}.00 20.00h6a2 2 0 0 1 2 2v26a2 2 0 0 1 -2 2`
  const whole = x => `${right(x)}h-6a2 2 0 0 1 -2 -2v-26a2 2 0 0 1 2 -2z`
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => [props.fill, props.d]))
    .toEqual([[colors.running, whole(0) + whole(40)], [colors.water, `${right(0)}z`]])
})

it('places and sizes text by its scale', () => {
  const shapes = [labelIn({ x: 10, y: 0, width: 80, height: 50 }, bold('42', 20))]
  render(<DrawingView shapes={shapes} width={100} height={50} colors={colors} scale={0.5} />)
  expect(screen.getByText('42', { includeHiddenElements: true }))
    .toHaveStyle({ left: 5, width: 40, fontSize: 10, textAlign: 'center', color: colors.ink })
})
