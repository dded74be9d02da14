import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useColors } from '#src/theme/theme.ts'
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  type ColorRole,
} from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Icon, type IconName } from './Icon.tsx'
import { useAsyncAction } from './useAsyncAction.ts'

const VARIANTS = {
  primary: { fill: 'primary', pressedFill: 'primaryPressed', content: 'onPrimary' },
  tinted: { fill: 'primaryTint', pressedFill: 'primaryTintPressed', content: 'primary' },
  neutral: { fill: 'surfacePressed', pressedFill: 'border', content: 'text' },
  plain: { fill: null, pressedFill: 'surfacePressed', content: 'primary' },
  muted: { fill: null, pressedFill: 'surfacePressed', content: 'textMuted' },
  danger: { fill: 'danger', pressedFill: 'dangerPressed', content: 'onDanger' },
  dangerTinted: { fill: 'dangerTint', pressedFill: 'dangerTintPressed', content: 'danger' },
} as const satisfies Record<
  string,
  { fill: ColorRole | null; pressedFill: ColorRole; content: ColorRole }
>

export interface ButtonProps {
  label: string
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  /** While a returned promise is pending the button is busy. A rejection shows an error toast. */
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: IconName
  iconSize?: number
  /** `icon` draws a round button in which `label` is only the accessibility label. */
  size?: 'regular' | 'compact' | 'icon'
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  iconSize = ICON_SIZES[size],
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors()
  const { runAction, isPending } = useAsyncAction(onPress)
  const { fill, pressedFill, content } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={({ pressed }) => [
        styles.base,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        pressed && { backgroundColor: colors[pressedFill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isPending && <Icon name={icon} size={iconSize} color={content} />}
      {size !== 'icon' && (
        <AppText
          variant={size === 'compact' ? 'label' : 'rowTitle'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  )
}

export function IconButton(props: Omit<ButtonProps, 'size'> & { icon: IconName }) {
  return <Button variant="plain" {...props} size="icon" />
}

const ICON_SIZES = { regular: 20, compact: 18, icon: 22 }

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.md,
  },
  regular: { minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  icon: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADII.full },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
})
