import { useWindowDimensions } from 'react-native'

/** The window width at which the longest header and row of tabs fit at the default text size. */
const MIN_BAR_WIDTH = 300
const MAX_FONT_SCALE = 1.5

/** The largest text scale at which a header or a row of tabs stays on one line. */
export function useMaxBarFontScale(): number {
  const { width } = useWindowDimensions()
  return Math.min(MAX_FONT_SCALE, Math.max(1, width / MIN_BAR_WIDTH))
}
