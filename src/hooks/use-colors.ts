import mapValues from 'lodash/mapValues'
import { use } from 'react'
import { StyleSheet } from 'react-native'

import { SCHEME_COLORS } from '@/theme/palette'
import { SchemeContext } from '@/theme/scheme-context'

import type { Colors } from '@/theme/palette'

export function useColors(): Colors {
  return SCHEME_COLORS[use(SchemeContext)]
}

/** Builds a style sheet for each scheme once, and returns a hook for the present one. Inline styles cost more on every draw. */
export function schemeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>): () => Styles {
  const sheets = mapValues(SCHEME_COLORS, colors => StyleSheet.create(build(colors)))
  return function useSchemeStyles() {
    return sheets[use(SchemeContext)]
  }
}
