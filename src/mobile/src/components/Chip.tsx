import { Pressable } from 'react-native'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING, TONES, type Tone } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Icon, type IconName } from './Icon.tsx'
import { layoutStyles, Row } from './Stack.tsx'

interface ChipProps {
  label: string
  icon?: IconName
}

/** A read-only status label. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps & { tone?: Tone }) {
  const colors = useColors()
  const { foreground, background } = TONES[tone]
  return (
    <Row gap="xs" style={[useStyles().chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="small" color={foreground} style={layoutStyles.shrinkable}>
        {label}
      </AppText>
    </Row>
  )
}

/** A pressable filter or suggestion. */
export function ChipButton({
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps & { isSelected?: boolean; onPress: () => void }) {
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'text'
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <Row
          gap="xs"
          style={[styles.button, isSelected && styles.selected, pressed && styles.pressed]}
        >
          <AppText variant="label" color={color} numberOfLines={1} style={layoutStyles.shrinkable}>
            {label}
          </AppText>
          {icon && <Icon name={icon} size={15} color={color} />}
        </Row>
      )}
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.sm,
  },
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  button: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.full,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.surfacePressed },
}))
