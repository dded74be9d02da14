import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, Easing, Platform, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook } from '#src/theme/theme.ts'
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { IconButton } from './Button.tsx'
import { FeedbackHost } from './feedback/FeedbackHost.tsx'
import { Overlay } from './Overlay.tsx'
import { Column, layoutStyles, Row } from './Stack.tsx'

const ENTRY_OFFSET = 48

interface SheetProps {
  title: string
  onClose: () => void
  /** Stays visible below the scrolling content. */
  footer?: ReactNode
  /** False for `ListRow`s, which have their own padding. */
  hasPadding?: boolean
  /** False when the child scrolls itself, as a `FlatList` does. */
  isScrollable?: boolean
  children: ReactNode
}

/** A bottom sheet, open for as long as it is mounted. Render a second sheet inside the first. */
export function Sheet({
  title,
  onClose,
  footer,
  hasPadding = true,
  isScrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const styles = useStyles()
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET))

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }, [translateY])

  const positionStyle = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.md,
    transform: [{ translateY }],
  }
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View style={[styles.sheet, positionStyle]}>
        <Row style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={layoutStyles.flexible}>
            {title}
          </AppText>
          <IconButton icon="x" variant="muted" label={t('common.close')} onPress={onClose} />
        </Row>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={hasPadding && styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
      <FeedbackHost />
    </Overlay>
  )
}

const useStyles = createStylesHook((colors) => ({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.elevated,
  },
  header: { padding: SPACING.sm, paddingStart: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}))
