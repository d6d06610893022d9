import type { Scheme } from '@/core/types'
import type { SportFamily } from '@/report/format/sports'

const white = '#FFFFFF'
const zinc = {
  50: '#FAFAFA',
  100: '#F4F4F5',
  200: '#E4E4E7',
  300: '#D4D4D8',
  400: '#A1A1AA',
  500: '#71717A',
  600: '#52525B',
  700: '#3F3F46',
  800: '#27272A',
  900: '#18181B',
  950: '#09090B',
}
const blue = {
  100: '#DBEAFE',
  300: '#93C5FD',
  500: '#3B82F6',
  600: '#2563EB',
  700: '#1D4ED8',
  800: '#1E40AF',
  950: '#172554',
}

export const BRAND = { ground: blue[600], deepGround: blue[800], mark: white }

/** Each family of sports has one colour throughout the app. None is red. */
const SPORT_COLORS: Record<Scheme, Record<SportFamily, string>> = {
  light: {
    running: '#FF6B2C',
    cycling: '#10B981',
    water: '#0DB5D6',
    strength: '#B070FA',
    walking: '#E8AC00',
    outdoors: '#A98467',
    mindAndBody: '#F45FA8',
    cardio: '#7CBF17',
    games: '#818CF8',
    snow: '#6AA6D6',
    other: zinc[400],
  },
  dark: {
    running: '#FB923C',
    cycling: '#34D399',
    water: '#22D3EE',
    strength: '#C084FC',
    walking: '#FACC15',
    outdoors: '#BFA48C',
    mindAndBody: '#F472B6',
    cardio: '#A3E635',
    games: '#818CF8',
    snow: '#BAE6FD',
    other: zinc[400],
  },
}

/** Of the bars around the card's tallest. */
export const DIM_OPACITY = 0.6

/** Of the light in the card's corner, where it is strongest. */
export const GLOW_OPACITY: Record<Scheme, number> = { light: 0.2, dark: 0.3 }
/** A day's workouts have no chart near that corner, so their light is this much stronger. */
export const DAY_GLOW = 1.4

const light = {
  ...SPORT_COLORS.light,
  page: zinc[100],
  panel: white,
  inset: zinc[100],
  track: zinc[200],
  raised: white,
  line: zinc[200],
  grid: zinc[300],
  ink: zinc[950],
  muted: zinc[600],
  /** Shapes that must stand out from a panel, but never text. */
  faint: zinc[500],
  accent: blue[700],
  accentWash: blue[100],
  bar: blue[500],
  solid: zinc[950],
  onSolid: white,
  sleep: '#6366F1',
  /** Icons and numbers on a sport's colour. */
  onMark: zinc[950],
  /** The card's ground. */
  poster: white,
  knob: white,
  scrim: '#000000CC',
}

export type Paint = keyof typeof light
export type Colors = Record<Paint, string>

const dark: Colors = {
  ...light,
  ...SPORT_COLORS.dark,
  page: zinc[950],
  panel: zinc[900],
  inset: zinc[800],
  track: zinc[800],
  raised: zinc[600],
  line: zinc[800],
  grid: zinc[700],
  ink: zinc[50],
  muted: zinc[400],
  faint: '#7E7E87',
  accent: blue[300],
  accentWash: blue[950],
  solid: zinc[50],
  onSolid: zinc[950],
  sleep: '#A5B4FC',
  poster: zinc[950],
}

export const SCHEME_COLORS: Record<Scheme, Colors> = { light, dark }
