import { SCHEME_COLORS } from './palette'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => Number.parseInt(pair, 16) / 255).map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const GROUNDS_OF_TEXT = {
  ink: ['page', 'panel', 'inset', 'track', 'raised'],
  muted: ['page', 'panel', 'inset', 'track'],
  accent: ['page', 'panel', 'accentWash'],
  onSolid: ['solid'],
  onBand: ['bandFrom', 'bandTo'],
  onBandMuted: ['bandFrom', 'bandTo'],
}

describe.each(Object.entries(SCHEME_COLORS))('%s', (_, colors) => {
  it.each(Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) => grounds.map(ground => [text, ground])))('%s text on %s has a contrast of 4.5', (text, ground) => {
    const [darker, lighter] = [colors[text], colors[ground]].map(luminance).sort((a, b) => a - b)
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5)
  })
})
