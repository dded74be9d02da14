import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { RADII, SPACING, type ColorRole } from '#src/theme/tokens.ts'
import { Icon, type IconName } from './Icon.tsx'

interface TileRowProps {
  icon: IconName
  tileColors: { foreground: ColorRole; background: ColorRole }
  onPress: () => void
  children: ReactNode
}

/** A pressable row of several lines that starts with an icon on a coloured tile. */
export function TileRow({ icon, tileColors, onPress, children }: TileRowProps) {
  const colors = useColors()
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.tile, { backgroundColor: colors[tileColors.background] }]}>
        <Icon name={icon} size={22} color={tileColors.foreground} />
      </View>
      {children}
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  tile: { marginTop: SPACING.xxs, padding: SPACING.md, borderRadius: RADII.md },
}))
