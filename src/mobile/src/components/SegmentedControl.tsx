import { Pressable, View } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import type { SelectOption } from './Select.tsx'
import { useAsyncAction } from './useAsyncAction.ts'
import { useMaxBarFontScale } from './useMaxBarFontScale.ts'

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string
  value: Value
  options: readonly SelectOption<Value>[]
  onChange: (value: Value) => unknown
  /** `tab` switches what the screen shows; `radio` sets a value. */
  role?: 'tab' | 'radio'
  /** Lays the options out as a grid of equal cells. */
  columnCount?: number
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  options,
  onChange,
  role = 'radio',
  columnCount,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  const maxFontScale = useMaxBarFontScale()
  const { runAction } = useAsyncAction(onChange)
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => runAction(option.value)}
            style={({ pressed }) => [
              styles.segment,
              columnCount !== undefined && { flexBasis: `${Math.floor(100 / columnCount)}%` },
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}))
