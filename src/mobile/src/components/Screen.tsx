import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook } from '#src/theme/theme.ts'
import { MAX_CONTENT_WIDTH, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { IconButton } from './Button.tsx'
import { useMaxBarFontScale } from './useMaxBarFontScale.ts'

interface ScreenProps {
  title: string
  subtitle?: string
  /** A tab has a large title and no back button, and leaves the bottom inset to the tab bar. */
  isTab?: boolean
  /** Drawn before the title. */
  leading?: ReactNode
  /** Buttons at the end of the header. */
  actions?: ReactNode
  /** The main actions. They sit below the content and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  isTab,
  leading,
  actions,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const styles = useStyles()
  const maxFontScale = useMaxBarFontScale()
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, insetStyle]}>
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
          {leading}
          <View style={styles.fill}>
            <AppText
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={useStyles().footer}>{children}</View>
}

/** Controls that stay between the header and the scrolling body. */
export function ScreenToolbar({ children }: { children: ReactNode }) {
  return <View style={useStyles().toolbar}>{children}</View>
}

/** The scrolling body of a screen, with the standard padding and gap. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const styles = useStyles()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 56,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
  tabHeader: { minHeight: 60, paddingStart: SPACING.lg, paddingEnd: SPACING.md },
  fill: { flex: 1 },
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  scrollContent: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}))
