import fc from 'fast-check'
import range from 'lodash/range'

import { mergeSpans, subtractSpans } from './spans'

const span = fc.tuple(fc.nat(60), fc.nat(12)).map(([start, length]) => ({ start, end: start + length }))
const units = spans => spans.flatMap(({ start, end }) => range(start, end))

it('merges to the same units of time, each once and in order', () => {
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      expect(units(mergeSpans(spans))).toEqual([...new Set(units(spans))].sort((a, b) => a - b))
    }),
  )
})

it('subtracts exactly the units in the holes', () => {
  fc.assert(
    fc.property(span, fc.array(span), (whole, holes) => {
      expect(units(subtractSpans(whole, mergeSpans(holes)))).toEqual(
        units([whole]).filter(unit => !units(holes).includes(unit)),
      )
    }),
  )
})
