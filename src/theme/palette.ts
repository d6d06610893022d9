import type { Scheme } from '@/core/types'

const white = '#FFFFFF'
const zinc = { 50: '#FAFAFA', 100: '#F4F4F5', 200: '#E4E4E7', 400: '#A1A1AA', 500: '#71717A', 600: '#52525B', 700: '#3F3F46', 800: '#27272A', 900: '#18181B', 950: '#09090B' }
const blue = { 50: '#EFF6FF', 100: '#DBEAFE', 300: '#93C5FD', 500: '#3B82F6', 600: '#2563EB', 700: '#1D4ED8', 800: '#1E40AF', 950: '#172554' }

const light = {
  page: zinc[100],
  panel: white,
  inset: zinc[100],
  track: zinc[200],
  raised: white,
  line: zinc[200],
  grid: zinc[200],
  ink: zinc[950],
  muted: zinc[600],
  /** Shapes that must stand out from a panel, but never text. */
  faint: zinc[500],
  accent: blue[700],
  accentWash: blue[100],
  bar: blue[600],
  solid: zinc[950],
  onSolid: white,
  bandFrom: blue[600],
  bandTo: blue[800],
  onBand: white,
  onBandMuted: blue[50],
  scrim: '#00000099',
}

export type Colors = Record<keyof typeof light, string>

const dark: Colors = {
  ...light,
  page: zinc[950],
  panel: zinc[900],
  inset: zinc[800],
  track: zinc[800],
  raised: zinc[600],
  line: zinc[800],
  grid: zinc[700],
  ink: zinc[50],
  muted: zinc[400],
  accent: blue[300],
  accentWash: blue[950],
  bar: blue[500],
  solid: zinc[50],
  onSolid: zinc[950],
  bandFrom: blue[700],
  bandTo: blue[950],
  onBandMuted: blue[100],
}

export const SCHEME_COLORS: Record<Scheme, Colors> = { light, dark }
