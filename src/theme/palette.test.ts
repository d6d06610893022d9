import { sportOf } from '@/report/format/sports'

import { DAY_GLOW, DIM_OPACITY, GLOW_OPACITY, SCHEME_COLORS } from './palette'

const channelsOf = hex => hex.match(/\w\w/g).map(pair => Number.parseInt(pair, 16) / 255)

function luminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const GROUNDS_OF_TEXT = {
  ink: ['page', 'panel', 'inset', 'track', 'raised'],
  muted: ['page', 'panel', 'inset', 'track'],
  accent: ['page', 'panel', 'accentWash'],
  onSolid: ['solid'],
}
const FAMILIES = [
  'running',
  'cycling',
  'swimming',
  'strengthTraining',
  'walking',
  'hiking',
  'yoga',
  'dance',
  'tennis',
  'snowSports',
  'other',
].map(type => sportOf(type).family)
const MARKS = [...FAMILIES, 'bar', 'sleep', 'faint']

describe.each(Object.entries(SCHEME_COLORS))('%s', (scheme, colors) => {
  const of = paint => channelsOf(colors[paint])
  /** The card's ground under each colour of glow, at a share of its full strength. */
  const glowing = share =>
    MARKS.map(glow =>
      of('poster').map((value, index) => value + (of(glow)[index] - value) * GLOW_OPACITY[scheme] * share),
    )
  const worst = (paint, grounds) => Math.min(...grounds.map(ground => contrast(of(paint), ground)))

  it.each(Object.entries(GROUNDS_OF_TEXT))('%s text has a contrast of 4.5', (text, grounds) => {
    expect(worst(text, grounds.map(of))).toBeGreaterThanOrEqual(4.5)
  })

  it('gives each family of sports its own colour', () => {
    expect(new Set(FAMILIES.map(family => colors[family])).size).toBe(11)
  })

  it.each([...FAMILIES, 'bar'])('%s has a contrast of 2 with the plain ground, and 4.5 with what is on it', (paint) => {
    expect(worst(paint, [of('panel'), of('poster')])).toBeGreaterThanOrEqual(2)
    expect(worst(paint, [of('onMark')])).toBeGreaterThanOrEqual(4.5)
  })

  it.each(['bar', 'sleep', 'faint'])('%s has a contrast of 3, and of 2 when it is dimmed', (paint) => {
    const dimmed = of('poster').map((value, index) => value + (of(paint)[index] - value) * DIM_OPACITY)
    expect(worst(paint, [of('panel'), of('poster')])).toBeGreaterThanOrEqual(3)
    expect(contrast(dimmed, of('poster'))).toBeGreaterThanOrEqual(2)
  })

  // Only the title's line lies in the corner itself.
  it('keeps the card\'s text at 4.5 under its glow', () => {
    expect(Math.min(worst('ink', glowing(DAY_GLOW)), worst('muted', glowing(0.7)))).toBeGreaterThanOrEqual(4.5)
  })
})
