import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { DISABLED_OPACITY, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Icon, type IconName } from './Icon.tsx'
import { Column, Row } from './Stack.tsx'
import { useAsyncAction } from './useAsyncAction.ts'

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string
  subtitle?: string
  /** The current value, shown at the end. */
  value?: string
  icon?: IconName
  /** Replaces the chevron of a pressable row. Null draws nothing. */
  trailing?: ReactNode
  isDestructive?: boolean
  isDisabled?: boolean
  onPress?: () => unknown
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    value,
    icon,
    trailing,
    isDestructive,
    isDisabled,
    onPress,
    ...accessibilityProps
  } = props
  const styles = useStyles()
  const { runAction } = useAsyncAction(() => onPress?.())
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Row isFlexible canWrap style={styles.texts}>
        <Column style={styles.text}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {value ? (
          <AppText variant="label" color="textMuted" style={styles.text}>
            {value}
          </AppText>
        ) : null}
      </Row>
      {trailing}
      {onPress && trailing === undefined && (
        <Icon name="chevron-right" size={18} color="textMuted" />
      )}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={runAction}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // A value that does not fit beside the title moves below it, so neither breaks inside a word.
  texts: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: DISABLED_OPACITY },
}))
