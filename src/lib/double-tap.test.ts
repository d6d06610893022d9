import { acceptTap, noteTouch } from './double-tap'

let now = 0

function tapAfter(ms, pageX, options) {
  noteTouch({ nativeEvent: { pageX, pageY: 100, timestamp: now += ms } })
  return acceptTap(options)
}

it.each([
  ['drops a second tap on the spot that has just changed', true, 200, 110, false],
  ['takes one elsewhere at once', true, 50, 150, true],
  ['takes one on that spot a moment later', true, 450, 100, true],
  ['takes every quick tap on a control that stays', false, 100, 100, true],
])('%s', (_, preventDoubleTap, ms, pageX, taken) => {
  expect([tapAfter(1000, 100, { preventDoubleTap }), tapAfter(ms, pageX)]).toEqual([true, taken])
})

it('never holds back a key or a screen reader', () => {
  const options = { preventDoubleTap: true }
  expect([tapAfter(1000, 100, options), tapAfter(100, 100), acceptTap(options), acceptTap()])
    .toEqual([true, false, true, true])
})
