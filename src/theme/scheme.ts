import mapValues from 'lodash/mapValues'
import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

import { CORNER } from './metrics'
import { SCHEME_COLORS } from './palette'

import type { Colors } from './palette'
import type { Scheme } from '@/core/types'
import type { ViewStyle } from 'react-native'

/** The system's scheme, read once at the root so that each label need not subscribe to it. */
export const SchemeContext = createContext<Scheme>('light')

export function useColors(): Colors {
  return SCHEME_COLORS[use(SchemeContext)]
}

/**
 * The one way to write styles: it builds a sheet for each scheme, and returns a hook for the present one. An inline
 * style costs more on every draw, so it holds only values that are calculated while drawing.
 */
export function schemeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = mapValues(SCHEME_COLORS, colors => StyleSheet.create(build(colors)))
  return function useSchemeStyles() {
    return sheets[use(SchemeContext)]
  }
}

/** The ground and the line of a panel. */
export function outlined(colors: Colors, borderRadius: number = CORNER.panel): ViewStyle {
  return { borderRadius, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel }
}
