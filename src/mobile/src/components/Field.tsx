import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Icon, type IconName } from './Icon.tsx'
import { Column, layoutStyles } from './Stack.tsx'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  )
}

interface FieldButtonProps extends FieldProps {
  value?: string
  placeholder?: string
  icon: IconName
  onPress: () => void
}

/** A field that opens a picker. */
export function FieldButton({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: FieldButtonProps) {
  const styles = useFieldStyles()
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={value ? `${fieldProps.label}: ${value}` : fieldProps.label}
        onPress={onPress}
        style={({ pressed }) => [
          styles.box,
          pressed && styles.pressed,
          Boolean(fieldProps.error) && styles.invalid,
        ]}
      >
        <AppText
          color={value ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={layoutStyles.flexible}
        >
          {value || placeholder}
        </AppText>
        <Icon name={icon} size={18} color="textMuted" />
      </Pressable>
    </Field>
  )
}

export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.background,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
}))
