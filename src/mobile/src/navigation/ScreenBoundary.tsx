import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'
import { ErrorState } from '#src/components/StateViews.tsx'

function ScreenError({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.appName')} isTab={!useNavigation().canGoBack()}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  )
}

/** Confines a rendering error to its screen. */
export function renderScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>
}
