import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { describeError } from '#src/i18n/describeError.ts'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'
import { Button, type ButtonProps } from './Button.tsx'
import { Icon, type IconName } from './Icon.tsx'

interface EmptyStateProps {
  icon: IconName
  title: string
  /** Says what to do next. */
  message?: string
  action?: ButtonProps
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </View>
  )
}

function LoadingState() {
  const { t } = useTranslation()
  return (
    <View style={useStyles().container}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={useColors().primary}
      />
    </View>
  )
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="triangle-alert"
      title={t('common.errorTitle')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}) {
  if (query.data !== undefined) return children(query.data)
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  )
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconBackground: {
    padding: 20,
    marginBottom: SPACING.sm,
    borderRadius: RADII.xl,
    backgroundColor: colors.primaryTint,
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.md },
}))
