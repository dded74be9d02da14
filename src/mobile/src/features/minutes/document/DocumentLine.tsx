import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { SourceButton } from '#src/features/player/SourceButton.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'

interface DocumentLineProps {
  sourceRange?: SourceRange
  isCard?: boolean
  onPress?: () => void
  children: ReactNode
}

/** A block of the document, with the button that plays its source beside it. */
export function DocumentLine({ sourceRange, isCard, onPress, children }: DocumentLineProps) {
  const styles = useStyles()
  const contentStyle = [styles.content, isCard && styles.cardContent]
  return (
    <View style={[styles.line, isCard && styles.card]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {sourceRange && <SourceButton sourceRange={sourceRange} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: SPACING.sm },
  card: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  cardContent: { gap: SPACING.xs, padding: SPACING.md },
  pressed: { backgroundColor: colors.surfacePressed },
}))
