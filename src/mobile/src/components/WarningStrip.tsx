import { Pressable, type StyleProp, type ViewStyle } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Icon } from './Icon.tsx'
import { layoutStyles } from './Stack.tsx'

interface WarningStripProps {
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** One line that opens a list of things to check. */
export function WarningStrip({ label, onPress, style }: WarningStripProps) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed, style]}
    >
      <Icon name="triangle-alert" size={18} color="warning" />
      <AppText variant="label" color="warning" style={layoutStyles.flexible}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={18} color="warning" />
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.warningTint,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}))
