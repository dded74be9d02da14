import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { PALETTES, SPACING } from '#src/theme/tokens.ts'

/** The app icon: sound bars that become lines of text, from right to left. */
export function AppMark({ size = 32 }: { size?: number }) {
  const { primary, onPrimary } = PALETTES.light
  return (
    <View aria-hidden style={styles.mark}>
      <Svg width={size} height={size} viewBox="0 0 108 108">
        <Rect width={108} height={108} rx={24} fill={primary} />
        <Path
          d="M84 47v14M72 32v44M60 42v24M24 41h24M24 54h24M34 67h14"
          stroke={onPrimary}
          strokeWidth={7}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ mark: { marginEnd: SPACING.xs } })
