import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { PALETTES, type Colors, type ColorScheme } from './tokens.ts'

export const ColorSchemeContext = createContext<ColorScheme>('light')

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)]
}

/** Builds the style sheet once per colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  }
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)]
  }
}
