import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACING } from '#src/theme/tokens.ts'

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING
  /** Takes the free space of its parent. */
  isFlexible?: boolean
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        gap && { rowGap: SPACING[gap], columnGap: SPACING[gap] },
        isFlexible && layoutStyles.flexible,
        style,
      ]}
    />
  )
}

export function Row({
  gap = 'sm',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }) {
  return (
    <Column
      {...stackProps}
      gap={gap}
      style={[layoutStyles.row, canWrap && layoutStyles.wrap, style]}
    />
  )
}

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
})
