import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { PALETTES, SPACING } from '#src/theme/tokens.ts'

/** The app icon: sound bars that become lines of text, from right to left. */
export function AppMark({ size = 32 }: { size?: number }) {
  const { primary, onPrimary } = PALETTES.light
  return (
    <View aria-hidden style={styles.mark}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={primary} />
        <Path
          d="M79 43V57M68 29V71M57 37V63M45 37H21M45 50H21M45 63H32"
          stroke={onPrimary}
          strokeWidth={6.5}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ mark: { marginEnd: SPACING.xs } })
