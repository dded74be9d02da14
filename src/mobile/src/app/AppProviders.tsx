import { getLanguageDirection } from '@tadween/domain/text/direction.ts'
import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar, useColorScheme } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { DirectionView } from '#src/components/DirectionView.tsx'
import { FeedbackHost } from '#src/components/feedback/FeedbackHost.tsx'
import { layoutStyles } from '#src/components/Stack.tsx'
import { ColorSchemeContext } from '#src/theme/theme.ts'
import { AppContext } from './AppContext.ts'
import type { AppServices } from './services.ts'

export function AppProviders({
  services,
  children,
}: {
  services: AppServices
  children: ReactNode
}) {
  const { uiLanguage, colorScheme: preferredScheme } = useStore(services.settings.store).values
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme
  return (
    <AppContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <ColorSchemeContext value={colorScheme}>
            <SafeAreaProvider>
              <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
              <DirectionView
                direction={getLanguageDirection(uiLanguage)}
                style={layoutStyles.flexible}
              >
                {children}
                <FeedbackHost />
              </DirectionView>
            </SafeAreaProvider>
          </ColorSchemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppContext>
  )
}
